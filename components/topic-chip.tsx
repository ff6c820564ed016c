import type { ReactElement } from 'react';

import { SUBJECT_TONES } from '@/lib/theme';

import { Tag } from './ui/tag';

interface TopicChipProps {
  name: string;
  subject: keyof typeof SUBJECT_TONES;
}

export function TopicChip({ name, subject }: TopicChipProps): ReactElement {
  return <Tag label={name} tone={SUBJECT_TONES[subject]} />;
}
