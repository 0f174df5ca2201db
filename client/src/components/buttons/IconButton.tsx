import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { ColorToken } from '../../theme/colors';
import { Icon, type IconName } from '../text/Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size = 26, isDisabled = false }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 items-center justify-center active:opacity-50 ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
