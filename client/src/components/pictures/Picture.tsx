import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

/** Fills its parent. A link's signature changes twice a day, so the picture is cached without it. */
export function Picture({ url, fit = 'cover' }: { url: string; fit?: 'cover' | 'contain' }): ReactNode {
  const cacheKey = url.split('?')[0];
  return (
    <Image
      source={{ uri: url, cacheKey }}
      recyclingKey={cacheKey}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
      accessible={false}
    />
  );
}
