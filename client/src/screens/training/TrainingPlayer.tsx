import { useKeepAwake } from 'expo-keep-awake';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/buttons/IconButton';
import { ConnectionBanner } from '../../components/feedback/ConnectionBanner';
import { useBackButton } from '../../core/backButton';
import type { PlayableVideo } from '../../hooks/videos';
import { VideoMenu } from '../videos/VideoMenu';
import { Controls } from './Controls';
import { CountsEditor } from './CountsEditor';
import { PlayerHeader } from './PlayerHeader';
import { Stage } from './Stage';
import { Timeline } from './Timeline';
import { DrillContext, useDrillState, useNewDrill } from './useDrill';
import { useTools } from './useTools';

interface Props {
  video: PlayableVideo;
  /** A new object each time the player is opened, also when a pinned comment leads back to it. */
  opening: { atSec?: number };
}

function Awake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** expo-video's own wake lock lets go at each seek, which is once a pass. */
function AwakeWhilePlaying(): ReactNode {
  return useDrillState((state) => state.isPlaying) && <Awake />;
}

export function TrainingPlayer({ video, opening }: Props): ReactNode {
  const { t } = useTranslation(['training', 'videos']);
  const insets = useSafeAreaInsets();
  // A renewed link or a finished download must not restart the video.
  const [firstUri] = useState(video.uri);
  const player = useVideoPlayer(firstUri);
  const drill = useNewDrill(player, video.durationSec ?? 0);
  const tools = useTools(video);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [showsMenu, setShowsMenu] = useState(false);
  useBackButton(isFullScreen ? () => setIsFullScreen(false) : null);

  useEffect(() => {
    // In a link, `atSec` is text.
    const atSec = Number(opening.atSec);
    if (Number.isFinite(atSec)) drill.showMoment(atSec);
    // The phone may have locked while the video was loading.
    else if (AppState.currentState !== 'background') drill.play();
  }, [drill, opening]);

  return (
    <DrillContext value={drill}>
      <View className="flex-1 bg-black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <AwakeWhilePlaying />
        <PlayerHeader video={video} />
        <ConnectionBanner />
        <View className="min-h-40 flex-1">
          <Stage video={video} player={player} tools={tools} />
          <View className="absolute left-2 top-1 rounded-full bg-scrim">
            <IconButton icon="dots-horizontal" label={t('videos:menu.open')} onPress={() => setShowsMenu(true)} />
          </View>
          <View className="absolute bottom-1 right-2 rounded-full bg-scrim">
            <IconButton
              icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
              label={t(isFullScreen ? 'showControls' : 'hideControls')}
              onPress={() => setIsFullScreen(!isFullScreen)}
            />
          </View>
        </View>
        {!isFullScreen && (
          <>
            <Timeline counts={tools.shownCounts} />
            <ScrollView className="grow-0" alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              {tools.draftCounts ? (
                <CountsEditor videoId={video.id} tools={tools} />
              ) : (
                <Controls video={video} tools={tools} />
              )}
            </ScrollView>
          </>
        )}
        {showsMenu && <VideoMenu video={video} onClose={() => setShowsMenu(false)} />}
      </View>
    </DrillContext>
  );
}
