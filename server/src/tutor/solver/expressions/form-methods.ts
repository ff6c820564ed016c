import type { Expression } from '../../math/expression';
import {
  containsNode,
  containsVariable,
  getChildren,
  getFactors,
  getVariables,
  isNumber,
  isStatement,
} from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { EVALUATE, SIMPLIFY } from '../core/instructions';
import type { Instruction, LineMethod, LineProblem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { readPositiveVariables } from '../core/read-assumptions';
import { applyRules } from '../core/rewrite';
import { addRuleSteps, getLastResult } from '../polynomials/add-steps';
import { multiplyExponents } from '../polynomials/exponent-rules';
import {
  divideFractions,
  dividePowers,
  multiplyFractions,
  removeNegativeExponents,
  splitFraction,
} from '../polynomials/monomial-fractions';
import { splitPower } from '../polynomials/powers';
import { createPrimePowerSteps } from '../polynomials/prime-bases';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { writePowerAsRoot, writeRootAsPower } from '../radicals/notation';
import { containsRoot, isRoot } from '../radicals/radicand';
import { hasVariableDenominator } from '../rational-expressions/rules';
import { AS_SINGLE_POWER, TEXTBOOK_WORDS } from './instructions';
import { countRepeatedFactors, raiseDenominator, writeRepeatedFactors } from './notation-rules';
import { showCommonBase } from './numeric-powers';
import { isAlgebraic, simplifyAlgebraically } from './simplify-expression';

const AS_POWER = [
  ...AS_SINGLE_POWER,
  ...createInstruction(
    `as a term with a rational exponent, in power notation, with a rational exponent,
     with rational exponents, using rational exponents, use rational exponents, using a rational exponent,
     with a fractional exponent, with fractional exponents, using fractional exponents, in exponential form,
     to exponential form, using exponential form, in exponent form, exponential notation, exponent notation,
     using exponents, use exponents, with exponents, as powers, power notation, in index form, index notation,
     con exponente racional, con exponente fraccionario, usando exponentes, como potencia, 写成分数指数幂,
     写成乘方的形式, परिमेय घातांक के रूप में, घातांकीय रूप में`,
  ),
];

const AS_RADICAL = createInstruction(
  `as a radical, as radicals, as a radical expression, in radical form,
   to radical form, radical notation, using radicals, using a radical, in surd form, como radical,
   en forma radical, 写成根式, करणी के रूप में`,
);
const WITHOUT_DENOMINATOR = createInstruction(
  `with no denominator, in which no denominator appears,
   using negative exponents, with negative exponents, using a negative exponent, with a negative exponent,
   so that no denominator appears, without a denominator, without denominators, without fractions,
   con exponentes negativos, 写成负整数指数幂, ऋणात्मक घातांक के रूप में`,
);
const IN_EXPANDED_FORM = createInstruction(
  `in expanded form, as repeated multiplication, repeated multiplication, as a repeated multiplication, without exponents,
   without using exponents, so that no exponents appear, do not compute the actual value,
   do not find the actual value, do not find the value, en forma desarrollada,
   como multiplicación repetida, 写成连乘的形式, विस्तारित रूप में`,
);
const NOTATION_WORDS = createInstruction(
  `how would you,
   equivalent expression, negative exponents, to show, exponential expression,
   exponential, power, positive exponent, positive exponents, product, products, expand, repeated, leave, potencia`,
);

const POWER_NOTATION_RULES = [
  writeRootAsPower,
  multiplyExponents,
  divideFractions,
  multiplyFractions,
  countRepeatedFactors,
  dividePowers,
];

/** Adds the steps that write `line` in one notation. Returns false when the line cannot have it. */
type NotationWriter = (derivation: Derivation, line: Expression, problem: LineProblem) => boolean;

const FOLLOWING_EVALUATION =
  /\b(?:and|then) (?:evaluate|calculate|compute|work out)|\bevaluate and\b/i;

const POSITIVE_EXPONENTS = /positive (?:exponent|ind)/i;

/** Tests for 512 and for 2³·4/32, which become powers only through their prime factors. */
function needsPrimeBases(
  { line, steps }: Derivation,
  { hasInstruction, sourceText }: LineProblem,
): boolean {
  // In "simplify each expression with exponents" the phrase only describes the expression.
  if (hasInstruction(EVALUATE) || /simplify.* with exponents/i.test(sourceText)) return false;
  if (line.kind === 'number') return steps.length === 0 && !hasInstruction(SIMPLIFY);
  return (
    ['product', 'quotient'].includes(line.kind) && [AS_SINGLE_POWER, SIMPLIFY].some(hasInstruction)
  );
}

/** Rewrites the current line with prime bases, unless that needs more factors, as 10⁵·3 would. */
function addShorterPrimeForm(derivation: Derivation): void {
  const start = getCurrentExpression(derivation);
  const steps = createPrimePowerSteps(start) ?? [];
  const factorCount = splitFraction(start)
    .flatMap(getFactors)
    .filter((factor) => !isNumber(factor, 1)).length;
  if (getFactors(getLastResult(steps, start)).length <= factorCount)
    addRuleSteps(derivation, steps);
}

/** Tests for a product such as a·(1/a)^(1/2), which has one variable in several factors. */
function hasRepeatedVariable(expression: Expression): boolean {
  const names = getFactors(expression).flatMap((factor) => getVariables(splitPower(factor).base));
  return new Set(names).size < names.length;
}

const writeAsPower: NotationWriter = (derivation, line, problem) => {
  const { hasInstruction, sourceText } = problem;
  const isNumeric = !containsVariable(line);
  const isSinglePower = hasInstruction(AS_SINGLE_POWER);
  const hasKind = (kind: Expression['kind']): boolean =>
    containsNode(line, (node) => node.kind === kind);
  if (hasKind('quotient') && hasKind('power')) showCommonBase(derivation);
  applyRules(
    derivation,
    isNumeric && isSinglePower && containsRoot(line) ? [writeRootAsPower] : POWER_NOTATION_RULES,
  );
  const [numerator] = splitFraction(getCurrentExpression(derivation));
  if (isSinglePower && isNumber(numerator, 1) && !POSITIVE_EXPONENTS.test(sourceText))
    applyRules(derivation, [raiseDenominator]);
  if (isNumeric && needsPrimeBases(derivation, problem)) {
    addShorterPrimeForm(derivation);
    if (!containsNode(derivation.line, ({ kind }) => kind === 'power')) return false;
  }
  const keepsBrackets = hasInstruction(SIMPLIFY) && !isNumeric;
  if ((derivation.steps.length === 0 && !keepsBrackets) || containsNode(derivation.line, isRoot))
    return false;
  if (
    isNumeric &&
    isSinglePower &&
    getChildren(derivation.line).length > 0 &&
    derivation.line.kind !== 'power'
  )
    return false;
  if (isSinglePower && hasRepeatedVariable(getCurrentExpression(derivation))) return false;
  if (POSITIVE_EXPONENTS.test(sourceText)) applyRules(derivation, [removeNegativeExponents]);
  // A simplified product of numeric powers is that product, and not its value.
  const isNumericPower = isNumeric && line.kind !== 'sum' && !containsRoot(line);
  const isEvaluationRequested = isNumericPower
    ? FOLLOWING_EVALUATION.test(sourceText)
    : [EVALUATE, SIMPLIFY].some(hasInstruction);
  if (isEvaluationRequested) {
    simplifyAlgebraically(derivation, {
      positiveVariables: readPositiveVariables(sourceText, line),
      keepsBrackets,
    });
  }
  return true;
};

const writeAsRadical: NotationWriter = (derivation, line, { hasInstruction, sourceText }) => {
  applyRules(derivation, [removeNegativeExponents, writePowerAsRoot]);
  if (derivation.steps.length === 0) return false;
  if ([SIMPLIFY, EVALUATE].some(hasInstruction)) {
    simplifyAlgebraically(derivation, {
      positiveVariables: readPositiveVariables(sourceText, line),
    });
  }
  return true;
};

const writeWithoutDenominator: NotationWriter = (derivation, line) => {
  if (containsVariable(line)) {
    applyRules(derivation, [...MONOMIAL_RULES, raiseDenominator]);
    return !hasVariableDenominator(derivation.line);
  }
  const hasQuotient = (): boolean =>
    containsNode(derivation.line, ({ kind }) => kind === 'quotient');
  applyRules(derivation, [raiseDenominator]);
  if (hasQuotient())
    addRuleSteps(derivation, createPrimePowerSteps(getCurrentExpression(derivation)) ?? []);
  return !hasQuotient();
};

const writeWithoutExponents: NotationWriter = (derivation, line, { sourceText }) => {
  // The expanded form of (x + 1)² is a sum.
  if (
    /expanded form|desarrollada/i.test(sourceText) &&
    containsNode(line, ({ kind }) => kind === 'sum')
  )
    return false;
  applyRules(derivation, [writeRepeatedFactors]);
  if (containsNode(derivation.line, ({ kind }) => kind === 'power')) return false;
  if (FOLLOWING_EVALUATION.test(sourceText)) applyRules(derivation, ARITHMETIC_RULES);
  return true;
};

function createNotationMethod(
  instruction: Instruction,
  writeNotation: NotationWriter,
  topicId: TopicId = 'exponent-rules',
): LineMethod {
  return {
    instructions: [instruction, NOTATION_WORDS, TEXTBOOK_WORDS],
    solveLine(problem) {
      const { line } = problem;
      if (!problem.hasInstruction(instruction) || isStatement(line) || !isAlgebraic(line))
        return null;
      const derivation = new Derivation(problem.learner, line);
      return writeNotation(derivation, line, problem) ? { derivation, topicIds: [topicId] } : null;
    },
  };
}

/** Methods that rewrite an expression in a named notation. */
export const FORM_METHODS: readonly LineMethod[] = [
  createNotationMethod(AS_POWER, writeAsPower),
  createNotationMethod(AS_RADICAL, writeAsRadical),
  createNotationMethod(WITHOUT_DENOMINATOR, writeWithoutDenominator),
  createNotationMethod(IN_EXPANDED_FORM, writeWithoutExponents, 'exponents'),
];
