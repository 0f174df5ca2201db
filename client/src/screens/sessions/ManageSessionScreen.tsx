import type { Session } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { useSeriesEnd, useSession } from '../../hooks/sessions';
import type { ScreenProps } from '../../routes/params';
import { copyOf } from './sessionForm';
import { StaffSessionCard } from './StaffSessionCard';

const EDITS = [
  { part: 'details', icon: 'pencil-outline' },
  { part: 'time', icon: 'calendar-clock-outline' },
  { part: 'teacher', icon: 'account-switch-outline' },
] as const;

function SeriesRow({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const { navigate } = useNavigation();
  const end = useSeriesEnd(sessionId).data;
  const detail = end?.repeatsUntil ? t('series.until', { date: format.date(end.repeatsUntil) }) : t('series.endless');

  return (
    <LinkRow
      icon="repeat"
      label={t('series.repeats')}
      detail={end && detail}
      onPress={() => navigate('SeriesEnd', { sessionId })}
    />
  );
}

function SessionMenu({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('sessions');
  const { navigate } = useNavigation();
  const { id: sessionId, studioId } = session;
  const isWeekly = session.repeatRuleId !== null;
  const isOver = addMinutes(session.startsAt, session.durationMin) <= useNow(60_000);
  const isEditable = session.status === 'scheduled' && !isOver;

  return (
    <>
      <MenuGroup>
        {isEditable &&
          EDITS.map(({ part, icon }) => (
            <LinkRow
              key={part}
              icon={icon}
              label={t(`edit.${part}`)}
              detail={t(`manage.${part}Hint`)}
              onPress={() => navigate('EditSession', { sessionId, part })}
            />
          ))}
        {isWeekly && <SeriesRow sessionId={sessionId} />}
      </MenuGroup>
      <MenuGroup>
        <LinkRow
          icon="content-copy"
          label={t('manage.duplicate')}
          onPress={() => navigate('NewSession', { studioId, draft: copyOf(session) })}
        />
        <LinkRow icon="eye-outline" label={t('manage.view')} onPress={() => navigate('Session', { sessionId })} />
        {(isEditable || (isWeekly && !isOver)) && (
          <LinkRow
            isDestructive
            icon="calendar-remove-outline"
            label={t(isEditable ? 'cancel.title' : 'cancel.rest')}
            onPress={() => navigate('CancelSession', { sessionId })}
          />
        )}
      </MenuGroup>
    </>
  );
}

export function ManageSessionScreen({ navigation, route }: ScreenProps<'ManageSession'>): ReactNode {
  const { t } = useTranslation('sessions');
  const { sessionId } = route.params;
  const sessionData = useSession(sessionId);
  const rosterButton = (
    <Button
      icon="clipboard-list-outline"
      label={t('manage.roster')}
      onPress={() => navigation.navigate('Roster', { sessionId })}
    />
  );

  return (
    <LoadedScreen title={t('manage.title')} from={sessionData}>
      {(session) => (
        <Screen
          title={t('manage.title')}
          onRefresh={sessionData.refetch}
          footer={session.status !== 'cancelled' && rosterButton}
        >
          <StaffSessionCard session={session} />
          {!session.isPublic && <Notice text={t('manage.unlisted')} />}
          <SessionMenu session={session} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
