import { MAX_COMMENT_LENGTH, newComment } from '@eightcount/contract/schemas/community';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type TextInput } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { IconButton } from '../../components/buttons/IconButton';
import { FailureNotice } from '../../components/feedback/Notice';
import { TextBox } from '../../components/inputs/TextBox';
import { useDiscardGuard } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useAddComment } from '../../hooks/community';
import { timecode } from '../training/timecode';

interface Props {
  videoId: string;
  label: string;
  /** The moment that the comment can be pinned to. */
  atSec?: number;
  replyToId?: string;
  onPosted?: () => void;
  inputRef?: Ref<TextInput>;
}

/** Each wording has an id of its own, so that sending it again after a lost reply posts it once. */
const draftOf = (text: string): { id: string; text: string } => ({ id: randomUUID(), text });

export function Composer({ videoId, label, atSec, replyToId, onPosted, inputRef }: Props): ReactNode {
  const { t } = useTranslation('community');
  const addComment = useAddComment(videoId);
  const [draft, setDraft] = useState(() => draftOf(''));
  const [isPinned, setIsPinned] = useState(false);
  const { data: comment } = newComment.safeParse({ ...draft, replyToId, atSec: isPinned ? atSec : null });
  useDiscardGuard(() => draft.text.trim() !== '');

  function finish(): void {
    setDraft(draftOf(''));
    setIsPinned(false);
    Keyboard.dismiss();
    // In a long list, the new comment may land out of sight.
    showToast({ title: t('comments.posted') });
    onPosted?.();
  }

  return (
    <>
      <FailureNotice error={addComment.error} />
      {typeof atSec === 'number' && (
        <View className="-my-1 flex-row">
          <Chip
            icon={isPinned ? 'pin' : 'pin-outline'}
            label={t('comments.pin', { time: timecode(atSec) })}
            isSelected={isPinned}
            onPress={() => setIsPinned(!isPinned)}
          />
        </View>
      )}
      <View className="-mr-2 flex-row items-end gap-1">
        <View className="flex-1">
          <TextBox
            ref={inputRef}
            label={label}
            placeholder={label}
            multiline
            maxLength={MAX_COMMENT_LENGTH}
            readOnly={addComment.isPending}
            value={draft.text}
            onChangeText={(text) => setDraft(draftOf(text))}
            style={{ minHeight: 48, maxHeight: 120 }}
          />
        </View>
        <IconButton
          icon="send"
          color="accent-text"
          label={t('comments.post')}
          isDisabled={!comment || addComment.isPending}
          onPress={() => comment && addComment.mutate(comment, { onSuccess: finish })}
        />
      </View>
    </>
  );
}
