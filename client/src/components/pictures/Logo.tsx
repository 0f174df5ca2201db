import type { ReactNode } from 'react';
import { Image } from 'react-native';
import onDark from '../../../assets/splash-dark.png';
import onLight from '../../../assets/splash-light.png';
import { useTheme } from '../../providers/theme';

export function Logo({ size }: { size: number }): ReactNode {
  const { scheme } = useTheme();
  return <Image aria-hidden source={scheme === 'dark' ? onDark : onLight} style={{ width: size, height: size }} />;
}
