// Hermes has no Intl.PluralRules, without which i18next picks wrong Arabic plural forms.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '../api/schema';
import { ar } from './ar';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function initializeI18n(language: Locale): Promise<void> {
  await i18next.use(initReactI18next).init({
    lng: language,
    resources: { ar: { translation: ar }, en: { translation: en } },
    // React Native renders strings as text, so HTML escaping would only corrupt them.
    interpolation: { escapeValue: false },
  });
}
