import type { Video } from '@eightcount/contract/schemas/videos';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { playTime, useVideoTitle } from '../../core/videoFacts';

interface Props {
  video: Pick<Video, 'caption' | 'styleIds' | 'thumbnailUrl' | 'durationSec'>;
  onPress?: () => void;
  /** Icon buttons at the right edge. */
  actions?: ReactNode;
  /** Takes the card's whole width, below the rest. */
  footer?: ReactNode;
  /** The lines under the caption. */
  children: ReactNode;
}

/** A video or a draft as the lists show it. */
export function VideoRow({ video, onPress, actions, footer, children }: Props): ReactNode {
  const title = useVideoTitle(video);

  return (
    <Card className="">
      <View className="flex-row">
        <Pressable
          role={onPress && 'button'}
          disabled={!onPress}
          onPress={onPress}
          className="flex-1 flex-row gap-3 py-3 pl-3 active:opacity-70"
        >
          <View className="h-28 w-20 items-center justify-center overflow-hidden rounded-xl bg-panel">
            {video.thumbnailUrl ? <Picture url={video.thumbnailUrl} /> : <Icon name="movie-open-outline" size={30} />}
            {video.durationSec !== null && (
              <View className="absolute bottom-1 right-1 rounded-md bg-scrim px-1.5">
                <Text variant="caption" color="white">
                  {playTime(video.durationSec)}
                </Text>
              </View>
            )}
          </View>
          <View className="flex-1 gap-1">
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {children}
          </View>
        </Pressable>
        <View className="min-w-3 pt-1">{actions}</View>
      </View>
      {footer ? <View className="gap-2 px-3 pb-3">{footer}</View> : null}
    </Card>
  );
}
