import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

const SHEET_OPENING_MS = 300;

export interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  /** Stands after the text, such as "min". */
  unit?: string;
  ref?: Ref<TextInput>;
}

/** The bare input. Its label is for screen readers: a form shows it through `Field`. */
export function TextBox({ label, icon, unit, autoFocus, ref, ...input }: TextBoxProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const box = useRef<TextInput>(null);
  useImperativeHandle(ref, () => box.current as TextInput, []);

  // Android shows no keyboard for an input that takes the focus while its sheet is still opening.
  const focusesLate = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!focusesLate) return;
    const timer = setTimeout(() => box.current?.focus(), SHEET_OPENING_MS);
    return () => clearTimeout(timer);
  }, [focusesLate]);

  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl border-2 bg-panel px-3 ${isFocused ? 'border-accent' : 'border-edge'}`}
    >
      {icon && <Icon name={icon} size={22} />}
      <TextInput
        ref={box}
        aria-label={label}
        autoFocus={autoFocus && !focusesLate}
        placeholderTextColor={colors['ink-soft']}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={`min-w-0 flex-1 text-[16px] text-ink ${input.multiline ? 'min-h-24 py-3' : 'min-h-12'}`}
        {...input}
      />
      {unit ? <Text variant="label">{unit}</Text> : null}
    </View>
  );
}

export function SearchBox(props: TextBoxProps): ReactNode {
  return (
    <TextBox
      icon="magnify"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      maxLength={100}
      {...props}
    />
  );
}
