import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

interface Props {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  icon?: IconName;
  /** `checkbox` among several choices, `radio` for one, and `button` if it opens something. */
  role?: 'checkbox' | 'radio' | 'button';
}

/** Its target is 48 pt high, with the pill inside, so rows of chips need no vertical gap. */
export function Chip({ label, onPress, isSelected = false, icon, role = 'checkbox' }: Props): ReactNode {
  const color = isSelected ? 'on-accent' : 'ink';
  const shownIcon = icon ?? (isSelected && role === 'checkbox' ? 'check' : undefined);

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1.5 rounded-full px-4 ${isSelected ? 'bg-quiet' : 'bg-panel'}`}
      >
        {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
