import type { Translation } from '../translation';

export const summary: Translation<'summary'> = {
  title: '总结',
  heading: '你做到了！',
  answer: '答案',
  checked: '已验证',
  checkedWith: '已验证：{{check}}',
  unchecked: '这个解答未能验证。请和老师或家长一起看看。',
  topics: '知识点',
  addToPath: '加入学习路径',
  addedToPath: '已排在路径最前',
  reviewSteps: '再看一遍步骤',
  stepCount_one: '共 {{count}} 小步',
  stepCount_other: '共 {{count}} 小步',
  nextOnPage: '本页的下一题',
  pageProgress: '已解 {{solved}} 题，共 {{total}} 题',
  trySimilar: '试一道类似的',
};
