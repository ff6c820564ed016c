import type { Translation } from '../translation';

export const history: Translation<'history'> = {
  title: '历史',
  subtitle: '随时回看每一课。',
  search: '搜索题目',
  offline: '当前离线，已保存的课程仍可打开。',
  olderNeedInternet: '更早的课程需要联网查看。',
  emptyTitle: '还没有课程',
  emptyMessage: '你和 Pip 一起解的每道题都会连同步骤保存在这里。',
  askProblem: '去提问',
  noMatchTitle: '没有找到课程',
  noSavedMatchTitle: '已保存的课程里没有找到',
};
