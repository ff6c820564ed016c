import { MATRIX_METHOD_TEXT } from '../../locales/systems/matrix-methods';
import {
  createEquation,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isZero } from '../../math/rational';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { requireValue } from '../core/assert-supported';
import { applyRules } from '../core/rewrite';
import { multiplyByMatrix } from '../matrices/arithmetic';
import { findDeterminant } from '../matrices/determinant';
import { findInverse } from '../matrices/inverse';
import { formatMatrixTex, getEntry } from '../matrices/matrix';
import { reduceRows } from '../matrices/row-reduction';
import { createSystemMatrices } from '../matrices/system-matrix';
import { createMonomial, createPolynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { concludeInconsistent, type Solutions, type SystemContext } from './reduce-system';

export function solveByRowReduction(
  context: SystemContext,
  equations: Relation[],
  variables: string[],
): Solutions {
  const { derivation } = context;
  const barIndex = variables.length;
  const matrix = createSystemMatrices(equations, variables).augmented;
  derivation.addStep({
    markup: formatMatrixTex(matrix, { barIndex }),
    text: MATRIX_METHOD_TEXT.writeAugmentedMatrix,
  });
  const reduced = reduceRows(derivation, matrix, { isReduced: true, barIndex });
  const constants = reduced
    .filter((row) => row.slice(0, barIndex).every(isZero))
    .map((row) => getEntry([row], 0, barIndex));
  const contradiction = constants.find((constant) => !isZero(constant));
  if (contradiction)
    return concludeInconsistent(
      context,
      createEquation(createRational(0), createRational(contradiction)),
    );
  const entries = reduced.flatMap((row) => {
    const pivotIndex = row.findIndex((entry) => !isZero(entry));
    const variable = variables[pivotIndex];
    const freeTerms = row
      .slice(0, barIndex)
      .map((entry, index) =>
        createMonomial(index > pivotIndex ? entry.neg() : 0, { [variables[index] ?? '']: 1 }),
      );
    const value = createPolynomial([
      ...freeTerms,
      createMonomial(getEntry([row], 0, barIndex), {}),
    ]);
    return variable ? [[variable, writePolynomial(value)] as const] : [];
  });
  return [new Map(entries)];
}

export function solveByCramersRule(
  context: SystemContext,
  equations: Relation[],
  variables: string[],
): Solutions {
  const { derivation } = context;
  const { coefficients, constants } = createSystemMatrices(equations, variables);
  derivation.addStep({
    markup: `D = ${formatMatrixTex(coefficients, { environment: 'vmatrix' })}`,
    text: MATRIX_METHOD_TEXT.writeCoefficientDeterminant,
  });
  const determinant = findDeterminant(derivation, coefficients);
  if (isZero(determinant)) {
    derivation.addStep({ markup: 'D = 0', text: MATRIX_METHOD_TEXT.zeroDeterminant });
    return solveByRowReduction(context, equations, variables);
  }
  const entries = variables.map((variable, columnIndex) => {
    const unknown = createVariable(variable);
    const matrix = coefficients.map((row, rowIndex) =>
      row.with(columnIndex, getEntry(constants, rowIndex, 0)),
    );
    derivation.addStep({
      markup: `D_{${formatTex(unknown)}} = ${formatMatrixTex(matrix, { environment: 'vmatrix' })}`,
      text: MATRIX_METHOD_TEXT.writeVariableDeterminant,
      parameters: { variable },
    });
    const numerator = findDeterminant(derivation, matrix);
    derivation.addStep({
      line: createEquation(
        unknown,
        createQuotient(createRational(numerator), createRational(determinant)),
      ),
      comparedLine: context.system,
      relation: 'implies',
      text: MATRIX_METHOD_TEXT.divideDeterminants,
      parameters: { variable },
    });
    applyRules(derivation, ARITHMETIC_RULES);
    return [variable, createRational(numerator.div(determinant))] as const;
  });
  return [new Map(entries)];
}

/** Solves AX = B as X = A⁻¹B. Row reduction takes over when A is singular. */
export function solveByInverseMatrix(
  context: SystemContext,
  equations: Relation[],
  variables: string[],
): Solutions {
  const { derivation } = context;
  const { coefficients, constants } = createSystemMatrices(equations, variables);
  const unknownsTex = formatMatrixTex(variables.map((name) => [createVariable(name)]));
  derivation.addStep({
    markup: `${formatMatrixTex(coefficients)}${unknownsTex} = ${formatMatrixTex(constants)}`,
    text: MATRIX_METHOD_TEXT.writeMatrixEquation,
  });
  const inverse = findInverse(derivation, coefficients, false);
  if (!inverse) return solveByRowReduction(context, equations, variables);
  derivation.addStep({
    markup: `${formatMatrixTex(inverse)}${formatMatrixTex(constants)}`,
    text: MATRIX_METHOD_TEXT.multiplyByInverse,
  });
  const product = requireValue(multiplyByMatrix(derivation, inverse, constants), 'a product');
  return [
    new Map(variables.map((name, index) => [name, createRational(getEntry(product, index, 0))])),
  ];
}
