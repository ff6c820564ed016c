import type { Translation } from '../translation';

export const photo: Translation<'photo'> = {
  takePhoto: '拍照提问',
  takePhotoHint: '一道题或一整页都可以。',
  library: '从相册选择',
  denied: 'Pip 需要相机才能看到题目。请在“设置”中开启，或输入题目。',
  pickerFailed: '这张照片打不开。换一张试试，或输入题目。',
  title: '你的照片',
  uploading: '正在发送照片…',
  reading: 'Pip 正在读题…',
  retake: '重新拍照',
  tips: {
    title: '这样拍更清楚',
    light: '光线要亮，不要有阴影。',
    flat: '手机平放在页面正上方。',
    frame: '把整道题都拍进去。',
  },
  select: {
    title: '选一道题',
    problem: '第 {{label}} 题',
    solvedProblem: '第 {{label}} 题，已解答',
    foundCount_one: 'Pip 找到了 {{count}} 道题',
    foundCount_other: 'Pip 找到了 {{count}} 道题',
    pipRead: 'Pip 读到的是',
    fix: '修改',
    solve: '解第 {{label}} 题',
    review: '再看第 {{label}} 题',
  },
};
