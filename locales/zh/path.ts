import type { Translation } from '../translation';

export const path: Translation<'path'> = {
  title: '学习路径',
  masteredCount_one: '已掌握 {{mastered}} / {{count}} 个知识点',
  masteredCount_other: '已掌握 {{mastered}} / {{count}} 个知识点',
  states: {
    not_started: '未开始',
    in_progress: '学习中',
    mastered: '已掌握',
  },
  practice: '练习',
  offline: '当前离线，练习需要联网。',
  offlinePractice: 'Pip 需要联网才能出新题。联网后再点一下这个知识点。',
  noPractice: '暂无练习',
  noPracticeMessage: 'Pip 还不会给这个知识点出题。你可以问自己作业里的题目。',
  askProblem: '去提问',
  allMasteredTitle: '所有知识点都掌握啦！',
  allMasteredMessage: '添加新的知识点，继续前进吧。',
  emptyTitle: '学习路径从这里开始',
  emptyMessage: '选一个知识点，或者解一道题，相关知识点就会出现在这里。',
  addTopics: '添加知识点',
  browser: {
    search: '搜索知识点',
    atGradeLevel: '适合你的年级',
    otherTopics: '更多知识点',
    add: '添加',
    addTopic: '添加{{name}}',
    onPath: '已添加',
    noMatchTitle: '没有找到知识点',
  },
};
