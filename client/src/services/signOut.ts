import { authRoutes } from '@eightcount/contract/routes/auth';
import type { SecureStore } from '../ports/secureStore';
import { useAuthStore } from '../stores/auth';
import { useConnectionStore } from '../stores/connection';
import { authorizationHeader, http } from './api';

const UNREVOKED_KEY = 'unrevoked-tokens';

/** True once the server no longer knows the token. `send` won't do, since it speaks for whoever is signed in now. */
async function revoke(token: string): Promise<boolean> {
  if (!useConnectionStore.getState().isOnline) return false;
  const { method, path: url } = authRoutes.signOut;
  const reply = await http.request({ method, url, headers: authorizationHeader(token) }).catch(() => null);
  return reply?.status === 204 || reply?.status === 401;
}

async function unrevokedTokens(secureStore: SecureStore): Promise<string[]> {
  return JSON.parse((await secureStore.get(UNREVOKED_KEY)) ?? '[]');
}

async function changeUnrevoked(secureStore: SecureStore, change: (tokens: string[]) => string[]): Promise<void> {
  await secureStore.set(UNREVOKED_KEY, JSON.stringify(change(await unrevokedTokens(secureStore))));
}

/** The phone forgets the account even when the server can't be told, and keeps only the token, to revoke it later. */
export async function signOut(secureStore: SecureStore): Promise<void> {
  const { token } = useAuthStore.getState();
  try {
    if (token && !(await revoke(token))) await changeUnrevoked(secureStore, (tokens) => [...tokens, token]);
  } finally {
    useAuthStore.setState({ token: null });
  }
}

async function finishSignOuts(secureStore: SecureStore): Promise<void> {
  for (const token of await unrevokedTokens(secureStore)) {
    if (await revoke(token)) await changeUnrevoked(secureStore, (tokens) => tokens.filter((each) => each !== token));
  }
}

/** Tries now, and whenever the connection or the sign-in changes. Gives a function that stops this. */
export function keepFinishingSignOuts(secureStore: SecureStore): () => void {
  const attempt = (): void => void finishSignOuts(secureStore);
  const stops = [useConnectionStore.subscribe(attempt), useAuthStore.subscribe(attempt)];
  attempt();
  return () => stops.forEach((stop) => stop());
}
