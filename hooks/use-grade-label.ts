import { useTranslation } from 'react-i18next';

import type { Grade } from '@/lib/grades';

export function useGradeLabel(): (grade: Grade) => string {
  const { t } = useTranslation('common');
  return (grade) =>
    grade === 'K' || grade === 'college' || grade === 'adult'
      ? t(`grades.${grade}`)
      : t('grades.numbered', { grade });
}
