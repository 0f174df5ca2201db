import type { Impact } from '@eightcount/contract/schemas/sessions';
import { useTranslation } from 'react-i18next';
import type { Data } from '../../hooks/serverData';
import { usePorts } from '../../providers/ports';

/** Gives a function that counts afresh, since people may have booked meanwhile, and asks if anything would be cancelled. */
export function useConfirmImpact(impact: Data<Impact>): () => Promise<boolean> {
  const { t } = useTranslation('sessions');
  const { dialogs } = usePorts();

  return async () => {
    const { data: { sessions = 0, people = 0 } = {} } = await impact.refetch({ throwOnError: true });
    if (sessions === 0) return true;

    return dialogs.confirm({
      title: t('impact.question', { count: sessions }),
      message: `${t('impact.people', { count: people })}. ${t('impact.final')}`,
      confirmLabel: t('impact.confirm'),
      cancelLabel: t('impact.keep'),
    });
  };
}
