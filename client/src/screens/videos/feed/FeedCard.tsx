import type { Video } from '@eightcount/contract/schemas/videos';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../components/pictures/Picture';
import { useDownload } from '../../../hooks/downloads';
import { useTheme } from '../../../providers/theme';
import { BookVideoButton } from '../BookVideoButton';
import { FeedActions } from './FeedActions';
import { FeedDetails } from './FeedDetails';
import { FeedPlayback } from './FeedPlayback';

interface Props {
  video: Video;
  height: number;
  isCurrent: boolean;
  mayPlay: boolean;
  hasPlayer: boolean;
}

// A little wider than 9:16. Anything wider would lose hands and feet if it filled the screen.
const WIDEST_TO_FILL = 0.6;

function fitOf({ width, height }: Video): 'cover' | 'contain' {
  return width && height && width / height <= WIDEST_TO_FILL ? 'cover' : 'contain';
}

/** The list reuses a card for other videos, so the parts that hold state are keyed by theirs. */
export const FeedCard = memo(function FeedCard({ video, height, isCurrent, mayPlay, hasPlayer }: Props): ReactNode {
  const { colors } = useTheme();
  const download = useDownload(video.id);
  const posterUrl = download?.posterUrl ?? video.thumbnailUrl;
  const poster = posterUrl ? <Picture url={posterUrl} fit={fitOf(video)} /> : null;

  return (
    <View aria-hidden={!isCurrent} className="justify-end overflow-hidden bg-black" style={{ height }}>
      {poster}
      {hasPlayer && (
        <FeedPlayback
          key={`player-${video.id}`}
          source={download?.uri ?? { uri: video.playbackUrl ?? undefined, useCaching: true }}
          fit={fitOf(video)}
          poster={poster}
          isCurrent={isCurrent}
          mayPlay={mayPlay}
        />
      )}
      <View key={video.id} pointerEvents="box-none">
        <LinearGradient
          pointerEvents="none"
          colors={['transparent', colors.scrim]}
          locations={[0.25, 0.65]}
          style={StyleSheet.absoluteFill}
        />
        <View pointerEvents="box-none" className="flex-row items-end gap-3 pb-3 pl-4 pr-2">
          <FeedDetails video={video} />
          <FeedActions video={video} />
        </View>
        <BookVideoButton video={video} />
      </View>
    </View>
  );
});
