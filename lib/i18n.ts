// Hermes has no Intl.PluralRules, and i18next would silently use the English rules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { hi } from '@/locales/hi';
import { zh } from '@/locales/zh';

import { getDeviceRegion } from './device-region';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, es, zh, hi },
  lng: getDeviceRegion().language,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
