import { getCalendars, getLocales } from 'expo-localization';

import { type Language, resolveLanguage } from './languages';

export interface DeviceRegion {
  /** Also the language of the screens that are shown while no profile is open. */
  language: Language;
  timeZone: string;
}

export function getDeviceRegion(): DeviceRegion {
  return {
    language: resolveLanguage(getLocales().map((locale) => locale.languageCode)),
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
  };
}
