import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../buttons/Chip';
import type { Option } from '../buttons/Segments';
import { Field, type FieldFrame } from './Field';

interface Props<Value> extends FieldFrame {
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One choice among a few, all in sight. */
export function ChipsField<Value>({ options, value, onChange, ...frame }: Props<Value>): ReactNode {
  return (
    <Field {...frame}>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
