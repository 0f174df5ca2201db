import { createVideoPlayer, type VideoPlayer, type VideoSource } from 'expo-video';
import { useEffect, useState } from 'react';

/**
 * A player that lives as long as its component is mounted. `useVideoPlayer` makes its player while rendering, so a
 * render that a quick swipe discards would leave one behind, holding a decoder.
 */
export function useLoopingPlayer(source: VideoSource): VideoPlayer | null {
  // A link that is signed anew must not restart the video.
  const [firstSource] = useState(source);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);

  useEffect(() => {
    const created = createVideoPlayer(firstSource);
    created.loop = true;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- Only an effect is sure to be cleaned up after.
    setPlayer(created);
    return () => created.release();
  }, [firstSource]);

  return player;
}
