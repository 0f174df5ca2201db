import { useEvent } from 'expo';
import { VideoView, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useTheme } from '../../../providers/theme';
import { useLoopingPlayer } from './useLoopingPlayer';

interface Props {
  source: VideoSource;
  fit: 'cover' | 'contain';
  /** Covers the player until its first frame. */
  poster: ReactNode;
  isCurrent: boolean;
  mayPlay: boolean;
}

type AttemptProps = Props & { onRetry(): void };

function rewind(player: VideoPlayer): void {
  if (player.currentTime > 0) player.currentTime = 0;
}

function Playback({
  player,
  fit,
  poster,
  isCurrent,
  mayPlay,
  onRetry,
}: AttemptProps & { player: VideoPlayer }): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const { colors } = useTheme();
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

function Attempt(props: AttemptProps): ReactNode {
  const player = useLoopingPlayer(props.source);
  return player && <Playback {...props} player={player} />;
}

/** One video's player. After a failure, a retry replaces it with a new one. */
export function FeedPlayback(props: Props): ReactNode {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...props} onRetry={() => setAttempt(attempt + 1)} />;
}
