import type { Translation } from '../translation';

export const filter: Translation<'filter'> = {
  subjectLabel: 'विषय क्षेत्र',
  allSubjects: 'सभी',
  clearSearch: 'खोज मिटाएँ',
  noMatchMessage: 'कोई और शब्द या विषय आज़माएँ।',
  showAll: 'सभी दिखाएँ',
};
