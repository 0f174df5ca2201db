import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFormat } from '../../core/format';
import { dayOfMonth } from '../../core/wallClock';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import type { Column, GridSession } from './dayLayout';
import { SLOT_COLORS, slotOf } from './GridBlock';

const BACK_SWIPE_EDGE = 40;
const SWIPE_DISTANCE = 60;

const DOT_COLORS: Record<keyof typeof SLOT_COLORS, string> = {
  class: 'bg-dot-class',
  event: 'bg-dot-event',
  moved: 'bg-dot-moved',
  cancelled: 'bg-dot-cancelled',
};

interface DayButtonProps {
  column: Column<GridSession>;
  isToday: boolean;
  onPress(): void;
}

/** Its dots show what the day holds, so that a cancellation is seen without scrolling to it. */
function DayButton({ column: { day, blocks }, isToday, onPress }: DayButtonProps): ReactNode {
  const format = useFormat();
  const slots = [...new Set(blocks.flatMap(({ sessions }) => sessions.map(slotOf)))];

  return (
    <Pressable
      role="button"
      aria-label={format.day(day)}
      onPress={() => onPress()}
      className="min-h-12 flex-1 p-0.5 active:opacity-60"
    >
      <View className="items-center rounded-xl bg-card pb-1.5 pt-1">
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {format.dateAs(day, { weekday: 'short' })}
        </Text>
        <Text variant="label" color={isToday ? 'accent-text' : 'ink'} maxFontSizeMultiplier={1.2}>
          {dayOfMonth(day)}
        </Text>
        <View className="h-1.5 flex-row gap-0.5">
          {slots.map((slot) => (
            <View key={slot} className={`w-1.5 rounded-full ${DOT_COLORS[slot]}`} />
          ))}
        </View>
      </View>
    </Pressable>
  );
}

interface Props {
  monday: string;
  today: string;
  columns: Column<GridSession>[];
  onWeekChange(monday: string): void;
  onDayPress(day: string): void;
}

/** The arrows and Today, over the week's days: a tap goes to a day, and a swipe to another week. */
export function WeekHeader({ monday, today, columns, onWeekChange, onDayPress }: Props): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const format = useFormat();
  const [first, last] = [monday, addLocalDays(monday, 6)].map((day) => format.dateAs(day, { month: 'short' }));
  const title = first === last ? format.dateAs(monday, { month: 'short', year: 'numeric' }) : `${first} – ${last}`;

  const turnBy = (days: number): void => onWeekChange(addLocalDays(monday, days));
  const showToday = (): void => (monday === mondayOf(today) ? onDayPress(today) : onWeekChange(mondayOf(today)));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -BACK_SWIPE_EDGE })
    .activeOffsetX([-20, 20])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) turnBy(translationX < 0 ? 7 : -7);
    });

  return (
    <>
      <View className="flex-row items-center pl-4 pr-1">
        <Text variant="strong" role="heading" aria-live="polite" className="flex-1">
          {title}
        </Text>
        <Button kind="link" label={t('common:today')} onPress={showToday} />
        <IconButton icon="chevron-left" label={t('grid.previous')} onPress={() => turnBy(-7)} />
        <IconButton icon="chevron-right" label={t('grid.next')} onPress={() => turnBy(7)} />
      </View>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} className="flex-row">
          {columns.map((column) => (
            <DayButton
              key={column.day}
              column={column}
              isToday={column.day === today}
              onPress={() => onDayPress(column.day)}
            />
          ))}
        </View>
      </GestureDetector>
    </>
  );
}
