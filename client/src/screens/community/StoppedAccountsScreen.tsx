import type { Person } from '@eightcount/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useConfirm } from '../../core/confirm';
import { useAllowPosting, useStoppedAccounts } from '../../hooks/community';
import { PersonCard } from './PersonCard';

export function StoppedAccountsScreen(): ReactNode {
  const { t } = useTranslation('community');
  const confirm = useConfirm();
  const allowPosting = useAllowPosting();

  async function askToAllow({ id, displayName: name }: Person): Promise<void> {
    const question = {
      title: t('stopped.question'),
      message: t('stopped.effect', { name }),
      confirmLabel: t('stopped.allow'),
    };
    if (await confirm(question)) allowPosting.mutate(id);
  }

  return (
    <Screen title={t('stopped.title')} scrolls={false}>
      <PagedList
        from={useStoppedAccounts()}
        renderItem={(person) => (
          <PersonCard person={person} action={{ label: t('stopped.allow'), onPress: () => askToAllow(person) }} />
        )}
        empty={{ icon: 'account-lock-outline', text: t('stopped.empty') }}
      />
    </Screen>
  );
}
