import { useTranslation } from 'react-i18next';

import { type Language, resolveLanguage } from '@/lib/languages';

export function useLanguage(): Language {
  const { i18n } = useTranslation();
  return resolveLanguage([i18n.language]);
}
