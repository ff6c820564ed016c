import { createDifference, createProduct, createSum } from '../../math/builders';
import type { Expression, ProductNode } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { getVariables } from '../../math/tree';
import { isWrittenAlike } from '../symbolic/simplify';
import { isVector } from './matrix';
import type { Operands } from './read-operands';
import type { Operation } from './request-words';

/** One result to find. With no operation, the only operand is worked out. */
export interface MatrixTask {
  operation: Operation | null;
  operands: Expression[];
}

// prettier-ignore
const OPERAND_COUNTS: Partial<Record<Operation, number>> = {
  distance: 2, cosine: 2, dotProduct: 2, crossProduct: 2, angle: 2, projection: 2, scalarProjection: 2, relation: 2,
  isOrthogonal: 2, isParallel: 2, parallelogramArea: 2, triangleArea: 2, unitNormal: 2, normal: 2, areInverses: 2, areRowEquivalent: 2,
  tripleProduct: 3, volume: 3,
};

/** Reads outer bars as a determinant or a magnitude, and an outer power as an inverse or a transpose. */
export function readNotation(expression: Expression, literals: Operands['literals']): MatrixTask {
  if (expression.kind === 'call' && expression.name === 'abs') {
    const hasVector = getVariables(expression).some((name) => isVector(literals.get(name)));
    return { operation: hasVector ? 'magnitude' : 'determinant', operands: [expression.argument] };
  }
  const exponent = expression.kind === 'power' ? formatAscii(expression.exponent) : '';
  if (expression.kind !== 'power' || !/^(?:-1|T)$/.test(exponent))
    return { operation: null, operands: [expression] };
  return { operation: exponent === '-1' ? 'inverse' : 'transpose', operands: [expression.base] };
}

export function removeDuplicates<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

function getTaskKey({ operation, operands }: MatrixTask): string {
  return [operation, ...operands.map((operand) => formatText(operand))].join();
}

/** Joins two listed operands, as in "the product of A and B", by the operation that is named. */
export function joinOperands(
  [first, second, third]: Expression[],
  [name, otherName]: string[],
): Expression | null {
  if (!first || !second || third || !name || otherName) return null;
  if (name === 'sum') return createSum([first, second]);
  return name === 'difference' ? createDifference(first, second) : createProduct([first, second]);
}

function isProductOfTwoNames(expression: Expression | undefined): expression is ProductNode {
  return (
    expression?.kind === 'product' &&
    expression.notation === 'dot' &&
    expression.factors.length === 2 &&
    expression.factors.every(({ kind }) => kind === 'variable')
  );
}

export function createTasks(
  operations: Operation[],
  plain: Expression[],
  compound: MatrixTask[],
): MatrixTask[] | null {
  // An operation in words applies to the only expression, unless its notation repeats the words.
  const subjects = removeDuplicates(
    compound.map(({ operands }) => operands),
    (operands) => getTaskKey({ operation: null, operands }),
  );
  const [subject] = subjects;
  const expression = compound.find(({ operation }) => operation === null)?.operands[0];
  if (operations.length === 0) return compound;
  const namedProduct =
    operations.join() === `${expression?.kind === 'product' ? expression.notation : ''}Product`;
  if (namedProduct) return compound;
  // In "u · v and the angle between the vectors" the words apply to the two factors.
  const isPairRequest = operations.every((operation) => OPERAND_COUNTS[operation] === 2);
  if (isPairRequest && compound.length === 1 && isProductOfTwoNames(expression)) {
    const { factors } = expression;
    const isSamePair = plain.every((name) =>
      factors.some((factor) => isWrittenAlike(factor, name)),
    );
    const tasks = operations
      .filter((operation) => operation !== `${expression.notation}Product`)
      .map((operation) => ({ operation, operands: factors }));
    return isSamePair && !/projection/i.test(operations.join()) ? [...compound, ...tasks] : null;
  }
  if (subjects.length > 1 || (expression && plain.length > 0)) return null;

  const operands = subject ?? plain;
  // "The determinant of A⁻¹" nests the notation, whereas "A⁻¹ and its determinant" is unclear.
  const isNested = compound.some(
    ({ operation }) => operation && !operations.includes(operation) && !operations.includes('kind'),
  );
  if (isNested) return null;
  const tasks = operations.flatMap((operation): (MatrixTask | null)[] => {
    const count = OPERAND_COUNTS[operation] ?? 1;
    if (count > 1) return [operands.length === count ? { operation, operands } : null];
    return operands.map((operand) => ({ operation, operands: [operand] }));
  });
  if (!tasks.every((task) => task !== null)) return null;
  return removeDuplicates([...compound.filter(({ operation }) => operation), ...tasks], getTaskKey);
}
