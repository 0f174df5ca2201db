import type { ReactNode } from 'react';
import { useSavedDownloads } from '../hooks/downloads';
import { SocketContext, useLiveSocket } from '../hooks/live';
import { usePracticeOutbox } from '../hooks/practice';
import { usePushMessages } from '../hooks/push';
import { useRestoreAtStart } from '../hooks/purchases';
import { useOfflineTickets } from '../hooks/tickets';
import { useLocaleSync } from '../hooks/users';
import { LINKING } from './linking';
import { Navigation, ScreenStack } from './Navigation';
import { SIGNED_IN_SCREENS } from './screens';

/** What goes on while someone is signed in, whichever screen is open. */
function BackgroundWork(): ReactNode {
  useLocaleSync();
  usePushMessages();
  useOfflineTickets();
  useRestoreAtStart();
  useSavedDownloads();
  usePracticeOutbox();
  return null;
}

export function SignedIn({ takeLink }: { takeLink(): Promise<string | null> }): ReactNode {
  return (
    <SocketContext value={useLiveSocket()}>
      <Navigation linking={{ ...LINKING, getInitialURL: takeLink }}>
        <ScreenStack screens={SIGNED_IN_SCREENS} />
        <BackgroundWork />
      </Navigation>
    </SocketContext>
  );
}
