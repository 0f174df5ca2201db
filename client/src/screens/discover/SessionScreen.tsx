import type { Session } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { SessionBadges } from '../../components/sessions/SessionBadges';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { useShareLink } from '../../core/share';
import { localStartOf } from '../../core/wallClock';
import { useRefreshAll } from '../../hooks/serverData';
import { useSession } from '../../hooks/sessions';
import { useOwnedStudios } from '../../hooks/studios';
import { useMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { SessionAction } from '../bookings/SessionAction';
import { StudioLocation } from '../profiles/StudioLocation';
import { VideoShelf } from '../profiles/VideoShelf';
import { SessionFacts } from './SessionFacts';

function Headline({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View className="gap-1">
      <Text variant="label" color="accent-text">
        {format.style(session.styleId)} · {t(`level.${session.level}`)}
      </Text>
      <Text variant="title">{session.title}</Text>
      <View aria-live="polite" className="flex-row items-center justify-between gap-3 pt-1">
        <SessionBadges session={session} />
        <Text variant="heading" role="none">
          {format.price(session.priceCents, session.currency)}
        </Text>
      </View>
    </View>
  );
}

/** Empty for a dancer. */
function StaffMenu({ session: { id: sessionId, studioId, teacherId } }: { session: Session }): ReactNode {
  const { t } = useTranslation('discover');
  const { navigate } = useNavigation();
  const isTeacher = useMe().id === teacherId;
  const isOwner = useOwnedStudios().data?.items.some(({ id }) => id === studioId);

  return (
    <MenuGroup>
      {(isOwner || isTeacher) && (
        <LinkRow
          icon="clipboard-list-outline"
          label={t('session.roster')}
          onPress={() => navigate('Roster', { sessionId })}
        />
      )}
      {isOwner && (
        <LinkRow
          icon="pencil-outline"
          label={t('session.manage')}
          onPress={() => navigate('ManageSession', { sessionId })}
        />
      )}
    </MenuGroup>
  );
}

export function SessionScreen({ route }: ScreenProps<'Session'>): ReactNode {
  const { t } = useTranslation(['common', 'discover']);
  const format = useFormat();
  const shareLink = useShareLink();
  const refresh = useRefreshAll();
  const details = useSession(route.params.sessionId);

  function share(session: Session): void {
    const title = `${session.title} (${format.dayAndTime(localStartOf(session))})`;
    shareLink({ screen: 'Session', id: session.id, title });
  }

  return (
    <LoadedScreen title={t('discover:session.title')} from={details}>
      {(session) => (
        <Screen
          title={t(`kind.${session.kind}`)}
          actions={<IconButton icon="share-variant-outline" label={t('share')} onPress={() => share(session)} />}
          footer={<SessionAction session={session} />}
          onRefresh={refresh}
        >
          <Headline session={session} />
          <SessionFacts session={session} />
          <StaffMenu session={session} />
          <VideoShelf filter={{ sessionId: session.id }} />
          <StudioLocation studio={session.studio} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
