import type { Translation } from '../translation';

export const practice: Translation<'practice'> = {
  title: '练习',
  prompt: '你先试试，卡住了就要个提示。',
  answerLabel: '你的答案',
  check: '检查答案',
  hint: '提示',
  hintNumber: '提示 {{number}}',
  showSteps: '给我看步骤',
  stepsLocked: '试一次或看完提示后，就能看步骤。',
  nextProblem: '下一题',
  progress: '已答对 {{correct}} / {{target}}',
  notCounted: '答对了！这道题你见过，做一道新题才能前进哦。',
  grades: {
    correct: '答对了！真棒。',
    incorrect: '还不对。再看看，或者要个提示。',
    wrong_form: '数值是对的，但还没做完。请写成题目要求的形式。',
    unreadable: '我没看懂。请只用数字和符号写出答案。',
  },
  mastered: {
    title: '掌握啦！',
    message: '这些题都是你自己做出来的。',
    keepGoing: '继续练习',
  },
};
