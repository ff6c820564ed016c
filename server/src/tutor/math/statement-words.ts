import type { Localized } from '../learner';

/** The words that appear inside a line of math. */
export const STATEMENT_WORDS = {
  or: { en: 'or', es: 'o', zh: '或', hi: 'या' },
  and: { en: 'and', es: 'y', zh: '且', hi: 'और' },
  noSolution: { en: 'No solution', es: 'Sin solución', zh: '无解', hi: 'कोई हल नहीं' },
  allRealNumbers: {
    en: 'All real numbers',
    es: 'Todos los números reales',
    zh: '全体实数',
    hi: 'सभी वास्तविक संख्याएँ',
  },
} satisfies Record<string, Localized>;
