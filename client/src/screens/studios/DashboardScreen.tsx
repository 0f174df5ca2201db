import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { dateOf, localStartOf, wallClock } from '../../core/wallClock';
import { useHasNoClients } from '../../hooks/clients';
import { useWatchedSession } from '../../hooks/live';
import { useSchedule } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import { useMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { SessionRow } from '../sessions/SessionRow';
import { DashboardMenu } from './DashboardMenu';
import { FirstSteps } from './FirstSteps';
import { isDoorOpen } from './isDoorOpen';
import { ScanButton } from './ScanButton';

function LiveSessionRow({ session, onChange }: { session: Session; onChange(): void }): ReactNode {
  const { navigate } = useNavigation();
  useWatchedSession(session.id, onChange);
  return <SessionRow session={session} onPress={() => navigate('Roster', { sessionId: session.id })} />;
}

function Dashboard({ studio }: { studio: Studio }): ReactNode {
  const { id: studioId, name, utcOffsetMin } = studio;
  const { t } = useTranslation(['studios', 'sessions']);
  const format = useFormat();
  const { navigate } = useNavigation();
  const now = useNow(60_000);
  const day = dateOf(wallClock(now, utcOffsetMin));
  // Around midnight, the door is open for a session of yesterday or tomorrow.
  const schedule = useSchedule(studioId, { firstDay: addLocalDays(day, -1), lastDay: addLocalDays(day, 1) });
  const isNew = useHasNoClients(studioId);

  function renderToday(sessions: Session[]): ReactNode {
    const ofToday = sessions.filter((session) => dateOf(localStartOf(session)) === day || isDoorOpen(session, now));
    return (
      <MenuGroup>
        {ofToday.map((session) => (
          <LiveSessionRow key={session.id} session={session} onChange={schedule.refetch} />
        ))}
        {ofToday.length === 0 && (
          <LinkRow
            icon="calendar-plus-outline"
            label={t('sessions:new.title')}
            detail={t('dashboard.empty')}
            onPress={() => navigate('NewSession', { studioId })}
          />
        )}
      </MenuGroup>
    );
  }

  return (
    <Screen
      title={name}
      onRefresh={schedule.refetch}
      footer={schedule.data?.length !== 0 && <ScanButton sessions={schedule.data} />}
      actions={
        <IconButton
          icon="calendar-week-outline"
          label={t('dashboard.week')}
          onPress={() => navigate('Schedule', { studioId })}
        />
      }
    >
      {isNew && <FirstSteps studio={studio} />}
      <Section title={t('dashboard.today', { day: format.day(day) })}>
        <Loaded from={schedule}>{renderToday}</Loaded>
      </Section>
      <DashboardMenu studioId={studioId} />
    </Screen>
  );
}

export function DashboardScreen({ route }: ScreenProps<'Dashboard'>): ReactNode {
  const { t } = useTranslation('studios');
  const me = useMe();

  return (
    <LoadedScreen title={t('dashboard.title')} from={useStudio(route.params.studioId)}>
      {(studio) =>
        studio.ownerId === me.id ? (
          <Dashboard studio={studio} />
        ) : (
          <Screen title={studio.name}>
            <EmptyState icon="lock-outline" text={t('dashboard.ownerOnly')} />
          </Screen>
        )
      }
    </LoadedScreen>
  );
}
