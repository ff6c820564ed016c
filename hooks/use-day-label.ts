import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { formatDate } from '@/lib/format-date';

import { useLanguage } from './use-language';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns a function that names a timestamp's day on this device: Today, Yesterday or a date. */
export function useDayLabel(): (timestamp: string) => string {
  const { t } = useTranslation('common');
  const language = useLanguage();

  // Renders again when the app returns from the background on a later day.
  const todayMs = useSyncExternalStore(subscribeToAppState, () => new Date().setHours(0, 0, 0, 0));
  return (timestamp) => {
    const date = new Date(timestamp);
    const today = new Date(todayMs);
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);

    if (date.toDateString() === today.toDateString()) return t('today');
    if (date.toDateString() === yesterday.toDateString()) return t('yesterday');
    const year = date.getFullYear() === today.getFullYear() ? undefined : 'numeric';
    return formatDate(timestamp, language, { year, month: 'short', day: 'numeric' });
  };
}
