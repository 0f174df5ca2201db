import { language as languageSchema } from '@eightcount/contract/schemas/users';
import { useLocales } from 'expo-localization';
import i18n from 'i18next';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { Ports } from '../ports';
import { finishSignOuts } from '../services/signOut';
import { keepTokenIn, restoreLastRun, watchConnection } from '../services/start';
import { useAuthStore } from '../stores/auth';
import { useIsOnline } from '../stores/connection';
import { usePreferences } from '../stores/preferences';
import type { Scheme } from '../theme/colors';

export function useStartedServices(ports: Ports): boolean {
  const [isStarted, setIsStarted] = useState(false);
  const isOnline = useIsOnline();
  const token = useAuthStore((state) => state.token);

  useEffect(() => watchConnection(), []);
  useEffect(() => void restoreLastRun(ports).then(() => setIsStarted(true)), [ports]);
  useEffect(() => (isStarted ? keepTokenIn(ports.secureStore) : undefined), [isStarted, ports]);
  // A new sign-in, too, shows that the server is back in reach.
  useEffect(() => {
    if (isStarted && isOnline) void finishSignOuts(ports.secureStore);
  }, [isStarted, isOnline, token, ports]);
  return isStarted;
}

export function useAppliedScheme(): Scheme {
  const chosen = usePreferences((state) => state.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Makes the phone's own alerts, pickers and keyboard follow.
  useEffect(() => colorScheme.set(chosen), [chosen]);
  return chosen === 'system' ? system : chosen;
}

export function useAppliedLanguage(): void {
  const chosen = usePreferences((state) => state.language);
  const system = useLocales()
    .map((locale) => languageSchema.safeParse(locale.languageCode).data)
    .find(Boolean);
  const language = chosen === 'system' ? (system ?? 'en') : chosen;

  useEffect(() => void i18n.changeLanguage(language), [language]);
}
