import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { GUTTER, Screen } from '../../components/layout/Screen';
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
  const { t } = useTranslation('videos');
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
          label={t(save.isOn ? 'saved.unsave' : 'feed.save')}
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

function DownloadedVideos({ videos }: { videos: Video[] }): ReactNode {
  return (
    <FlashList
      data={videos}
      keyExtractor={(video) => video.id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <SavedVideo key={item.id} video={item} />
        </View>
      )}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
    />
  );
}

export function SavedScreen({ navigation }: ScreenProps<'Saved'>): ReactNode {
  const { t } = useTranslation('videos');
  const saved = useSavedVideos();
  const downloaded = useDownloads((state) => state.videos);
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
      {saved.isLoadingError && downloaded.length > 0 ? (
        <DownloadedVideos videos={downloaded} />
      ) : (
        <PagedList
          from={saved}
          renderItem={(video) => <SavedVideo key={video.id} video={video} />}
          empty={{
            icon: 'bookmark-outline',
            text: t('saved.empty'),
            action: { label: t('saved.openFeed'), onPress: openFeed },
          }}
        />
      )}
    </Screen>
  );
}
