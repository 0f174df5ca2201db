import type { CalendarDay } from '@eightcount/contract/schemas/discover';
import { sessionKind, type SessionKind } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { dayOfMonth, today } from '../../core/wallClock';

const SIGNS = { workshop: 'rhombus', event: 'star' } as const;

/** Classes show as their number. Workshops and events share a colour, so each has a sign. */
function KindMark({ kind, count }: { kind: SessionKind; count?: number }): ReactNode {
  if (kind !== 'class') {
    return (
      <View className="grow items-center justify-center bg-slot-event">
        <Icon name={SIGNS[kind]} size={9} color="white" />
      </View>
    );
  }
  return (
    <View className="grow items-center justify-center bg-slot-class px-px">
      <Text variant="caption" color="white" allowFontScaling={false} style={{ fontSize: 11 }}>
        {count}
      </Text>
    </View>
  );
}

export function KindLegend(): ReactNode {
  const { t } = useTranslation('discover');
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 pt-2">
      {sessionKind.options.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <View className="h-4 w-4 overflow-hidden rounded">
            <KindMark kind={kind} />
          </View>
          <Text variant="caption">{t(`calendar.legend.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  day: string;
  counts?: CalendarDay['counts'];
  isChosen: boolean;
  onPress(): void;
}

export function MonthDay({ day, counts, isChosen, onPress }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  // In a city to the west, the phone's yesterday may still have sessions to come.
  const isPast = day < today() && !counts;
  const marks = sessionKind.options
    .map((kind) => ({ kind, count: counts?.[kind] ?? 0 }))
    .filter(({ count }) => count > 0);
  const restingColor = day === today() ? 'accent-text' : 'ink';

  return (
    <Pressable
      role="button"
      aria-label={[format.day(day), ...marks.map(({ kind, count }) => t(`calendar.count.${kind}`, { count }))].join(
        ', ',
      )}
      aria-selected={isChosen}
      disabled={isPast}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-1 items-center gap-0.5 active:opacity-60 ${isPast ? 'opacity-40' : ''}`}
    >
      <View className={`h-7 w-7 items-center justify-center rounded-full ${isChosen ? 'bg-accent' : 'bg-card'}`}>
        <Text variant="label" color={isChosen ? 'on-accent' : restingColor} maxFontSizeMultiplier={1.2}>
          {dayOfMonth(day)}
        </Text>
      </View>
      <View className="h-4 w-10 flex-row overflow-hidden rounded">
        {marks.map((mark) => (
          <KindMark key={mark.kind} {...mark} />
        ))}
      </View>
    </Pressable>
  );
}
