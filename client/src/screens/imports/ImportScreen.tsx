import type { ImportKind } from '@eightcount/contract/schemas/imports';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailureNotice } from '../../components/feedback/Notice';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { Steps } from '../../components/layout/Steps';
import { useBackButton } from '../../core/backButton';
import { useImport } from '../../hooks/imports';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { ChooseStep } from './ChooseStep';
import { countNew, PreviewStep } from './PreviewStep';

const STEP_COUNT = 3;

function ImportSteps({ navigation, route, studio }: ScreenProps<'Import'> & { studio: Studio }): ReactNode {
  const { t } = useTranslation(['imports', 'common']);
  const [kind, setKind] = useState<ImportKind>(route.params.kind ?? 'timetable');
  const { file, isBusy, error, pick, confirm, startOver } = useImport(studio.id);
  useBackButton(file && !file.isSaved ? startOver : null);

  const footerWith = (button: ButtonProps): ReactNode => (
    <>
      <FailureNotice error={error} />
      <Button {...button} isBusy={isBusy} />
    </>
  );

  if (!file) {
    return (
      <Screen title={t('title')} footer={footerWith({ label: t('pick'), onPress: () => pick(kind) })}>
        <Steps count={STEP_COUNT} current={0} />
        <ChooseStep value={kind} onChange={setKind} />
      </Screen>
    );
  }

  const count = countNew(file);
  if (file.isSaved) {
    return (
      <Screen title={t('title')} footer={footerWith({ label: t('common:done'), onPress: navigation.goBack })}>
        <Steps count={STEP_COUNT} current={STEP_COUNT} />
        <EmptyState
          icon="check-bold"
          text={count > 0 ? t(`${file.kind}.done`, { count }) : t('allThere')}
          action={{ label: t('importAnother'), onPress: startOver }}
        />
      </Screen>
    );
  }

  const button =
    count > 0 && file.problems.length === 0
      ? { label: t(`${file.kind}.confirm`, { count }), onPress: () => confirm(file) }
      : { label: t('pickAnother'), onPress: () => pick(file.kind) };
  return (
    <Screen title={t('title')} onBack={startOver} footer={footerWith(button)} scrolls={false}>
      <PreviewStep file={file} currency={studio.currency} steps={<Steps count={STEP_COUNT} current={1} />} />
    </Screen>
  );
}

export function ImportScreen(props: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <LoadedScreen title={t('title')} from={useStudio(props.route.params.studioId)}>
      {(studio) => <ImportSteps {...props} studio={studio} />}
    </LoadedScreen>
  );
}
