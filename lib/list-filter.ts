import type { SessionSummary, Subject, Topic } from './api/lesson-types';

export interface ListFilter {
  search: string;
  /** Null selects every subject. */
  subject: Subject | null;
}

export const EMPTY_FILTER: ListFilter = { search: '', subject: null };

export function isFilterEmpty({ search, subject }: ListFilter): boolean {
  return search.trim() === '' && subject === null;
}

const KEYBOARD_SYMBOLS: Record<string, string> = {
  '−': '-',
  '×': '*',
  '÷': '/',
  '（': '(',
  '）': ')',
  '＝': '=',
  '＋': '+',
  '’': "'",
};

/** Ignores case, spaces and Latin accents, and equates math symbols with their keyboard forms. */
function foldText(text: string): string {
  return Array.from(text.normalize('NFD'), (character) => KEYBOARD_SYMBOLS[character] ?? character)
    .join('')
    .replace(/[\s\u0300-\u036f]/g, '')
    .toLowerCase();
}

function matchesFilter(subject: Subject, texts: string[], filter: ListFilter): boolean {
  if (filter.subject !== null && subject !== filter.subject) return false;
  const search = foldText(filter.search);
  return search === '' || texts.some((text) => foldText(text).includes(search));
}

export function matchesTopic({ subject, name }: Topic, filter: ListFilter): boolean {
  return matchesFilter(subject, [name], filter);
}

/** Searches the problem and its topic names, as the server does. */
export function matchesSession(session: SessionSummary, filter: ListFilter): boolean {
  const topicNames = session.topics.map((topic) => topic.name);
  return matchesFilter(session.subject, [session.problemText, ...topicNames], filter);
}
