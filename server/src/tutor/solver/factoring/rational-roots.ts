import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createEquation, createRational, createVariable } from '../../math/builders';
import { substituteVariable } from '../../math/tree';
import { dividePolynomials, getRationalRoots } from '../polynomials/divisibility';
import {
  createUnivariatePolynomial,
  getPolynomialVariables,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { createSyntheticTable } from '../polynomials/synthetic-table';
import { writeFactors, type Split } from './technique';

/** Splits off the linear factor of the simplest rational root, by the factor theorem. */
export function factorByRationalRoot(polynomial: Polynomial): Split | null {
  const [variable] = getPolynomialVariables(polynomial);
  const [root] = getRationalRoots(polynomial).toSorted(
    (first, second) => Number(first.d - second.d) || Number(first.n - second.n),
  );
  if (!variable || !root) return null;
  const factor = createUnivariatePolynomial([-root.s * root.n, root.d], variable);
  const { quotient } = dividePolynomials(polynomial, factor);
  const rootNode = createRational(root);
  const parameters = {
    variable: createVariable(variable),
    root,
    factor: writePolynomial(factor),
    quotient: writePolynomial(quotient),
  };
  return {
    factors: [factor, quotient],
    steps: [
      {
        claim: createEquation(
          substituteVariable(writePolynomial(polynomial), variable, rootNode),
          createRational(0),
        ),
        changedNodes: [rootNode],
        text: FACTORING_TEXT.findRationalRoot,
        parameters,
      },
      {
        result: writeFactors([factor, quotient]),
        text: FACTORING_TEXT.divideByFactor,
        parameters,
        diagram: root.d === 1n ? createSyntheticTable(polynomial, root) : undefined,
      },
    ],
  };
}
