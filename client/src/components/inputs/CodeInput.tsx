import { CODE_LENGTH } from '@eightcount/contract/schemas/auth';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../text/Text';

/** Six boxes over one input, so that paste and the keyboard's one-time code work. */
export function CodeInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(code: string): void;
}): ReactNode {
  return (
    <View className="min-h-12 w-full max-w-96 justify-center self-center">
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`aspect-square flex-1 items-center justify-center rounded-xl border-2 bg-panel ${index === value.length ? 'border-accent' : 'border-edge'}`}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        // iOS sends no touches to a view that is wholly transparent.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  );
}
