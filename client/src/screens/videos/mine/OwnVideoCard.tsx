import type { OwnVideo } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Badge } from '../../../components/text/Badge';
import { Text } from '../../../components/text/Text';
import { useConfirm } from '../../../core/confirm';
import { useFormat } from '../../../core/format';
import { localStartOf } from '../../../core/wallClock';
import { useRemoveVideo } from '../../../hooks/videos';
import { VideoRow } from '../VideoRow';
import { FailureReason } from './FailureReason';

const TONES = { processing: 'caution', ready: 'done', failed: 'cancelled', removed: 'neutral' } as const;

export function OwnVideoCard({ video }: { video: OwnVideo }): ReactNode {
  const { t } = useTranslation(['videos', 'errors']);
  const { navigate } = useNavigation();
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useRemoveVideo();
  const { status, failureReason, linkedSession, likeCount, commentCount } = video;

  async function remove(): Promise<void> {
    if (status === 'failed' || (await confirm(t('mine.remove', { returnObjects: true })))) removal.mutate(video.id);
  }

  const actions = (
    <>
      {status !== 'failed' && (
        <IconButton
          icon="pencil-outline"
          size={22}
          label={t('mine.edit')}
          onPress={() => navigate('EditVideo', { video })}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        size={22}
        label={t('mine.removeVideo')}
        isDisabled={removal.isPending}
        onPress={remove}
      />
    </>
  );

  const failure = failureReason && (
    <>
      <FailureReason text={t(`errors:${failureReason}`)} />
      <Button
        kind="outline"
        label={t('mine.uploadAgain')}
        onPress={() => navigate('Upload', { studioId: video.studioId ?? undefined, failed: video })}
      />
    </>
  );

  return (
    <VideoRow
      video={video}
      onPress={status === 'ready' ? () => navigate('Training', { videoId: video.id }) : undefined}
      actions={actions}
      footer={failure}
    >
      <Text variant="detail" numberOfLines={2}>
        {linkedSession ? `${format.day(localStartOf(linkedSession))} · ${linkedSession.title}` : t('mine.notLinked')}
      </Text>
      {status === 'ready' && (
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="detail">{t('mine.likes', { count: likeCount })}</Text>
          <Text variant="detail">{t('mine.comments', { count: commentCount })}</Text>
        </View>
      )}
      <Badge tone={TONES[status]} label={t(`mine.status.${status}`)} />
    </VideoRow>
  );
}
