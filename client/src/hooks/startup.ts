import { language as languageSchema } from '@eightcount/contract/schemas/users';
import { useLocales } from 'expo-localization';
import i18n from 'i18next';
import { colorScheme } from 'nativewind';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import type { Ports } from '../ports';
import { keepFinishingSignOuts } from '../services/signOut';
import { keepTokenIn, restoreLastRun, watchConnection } from '../services/start';
import { usePreferences } from '../stores/preferences';
import type { Scheme } from '../theme/colors';

export function useStartedServices(ports: Ports): boolean {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => void restoreLastRun(ports).then(() => setIsStarted(true)), [ports]);
  useEffect(() => (isStarted ? keepTokenIn(ports.secureStore) : undefined), [isStarted, ports]);
  useEffect(() => (isStarted ? keepFinishingSignOuts(ports.secureStore) : undefined), [isStarted, ports]);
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
