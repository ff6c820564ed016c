export const filter = {
  subjectLabel: 'Subject',
  allSubjects: 'All',
  clearSearch: 'Clear search',
  noMatchMessage: 'Try another word or subject.',
  showAll: 'Show all',
};
