import type { Comment } from '@eightcount/contract/schemas/community';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { useRemoveComment } from '../../hooks/community';
import { useMe } from '../../hooks/users';
import { useAskToBlock } from './useAskToBlock';
import { hiddenWithAuthor, useLeaveHidden } from './useLeaveHidden';

export function CommentMenu({ comment, onClose }: { comment: Comment; onClose(): void }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const leaveHidden = useLeaveHidden();
  const remove = useRemoveComment();
  const { id, author, parentId } = comment;
  const isOwn = useMe().id === author.id;

  function closeAfterHiding(ids: string[]): void {
    onClose();
    leaveHidden(ids);
  }

  const askToBlock = useAskToBlock(() => closeAfterHiding(hiddenWithAuthor(comment)));

  async function askToRemove(): Promise<void> {
    const message = t(parentId ? 'comments.removeReplyMessage' : 'comments.removeMessage');
    if (await confirm({ title: t('comments.removeTitle'), message, confirmLabel: t('common:remove') })) {
      remove.mutate(id, { onSuccess: () => closeAfterHiding([id]) });
    }
  }

  function report(): void {
    onClose();
    navigation.navigate('Report', {
      targetKind: 'comment',
      targetId: id,
      person: author,
      hiddenByBlock: hiddenWithAuthor(comment),
    });
  }

  return (
    <Sheet title={author.displayName} onClose={onClose}>
      <Text variant="detail" numberOfLines={3}>
        {comment.text}
      </Text>
      <MenuGroup>
        {!isOwn && <LinkRow icon="flag-outline" label={t('report.title.comment')} onPress={report} />}
        {!isOwn && (
          <LinkRow
            icon="account-cancel-outline"
            label={t('block.action', { name: author.displayName })}
            isDestructive
            onPress={() => askToBlock(author)}
          />
        )}
        {comment.canRemove && (
          <LinkRow icon="trash-can-outline" label={t('comments.remove')} isDestructive onPress={askToRemove} />
        )}
      </MenuGroup>
    </Sheet>
  );
}
