import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../core/format';
import { Text } from '../text/Text';
import { HOUR_HEIGHT, timeOfHour } from './dayLayout';

export const HOUR_GUTTER = 38;

export function HourLines({ hours }: { hours: number[] }): ReactNode {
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

interface DayHeadingProps {
  day: string;
  width: number;
  isToday: boolean;
  isClosed: boolean;
}

export function DayHeading({ day, width, isToday, isClosed }: DayHeadingProps): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();

  return (
    <View className="border-l border-panel py-1 pl-2" style={{ width }}>
      <Text variant="caption" color={isToday ? 'accent-text' : 'ink'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {format.day(day)}
      </Text>
      {isClosed && (
        <Text variant="caption" maxFontSizeMultiplier={1.2}>
          {t('grid.closed')}
        </Text>
      )}
    </View>
  );
}
