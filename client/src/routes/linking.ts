import { LINK_PATHS, LINK_PREFIX } from '@eightcount/contract/links';
import type { LinkingOptions } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { onSignOut } from '../stores/auth';
import type { RootParams } from './params';

export const LINKING: LinkingOptions<RootParams> = {
  prefixes: [LINK_PREFIX],
  config: { initialRouteName: 'Tabs', screens: LINK_PATHS },
};

/** Keeps the newest link that opened the app, for when the user has signed in. */
export function useWaitingLink(): () => Promise<string | null> {
  const link = useRef<Promise<string | null>>(null);

  useEffect(() => onSignOut(() => (link.current = Promise.resolve(null))), []);
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => (link.current = Promise.resolve(url)));
    return () => subscription.remove();
  }, []);

  return useCallback(() => link.current ?? Linking.getInitialURL(), []);
}
