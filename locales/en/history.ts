export const history = {
  title: 'History',
  subtitle: 'Replay any lesson.',
  search: 'Search problems',
  offline: 'You’re offline. Saved lessons still open.',
  olderNeedInternet: 'Older lessons need internet.',
  emptyTitle: 'No lessons yet',
  emptyMessage: 'Every problem you solve with Pip is kept here, step by step.',
  askProblem: 'Ask a problem',
  noMatchTitle: 'No lessons found',
  noSavedMatchTitle: 'No saved lesson matches',
};
