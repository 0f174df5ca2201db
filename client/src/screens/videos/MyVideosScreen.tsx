import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useOwnVideos } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';
import { useDrafts } from '../../stores/uploads';
import { DraftCard } from './mine/DraftCard';
import { OwnVideoCard } from './mine/OwnVideoCard';

export function MyVideosScreen({ navigation: { navigate } }: ScreenProps<'MyVideos'>): ReactNode {
  const { t } = useTranslation('videos');
  const videos = useOwnVideos();
  const drafts = useDrafts((state) => state.drafts);
  const draftCards = drafts.map((draft) => <DraftCard key={draft.id} draft={draft} />);
  const hasOnlyDrafts = drafts.length > 0 && videos.data?.length === 0;

  return (
    <Screen
      title={t('mine.title')}
      scrolls={hasOnlyDrafts}
      actions={
        <IconButton icon="chart-line" label={t('mine.insights')} onPress={() => navigate('VideoInsights', {})} />
      }
      footer={<Button icon="plus" label={t('upload.title')} onPress={() => navigate('Upload', {})} />}
    >
      {hasOnlyDrafts ? (
        draftCards
      ) : (
        <PagedList
          from={videos}
          header={drafts.length > 0 ? <>{draftCards}</> : undefined}
          renderItem={(video) => <OwnVideoCard key={video.id} video={video} />}
          empty={{ icon: 'movie-open-outline', text: t('mine.empty') }}
        />
      )}
    </Screen>
  );
}
