import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { isClosedOn } from '@eightcount/contract/rules/schedule';
import type { DayRange } from '@eightcount/contract/schemas/sessions';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormat } from '../../core/format';
import { dateOf, localStartOf, today } from '../../core/wallClock';
import { Text } from '../text/Text';
import { DayColumn, type GridCallbacks } from './DayColumn';
import { heightOf, HOUR_HEIGHT, layOutDay, timeOfHour, type Block, type GridSession } from './dayLayout';
import { DayHeading, WeekSwitcher } from './WeekHeader';

const USUAL_HOURS = { first: 8, last: 23 };
const MAX_LANES = { week: 2, day: 4 };
const HOUR_GUTTER = 38;
const LEAD_IN_MIN = 180;
const SWIPE_DISTANCE = 60;

interface Props<Item> extends GridCallbacks<Item> {
  /** Those outside the week are left out. */
  sessions: Item[];
  monday: string;
  /** Whose clock the now-line follows. Without it, the phone's. */
  utcOffsetMin?: number;
  closures?: DayRange[];
  onWeekChange(monday: string): void;
}

const daysFrom = (monday: string): string[] => Array.from({ length: 7 }, (_, index) => addLocalDays(monday, index));

function layOutDays<Item extends GridSession>(
  sessions: Item[],
  days: string[],
): { day: string; blocks: Block<Item>[] }[] {
  const byDay = new Map(days.map((day): [string, Item[]] => [day, []]));
  for (const session of sessions) byDay.get(dateOf(localStartOf(session)))?.push(session);

  const maxLanes = days.length === 1 ? MAX_LANES.day : MAX_LANES.week;
  return [...byDay].map(([day, ofDay]) => ({ day, blocks: layOutDay(ofDay, maxLanes) }));
}

/** A little before the middle block, so that one Sunday morning doesn't push a week of evenings out of sight. */
function busyStretchStart(blocks: Block<GridSession>[]): number | undefined {
  const starts = blocks.map(({ start }) => start).sort((a, b) => a - b);
  const middle = starts[Math.floor((starts.length - 1) / 2)] ?? 0;
  return starts.find((start) => start >= middle - LEAD_IN_MIN);
}

function HourLines({ hours }: { hours: number[] }): ReactNode {
  const format = useFormat();
  // "7:00 PM" wouldn't fit the gutter, and "7 PM" does.
  const labelOf = (hour: number): string => format.time(timeOfHour(hour)).replace(/:00(?=\s)/, '');

  return hours.map((hour) => (
    <View key={hour} aria-hidden className="border-t border-line" style={{ height: HOUR_HEIGHT }}>
      <Text
        variant="caption"
        allowFontScaling={false}
        className="text-center"
        style={{ width: HOUR_GUTTER, fontSize: 11 }}
      >
        {labelOf(hour)}
      </Text>
    </View>
  ));
}

/** A week by the hour, with its arrows and Today. A day's heading opens that day alone. It fills its parent and scrolls. */
export function WeekGrid<Item extends GridSession>(props: Props<Item>): ReactNode {
  const { sessions, monday, utcOffsetMin, closures = [], onWeekChange, ...callbacks } = props;
  const scroller = useRef<ScrollView>(null);
  const [pickedDay, setPickedDay] = useState<string>();
  const openedDay = daysFrom(monday).find((day) => day === pickedDay);
  const columns = useMemo(
    () => layOutDays(sessions, openedDay ? [openedDay] : daysFrom(monday)),
    [sessions, monday, openedDay],
  );

  const blocks = columns.flatMap((column) => column.blocks);
  const firstHour = Math.min(USUAL_HOURS.first, ...blocks.map(({ start }) => Math.floor(start / 60)));
  // A night that runs past midnight stays in the column of the day when it began.
  const lastHour = Math.max(USUAL_HOURS.last, ...blocks.map(({ end }) => Math.ceil(end / 60)));
  const hours = Array.from({ length: lastHour - firstHour }, (_, index) => firstHour + index);

  const topMinute = openedDay ? blocks[0]?.start : busyStretchStart(blocks);
  const scrollTop = topMinute === undefined ? null : heightOf(topMinute - firstHour * 60);
  useEffect(() => {
    if (scrollTop === null) return;
    // By the next frame the hours are laid out, and there is something to scroll.
    const frame = requestAnimationFrame(() => scroller.current?.scrollTo({ y: scrollTop, animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [scrollTop]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    // The left edge belongs to the swipe that goes back.
    .hitSlop({ left: -HOUR_GUTTER })
    .activeOffsetX([-20, 20])
    .failOffsetY([-15, 15])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) onWeekChange(addLocalDays(monday, translationX < 0 ? 7 : -7));
    });

  return (
    <View className="flex-1">
      <WeekSwitcher monday={monday} today={today(utcOffsetMin)} onWeekChange={onWeekChange} />
      <View className="flex-row border-b border-line" style={{ paddingLeft: HOUR_GUTTER }}>
        {daysFrom(monday).map((day) => (
          <DayHeading
            key={day}
            day={day}
            isToday={day === today(utcOffsetMin)}
            isClosed={isClosedOn(closures, day)}
            isOpened={day === openedDay}
            onPress={() => setPickedDay(day === openedDay ? undefined : day)}
          />
        ))}
      </View>
      <ScrollView ref={scroller} className="flex-1 bg-card">
        <GestureDetector gesture={swipe}>
          <View collapsable={false}>
            <HourLines hours={hours} />
            <View className="absolute inset-y-0 right-0 flex-row" style={{ left: HOUR_GUTTER }}>
              {columns.map((column) => (
                <DayColumn
                  key={column.day}
                  {...column}
                  {...callbacks}
                  hours={hours}
                  utcOffsetMin={utcOffsetMin}
                  isWide={openedDay !== undefined}
                />
              ))}
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}
