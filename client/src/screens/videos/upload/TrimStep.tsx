import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useIsInSight } from '../../../core/inSight';
import { moveEdge, type Trim } from '../../../core/trim';
import { playTime } from '../../../core/videoFacts';
import type { PickedVideo } from '../../../ports/library';
import { TrimStrip } from './TrimStrip';

interface Props {
  file: PickedVideo;
  trim: Trim;
  onChange(trim: Trim): void;
}

function reportTime(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0.1;
}

function stopAt(player: VideoPlayer, seconds: number): void {
  player.pause();
  player.currentTime = seconds;
}

function playFrom(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
  player.play();
}

export function TrimStep({ file, trim, onChange }: Props): ReactNode {
  const { t } = useTranslation('videos');
  const isInSight = useIsInSight();
  const player = useVideoPlayer(file.uri, reportTime);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });

  useEventListener(player, 'playToEnd', () => player.pause());
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying && currentTime >= trim.endSec) stopAt(player, trim.startSec);
  });
  useEffect(() => {
    if (!isInSight) player.pause();
  }, [player, isInSight]);

  function move(edge: keyof Trim, seconds: number): void {
    const moved = moveEdge(trim, edge, seconds, file.durationSec);
    stopAt(player, moved[edge]);
    onChange(moved);
  }

  return (
    <View className="grow gap-3">
      <View className="min-h-32 grow overflow-hidden rounded-2xl bg-black">
        <VideoView
          player={player}
          contentFit="contain"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          surfaceType="textureView"
          style={{ position: 'absolute', width: '100%', height: '100%' }}
        />
        <Pressable
          role="button"
          aria-label={t(isPlaying ? 'feed.pause' : 'feed.play')}
          onPress={() => (isPlaying ? player.pause() : playFrom(player, trim.startSec))}
          className="absolute inset-0 items-end justify-end p-3"
        >
          <View className="h-12 w-12 items-center justify-center rounded-full bg-white">
            <Icon name={isPlaying ? 'pause' : 'play'} size={28} color="black" />
          </View>
        </Pressable>
      </View>
      <TrimStrip file={file} trim={trim} onMove={move} />
      <View className="flex-row justify-between">
        <Text variant="detail">{playTime(trim.startSec)}</Text>
        <Text variant="label">{t('upload.trimLength', { time: playTime(trim.endSec - trim.startSec) })}</Text>
        <Text variant="detail">{playTime(trim.endSec)}</Text>
      </View>
      <Text variant="detail">{t('upload.trimHint')}</Text>
    </View>
  );
}
