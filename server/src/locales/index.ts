import type { Language } from '@eightcount/contract/schemas/users';
import { createInstance } from 'i18next';
import deAuth from './de/auth.json';
import deImports from './de/imports.json';
import deNotifications from './de/notifications.json';
import deReports from './de/reports.json';
import deStudios from './de/studios.json';
import enAuth from './en/auth.json';
import enImports from './en/imports.json';
import enNotifications from './en/notifications.json';
import enReports from './en/reports.json';
import enStudios from './en/studios.json';

const en = { auth: enAuth, imports: enImports, notifications: enNotifications, reports: enReports, studios: enStudios };
const de: typeof en = {
  auth: deAuth,
  imports: deImports,
  notifications: deNotifications,
  reports: deReports,
  studios: deStudios,
};

const i18n = createInstance();
// The mail layout escapes whole paragraphs, and all else is plain text.
await i18n.init({ resources: { en, de }, fallbackLng: 'en', interpolation: { escapeValue: false } });

export type Translate = (key: string, values?: Record<string, unknown>) => string;

export function translator(language: Language, area: keyof typeof en): Translate {
  const t = i18n.getFixedT(language, area);
  return (key, values = {}) => t(key, values);
}
