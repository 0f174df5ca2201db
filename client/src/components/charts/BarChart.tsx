import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import { Legend } from './Legend';

export interface Bar {
  /** Its place on the axis, such as a date. Only the first, the middle and the last are printed. */
  label: string;
  /** One for each series, stacked from the bottom. */
  values: number[];
  /** What a screen reader says. */
  description: string;
}

interface Props {
  bars: Bar[];
  /** Names the series, if there are two. */
  legend?: string[];
  /** For values too long to stand above their bars: only the highest is printed, on a line at the top. */
  formatPeak?: (value: number) => string;
}

const HEIGHT = 104;
const SERIES = ['bg-accent', 'bg-edge'];

const totalOf = (bar: Bar): number => bar.values.reduce((sum, value) => sum + value, 0);

function Column({ bar, peak, showsTotal }: { bar: Bar; peak: number; showsTotal: boolean }): ReactNode {
  return (
    <View accessible role="img" aria-label={bar.description} className="flex-1 items-center gap-0.5">
      {showsTotal && totalOf(bar) > 0 && (
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
          {totalOf(bar)}
        </Text>
      )}
      <View className="min-h-1 w-3/4 max-w-10 flex-col-reverse overflow-hidden rounded-t-md bg-line">
        {bar.values.map((value, series) => (
          <View key={series} className={SERIES[series]} style={{ height: value > 0 ? (HEIGHT * value) / peak : 0 }} />
        ))}
      </View>
    </View>
  );
}

export function BarChart({ bars, legend, formatPeak }: Props): ReactNode {
  const peak = Math.max(0, ...bars.map(totalOf));
  // A middle label stands under its own bar only if one bar is in the middle.
  const printed = bars.filter((_, index) => [0, (bars.length - 1) / 2, bars.length - 1].includes(index));

  return (
    <View className="gap-1">
      {formatPeak && peak > 0 && (
        <View className="-mb-1 border-b border-line">
          <Text variant="caption">{formatPeak(peak)}</Text>
        </View>
      )}
      <View className="min-h-8 flex-row items-end border-b border-line">
        {bars.map((bar, index) => (
          <Column key={index} bar={bar} peak={peak} showsTotal={!formatPeak} />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {printed.map((bar, index) => (
          <Text key={index} variant="caption">
            {bar.label}
          </Text>
        ))}
      </View>
      {legend && <Legend entries={legend.map((label, series) => ({ label, color: SERIES[series] }))} />}
    </View>
  );
}
