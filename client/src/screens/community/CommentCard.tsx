import type { Comment } from '@eightcount/contract/schemas/community';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/pictures/Avatar';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { dateOf, today, wallClock } from '../../core/wallClock';
import { timecode } from '../training/timecode';
import { useOpenPlayer } from '../training/useOpenPlayer';

interface Props {
  comment: Comment;
  onMenu(comment: Comment): void;
  onReply?: (comment: Comment) => void;
}

function ReplyButton({ comment, onPress }: { comment: Comment; onPress(): void }): ReactNode {
  const { t } = useTranslation('community');
  const { replyCount, hasCreatorReply } = comment;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 shrink flex-row items-center gap-1.5 pr-3 active:opacity-50"
    >
      <Icon name="reply-outline" size={20} color="accent-text" />
      <View className="shrink">
        <Text variant="label" color="accent-text">
          {replyCount > 0 ? t('comments.replies', { count: replyCount }) : t('comments.reply')}
        </Text>
        {hasCreatorReply && <Text variant="caption">{t('comments.creatorReplied')}</Text>}
      </View>
    </Pressable>
  );
}

export function CommentCard({ comment, onMenu, onReply }: Props): ReactNode {
  const { t } = useTranslation('community');
  const format = useFormat();
  const openPlayer = useOpenPlayer();
  const { author, videoId, atSec } = comment;
  const written = wallClock(comment.createdAt);

  return (
    <Card className="pb-2 pl-4 pt-1">
      <View className="flex-row items-center gap-2.5 pt-1">
        <Avatar name={author.displayName} url={author.avatarUrl} size={36} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {author.displayName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="detail">{dateOf(written) === today() ? format.time(written) : format.date(written)}</Text>
            {comment.isByCreator && <Badge tone="event" label={t('comments.creator')} />}
          </View>
        </View>
        <IconButton
          icon="dots-vertical"
          size={22}
          label={t('comments.menu', { name: author.displayName })}
          onPress={() => onMenu(comment)}
        />
      </View>
      <Text className="pr-4 pt-1">{comment.text}</Text>
      <View className="min-h-2 flex-row flex-wrap items-center gap-x-3 pt-1">
        {atSec !== null && (
          <Chip
            role="button"
            icon="play"
            label={t('comments.moment', { time: timecode(atSec) })}
            onPress={() => openPlayer({ videoId, atSec })}
          />
        )}
        {onReply && <ReplyButton comment={comment} onPress={() => onReply(comment)} />}
      </View>
    </Card>
  );
}
