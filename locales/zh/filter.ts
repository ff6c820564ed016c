import type { Translation } from '../translation';

export const filter: Translation<'filter'> = {
  subjectLabel: '学科',
  allSubjects: '全部',
  clearSearch: '清除搜索',
  noMatchMessage: '换个词或换个学科试试。',
  showAll: '显示全部',
};
