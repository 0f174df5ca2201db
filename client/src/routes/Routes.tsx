import { useIsRestoring } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Loaded } from '../components/feedback/Loaded';
import { MeContext, useOwnAccount } from '../hooks/users';
import { useAuthStore } from '../stores/auth';
import { useWaitingLink } from './linking';
import { Navigation, ScreenStack } from './Navigation';
import { FIRST_RUN_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { SignedIn } from './SignedIn';

function Account({ takeLink }: { takeLink(): Promise<string | null> }): ReactNode {
  return (
    <Loaded from={useOwnAccount()}>
      {(me) => (
        <MeContext value={me}>
          {me.displayName && me.termsAcceptedAt ? (
            <SignedIn takeLink={takeLink} />
          ) : (
            <Navigation>
              <ScreenStack screens={FIRST_RUN_SCREENS} />
            </Navigation>
          )}
        </MeContext>
      )}
    </Loaded>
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
