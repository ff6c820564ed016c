import type { SessionSummary } from '@/lib/api/lesson-types';

export type HistoryListRow =
  | { type: 'day'; key: string; timestamp: string }
  | { type: 'session'; key: string; session: SessionSummary };

/** Inserts a heading before the first session of each day in the device's time zone. */
export function createHistoryRows(sessions: SessionSummary[]): HistoryListRow[] {
  const rows: HistoryListRow[] = [];
  let previousDay: string | undefined;

  for (const session of sessions) {
    const day = new Date(session.createdAt).toDateString();
    if (day !== previousDay) rows.push({ type: 'day', key: day, timestamp: session.createdAt });
    rows.push({ type: 'session', key: session.id, session });
    previousDay = day;
  }
  return rows;
}
