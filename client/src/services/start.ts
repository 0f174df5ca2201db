import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import type { Ports } from '../ports';
import type { SecureStore } from '../ports/secureStore';
import { useAuthStore } from '../stores/auth';
import { useConnectionStore } from '../stores/connection';
import { loadKeptStores } from '../stores/kept';
import { http } from './api';

export const TOKEN_KEY = 'token';

// NetInfo would otherwise ask a host of Google's whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export async function restoreLastRun({ apiUrl, secureStore }: Ports): Promise<void> {
  http.defaults.baseURL = apiUrl;
  // A keychain that can't be read, as after a restore onto another phone, means signing in again.
  const [token] = await Promise.all([secureStore.get(TOKEN_KEY).catch(() => null), loadKeptStores()]);
  useAuthStore.setState({ token });
}

export function keepTokenIn(secureStore: SecureStore): () => void {
  return useAuthStore.subscribe(
    ({ token }) => void (token ? secureStore.set(TOKEN_KEY, token) : secureStore.remove(TOKEN_KEY)),
  );
}

export function watchConnection(): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    useConnectionStore.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
}
