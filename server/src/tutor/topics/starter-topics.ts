import type { Grade } from '../learner';
import type { TopicId } from './topic-catalog';

const STARTER_TOPIC_IDS: Record<Grade, readonly TopicId[]> = {
  K: ['addition', 'subtraction', 'comparing-numbers'],
  1: ['addition', 'subtraction', 'missing-numbers', 'comparing-numbers'],
  2: ['addition', 'subtraction', 'missing-numbers', 'multiplication'],
  3: ['subtraction', 'multiplication', 'division', 'rounding', 'simplifying-fractions'],
  4: ['multiplication', 'division', 'simplifying-fractions', 'adding-fractions', 'decimals'],
  5: [
    'order-of-operations',
    'adding-fractions',
    'multiplying-fractions',
    'mixed-numbers',
    'decimals',
  ],
  6: ['dividing-fractions', 'negative-numbers', 'exponents', 'percents', 'like-terms'],
  7: [
    'negative-numbers',
    'proportions',
    'distributive-property',
    'linear-equations',
    'inequalities',
  ],
  8: [
    'linear-equations',
    'exponent-rules',
    'slope-and-lines',
    'systems-of-equations',
    'pythagorean-theorem',
  ],
  9: [
    'linear-equations',
    'systems-of-equations',
    'expanding-polynomials',
    'factoring',
    'quadratic-equations',
  ],
  10: [
    'factoring',
    'quadratic-equations',
    'radical-expressions',
    'pythagorean-theorem',
    'trigonometry',
  ],
  11: [
    'quadratic-equations',
    'rational-expressions',
    'logarithms',
    'exponential-equations',
    'trigonometry',
  ],
  12: ['logarithms', 'trigonometry', 'limits', 'derivatives', 'integrals'],
  college: ['limits', 'derivatives', 'integrals', 'determinants', 'standard-deviation'],
  adult: ['adding-fractions', 'percents', 'proportions', 'unit-conversion', 'linear-equations'],
};

/** Returns a new profile's learning path, in order. It needs no model: the solver covers each topic. */
export function getStarterTopicIds(grade: Grade): readonly TopicId[] {
  return STARTER_TOPIC_IDS[grade];
}
