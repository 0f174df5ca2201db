import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Spinner } from '../../components/feedback/Loaded';
import { useSettled } from '../../core/timers';
import { showFailure } from '../../core/toast';
import type { PlayableVideo } from '../../hooks/videos';
import { useIsOnline } from '../../stores/connection';
import { CountDisplay } from './CountDisplay';
import { LadderDisplay } from './LadderDisplay';
import { SelfView } from './SelfView';
import { useDrill, useDrillState } from './useDrill';
import type { Tools } from './useTools';

// Each seek loads for a moment, which is not worth a spinner.
const SPINNER_DELAY_MS = 600;

function PlaybackStatus({ uri }: Pick<PlayableVideo, 'uri'>): ReactNode {
  const { t } = useTranslation(['training', 'common']);
  const drill = useDrill();
  const isOnline = useIsOnline();
  const status = useDrillState((state) => state.status);
  const lastingStatus = useSettled(status, SPINNER_DELAY_MS);

  if (status === 'error') {
    const retry = { label: t('common:retry'), onPress: () => drill.reload(uri).catch(showFailure) };
    return (
      <View className="absolute inset-0 bg-black">
        <EmptyState icon="video-off-outline" text={t(isOnline ? 'playbackFailed' : 'notDownloaded')} action={retry} />
      </View>
    );
  }
  if (status !== 'loading' || lastingStatus !== 'loading') return null;
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Spinner />
    </View>
  );
}

export function Stage({
  video,
  player,
  tools,
}: {
  video: PlayableVideo;
  player: VideoPlayer;
  tools: Tools;
}): ReactNode {
  const drill = useDrill();
  const isMirrored = useDrillState((state) => state.isMirrored);
  const isLandscape = Number(video.width) > Number(video.height);

  return (
    <View className="flex-1">
      {/* A target that can be hit in passing. Screen readers have the Play button. */}
      <Pressable accessible={false} onPress={() => drill.togglePlaying()} className="flex-1">
        <View pointerEvents="none" className={`flex-1 ${isLandscape ? 'flex-col' : 'flex-row'}`}>
          <View testID="mirror" className="flex-1" style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}>
            <VideoView
              player={player}
              nativeControls={false}
              allowsVideoFrameAnalysis={false}
              contentFit="contain"
              // Android's default surface ignores the mirror.
              surfaceType="textureView"
              style={{ position: 'absolute', width: '100%', height: '100%' }}
            />
          </View>
          {tools.showsSelf && <SelfView />}
        </View>
      </Pressable>
      <View pointerEvents="none" className="absolute right-2 top-2 items-end gap-1">
        {tools.shownCounts && <CountDisplay counts={tools.shownCounts} />}
        <LadderDisplay />
      </View>
      <PlaybackStatus uri={video.uri} />
    </View>
  );
}
