import type { Language } from './languages';

export const LONG_DATE_FORMAT = { year: 'numeric', month: 'long', day: 'numeric' } as const;

/** Formats an ISO timestamp in the device's time zone. */
export function formatDate(
  timestamp: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(language, options).format(new Date(timestamp));
}

export function formatTime(timestamp: string, language: Language): string {
  return formatDate(timestamp, language, { hour: 'numeric', minute: '2-digit' });
}

/** Formats a YYYY-MM-DD date as that same day in every time zone. */
export function formatCalendarDate(
  calendarDate: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatDate(calendarDate, language, { ...options, timeZone: 'UTC' });
}

/** Formats a number of seconds as m:ss. */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
