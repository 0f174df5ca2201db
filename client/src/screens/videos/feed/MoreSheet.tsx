import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/layout/Sheet';
import { MenuGroup } from '../../../components/menus/MenuGroup';
import { LinkRow } from '../../../components/menus/rows';
import { useMe } from '../../../hooks/users';

export function MoreSheet({ video, onClose }: { video: Video; onClose(): void }): ReactNode {
  const { t } = useTranslation('videos');
  const { navigate } = useNavigation();
  const isOwn = useMe().id === video.creatorId;
  const session = video.offer?.session;

  function openSession(sessionId: string): void {
    onClose();
    navigate('Session', { sessionId });
  }

  function openOwnVideos(): void {
    onClose();
    navigate('MyVideos');
  }

  function report(): void {
    onClose();
    navigate('Report', { targetKind: 'video', targetId: video.id, person: video.creator });
  }

  return (
    <Sheet title={t('feed.more')} onClose={onClose}>
      <MenuGroup>
        {session && (
          <LinkRow
            icon="calendar-outline"
            label={t('feed.aboutClass')}
            detail={`${session.title} · ${session.studio.name}`}
            onPress={() => openSession(session.id)}
          />
        )}
        {isOwn ? (
          <LinkRow icon="movie-open-outline" label={t('mine.title')} onPress={openOwnVideos} />
        ) : (
          <LinkRow icon="flag-outline" label={t('feed.report')} onPress={report} />
        )}
      </MenuGroup>
    </Sheet>
  );
}
