import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Badge } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';
import { authorOf } from '../../core/videoFacts';
import { useDownload } from '../../hooks/downloads';
import { useSave } from '../../hooks/reactions';
import { useSavedVideos } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';
import { useDownloads } from '../../stores/downloads';
import { VideoRow } from './VideoRow';

function SavedVideo({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const { navigate } = useNavigation();
  const save = useSave(video);
  const isDownloaded = useDownloads((state) => state.videos.some(({ id }) => id === video.id));
  const thumbnailUrl = useDownload(video.id)?.posterUrl ?? video.thumbnailUrl;

  return (
    <VideoRow
      video={{ ...video, thumbnailUrl }}
      onPress={() => navigate('Training', { videoId: video.id })}
      actions={
        <IconButton
          icon={save.isOn ? 'bookmark' : 'bookmark-outline'}
          label={t(save.isOn ? 'saved.unsave' : 'common:save')}
          onPress={save.toggle}
        />
      }
    >
      <Text variant="detail" numberOfLines={1}>
        {authorOf(video).name}
      </Text>
      {isDownloaded && <Badge label={t('saved.downloaded')} />}
    </VideoRow>
  );
}

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation('videos');
  const saved = useSavedVideos();
  const openFeed = (): void => navigation.popTo('Tabs', { screen: 'Feed' });

  return (
    <Screen
      title={t('saved.title')}
      scrolls={false}
      actions={
        <IconButton
          icon="download-outline"
          label={t('downloads.title')}
          onPress={() => navigation.navigate('Downloads')}
        />
      }
    >
      <PagedList
        from={saved}
        renderItem={(video) => <SavedVideo key={video.id} video={video} />}
        empty={{
          icon: 'bookmark-outline',
          text: t('saved.empty'),
          action: { label: t('saved.openFeed'), onPress: openFeed },
        }}
      />
    </Screen>
  );
}
