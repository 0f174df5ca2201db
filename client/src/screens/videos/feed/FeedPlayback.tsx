import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useTheme } from '../../../providers/theme';

interface Props {
  source: VideoSource;
  fit: 'cover' | 'contain';
  /** Covers the player until its first frame. */
  poster: ReactNode;
  isCurrent: boolean;
  mayPlay: boolean;
}

function loop(player: VideoPlayer): void {
  player.loop = true;
}

function rewind(player: VideoPlayer): void {
  if (player.currentTime > 0) player.currentTime = 0;
}

function Attempt({ source, fit, poster, isCurrent, mayPlay, onRetry }: Props & { onRetry(): void }): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const { colors } = useTheme();
  // A link that is signed anew must not restart the video.
  const [firstSource] = useState(source);
  const player = useVideoPlayer(firstSource, loop);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasFrame, setHasFrame] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  if (isPaused && !isCurrent) setIsPaused(false);

  useEffect(() => {
    if (mayPlay && !isPaused) player.play();
    else player.pause();
    if (!isCurrent) rewind(player);
  }, [player, isCurrent, mayPlay, isPaused]);

  return (
    <View className="absolute inset-0">
      <VideoView
        player={player}
        contentFit={fit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android doesn't clip its default surface, which would spill over the next card.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFrame(true)}
        style={{ width: '100%', height: '100%' }}
      />
      {!hasFrame && poster}
      {status === 'error' ? (
        <View className="absolute inset-0 items-center justify-center gap-4 bg-scrim px-16 pb-24">
          <Text className="text-center">{t('feed.playbackFailed')}</Text>
          <Button kind="quiet" label={t('common:retry')} onPress={onRetry} />
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={t(isPaused ? 'feed.play' : 'feed.pause')}
          onPress={() => setIsPaused(!isPaused)}
          className="absolute inset-0 items-center justify-center"
        >
          {isPaused && (
            <View className="h-20 w-20 items-center justify-center rounded-full bg-scrim">
              <Icon name="play" size={48} />
            </View>
          )}
          {!isPaused && status === 'loading' && <ActivityIndicator size="large" color={colors.white} />}
        </Pressable>
      )}
    </View>
  );
}

/** One video's player. After a failure, a retry replaces it with a new one. */
export function FeedPlayback(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}
