import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { Text } from '../text/Text';

/** VoiceOver wouldn't say that a `tab` can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between two or three views of a screen. */
export function Segments<Value extends string>({ options, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row overflow-hidden rounded-xl bg-panel">
      {options.map((option) => (
        <Pressable
          key={option.value}
          role={TAB_ROLE}
          aria-label={option.label}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className="min-h-12 flex-1 p-1 active:opacity-60"
        >
          <View
            className={`grow items-center justify-center rounded-lg px-1 ${option.value === value ? 'bg-card' : 'bg-panel'}`}
          >
            <Text variant="label" className="text-center">
              {option.label}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
