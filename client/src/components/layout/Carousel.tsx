import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { GUTTER } from './Screen';

const GAP = 12;

interface Props<Item> {
  items: Item[];
  itemWidth: number;
  renderItem(item: Item): ReactElement;
  onEndReached?: () => void;
}

/** A row of cards that snaps as it scrolls sideways, from edge to edge of a padded page. It is as high as its tallest card. */
export function Carousel<Item extends { id: string }>({
  items,
  itemWidth,
  renderItem,
  onEndReached,
}: Props<Item>): ReactNode {
  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => <View style={{ width: itemWidth, marginRight: GAP }}>{renderItem(item)}</View>}
      onEndReached={onEndReached}
      initialNumToRender={4}
      windowSize={5}
      snapToInterval={itemWidth + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -GUTTER }}
      contentContainerStyle={{ paddingLeft: GUTTER, paddingRight: GUTTER - GAP, paddingVertical: 2 }}
    />
  );
}
