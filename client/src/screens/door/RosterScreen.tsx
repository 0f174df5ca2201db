import type { Roster } from '@eightcount/contract/schemas/door';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { useRoster } from '../../hooks/door';
import type { ScreenProps } from '../../routes/params';
import { attendeesIn } from './rosterLines';
import { RosterList } from './RosterList';

function LoadedRoster({ roster, refresh }: { roster: Roster; refresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['door', 'sessions']);
  const { navigate } = useNavigation();
  const { session, items, isOwner, canScan } = roster;
  const params = { sessionId: session.id };
  const isCancelled = session.status === 'cancelled';

  const actions = (
    <>
      {isOwner && !isCancelled && (
        <IconButton icon="account-plus-outline" label={t('walkIn.title')} onPress={() => navigate('WalkIn', params)} />
      )}
      {attendeesIn(items).length > 0 && (
        <IconButton
          icon="message-text-outline"
          label={t('message.title')}
          onPress={() => navigate('MessageAttendees', params)}
        />
      )}
      {isOwner ? (
        <IconButton
          icon="cog-outline"
          label={t('sessions:manage.title')}
          onPress={() => navigate('ManageSession', params, { pop: true })}
        />
      ) : (
        <IconButton icon="eye-outline" label={t('sessions:manage.view')} onPress={() => navigate('Session', params)} />
      )}
    </>
  );
  const footer = canScan && (
    <Button icon="qrcode-scan" label={t('scan.title')} onPress={() => navigate('Scan', params)} />
  );

  return (
    <Screen title={t('roster.title')} actions={actions} footer={footer} scrolls={false}>
      <RosterList roster={roster} refresh={refresh} />
    </Screen>
  );
}

export function RosterScreen({ route }: ScreenProps<'Roster'>): ReactNode {
  const { t } = useTranslation('door');
  const roster = useRoster(route.params.sessionId);
  return (
    <LoadedScreen title={t('roster.title')} from={roster}>
      {(loaded) => <LoadedRoster roster={loaded} refresh={roster.refetch} />}
    </LoadedScreen>
  );
}
