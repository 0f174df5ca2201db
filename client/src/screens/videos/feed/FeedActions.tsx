import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { useShareLink } from '../../../core/share';
import { useVideoTitle } from '../../../core/videoFacts';
import { useLike, useSave } from '../../../hooks/reactions';
import type { ColorToken } from '../../../theme/colors';
import { VideoMenu } from '../VideoMenu';

interface ActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Stands under the icon. */
  text?: string;
  color?: ColorToken;
  /** Set for an action that is either on or off. */
  isOn?: boolean;
}

function Action({ icon, label, onPress, text, color = 'white', isOn }: ActionProps): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isOn}
      aria-valuetext={text === label ? undefined : text}
      onPress={() => onPress()}
      className="min-h-12 items-center justify-center py-1 active:opacity-60"
    >
      <Icon name={icon} size={28} color={color} />
      {text ? (
        <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      ) : null}
    </Pressable>
  );
}

/** The column of buttons at the right edge. Its dark ground keeps them readable over a bright studio. */
export const FeedActions = memo(function FeedActions({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation(['videos', 'community', 'common']);
  const { navigate } = useNavigation();
  const like = useLike(video);
  const save = useSave(video);
  const share = useShareLink();
  const title = useVideoTitle(video);
  const [showsMore, setShowsMore] = useState(false);
  const short = (count: number): string =>
    count < 10_000 ? String(count) : t('feed.thousands', { amount: Math.floor(count / 1000) });

  return (
    <View className="w-[52px] rounded-full bg-scrim py-2">
      <Action
        icon="motion-play-outline"
        label={t('feed.train')}
        text={t('feed.train')}
        onPress={() => navigate('Training', { videoId: video.id })}
      />
      <Action
        icon={like.isOn ? 'heart' : 'heart-outline'}
        color={like.isOn ? 'accent' : 'white'}
        label={t('feed.like')}
        text={short(like.count)}
        isOn={like.isOn}
        onPress={like.toggle}
      />
      <Action
        icon="comment-outline"
        label={t('community:comments.title')}
        text={short(video.commentCount)}
        onPress={() => navigate('Comments', { videoId: video.id })}
      />
      <Action
        icon={save.isOn ? 'bookmark' : 'bookmark-outline'}
        color={save.isOn ? 'caution' : 'white'}
        label={t('common:save')}
        isOn={save.isOn}
        onPress={save.toggle}
      />
      <Action
        icon="share-variant-outline"
        label={t('common:share')}
        onPress={() => share({ screen: 'Training', id: video.id, title })}
      />
      <Action icon="dots-horizontal" label={t('menu.open')} onPress={() => setShowsMore(true)} />
      {showsMore && <VideoMenu video={video} onClose={() => setShowsMore(false)} />}
    </View>
  );
});
