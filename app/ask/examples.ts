import type { Subject } from '@/lib/api/lesson-types';
import { type Grade, GRADES } from '@/lib/grades';
import type { ask } from '@/locales/en/ask';

/** Notation that reads the same in every language, or the key of a translated sentence. */
export type Example = string | { key: keyof typeof ask.examples };

/** For each subject, bands in ascending order. A band applies from its grade until the next. */
const EXAMPLE_BANDS: Record<Subject, { firstGrade: Grade; examples: Example[] }[]> = {
  math: [
    { firstGrade: 'K', examples: ['3 + 4', '9 − 5', '6 + __ = 10'] },
    { firstGrade: '2', examples: ['347 + 285', '52 − 27', '7 + __ = 15'] },
    { firstGrade: '3', examples: ['46 × 7', '84 ÷ 4', '503 − 278'] },
    { firstGrade: '4', examples: ['46 × 27', '¾ + ⅙', { key: 'rounding' }] },
    { firstGrade: '6', examples: ['¾ ÷ ½', 'x + 7 = 12', { key: 'percent' }] },
    { firstGrade: '7', examples: ['2(x + 3) = 14', '¾ + ⅙', { key: 'circleArea' }] },
    { firstGrade: '9', examples: ['x² − 5x + 6 = 0', '√72', '2x + y = 7, x − y = 2'] },
    { firstGrade: '11', examples: ['2^(x + 1) = 32', 'sin 30°', 'd/dx (x³ + 2x)'] },
    { firstGrade: 'college', examples: ['d/dx (x² sin x)', '∫ x e^x dx', { key: 'determinant' }] },
    { firstGrade: 'adult', examples: ['3 1/2 + 2 3/4', '2(x + 3) = 14', { key: 'percent' }] },
  ],
  science: [
    { firstGrade: '4', examples: [{ key: 'length' }, { key: 'temperature' }] },
    { firstGrade: '6', examples: [{ key: 'speed' }, { key: 'force' }, { key: 'length' }] },
    { firstGrade: '9', examples: [{ key: 'force' }, { key: 'molarMass' }, { key: 'balancing' }] },
  ],
  engineering: [{ firstGrade: '8', examples: [{ key: 'current' }, { key: 'resistors' }] }],
  cs: [{ firstGrade: '6', examples: [{ key: 'fromBinary' }, { key: 'toBinary' }] }],
};

/** Returns no examples for a subject that starts above `grade`. */
export function getExamples(subject: Subject, grade: Grade): Example[] {
  const reachedBands = EXAMPLE_BANDS[subject].filter(
    ({ firstGrade }) => GRADES.indexOf(firstGrade) <= GRADES.indexOf(grade),
  );
  return reachedBands.at(-1)?.examples ?? [];
}

export function getExampleSubjects(grade: Grade): Subject[] {
  const subjects = Object.keys(EXAMPLE_BANDS) as Subject[];
  return subjects.filter((subject) => getExamples(subject, grade).length > 0);
}
