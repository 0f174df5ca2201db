import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Meter } from '../../../components/charts/Meter';
import { Badge } from '../../../components/text/Badge';
import { Text } from '../../../components/text/Text';
import { useConfirm } from '../../../core/confirm';
import { describeFailure } from '../../../core/failure';
import { useFrame, useHasFile, useSendDraft } from '../../../hooks/uploads';
import { dropDraft, MAX_RETRIES, useTransfers, type Draft, type RunningTransfer } from '../../../stores/uploads';
import { VideoRow } from '../VideoRow';
import { FailureReason } from './FailureReason';

function Progress({ transfer: { percent, retries } }: { transfer: RunningTransfer }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'mine' });
  const retry = retries > 0 && t('retrying', { retry: retries, total: MAX_RETRIES });

  return (
    <>
      <Meter share={percent / 100} />
      <Text variant="detail">{[retry, t('progress', { percent })].filter(Boolean).join(' · ')}</Text>
    </>
  );
}

function Retry({ draft, error }: { draft: Draft; error: unknown }): ReactNode {
  const { t } = useTranslation(['videos', 'common', 'errors']);
  const { navigate } = useNavigation();
  const send = useSendDraft();
  const hasFile = useHasFile(draft);

  if (!hasFile) {
    return (
      <>
        <FailureReason text={t('errors:file_gone')} />
        <Button kind="outline" label={t('mine.uploadAgain')} onPress={() => navigate('Upload', { draft })} />
      </>
    );
  }
  return (
    <>
      {error ? <FailureReason text={describeFailure(error)} /> : null}
      <Button kind="outline" icon="refresh" label={t('common:retry')} onPress={() => send(draft)} />
    </>
  );
}

function DraftActions({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'mine' });
  const { navigate } = useNavigation();
  const confirm = useConfirm();

  async function discard(): Promise<void> {
    if (await confirm(t('discard', { returnObjects: true }))) dropDraft(draft.id);
  }

  return (
    <>
      <IconButton
        icon="pencil-outline"
        size={22}
        label={t('editDraft')}
        onPress={() => navigate('Upload', { draft })}
      />
      <IconButton icon="trash-can-outline" size={22} label={t('discardDraft')} onPress={discard} />
    </>
  );
}

/** A video that the server doesn't have yet. */
export function DraftCard({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'mine' });
  const transfer = useTransfers((transfers) => transfers[draft.id]);
  const { startSec, endSec } = draft.trim;
  const video = { ...draft.details, thumbnailUrl: useFrame(draft.file.uri, startSec), durationSec: endSec - startSec };

  if (transfer?.state === 'running') {
    return (
      <VideoRow
        video={video}
        actions={<IconButton icon="close" label={t('cancelUpload')} onPress={transfer.cancel} />}
        footer={<Progress transfer={transfer} />}
      >
        <Badge tone="caution" label={t('status.uploading')} />
      </VideoRow>
    );
  }

  return (
    <VideoRow
      video={video}
      actions={<DraftActions draft={draft} />}
      footer={<Retry draft={draft} error={transfer?.error} />}
    >
      <Text variant="detail">{t('draftKept')}</Text>
      {transfer ? <Badge tone="cancelled" label={t('status.failed')} /> : <Badge label={t('status.stopped')} />}
    </VideoRow>
  );
}
