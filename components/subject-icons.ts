import type { Subject } from '@/lib/api/lesson-types';

import type { IconName } from './ui/icon';

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  math: 'calculator',
  science: 'flask',
  engineering: 'construct',
  cs: 'code-slash',
};
