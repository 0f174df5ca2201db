import type { Person } from '@eightcount/contract/schemas/users';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useBlock } from '../../hooks/community';

export function useAskToBlock(onBlocked: () => void): (person: Pick<Person, 'id' | 'displayName'>) => Promise<void> {
  const { t } = useTranslation('community');
  const confirm = useConfirm();
  const block = useBlock();

  return async ({ id, displayName: name }) => {
    const question = {
      title: t('block.question', { name }),
      message: t('block.effect'),
      confirmLabel: t('block.confirm'),
    };
    if (!(await confirm(question))) return;

    block.mutate(id, {
      onSuccess() {
        onBlocked();
        showToast({ title: t('block.done', { name }) });
      },
    });
  };
}
