import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useShareLink } from '../../core/share';
import { useFollow, useUpcomingSessions } from '../../hooks/profiles';
import { useRefreshAll } from '../../hooks/serverData';
import { SessionLink } from '../discover/SessionLink';
import { ProfileHeader, type Profile } from './ProfileHeader';
import { VideoShelf } from './VideoShelf';

const SHOWN_SESSIONS = 3;

function NextSessions({ profile: { kind, id, name } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profiles');
  const { navigate } = useNavigation();
  const upcoming = useUpcomingSessions({ kind, id });

  return (
    <Section title={t('upcoming')}>
      <Loaded from={upcoming}>
        {(sessions) => (
          <>
            {sessions.length === 0 && <Notice text={t('noSessions')} />}
            {sessions.slice(0, SHOWN_SESSIONS).map((session) => (
              <SessionLink key={session.id} session={session} />
            ))}
            {sessions.length > SHOWN_SESSIONS && (
              <Button
                kind="link"
                label={t('allSessions')}
                onPress={() => navigate('AllSessions', { kind, id, name })}
              />
            )}
          </>
        )}
      </Loaded>
    </Section>
  );
}

function FollowButton({ profile: { id, isFollowed } }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profiles');
  const follow = useFollow(id);

  return (
    <Button
      kind={isFollowed ? 'outline' : 'main'}
      label={t(isFollowed ? 'unfollow' : 'follow')}
      isBusy={follow.isPending}
      onPress={() => follow.mutate(!isFollowed)}
    />
  );
}

interface Props {
  profile: Profile;
  /** Nobody follows or reports themselves, or their own studio. */
  isOwn: boolean;
  children: ReactNode;
}

/** What the profiles of a teacher and a studio share. */
export function ProfileFrame({ profile, isOwn, children }: Props): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const { navigate } = useNavigation();
  const refresh = useRefreshAll();
  const shareLink = useShareLink();
  const { id, kind, name } = profile;
  const isTeacher = kind === 'teacher';

  function report(): void {
    if (isTeacher) navigate('Report', { targetKind: 'user', targetId: id, person: { id, displayName: name } });
    else navigate('Report', { targetKind: 'studio', targetId: id });
  }

  const actions = (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t('common:share')}
        onPress={() => shareLink({ screen: isTeacher ? 'TeacherProfile' : 'StudioProfile', id, title: name })}
      />
      {!isOwn && <IconButton icon="flag-outline" label={t('report')} onPress={report} />}
    </>
  );

  return (
    <Screen title={t(kind)} actions={actions} footer={!isOwn && <FollowButton profile={profile} />} onRefresh={refresh}>
      <ProfileHeader profile={profile} />
      <VideoShelf filter={isTeacher ? { creatorId: id } : { studioId: id }} />
      <NextSessions profile={profile} />
      {children}
    </Screen>
  );
}
