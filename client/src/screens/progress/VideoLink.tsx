import type { VideoGlimpse } from '@eightcount/contract/schemas/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useOpenPlayer } from '../training/useOpenPlayer';

/** A row that opens a video in the Training Player. */
export function VideoLink({ video, detail }: { video: VideoGlimpse; detail: string }): ReactNode {
  const { t } = useTranslation('progress');
  const openPlayer = useOpenPlayer();
  const caption = video.caption || t('untitledVideo');

  return (
    <Pressable
      role="button"
      aria-label={caption}
      accessibilityHint={detail}
      onPress={() => openPlayer({ videoId: video.id })}
      className="flex-row items-center gap-3 active:opacity-60"
    >
      <View className="h-16 w-12 overflow-hidden rounded-lg bg-black">
        {video.thumbnailUrl ? <Picture url={video.thumbnailUrl} /> : null}
      </View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {caption}
        </Text>
        <Text variant="detail">{detail}</Text>
      </View>
      <Icon name="play-circle-outline" size={28} color="accent-text" />
    </Pressable>
  );
}
