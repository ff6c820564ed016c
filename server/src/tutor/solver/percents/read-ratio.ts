import { MathError } from '../../math/math-error';
import type { Numeral } from '../core/numeral';
import { parseAmount } from './amounts';

const MAX_TERM_COUNT = 5;

export function parseRatio(text = ''): Numeral[] {
  const terms = text.split(/:| to | a /).map(parseAmount);
  if (
    terms.length < 2 ||
    terms.length > MAX_TERM_COUNT ||
    terms.some(({ value }) => value.lte(0))
  ) {
    throw new MathError('unsupported', `A ratio needs 2 to ${MAX_TERM_COUNT} positive terms`);
  }
  return terms;
}
