import type Fraction from 'fraction.js';
import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import { VECTOR_TEXT } from '../../locales/matrices/vectors';
import {
  createDifference,
  createEquation,
  createNegation,
  createPower,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import type { Derivation } from '../core/derivation';
import { simplifyExpression, simplifyLine } from '../symbolic/simplify';
import { addEntrySteps } from './arithmetic';
import {
  computeDotProduct,
  formatArrayTex,
  getEntry,
  writeDotProduct,
  writeProduct,
  type ArrayValue,
  type Row,
} from './matrix';

function createSumOfSquares(components: Expression[]): Expression {
  return createSum(components.map((component) => createPower(component, createRational(2))));
}

export function findDotProduct(derivation: Derivation, first: Row, second: Row): Fraction {
  derivation.addStep({
    line: writeDotProduct(first, second),
    relation: 'start',
    text: VECTOR_TEXT.dotProduct,
  });
  simplifyLine(derivation);
  return computeDotProduct(first, second);
}

/** Both vectors have three components. */
export function findCrossProduct(derivation: Derivation, first: Row, second: Row): ArrayValue {
  const getDiagonal = (firstIndex: number, secondIndex: number): [Fraction, Fraction] => [
    getEntry([first], 0, firstIndex % 3),
    getEntry([second], 0, secondIndex % 3),
  ];
  const diagonals = [0, 1, 2].map(
    (index) => [getDiagonal(index + 1, index + 2), getDiagonal(index + 2, index + 1)] as const,
  );
  const components = diagonals.map(([[a, d], [b, c]]) => a.mul(d).sub(b.mul(c)));
  const result = addEntrySteps(derivation, {
    text: VECTOR_TEXT.crossProduct,
    calculations: [
      diagonals.map(([down, up]) => createDifference(writeProduct(...down), writeProduct(...up))),
    ],
    result: { kind: 'vector', rows: [components] },
  });
  const parts = [first, second].map((vector) =>
    createEquation(writeDotProduct(vector, components), createRational(0)),
  );
  derivation.addStep({ text: VECTOR_TEXT.checkCrossProduct, claim: { kind: 'and', parts } });
  return result;
}

export function findMagnitude(derivation: Derivation, vector: Row): Expression {
  derivation.addStep({
    line: createRoot(createSumOfSquares(vector.map(createRational))),
    relation: 'start',
    text: VECTOR_TEXT.magnitude,
  });
  const total = createRational(computeDotProduct(vector, vector));
  derivation.addStep({
    line: createRoot(total),
    changedNodes: [total],
    text: VECTOR_TEXT.addSquares,
    parameters: { total },
  });
  return simplifyLine(derivation);
}

/** `vector` is not the zero vector. */
export function findUnitVector(derivation: Derivation, vector: Row): Expression[] {
  const magnitude = findMagnitude(derivation, vector);
  const quotients = vector.map((component) => {
    const quotient = createQuotient(createRational(component.abs()), magnitude);
    return isNegative(component) ? createNegation(quotient) : quotient;
  });
  const components = quotients.map(simplifyExpression);
  const [dividedMarkup, markup] = [
    formatArrayTex('vector', [quotients]),
    formatArrayTex('vector', [components]),
  ];
  const claim = createEquation(createSumOfSquares(components), createRational(1));
  derivation.addStep({
    text: VECTOR_TEXT.unitVector,
    parameters: { magnitude },
    markup: dividedMarkup,
    claim,
  });
  if (markup !== dividedMarkup)
    derivation.addStep({ text: MATRIX_TEXT.calculateEntries, markup, claim });
  return components;
}
