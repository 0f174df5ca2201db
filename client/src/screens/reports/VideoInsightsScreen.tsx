import type { VideoFigures } from '@eightcount/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figures } from '../../components/charts/Figures';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { useVideoInsights } from '../../hooks/reports';
import type { ScreenProps } from '../../routes/params';
import { VideoLink } from '../progress/VideoLink';

function VideoCard({ video }: { video: VideoFigures }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();

  return (
    <Card className="gap-3 p-4">
      <VideoLink video={video} detail={`${video.creatorName} · ${format.date(wallClock(video.createdAt))}`} />
      <Figures
        figures={[
          { label: t('videos.practised'), value: video.dancersPractised },
          { label: t('videos.bookings'), value: video.bookings },
          { label: t('videos.attended'), value: video.attended },
        ]}
      />
    </Card>
  );
}

export function VideoInsightsScreen({ route: { params }, navigation }: ScreenProps<'VideoInsights'>): ReactNode {
  const { t } = useTranslation('reports');
  const videos = useVideoInsights(params.studioId);

  return (
    <Screen title={t('videos.title')} scrolls={false}>
      <PagedList
        from={videos}
        header={<Text variant="detail">{t('videos.note')}</Text>}
        renderItem={(video) => <VideoCard video={video} />}
        empty={{
          icon: 'movie-open-star-outline',
          text: t('videos.empty'),
          action: { label: t('videos.post'), onPress: () => navigation.navigate('Upload', params) },
        }}
      />
    </Screen>
  );
}
