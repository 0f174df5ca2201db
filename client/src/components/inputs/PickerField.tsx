import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';
import { Field, type FieldFrame } from './Field';

interface Props extends FieldFrame {
  /** What is picked now, in words. */
  shown?: string | null;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({ shown, icon = 'chevron-down', onPress, ...frame }: Props): ReactNode {
  const { t } = useTranslation();

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field {...frame}>
      <Pressable
        role="button"
        aria-label={frame.label}
        aria-valuetext={shown ?? undefined}
        onPress={open}
        className="min-h-[52px] flex-row items-center gap-2 rounded-xl border-2 border-edge bg-panel px-3 py-1 active:opacity-70"
      >
        <Text className="flex-1" numberOfLines={2}>
          {shown || t('choose')}
        </Text>
        <Icon name={icon} size={22} />
      </Pressable>
    </Field>
  );
}
