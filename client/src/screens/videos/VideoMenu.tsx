import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow, SwitchRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useShareLink } from '../../core/share';
import { authorOf, useVideoTitle } from '../../core/videoFacts';
import { useSave } from '../../hooks/reactions';
import { useMe } from '../../hooks/users';
import { useOpenProfile } from '../profiles/useOpenProfile';

/** What can be done with a video besides watching it, in the feed and in the Training Player. */
export function VideoMenu({ video, onClose }: { video: Video; onClose(): void }): ReactNode {
  const { t } = useTranslation(['videos', 'community', 'common']);
  const { navigate } = useNavigation();
  const openProfile = useOpenProfile();
  const share = useShareLink();
  const save = useSave(video);
  const title = useVideoTitle(video);
  const isOwn = useMe().id === video.creatorId;
  const author = authorOf(video);
  const session = video.offer?.session;

  const closeAnd = (open: () => void) => (): void => {
    onClose();
    open();
  };

  return (
    <Sheet title={author.name} onClose={onClose}>
      <Text variant="detail">{title}</Text>
      <MenuGroup>
        <SwitchRow icon="bookmark-outline" label={t('menu.save')} isOn={save.isOn} onChange={save.toggle} />
        <LinkRow
          icon="share-variant-outline"
          label={t('common:share')}
          onPress={() => share({ screen: 'Training', id: video.id, title })}
        />
        <LinkRow
          icon={video.studio ? 'storefront-outline' : 'account-outline'}
          label={t('menu.profile')}
          onPress={closeAnd(() => openProfile(video.studio ? 'studio' : 'teacher', author.id))}
        />
        {session && (
          <LinkRow
            icon="calendar-outline"
            label={t('menu.aboutClass')}
            detail={`${session.title} · ${session.studio.name}`}
            onPress={closeAnd(() => navigate('Session', { sessionId: session.id }))}
          />
        )}
        {isOwn ? (
          <LinkRow icon="movie-open-outline" label={t('mine.title')} onPress={closeAnd(() => navigate('MyVideos'))} />
        ) : (
          <LinkRow
            icon="flag-outline"
            label={t('community:report.title.video')}
            onPress={closeAnd(() =>
              navigate('Report', { targetKind: 'video', targetId: video.id, person: video.creator }),
            )}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}
