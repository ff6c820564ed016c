import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createLogarithm, createProduct, createRational } from '../../math/builders';
import type { Expression, LogarithmNode } from '../../math/expression';
import { tryParseLine } from '../../math/parse';
import { containsNode, getNodes, replaceNodes } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { applyRules, type Rule } from '../core/rewrite';
import { createTemplateMethod, parseCapture } from '../core/template';
import { APPROXIMATE } from '../expressions/instructions';
import { parseExpressionList } from '../expressions/parse-operands';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { createValueAnswer } from '../expressions/substitution';
import { LINEAR_RULES } from '../linear/term-rules';
import { writeFraction } from '../polynomials/monomial-fractions';
import { writePower } from '../polynomials/polynomial-tree';
import { areIdentical } from '../polynomials/powers';
import { LOGARITHM_WORDS } from './instructions';
import { expandLogarithm, isLogarithm, LOGARITHM_VALUE_RULES } from './rules';

interface GivenLogarithm {
  logarithm: LogarithmNode;
  value: Expression;
}

const TABLE_DECIMAL_PLACES = 4;

const readProse = createProseReader([
  LOGARITHM_WORDS,
  APPROXIMATE,
  createInstruction('in terms of, assume, rewrite, en términos de, 表示, के पदों में'),
]);

function readGiven(fragment: string): GivenLogarithm | null {
  const line = tryParseLine(fragment);
  const isGiven =
    line?.kind === 'relation' &&
    '=≈'.includes(line.operator) &&
    !containsNode(line.right, isLogarithm);
  return isGiven && isLogarithm(line.left) ? { logarithm: line.left, value: line.right } : null;
}

/** Writes `integer` as a product of powers of `factors`, the largest first, or returns null. */
function writeWithFactors(integer: bigint, factors: bigint[]): Expression | null {
  const powers: Expression[] = [];
  let rest = integer;
  for (const factor of factors.toSorted((first, second) => Number(second - first))) {
    let exponent = 0;
    for (; rest % factor === 0n; rest /= factor) exponent += 1;
    if (exponent > 0) powers.unshift(writePower(createRational(factor), exponent));
  }
  return rest === 1n ? createProduct(powers, 'dot') : null;
}

/** Creates the rule by which log(12) becomes log(2²·3), given log(2) and log(3). */
function createArgumentRule(logarithms: LogarithmNode[]): Rule {
  const factors = logarithms
    .flatMap(({ argument, base }) => [argument, base].map(readNumeral))
    .flatMap((numeral) =>
      numeral?.form === 'integer' && numeral.value.gt(1) ? [numeral.numerator] : [],
    );
  return (node) => {
    const numeral =
      isLogarithm(node) && node.argument.kind === 'number' ? readNumeral(node.argument) : null;
    if (!isLogarithm(node) || !numeral?.value.gt(0)) return null;
    // 5 has no given factor, but it is 10/2.
    const [product] = [
      1n,
      ...factors.flatMap((factor) => [factor, factor ** 2n, factor ** 3n]),
    ].flatMap((multiplier) => {
      const [top, bottom] = [numeral.numerator, numeral.denominator].map((part) =>
        writeWithFactors(part * multiplier, factors),
      );
      return top && bottom ? writeFraction(top, bottom) : [];
    });
    const result = product && createLogarithm(node.base, product);
    const expansion = result && expandLogarithm(result);
    if (!expansion) return null;
    const parameters = { argument: node.argument, product };
    return [
      { result, changedNodes: [product], text: LOGARITHM_TEXT.splitArgument, parameters },
      ...expansion,
    ];
  };
}

/** "Given log 2 = 0.301 and log 3 = 0.477, find log 12." */
export function useGivenLogarithms(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (
    !/(?:log|ln)[^=≈]*[=≈].*(?:log|ln)|(?:log|ln).*(?:log|ln)[^=≈]*[=≈]/i.test(text) ||
    /solv/i.test(text)
  )
    return null;
  // "In terms of a and b" leaves fragments of one letter.
  const fragments = readProse(text).fragments.filter((fragment) => !/^[a-z]$/i.test(fragment));
  const givens = fragments.flatMap((fragment) => readGiven(fragment) ?? []);
  const [target, ...others] = fragments.filter((fragment) => !readGiven(fragment));
  if (givens.length === 0 || !target || others.length > 0) return null;
  const start = parseCapture(target);
  if (!containsNode(start, isLogarithm)) return null;
  const findValue = (node: Expression): Expression | null =>
    givens.find(({ logarithm }) => areIdentical(logarithm, node))?.value ?? null;
  const skipGiven =
    (rule: Rule): Rule =>
    (node, context) =>
      findValue(node) ? null : rule(node, context);
  const derivation = new Derivation(problem.learner, start);
  applyRules(
    derivation,
    [
      ...LOGARITHM_VALUE_RULES,
      expandLogarithm,
      createArgumentRule(givens.map(({ logarithm }) => logarithm)),
    ].map(skipGiven),
  );
  const line = replaceNodes(derivation.line, findValue);
  if (containsNode(line, isLogarithm)) return null;
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: givens.map(({ value }) => value),
    text: LOGARITHM_TEXT.useGivenValues,
  });
  simplifyAlgebraically(derivation);
  const result: MethodResult = { derivation, topicIds: ['logarithms'] };
  const hasDecimalGiven = givens.some(({ value }) => readNumeral(value)?.form === 'decimal');
  const isFraction = readNumeral(getCurrentExpression(derivation))?.form === 'fraction';
  if (!hasDecimalGiven || !isFraction) return result;
  const decimalPlaces = problem.decimalPlaces ?? TABLE_DECIMAL_PLACES;
  return { ...result, answer: createValueAnswer(derivation, { ...problem, decimalPlaces }) };
}

/** "Write log 12 in terms of log 2 and log 3." */
export const NAMED_LOGARITHMS_METHOD = createTemplateMethod(
  [
    '(?:write|express|expand) {expression} in terms of (?<list>.+)',
    '(?:write|express|expand)(?: the following)? in terms of (?<list>[^:]+):\\s?{expression}',
  ],
  ({ expression, list = '' }, { learner }) => {
    const named = parseExpressionList(list);
    const logarithms = named.filter(isLogarithm);
    if (logarithms.length < named.length) return null;
    const derivation = new Derivation(learner, parseCapture(expression));
    applyRules(derivation, [
      ...LOGARITHM_VALUE_RULES,
      expandLogarithm,
      createArgumentRule(logarithms),
    ]);
    applyRules(derivation, LINEAR_RULES);
    const isNamed = (node: Expression): boolean =>
      logarithms.some((logarithm) => areIdentical(logarithm, node));
    return getNodes(derivation.line).filter(isLogarithm).every(isNamed)
      ? { derivation, topicIds: ['logarithms'] }
      : null;
  },
);
