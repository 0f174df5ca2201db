import { mondayOf, weekFrom } from '@eightcount/contract/rules/localDates';
import { addLocalMonths, daysOfMonth, monthOf } from '@eightcount/contract/rules/months';
import type { CalendarDay } from '@eightcount/contract/schemas/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { GUTTER } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { clamp } from '../../core/clamp';
import { useFormat } from '../../core/format';
import { today } from '../../core/wallClock';
import { KindLegend, MonthDay } from './MonthDay';

const FULL_WEEK_WIDTH = 7 * 48;

interface Props {
  busyDays: CalendarDay[];
  chosenDay: string;
  onChoose(day: string): void;
}

function MonthSwitcher({ chosenDay, onChoose }: Omit<Props, 'busyDays'>): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const isThisMonth = monthOf(chosenDay) === monthOf(today());

  function turn(months: number): void {
    const month = addLocalMonths(monthOf(chosenDay), months);
    onChoose(month === monthOf(today()) ? today() : `${month}-01`);
  }

  return (
    <View className="flex-row items-center pl-4 pr-1">
      <Text variant="strong" role="heading" aria-live="polite" className="flex-1">
        {format.dateAs(chosenDay, { month: 'long', year: 'numeric' })}
      </Text>
      {!isThisMonth && <Button kind="link" label={t('days.today')} onPress={() => onChoose(today())} />}
      <IconButton
        icon="chevron-left"
        label={t('calendar.previousMonth')}
        isDisabled={isThisMonth || chosenDay < today()}
        onPress={() => turn(-1)}
      />
      <IconButton icon="chevron-right" label={t('calendar.nextMonth')} onPress={() => turn(1)} />
    </View>
  );
}

export function MonthGrid({ busyDays, chosenDay, onChoose }: Props): ReactNode {
  const format = useFormat();
  const days = daysOfMonth(monthOf(chosenDay));
  const mondays = [...new Set(days.map(mondayOf))];
  // On a narrow phone the card takes from the page's gutter, so that each day stays a thumb wide.
  const { width } = useWindowDimensions();
  const margin = clamp((width - FULL_WEEK_WIDTH) / 2, 0, GUTTER);

  function renderDay(day: string): ReactNode {
    if (!days.includes(day)) return <View key={day} className="flex-1" />;
    const counts = busyDays.find(({ date }) => date === day)?.counts;
    return <MonthDay key={day} day={day} counts={counts} isChosen={day === chosenDay} onPress={() => onChoose(day)} />;
  }

  return (
    <View style={{ marginHorizontal: margin - GUTTER }}>
      <Card className="pb-3">
        <MonthSwitcher chosenDay={chosenDay} onChoose={onChoose} />
        <View aria-hidden className="flex-row pb-1">
          {weekFrom(mondayOf(chosenDay)).map((day) => (
            <Text key={day} variant="caption" maxFontSizeMultiplier={1.2} className="flex-1 text-center">
              {format.dateAs(day, { weekday: 'short' })}
            </Text>
          ))}
        </View>
        {mondays.map((monday) => (
          <View key={monday} className="flex-row">
            {weekFrom(monday).map(renderDay)}
          </View>
        ))}
        <KindLegend />
      </Card>
    </View>
  );
}
