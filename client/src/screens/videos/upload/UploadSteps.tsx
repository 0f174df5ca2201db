import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import type { Option } from '../../../components/buttons/Segments';
import { ChipsField } from '../../../components/inputs/ChipsField';
import { StylePicker } from '../../../components/inputs/StylePicker';
import { Screen } from '../../../components/layout/Screen';
import { Steps } from '../../../components/layout/Steps';
import { Text } from '../../../components/text/Text';
import { useBackButton } from '../../../core/backButton';
import { useDiscardGuard } from '../../../core/confirm';
import { useSchemaForm } from '../../../core/form';
import { firstTrim } from '../../../core/trim';
import { videoDetails, type VideoDetails } from '../../../core/videoDetails';
import { useHasFile, useSendDraft } from '../../../hooks/uploads';
import { useRemoveVideo } from '../../../hooks/videos';
import type { PickedVideo } from '../../../ports/library';
import type { RootParams, ScreenProps } from '../../../routes/params';
import { dropDraft, type Draft } from '../../../stores/uploads';
import { CaptionField } from '../fields/CaptionField';
import { LinkedSessionField } from '../fields/LinkedSessionField';
import { PickStep } from './PickStep';
import { TrimStep } from './TrimStep';

const STEPS = ['pick', 'trim', 'styles', 'details'] as const;
const NO_DETAILS: VideoDetails = { caption: '', styleIds: [], linkedSession: null };

interface Props {
  /** Whom the user may post as: their studios by id, and themselves as null. */
  authors: Option<string | null>[];
  start: RootParams['Upload'];
}

export function UploadSteps({ authors, start: { draft, failed, ...start } }: Props): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const navigation = useNavigation<ScreenProps<'Upload'>['navigation']>();
  const send = useSendDraft();
  const removal = useRemoveVideo();
  const form = useSchemaForm(videoDetails, draft?.details ?? failed ?? NO_DETAILS);
  const { isDirty } = useFormState({ control: form.control });
  const { value: styleIds, onChange: setStyleIds } = useController({ control: form.control, name: 'styleIds' }).field;
  const keptClip = useHasFile(draft) ? draft : undefined;
  const [clip, setClip] = useState<Pick<Draft, 'id' | 'file' | 'trim'> | undefined>(keptClip);
  const [studioId, setStudioId] = useState(draft?.studioId ?? start.studioId ?? authors[0]?.value ?? null);
  const [stepIndex, setStepIndex] = useState(keptClip ? STEPS.length - 1 : 0);
  const step = STEPS[stepIndex] ?? 'pick';
  const isPosted = useRef(false);

  const stepBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackButton(stepBack);
  useDiscardGuard(() => !isPosted.current && (clip !== keptClip || isDirty));
  // The swipe back starts where the first trim handle lies.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: step !== 'trim' && Platform.OS === 'ios' }),
    [navigation, step],
  );

  function takeFile(file: PickedVideo): void {
    setClip({ id: randomUUID(), file, trim: firstTrim(file.durationSec) });
    setStepIndex(1);
  }

  function postAs(author: string | null): void {
    if (author !== studioId) form.setValue('linkedSession', null);
    setStudioId(author);
  }

  function post(details: VideoDetails): void {
    if (!clip || isPosted.current) return;
    isPosted.current = true;
    if (draft) dropDraft(draft.id);
    if (failed) removal.mutate(failed.id);
    send({ ...clip, studioId, details });
    navigation.popTo('MyVideos');
  }

  const footer =
    step === 'details' ? (
      <Button label={t('upload.post')} icon="upload" onPress={() => form.handleSubmit(post)()} />
    ) : (
      <Button
        label={t('common:next')}
        isDisabled={step === 'styles' && styleIds.length === 0}
        onPress={() => setStepIndex(stepIndex + 1)}
      />
    );

  return (
    <Screen title={t('upload.title')} onBack={stepBack} footer={clip && footer}>
      <Steps count={STEPS.length} current={stepIndex} />
      <Text variant="heading">{t(`upload.${step}Title`)}</Text>
      {step === 'pick' && <PickStep hasFile={clip !== undefined} onPick={takeFile} />}
      {step === 'trim' && clip && (
        <TrimStep file={clip.file} trim={clip.trim} onChange={(trim) => setClip({ ...clip, trim })} />
      )}
      {step === 'styles' && <StylePicker value={styleIds} onChange={setStyleIds} />}
      {step === 'details' && (
        <>
          <CaptionField control={form.control} />
          {authors.length > 1 && (
            <ChipsField label={t('upload.postAs')} options={authors} value={studioId} onChange={postAs} />
          )}
          <LinkedSessionField control={form.control} studioId={studioId} />
        </>
      )}
    </Screen>
  );
}
