import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Loaded } from '../../../components/feedback/Loaded';
import { useOnReturn } from '../../../core/onReturn';
import { showFailure } from '../../../core/toast';
import type { Feed } from '../../../hooks/feed';
import type { TabParams } from '../../../routes/params';
import { useIsOnline } from '../../../stores/connection';
import { useDownloads } from '../../../stores/downloads';
import { useHiddenIds } from '../../../stores/hidden';
import { FeedPager } from './FeedPager';

const VIDEOS_AHEAD = 3;

function useOnOwnTabPress(action: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const onPress = useEffectEvent(action);
  useEffect(() => navigation.addListener('tabPress', () => navigation.isFocused() && onPress()), [navigation]);
}

function DownloadedVideos(): ReactNode {
  const { t } = useTranslation('videos');
  const videos = useDownloads((state) => state.videos);
  const [index, setIndex] = useState(0);

  if (videos.length === 0) return <EmptyState icon="bookmark-outline" text={t('feed.offlineEmpty')} />;
  return <FeedPager videos={videos} index={index} onIndexChange={setIndex} />;
}

export function FeedVideos({ feed, emptyAction }: { feed: Feed; emptyAction: ButtonProps }): ReactNode {
  const { t } = useTranslation('videos');
  const isOnline = useIsOnline();
  const hiddenIds = useHiddenIds();
  const { data, hasNextPage, isFetching, fetchNextPage } = feed.pages;
  const videos = useMemo(
    () =>
      (data ?? []).filter((video) => !hiddenIds.some((id) => [video.id, video.creatorId, video.studioId].includes(id))),
    [data, hiddenIds],
  );
  const [scrolledTo, setScrolledTo] = useState(0);
  const index = Math.min(scrolledTo, videos.length - 1);

  const loadMore = useEffectEvent(() => {
    if (hasNextPage && !isFetching) fetchNextPage({ throwOnError: true }).catch(showFailure);
  });
  useEffect(() => {
    if (isOnline && index + VIDEOS_AHEAD >= videos.length) loadMore();
  }, [isOnline, index, videos]);
  useOnReturn(() => feed.catchUp(videos[index]));
  useOnOwnTabPress(feed.restart);

  if (!isOnline) return <DownloadedVideos />;
  if (videos.length > 0) {
    return <FeedPager videos={videos} index={index} onIndexChange={setScrolledTo} onRefresh={feed.restart} />;
  }
  return (
    <Loaded from={feed.pages}>
      {() => <EmptyState icon="movie-open-outline" text={t('feed.empty')} action={emptyAction} />}
    </Loaded>
  );
}
