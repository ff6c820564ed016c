import { containsVariable } from '../../math/tree';
import { getIntegerExponent, type Form, type Monomial } from './form';
import { expandForm } from './simplify';
import { writeForm } from './write-form';

const MAX_DEGREE = 12;

/** Returns the coefficients of a polynomial in `variable`, the constant first, or null. */
export function readCoefficients(
  form: Form,
  variable: string,
  maxDegree = MAX_DEGREE,
): Form[] | null {
  const termsByDegree = new Map<number, Monomial[]>();
  for (const term of expandForm(form)) {
    const power = term.factors.find(
      ({ base }) => base.kind === 'variable' && base.name === variable,
    );
    const degree = power ? getIntegerExponent(power) : 0;
    const rest = { ...term, factors: term.factors.filter((factor) => factor !== power) };
    if (degree === null || degree < 0 || degree > maxDegree) return null;
    if (containsVariable(writeForm([rest]), variable)) return null;
    termsByDegree.set(degree, [...(termsByDegree.get(degree) ?? []), rest]);
  }
  const length = Math.max(0, ...termsByDegree.keys()) + 1;
  return Array.from({ length }, (_item, degree) => termsByDegree.get(degree) ?? []);
}
