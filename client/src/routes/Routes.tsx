import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CrashGuard } from '../components/feedback/CrashGuard';
import { Spinner } from '../components/feedback/Loaded';
import { MeContext, useOwnAccount } from '../hooks/users';
import { useAuthStore } from '../stores/auth';
import { useWaitingLink } from './linking';
import { Navigation, ScreenStack } from './Navigation';
import { FIRST_RUN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { SignedIn } from './SignedIn';
import { StartFailure } from './StartFailure';

function Account({ takeLink }: { takeLink(): Promise<string | null> }): ReactNode {
  const { data: me, error, refetch } = useOwnAccount();
  if (!me) return error ? <StartFailure error={error} onRetry={refetch} /> : <Spinner />;

  return (
    <CrashGuard fallback={(retry) => <StartFailure onRetry={retry} />}>
      <MeContext value={me}>
        {me.displayName && me.termsAcceptedAt ? (
          <SignedIn takeLink={takeLink} />
        ) : (
          <Navigation>
            <ScreenStack screens={FIRST_RUN_SCREENS} />
          </Navigation>
        )}
      </MeContext>
    </CrashGuard>
  );
}

export function Routes(): ReactNode {
  const token = useAuthStore((state) => state.token);
  const isRestoring = useIsRestoring();
  const takeLink = useWaitingLink();

  return (
    <View className="flex-1 bg-canvas">
      {!token && (
        <Navigation>
          <ScreenStack screens={SIGNED_OUT_SCREENS} />
        </Navigation>
      )}
      {token && !isRestoring ? <Account takeLink={takeLink} /> : null}
    </View>
  );
}
