import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { Carousel } from '../../components/layout/Carousel';
import { Section } from '../../components/layout/Section';
import { TILE_RATIO, VideoTile } from '../../components/video/VideoTile';
import { useVideoList } from '../../hooks/videos';
import type { RootParams } from '../../routes/params';
import { useOpenPlayer } from '../training/useOpenPlayer';

const SHOWN_VIDEOS = 8;
const VIDEOS_A_PAGE = 2;

/** The newest videos of a teacher, a studio or a session. Without any, it takes no room. */
export function VideoShelf({ filter }: { filter: RootParams['AllVideos'] }): ReactNode {
  const { t } = useTranslation('profiles');
  const { navigate } = useNavigation();
  const openPlayer = useOpenPlayer();
  const { data: videos = [], error } = useVideoList(filter);
  if (videos.length === 0 && !error) return null;

  return (
    <Section title={t('videos')}>
      {videos.length === 0 ? (
        <FailureNotice error={error} />
      ) : (
        <Carousel
          label={t('videos')}
          items={videos.slice(0, SHOWN_VIDEOS)}
          perPage={VIDEOS_A_PAGE}
          heightOf={(width) => width / TILE_RATIO}
          renderItem={(video) => <VideoTile video={video} onPress={() => openPlayer({ videoId: video.id })} />}
        />
      )}
      {videos.length > VIDEOS_A_PAGE && (
        <Button kind="link" label={t('allVideos')} onPress={() => navigate('AllVideos', filter)} />
      )}
    </Section>
  );
}
