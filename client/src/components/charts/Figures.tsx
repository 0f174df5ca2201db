import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';

/** Two or three large numbers side by side, each over its name. */
export function Figures({ figures }: { figures: { label: string; value: string | number }[] }): ReactNode {
  return (
    <View className="flex-row gap-2">
      {figures.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="flex-1">
          <Text variant="heading" role="none" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
