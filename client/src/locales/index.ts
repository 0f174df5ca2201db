// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Language } from '@eightcount/contract/schemas/users';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { FailureCode } from '../core/failure';
import { formatFor } from '../core/format';
import * as de from './de';
import * as en from './en';

type Texts = typeof en & { errors: Record<FailureCode, string> };
type WordedCodes<Area> = Area extends { errors: infer Sentences } ? keyof Sentences : never;

/** Gathers the areas' `errors`. Unless a language has every text, and every code a sentence, this doesn't compile. */
function textsOf(areas: typeof en): Texts {
  const sentences = Object.values(areas).map((area) => ('errors' in area ? area.errors : {}));
  const errors: Record<WordedCodes<(typeof en)[keyof typeof en]>, string> = Object.assign({}, ...sentences);
  return { ...areas, errors };
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: Texts;
  }
}

void i18n.use(initReactI18next).init({
  resources: { en: textsOf(en), de: textsOf(de) },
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
