import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text/Text';
import { Picture } from './Picture';

function initialsOf(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** A person's or studio's picture, or their initials. */
export function Avatar({ name, url, size = 44 }: { name: string; url: string | null; size?: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-panel"
      style={{ width: size, height: size }}
    >
      <Text variant="strong" allowFontScaling={false} style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}>
        {initialsOf(name)}
      </Text>
      {url ? <Picture url={url} /> : null}
    </View>
  );
}
