import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useBlockedPeople, useUnblock } from '../../hooks/community';
import { PersonCard } from './PersonCard';

export function BlockedPeopleScreen(): ReactNode {
  const { t } = useTranslation('community');
  const unblock = useUnblock();

  return (
    <Screen title={t('blocked.title')} scrolls={false}>
      <PagedList
        from={useBlockedPeople()}
        renderItem={(person) => (
          <PersonCard
            person={person}
            action={{ label: t('blocked.unblock'), onPress: () => unblock.mutate(person.id) }}
          />
        )}
        empty={{ icon: 'account-cancel-outline', text: t('blocked.empty') }}
      />
    </Screen>
  );
}
