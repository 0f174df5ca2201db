import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactNode } from 'react';
import { useTheme } from '../../providers/theme';
import type { ColorToken } from '../../theme/colors';

export type IconName = MaterialDesignIconsIconName;

/** Screen readers skip it, so its control needs a label. */
export function Icon({
  name,
  size = 24,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorToken;
}): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
