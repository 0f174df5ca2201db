import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Icon, type IconName } from '../text/Icon';
import { Text } from '../text/Text';

const KINDS = {
  main: { className: 'bg-accent active:bg-accent-pressed', color: 'on-accent' },
  quiet: { className: 'bg-quiet active:opacity-70', color: 'on-accent' },
  outline: { className: 'border-2 border-edge active:opacity-60', color: 'ink' },
  link: { className: 'active:opacity-60', color: 'accent-text' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** One `main` button a screen. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { className, color } = KINDS[kind];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${className} ${isDisabled ? 'opacity-50' : ''}`}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
