import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/format-date';

import { useLanguage } from './use-language';

/** Returns a function that names a timestamp's day on this device: Today, Yesterday or a date. */
export function useDayLabel(): (timestamp: string) => string {
  const { t } = useTranslation('common');
  const language = useLanguage();

  return (timestamp) => {
    const date = new Date(timestamp);
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

    if (date.toDateString() === today.toDateString()) return t('today');
    if (date.toDateString() === yesterday.toDateString()) return t('yesterday');
    const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
    return formatDate(timestamp, language, { year, month: 'short', day: 'numeric' });
  };
}
