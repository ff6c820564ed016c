import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import { VECTOR_TEXT } from '../../locales/matrices/vectors';
import {
  createDifference,
  createEquation,
  createPower,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { copySign, removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { simplifyExpression, simplifyLine } from '../symbolic/simplify';
import { addEntrySteps } from './arithmetic';
import { simplifyEntry, writeDotProduct, writeProduct, type Vector } from './cells';
import { formatArrayTex, getEntry, type ArrayValue } from './matrix';

function createSumOfSquares(components: Vector): Expression {
  return createSum(components.map((component) => createPower(component, createRational(2))));
}

export function findDotProduct(derivation: Derivation, first: Vector, second: Vector): Expression {
  derivation.addStep({
    line: writeDotProduct(first, second),
    relation: 'start',
    text: VECTOR_TEXT.dotProduct,
  });
  return simplifyLine(derivation);
}

/** Both vectors have three components. */
export function findCrossProduct(
  derivation: Derivation,
  first: Vector,
  second: Vector,
): ArrayValue {
  const multiplyComponents = (firstIndex: number, secondIndex: number): Expression =>
    writeProduct(getEntry([first], 0, firstIndex % 3), getEntry([second], 0, secondIndex % 3));
  const calculations = [0, 1, 2].map((index) =>
    createDifference(
      multiplyComponents(index + 1, index + 2),
      multiplyComponents(index + 2, index + 1),
    ),
  );
  const result = addEntrySteps(
    derivation,
    { kind: 'vector', rows: [calculations] },
    { text: VECTOR_TEXT.crossProduct },
  );
  const parts = [first, second].map((vector) =>
    createEquation(writeDotProduct(vector, result.rows.flat()), createRational(0)),
  );
  derivation.addStep({ text: VECTOR_TEXT.checkCrossProduct, claim: { kind: 'and', parts } });
  return result;
}

export function findMagnitude(derivation: Derivation, vector: Vector): Expression {
  derivation.addStep({
    line: createRoot(createSumOfSquares(vector)),
    relation: 'start',
    text: VECTOR_TEXT.magnitude,
  });
  const total = simplifyEntry(createSumOfSquares(vector));
  derivation.addStep({
    line: createRoot(total),
    changedNodes: [total],
    text: VECTOR_TEXT.addSquares,
    parameters: { total },
  });
  return simplifyLine(derivation);
}

/** `vector` is not the zero vector. */
export function findUnitVector(derivation: Derivation, vector: Vector): Expression[] {
  const magnitude = findMagnitude(derivation, vector);
  const quotients = vector.map((component) =>
    copySign(component, createQuotient(removeSign(component), magnitude)),
  );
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
