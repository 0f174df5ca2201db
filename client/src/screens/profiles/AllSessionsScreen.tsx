import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { useUpcomingSessions } from '../../hooks/profiles';
import type { ScreenProps } from '../../routes/params';
import { SessionLink } from '../discover/SessionLink';

export function AllSessionsScreen({ route: { params: profile } }: ScreenProps<'AllSessions'>): ReactNode {
  const { t } = useTranslation('profiles');
  const dayHeading = useDayHeading();
  const sessions = useUpcomingSessions(profile);

  return (
    <Screen title={profile.name} scrolls={false}>
      <PagedList
        from={sessions}
        groupOf={dayHeading}
        renderItem={(session) => <SessionLink session={session} showsDay={false} />}
        empty={{ icon: 'calendar-blank-outline', text: t('noSessions') }}
      />
    </Screen>
  );
}
