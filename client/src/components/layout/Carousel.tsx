import { useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import {
  Carousel as Pages,
  Pagination,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { useTheme } from '../../providers/theme';
import { GUTTER } from './Screen';

const GAP = 12;
const SHADOW_ROOM = 4;

interface Props<Item> {
  /** Names the control with which a screen reader turns the pages. */
  label: string;
  items: Item[];
  perPage: number;
  heightOf(itemWidth: number): number;
  renderItem(item: Item): ReactNode;
}

/** Leaves a drag up or down to the page around it. */
function sidewaysOnly(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-10, 10]);
}

/** Pages of cards, from edge to edge of a padded screen, with a dash for each page. */
export function Carousel<Item extends { id: string }>({
  label,
  items,
  perPage,
  heightOf,
  renderItem,
}: Props<Item>): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const itemWidth = (width - 2 * GUTTER - (perPage - 1) * GAP) / perPage;
  const pages = Array.from({ length: Math.ceil(items.length / perPage) }, (_, page) =>
    items.slice(page * perPage, (page + 1) * perPage),
  );

  function renderPage({ item: page }: { item: Item[] }): ReactElement {
    return (
      <View className="flex-row" style={{ gap: GAP, paddingHorizontal: GUTTER }}>
        {page.map((item) => (
          <View key={item.id} style={{ width: itemWidth, height: heightOf(itemWidth) }}>
            {renderItem(item)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={{ marginHorizontal: -GUTTER }}>
      <Pages
        ref={carousel}
        data={pages}
        renderItem={renderPage}
        loop={false}
        scrollEnabled={pages.length > 1}
        progress={progress}
        onConfigurePanGesture={sidewaysOnly}
        style={{ width, height: heightOf(itemWidth) + SHADOW_ROOM }}
      />
      {pages.length > 1 && (
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'increment' ? carousel.current?.next() : carousel.current?.prev()
          }
          className="items-center pt-2"
        >
          <Pagination
            count={pages.length}
            progress={progress}
            containerStyle={{ gap: 6 }}
            dotStyle={{ width: 16, height: 4, borderRadius: 2, backgroundColor: colors.panel }}
            activeDotStyle={{ backgroundColor: colors.accent }}
          />
        </View>
      )}
    </View>
  );
}
