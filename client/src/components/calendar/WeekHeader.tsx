import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormat } from '../../core/format';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';

interface WeekSwitcherProps {
  monday: string;
  today: string;
  onWeekChange(monday: string): void;
}

export function WeekSwitcher({ monday, today, onWeekChange }: WeekSwitcherProps): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();
  const [first, last] = [monday, addLocalDays(monday, 6)].map((day) => format.dateAs(day, { month: 'short' }));
  const title = first === last ? format.dateAs(monday, { month: 'short', year: 'numeric' }) : `${first} – ${last}`;

  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text variant="strong" role="heading" aria-live="polite" className="flex-1">
        {title}
      </Text>
      <Button kind="link" label={t('grid.today')} onPress={() => onWeekChange(mondayOf(today))} />
      <IconButton
        icon="chevron-left"
        label={t('grid.previous')}
        onPress={() => onWeekChange(addLocalDays(monday, -7))}
      />
      <IconButton icon="chevron-right" label={t('grid.next')} onPress={() => onWeekChange(addLocalDays(monday, 7))} />
    </View>
  );
}

interface DayHeadingProps {
  day: string;
  isToday: boolean;
  isClosed: boolean;
  isOpened: boolean;
  onPress(): void;
}

export function DayHeading({ day, isToday, isClosed, isOpened, onPress }: DayHeadingProps): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();

  return (
    <Pressable
      role="button"
      aria-label={isClosed ? t('grid.closedDay', { day: format.day(day) }) : format.day(day)}
      aria-expanded={isOpened}
      accessibilityHint={t(isOpened ? 'grid.showWeek' : 'grid.showDay')}
      onPress={() => onPress()}
      className={`min-h-14 flex-1 items-center justify-center rounded-t-xl active:opacity-60 ${isOpened ? 'bg-panel' : 'bg-canvas'}`}
    >
      <Text variant="caption" color="ink-soft" maxFontSizeMultiplier={1.2}>
        {format.dateAs(day, { weekday: 'short' })}
      </Text>
      <View className={`h-7 w-7 items-center justify-center rounded-full ${isToday ? 'bg-accent' : 'bg-canvas'}`}>
        <Text
          variant="label"
          color={isToday ? 'on-accent' : 'ink'}
          maxFontSizeMultiplier={1.2}
          className={isClosed ? 'line-through' : ''}
        >
          {Number(day.slice(-2))}
        </Text>
      </View>
    </Pressable>
  );
}
