import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { useConfirm } from '../../core/confirm';
import { useDeleteAccount, useDeletionPreview } from '../../hooks/account';
import type { ScreenProps } from '../../routes/params';
import { DeletionEffects } from './DeletionEffects';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation('account');
  const preview = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const confirm = useConfirm();

  async function askAndDelete(): Promise<void> {
    if (await confirm(t('deletion.question', { returnObjects: true }))) deleteAccount.mutate();
  }

  const footer = (
    <>
      <FailureNotice error={deleteAccount.error} />
      <Button label={t('deletion.action')} isBusy={deleteAccount.isPending} onPress={askAndDelete} />
    </>
  );

  return (
    <LoadedScreen title={t('deletion.title')} from={preview}>
      {(effects) => (
        <Screen title={t('deletion.title')} footer={footer}>
          <Notice tone="caution" text={t('deletion.warning')} />
          <DeletionEffects {...effects} />
          <Button kind="outline" label={t('deletion.exportFirst')} onPress={() => navigation.navigate('ExportData')} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
