import type { Video } from '@eightcount/contract/schemas/videos';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/pictures/Avatar';
import { Text } from '../../../components/text/Text';
import { useFormat } from '../../../core/format';
import { authorOf } from '../../../core/videoFacts';
import { useFollowAuthor } from '../../../hooks/reactions';
import { useMe } from '../../../hooks/users';
import { useOpenProfile } from '../../profiles/useOpenProfile';

const MAX_TAGS = 4;

function FollowPill({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation('videos');
  const { isOn, toggle } = useFollowAuthor(video);

  return (
    <Pressable
      role="button"
      aria-label={t(isOn ? 'feed.unfollowName' : 'feed.followName', { name: authorOf(video).name })}
      onPress={toggle}
      className="min-h-12 justify-center active:opacity-60"
    >
      <View className={`rounded-full px-3 py-1.5 ${isOn ? 'bg-glass' : 'bg-white'}`}>
        <Text variant="caption" color={isOn ? 'white' : 'black'}>
          {t(isOn ? 'feed.isFollowed' : 'feed.follow')}
        </Text>
      </View>
    </Pressable>
  );
}

function Author({ video }: { video: Video }): ReactNode {
  const { t } = useTranslation('videos');
  const openProfile = useOpenProfile();
  const { id, name, pictureUrl } = authorOf(video);

  return (
    <Pressable
      role="link"
      aria-label={t('feed.profileOf', { name })}
      onPress={() => openProfile(video.studio ? 'studio' : 'teacher', id)}
      className="min-h-12 shrink flex-row items-center gap-2 active:opacity-60"
    >
      <Avatar name={name} url={pictureUrl} size={36} />
      <Text variant="strong" numberOfLines={2} className="shrink">
        {name}
      </Text>
    </Pressable>
  );
}

/** Who posted the video, its caption and its styles. */
export const FeedDetails = memo(function FeedDetails({ video }: { video: Video }): ReactNode {
  const format = useFormat();
  const isOwn = useMe().id === video.creatorId;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View pointerEvents="box-none" className="flex-1">
      <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
        <Author video={video} />
        {!isOwn && <FollowPill video={video} />}
      </View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-12 justify-center gap-2 pb-1"
      >
        {video.caption ? <Text numberOfLines={isExpanded ? 10 : 2}>{video.caption}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5">
          {video.styleIds.slice(0, MAX_TAGS).map((id) => (
            <View key={id} className="rounded-full bg-glass px-2.5 py-1">
              <Text variant="caption" color="white">
                #{format.style(id)}
              </Text>
            </View>
          ))}
        </View>
      </Pressable>
    </View>
  );
});
