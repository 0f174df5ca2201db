import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { VideoTile } from '../../components/video/VideoTile';
import { useVideoList } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';

export function AllVideosScreen({ route, navigation }: ScreenProps<'AllVideos'>): ReactNode {
  const { t } = useTranslation('profiles');
  const videos = useVideoList(route.params);

  return (
    <Screen title={t('videos')} scrolls={false}>
      <FlashList
        data={videos.data}
        numColumns={2}
        renderItem={({ item }) => (
          <View className="p-1.5">
            <VideoTile video={item} onPress={() => navigation.navigate('Training', { videoId: item.id })} />
          </View>
        )}
        onEndReached={() => videos.hasNextPage && !videos.isFetching && videos.fetchNextPage()}
        contentContainerStyle={{ padding: 10 }}
        ListEmptyComponent={
          <Loaded from={videos}>{() => <EmptyState icon="movie-open-outline" text={t('noVideos')} />}</Loaded>
        }
      />
    </Screen>
  );
}
