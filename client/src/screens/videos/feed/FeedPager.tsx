import type { Video } from '@eightcount/contract/schemas/videos';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PullToRefresh } from '../../../components/feedback/PullToRefresh';
import { clamp } from '../../../core/clamp';
import { useIsInSight } from '../../../core/inSight';
import { FeedCard } from './FeedCard';

interface Props {
  videos: Video[];
  index: number;
  onIndexChange(index: number): void;
  onRefresh?: () => Promise<unknown>;
}

/**
 * Phones run out of decoders, so only the current video and its neighbours have a player, and the neighbours give
 * theirs up while the feed is out of sight. A new player comes one render after an old one went: there are never
 * four, and a swipe doesn't wait for it.
 */
function useIdsWithPlayer(videos: Video[], index: number, isInSight: boolean): string[] {
  const wanted = useMemo(() => {
    const reach = isInSight ? 1 : 0;
    return videos.slice(Math.max(0, index - reach), index + reach + 1).map(({ id }) => id);
  }, [videos, index, isInSight]);
  const wantedBefore = useDeferredValue(wanted, []);
  return wanted.filter((id) => wantedBefore.includes(id));
}

export function FeedPager({ videos, index, onIndexChange, onRefresh }: Props): ReactNode {
  const isInSight = useIsInSight();
  const idsWithPlayer = useIdsWithPlayer(videos, index, isInSight);
  const [height, setHeight] = useState(useWindowDimensions().height - useBottomTabBarHeight());
  const [firstIndex] = useState(index);

  function followScroll(offset: number): void {
    onIndexChange(clamp(Math.round(offset / height), 0, videos.length - 1));
  }

  return (
    // A hidden screen reports no height, and the list must keep its place meanwhile.
    <View
      testID="feed"
      className="flex-1"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}
    >
      <FlashList
        data={videos}
        keyExtractor={(video) => video.id}
        renderItem={({ item, index: itemIndex }) => (
          <FeedCard
            video={item}
            height={height}
            isCurrent={itemIndex === index}
            mayPlay={itemIndex === index && isInSight}
            hasPlayer={idsWithPlayer.includes(item.id)}
          />
        )}
        initialScrollIndex={firstIndex || undefined}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
        drawDistance={height}
        pagingEnabled
        decelerationRate="fast"
        showsVerticalScrollIndicator={false}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={onRefresh && <PullToRefresh refresh={onRefresh} />}
      />
    </View>
  );
}
