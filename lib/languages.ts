export const LANGUAGES = ['en', 'es', 'zh', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each name is written in its own language, so it is not translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '中文',
  hi: 'हिन्दी',
};

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported entry of `languageCodes`, or English. */
export function resolveLanguage(languageCodes: (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
