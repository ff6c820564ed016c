import Fraction from 'fraction.js';
import { MENTAL_ADDITION_TEXT } from '../../locales/elementary/mental-addition';
import type { RuleText } from '../../locales/rule-text';
import { createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger, isZero } from '../../math/rational';
import { isStatement } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { addResultStep, createCalculation } from '../arithmetic/steps';
import { STRATEGY_WORDS } from '../arithmetic/strategy-words';
import { getExtremes } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import { ADD } from '../core/instructions';
import type { Instruction, LineMethod } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { getPowerOfTen } from '../core/scientific';
import { getDigit, getPlaceExponents } from './place-value';
import { readPlainOperation } from './plain-operation';
import { evaluateForGrade } from './written-methods';

const MAX_ADDEND = 9999;

type Split = (larger: number, smaller: number) => Expression | null;

/** 9 + 6 becomes 9 + 1 + 5. */
function splitToMakeTen(larger: number, smaller: number): Expression | null {
  const gap = 10 - (larger % 10);
  return gap < 10 && gap < smaller ? createCalculation('+', [larger, gap, smaller - gap]) : null;
}

/** 8 + 7 becomes 7 + 7 + 1. */
function splitToDouble(larger: number, smaller: number): Expression | null {
  return larger > smaller ? createCalculation('+', [smaller, smaller, larger - smaller]) : null;
}

/** 48 + 27 becomes (40 + 20) + (8 + 7). */
function splitByPlace(larger: number, smaller: number): Expression | null {
  const groups = getPlaceExponents(new Fraction(larger))
    .map((exponent) =>
      [larger, smaller]
        .map((addend) => getPowerOfTen(exponent).mul(getDigit(new Fraction(addend), exponent)))
        .filter((part) => !isZero(part)),
    )
    .filter(({ length }) => length > 0);
  return groups.length > 1 ? createSum(groups.map((parts) => createCalculation('+', parts))) : null;
}

const STRATEGIES: [Instruction, Split, RuleText][] = [
  [
    createInstruction(
      'make a ten, make ten, make a 10, make 10, making ten, making a ten, making a 10, 凑十法',
    ),
    splitToMakeTen,
    MENTAL_ADDITION_TEXT.makeTen,
  ],
  [
    createInstruction('doubles, near doubles, a doubles fact, doubles facts'),
    splitToDouble,
    MENTAL_ADDITION_TEXT.useDouble,
  ],
  [
    createInstruction(
      'break apart, break apart the addends, breaking apart, partial sums, partitioning',
    ),
    splitByPlace,
    MENTAL_ADDITION_TEXT.splitByPlace,
  ],
];

/** Adds two whole numbers by the strategy that the problem names, or plainly when it does not fit. */
export const MENTAL_ADDITION_METHOD: LineMethod = {
  instructions: [ADD, STRATEGY_WORDS, ...STRATEGIES.map(([instruction]) => instruction)],
  solveLine(problem) {
    const { line, learner, hasInstruction } = problem;
    const strategy = STRATEGIES.find(([instruction]) => hasInstruction(instruction));
    const operation = readPlainOperation(line);
    if (
      !strategy ||
      isStatement(line) ||
      operation?.operator !== '+' ||
      operation.others.length > 0
    )
      return null;
    const [smaller, larger] = getExtremes([operation.first, operation.second]);
    if (!isInteger(smaller) || !isInteger(larger) || larger.gt(MAX_ADDEND)) return null;
    const [, split, text] = strategy;
    const result = split(larger.valueOf(), smaller.valueOf());
    if (!result) return evaluateForGrade(line, problem);
    const derivation = new Derivation(learner, line);
    addResultStep(derivation, result, { text });
    applyRules(derivation, ARITHMETIC_RULES);
    return { derivation, topicIds: ['addition'] };
  },
};
