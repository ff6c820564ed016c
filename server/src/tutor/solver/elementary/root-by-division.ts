import { DIVISION_TEXT } from '../../locales/elementary/division';
import { createDecimal, createEquation, createRoot } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, getExactRoot } from '../../math/rational';
import { addFactStep } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createFact } from '../core/facts';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { getPowerOfTen } from '../core/scientific';
import { createTemplateMethod, parseCapture } from '../core/template';

const MAX_PAIR_COUNT = 6;
const BY_DIVISION = createInstruction('division method, long division, long division method');

/** Overlines each pair of digits. The last `decimalPairCount` pairs follow the decimal point. */
function formatPairsTex(pairs: string[], decimalPairCount: number): string {
  const joinPairs = (group: string[]): string =>
    group.map((pair) => `\\overline{${pair}}`).join('\\;');
  if (decimalPairCount === 0) return joinPairs(pairs);
  const decimalPairs = Array.from({ length: decimalPairCount }, (_, index) =>
    (pairs.at(index - decimalPairCount) ?? '').padStart(2, '0'),
  );
  return `${joinPairs(pairs.slice(0, -decimalPairCount)) || '0'}.${joinPairs(decimalPairs)}`;
}

/** Finds the square root of a perfect square one digit at a time, from pairs of its digits. */
function findRootByDivision(node: Expression, { learner }: Problem): MethodResult | null {
  if (node.kind !== 'number') return null;
  const { value } = node;
  const root = value.gt(0) ? getExactRoot(value, 2) : null;
  const placeCount = root && countDecimalPlaces(root);
  if (!root || placeCount === null) return null;
  const rootDigits = [...String(root.mul(getPowerOfTen(placeCount)).n)].map(Number);
  if (rootDigits.length > MAX_PAIR_COUNT) return null;
  const digits = String(value.mul(getPowerOfTen(2 * placeCount)).n);
  const pairs = digits.match(/\d{1,2}(?=(?:\d\d)*$)/g) ?? [];

  const derivation = new Derivation(learner);
  derivation.addStep({
    markup: formatPairsTex(pairs, placeCount),
    text: DIVISION_TEXT.pairDigits,
  });
  let [found, remainder] = [0, 0];
  for (const [index, digit] of rootDigits.entries()) {
    const current = 100 * remainder + Number(pairs[index]);
    const divisor = 20 * found + digit;
    const product = divisor * digit;
    addFactStep(derivation, createFact('×', [divisor, digit], product), {
      text: index === 0 ? DIVISION_TEXT.findFirstRootDigit : DIVISION_TEXT.findNextRootDigit,
      parameters: { current, found, double: 2 * found, digit },
    });
    [found, remainder] = [10 * found + digit, current - product];
    addFactStep(derivation, createFact('−', [current, product], remainder), {
      text: DIVISION_TEXT.subtractFromPairs,
    });
  }
  const result = createDecimal(root);
  addFactStep(derivation, createEquation(createRoot(node), result), {
    text: DIVISION_TEXT.readRoot,
  });
  return { derivation, topicIds: ['roots'], answer: createLineAnswer(result, learner.language) };
}

export const ROOT_BY_DIVISION_METHOD: LineMethod = {
  instructions: [BY_DIVISION],
  solveLine(problem) {
    const { line, hasInstruction } = problem;
    const isSquareRoot = line.kind === 'root' && line.index === 2;
    return isSquareRoot && hasInstruction(BY_DIVISION)
      ? findRootByDivision(line.radicand, problem)
      : null;
  },
};

/** Reads the request when a heading names the root, before its radicand. */
export const NAMED_ROOT_BY_DIVISION_METHOD = createTemplateMethod(
  ['square roots?(?: of)? (?:by|using) (?:the )?(?:long )?division(?: method)? {radicand}'],
  ({ radicand }, problem) => findRootByDivision(parseCapture(radicand), problem),
);
