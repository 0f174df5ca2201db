import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/buttons/Button';
import { FailureState, type FailureStateProps } from '../components/feedback/Loaded';
import { GUTTER } from '../components/layout/Screen';
import { useConfirm } from '../core/confirm';
import { useSignOut } from '../hooks/auth';

/** For an account that won't open. Settings is out of reach, so it has a sign-out of its own. */
export function StartFailure(failure: FailureStateProps): ReactNode {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function askToSignOut(): Promise<void> {
    if (await confirm(t('signOut.here', { returnObjects: true }))) signOut.mutate();
  }

  return (
    <SafeAreaView style={{ flex: 1, padding: GUTTER }}>
      <FailureState {...failure} />
      <Button kind="link" label={t('settings.signOut')} isBusy={signOut.isPending} onPress={askToSignOut} />
    </SafeAreaView>
  );
}
