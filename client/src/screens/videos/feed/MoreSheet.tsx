import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/layout/Sheet';
import { MenuGroup } from '../../../components/menus/MenuGroup';
import { LinkRow } from '../../../components/menus/rows';
import { useShareLink } from '../../../core/share';
import { useVideoTitle } from '../../../core/videoFacts';
import { useMe } from '../../../hooks/users';

export function MoreSheet({ video, onClose }: { video: Video; onClose(): void }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'feed' });
  const { navigate } = useNavigation();
  const share = useShareLink();
  const title = useVideoTitle(video);
  const isOwn = useMe().id === video.creatorId;
  const session = video.offer?.session;

  function openSession(sessionId: string): void {
    onClose();
    navigate('Session', { sessionId });
  }

  function report(): void {
    onClose();
    navigate('Report', { targetKind: 'video', targetId: video.id, person: video.creator });
  }

  return (
    <Sheet title={t('more')} onClose={onClose}>
      <MenuGroup>
        {/* This sheet stays open: iOS would close the share sheet along with it. */}
        <LinkRow
          icon="share-variant-outline"
          label={t('share')}
          onPress={() => share({ screen: 'Training', id: video.id, title })}
        />
        {session && (
          <LinkRow
            icon="calendar-outline"
            label={t('aboutClass')}
            detail={`${session.title} · ${session.studio.name}`}
            onPress={() => openSession(session.id)}
          />
        )}
        {!isOwn && <LinkRow icon="flag-outline" label={t('report')} onPress={report} />}
      </MenuGroup>
    </Sheet>
  );
}
