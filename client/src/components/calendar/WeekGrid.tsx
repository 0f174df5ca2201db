import { mondayOf } from '@eightcount/contract/rules/localDates';
import { isClosedOn } from '@eightcount/contract/rules/schedule';
import type { DayRange } from '@eightcount/contract/schemas/sessions';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';
import { useNow } from '../../core/timers';
import { dateOf, wallClock } from '../../core/wallClock';
import { DayHeading, HOUR_GUTTER, HourLines } from './axes';
import { DayColumn, type GridCallbacks } from './DayColumn';
import { hoursOf, layOutWeek, type GridSession } from './dayLayout';
import { useGridScroll } from './useGridScroll';
import { WeekHeader } from './WeekHeader';

interface Props<Item> extends GridCallbacks<Item> {
  sessions: Item[];
  monday: string;
  /** A day of the week, or a day and time, to show first. Without it, today or else Monday. */
  opensAt?: string;
  /** Whose clock the now-line follows. Without it, the phone's. */
  utcOffsetMin?: number;
  closures?: DayRange[];
  onWeekChange(monday: string): void;
}

/** A week by the hour, which fills its parent. Seven readable days don't fit a phone, so they scroll sideways. */
export function WeekGrid<Item extends GridSession>(props: Props<Item>): ReactNode {
  const { sessions, monday, opensAt, utcOffsetMin, closures = [], onWeekChange, ...callbacks } = props;
  const now = wallClock(useNow(60_000), utcOffsetMin);
  const today = dateOf(now);
  const columns = useMemo(() => layOutWeek(sessions, monday), [sessions, monday]);
  const hours = hoursOf(columns);

  const firstShown = opensAt ?? (monday === mondayOf(today) ? today : monday);
  const { hourScroller, dayScroller, showDay } = useGridScroll(columns, hours[0] ?? 0, firstShown);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [headingShift] = useState(() => Animated.multiply(scrollX, -1));

  return (
    <View className="flex-1">
      <WeekHeader monday={monday} today={today} columns={columns} onWeekChange={onWeekChange} onDayPress={showDay} />
      <View className="mt-1.5 flex-row overflow-hidden" style={{ marginLeft: HOUR_GUTTER }}>
        <Animated.View style={{ flexDirection: 'row', transform: [{ translateX: headingShift }] }}>
          {columns.map(({ day, width }) => (
            <DayHeading
              key={day}
              day={day}
              width={width}
              isToday={day === today}
              isClosed={isClosedOn(closures, day)}
            />
          ))}
        </Animated.View>
      </View>
      <ScrollView ref={hourScroller} className="flex-1 border-t border-line bg-card">
        <HourLines hours={hours} />
        <Animated.ScrollView
          ref={dayScroller}
          horizontal
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver: true })}
          style={{ position: 'absolute', top: 0, bottom: 0, left: HOUR_GUTTER, right: 0 }}
        >
          {columns.map((column) => (
            <DayColumn
              key={column.day}
              {...callbacks}
              column={column}
              hours={hours}
              now={now}
              isClosed={isClosedOn(closures, column.day)}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}
