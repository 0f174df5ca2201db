// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@eightcount/contract/schemas/users';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { FailureCode } from '../core/failure';
import { formatFor } from '../core/format';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & { errors: Record<FailureCode, string> };
  }
}

// German has every text that English has, or this doesn't compile.
const resources: Record<string, typeof en> = { en, de };

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text.
  interpolation: { escapeValue: false },
});

// Refusals name dates as wall-clock text, which a sentence shows as `{{localStart, dayAndTime}}`.
for (const name of ['day', 'dayAndTime'] as const) {
  i18n.services.formatter?.add(name, (local, language) => formatFor(language as Language)[name](local));
}
