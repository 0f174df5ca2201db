import type { Comment } from '@eightcount/contract/schemas/community';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useReplies } from '../../hooks/community';
import type { ScreenProps } from '../../routes/params';
import { CommentCard } from './CommentCard';
import { CommentMenu } from './CommentMenu';
import { Composer } from './Composer';

export function RepliesScreen({ route }: ScreenProps<'Replies'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { comment, atSec } = route.params;
  const input = useRef<TextInput>(null);
  const [menuFor, setMenuFor] = useState<Comment | null>(null);
  const [answered, setAnswered] = useState<Comment | null>(null);

  function answer(reply: Comment): void {
    setAnswered(reply);
    input.current?.focus();
  }

  const footer = (
    <>
      {answered && (
        <View className="-my-2 -mr-2 flex-row items-center">
          <Text variant="detail" numberOfLines={1} className="flex-1">
            {t('replies.to', { name: answered.author.displayName })}
          </Text>
          <IconButton icon="close" size={20} label={t('common:cancel')} onPress={() => setAnswered(null)} />
        </View>
      )}
      <Composer
        videoId={comment.videoId}
        atSec={atSec}
        label={t('replies.add')}
        replyToId={(answered ?? comment).id}
        onPosted={() => setAnswered(null)}
        inputRef={input}
      />
    </>
  );

  return (
    <Screen title={t('replies.title')} scrolls={false} footer={footer}>
      <PagedList
        from={useReplies(comment.id)}
        header={<CommentCard comment={comment} onMenu={setMenuFor} />}
        renderItem={(reply) => (
          <View className="pl-6">
            <CommentCard comment={reply} onMenu={setMenuFor} onReply={answer} />
          </View>
        )}
        empty={{ icon: 'reply-outline', text: t('replies.empty') }}
      />
      {menuFor && <CommentMenu comment={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
