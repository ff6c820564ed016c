import type { Translation } from '../translation';

export const settings: Translation<'settings'> = {
  language: '语言',
  languageHint: 'Pip 会用这种语言书写和讲解新课程。',
  switchProfile: '切换档案',
  switchProfileHint: '换别人来学习',
  offline: '当前没有网络。切换档案或语言需要联网。',
  version: 'Chalkstep {{version}}',
};
