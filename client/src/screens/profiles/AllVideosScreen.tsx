import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { VideoTile } from '../../components/video/VideoTile';
import { useVideoList } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';
import { useOpenPlayer } from '../training/useOpenPlayer';

export function AllVideosScreen({ route }: ScreenProps<'AllVideos'>): ReactNode {
  const { t } = useTranslation('profiles');
  const openPlayer = useOpenPlayer();
  const videos = useVideoList(route.params);

  return (
    <Screen title={t('videos')} scrolls={false}>
      <PagedList
        from={videos}
        columns={2}
        renderItem={(video) => <VideoTile video={video} onPress={() => openPlayer({ videoId: video.id })} />}
        empty={{ icon: 'movie-open-outline', text: t('noVideos') }}
      />
    </Screen>
  );
}
