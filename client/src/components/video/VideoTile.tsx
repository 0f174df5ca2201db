import type { Video } from '@eightcount/contract/schemas/videos';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { authorOf, playTime, useVideoTitle } from '../../core/videoFacts';
import { useTheme } from '../../providers/theme';
import { Picture } from '../pictures/Picture';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

export const TILE_RATIO = 3 / 4;

/** A video in a grid or a carousel. It is as wide as its parent. */
export function VideoTile({ video, onPress }: { video: Video; onPress(): void }): ReactNode {
  const { t } = useTranslation('videos');
  const { colors } = useTheme();
  const title = useVideoTitle(video);

  return (
    <Pressable
      role="button"
      aria-label={t('videoBy', { title, name: authorOf(video).name })}
      onPress={() => onPress()}
      className="w-full justify-end overflow-hidden rounded-2xl bg-black active:opacity-70"
      style={{ aspectRatio: TILE_RATIO }}
    >
      {video.thumbnailUrl ? <Picture url={video.thumbnailUrl} /> : null}
      <View className="gap-1 px-2.5 pb-2.5 pt-8">
        <LinearGradient colors={['transparent', colors.scrim]} locations={[0, 0.45]} style={StyleSheet.absoluteFill} />
        <Text variant="label" color="white" numberOfLines={2}>
          {title}
        </Text>
        <View className="flex-row items-center gap-0.5">
          <Icon name="play" size={16} color="white" />
          <Text variant="caption" color="white">
            {playTime(video.durationSec ?? 0)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
