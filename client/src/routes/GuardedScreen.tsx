import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CrashGuard } from '../components/feedback/CrashGuard';
import { FailureState } from '../components/feedback/Loaded';
import { Screen } from '../components/layout/Screen';

/** Keeps a crash to its own screen, so that the way back and the tickets stay open. */
export function GuardedScreen({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactNode {
  const navigation = useNavigation();

  const fallback = (retry: () => void): ReactNode => (
    <Screen title="" isTab={isTab} onBack={navigation.canGoBack() ? navigation.goBack : null}>
      <FailureState onRetry={retry} />
    </Screen>
  );
  return <CrashGuard fallback={fallback}>{children}</CrashGuard>;
}
