import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../../providers/theme';
import type { ColorToken } from '../../theme/colors';

const VARIANTS = {
  display: { className: 'text-4xl font-extrabold', color: 'ink' },
  title: { className: 'text-3xl font-bold', color: 'ink' },
  heading: { className: 'text-xl font-bold', color: 'ink' },
  strong: { className: 'text-base font-semibold', color: 'ink' },
  body: { className: 'text-base', color: 'ink' },
  label: { className: 'text-sm font-semibold', color: 'ink' },
  detail: { className: 'text-sm', color: 'ink-faint' },
  caption: { className: 'text-xs font-semibold', color: 'ink-faint' },
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** On `panel`, only `ink` and `ink-soft` have enough contrast. */
  color?: ColorToken;
}

export function Text({ variant = 'body', color, className = '', style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      className={`${VARIANTS[variant].className} ${className}`}
      style={[{ color: colors[color ?? VARIANTS[variant].color] }, style]}
      {...props}
    />
  );
}
