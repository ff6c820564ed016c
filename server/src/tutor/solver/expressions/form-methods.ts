import { POWER_TEXT } from '../../locales/arithmetic/powers';
import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createOpposite, createPower, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsNode, containsVariable, getFactors, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { EVALUATE, SIMPLIFY } from '../core/instructions';
import type { Instruction, LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { readPositiveVariables } from '../core/read-assumptions';
import { applyRules, type Rule, type RuleContext, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { multiplyExponents } from '../polynomials/exponent-rules';
import {
  divideFractions,
  dividePowers,
  multiplyFractions,
  removeNegativeExponents,
} from '../polynomials/monomial-fractions';
import { groupPowers, mergePowers, splitPower } from '../polynomials/powers';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { writePowerAsRoot, writeRootAsPower } from '../radicals/notation';
import { containsRoot, isRoot } from '../radicals/radicand';
import { TEXTBOOK_WORDS } from './instructions';
import { isAlgebraic, simplifyAlgebraically } from './simplify-expression';

const AS_POWER = createInstruction(
  `with a rational exponent, with rational exponents, using rational exponents, use rational exponents,
   using a rational exponent, with a fractional exponent, with fractional exponents,
   using fractional exponents, in exponential form, to exponential form, using exponential form, in exponent form,
   exponential notation, exponent notation, using exponents, use exponents, with exponents, as a power,
   as powers, as a single power, single exponent, single positive exponent, power notation,
   in index form, index notation, con exponente racional, con exponente fraccionario,
   usando exponentes, como potencia, 写成分数指数幂, 写成乘方的形式, परिमेय घातांक के रूप में, घातांकीय रूप में`,
);
const AS_RADICAL = createInstruction(
  `as a radical, as radicals, as a radical expression, as a radial expression, in radical form,
   to radical form, radical notation, using radicals, using a radical, in surd form, como radical,
   en forma radical, 写成根式, करणी के रूप में`,
);
const WITHOUT_DENOMINATOR = createInstruction(
  `using negative exponents, with negative exponents, using a negative exponent, with a negative exponent,
   so that no denominator appears, without a denominator, without denominators, without fractions,
   con exponentes negativos, 写成负整数指数幂, ऋणात्मक घातांक के रूप में`,
);
const IN_EXPANDED_FORM = createInstruction(
  `in expanded form, as repeated multiplication, as a repeated multiplication, without exponents,
   without using exponents, so that no exponents appear, do not compute the actual value,
   do not find the actual value, do not find the value, en forma desarrollada,
   como multiplicación repetida, 写成连乘的形式, विस्तारित रूप में`,
);
const NOTATION_WORDS = createInstruction(
  'exponential, power, positive exponent, positive exponents, product, products, expand, repeated, leave, potencia',
);
const MAX_FACTOR_COUNT = 12;

/** 3·3·x·x·x becomes 3²·x³. */
function countRepeatedFactors(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const groups =
    node.kind === 'product' && parent?.kind !== 'product' ? groupPowers(getFactors(node)) : [];
  if (!groups.some(({ factors }) => factors.length > 1)) return null;
  const result = createProduct(groups.flatMap(mergePowers), 'dot');
  return [{ result, text: FACTORING_TEXT.mergeFactors, topicId: 'exponents' }];
}

/** 3/(2x⁴) becomes (3/2)x⁻⁴. */
function raiseDenominator(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || !containsVariable(node.denominator)) return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  const raised = bottom.factors
    .map(splitPower)
    .map(({ base, exponent }) => createPower(base, createOpposite(exponent)));
  const coefficient = top.coefficient.div(bottom.coefficient);
  const result = createTerm({ coefficient, factors: [...top.factors, ...raised] });
  return [
    {
      result,
      changedNodes: raised,
      text: EXPRESSION_TEXT.raiseDenominator,
      topicId: 'exponent-rules',
    },
  ];
}

/** x³ becomes x·x·x. */
function writeRepeatedFactors(node: Expression): RuleSteps | null {
  const numeral = node.kind === 'power' ? readNumeral(node.exponent) : null;
  if (
    node.kind !== 'power' ||
    numeral?.form !== 'integer' ||
    numeral.value.lt(2) ||
    numeral.value.gt(MAX_FACTOR_COUNT)
  )
    return null;
  const { base, exponent } = node;
  const result = createProduct(Array<Expression>(numeral.value.valueOf()).fill(base), 'dot');
  return [{ result, text: POWER_TEXT.expandPower, parameters: { power: node, base, exponent } }];
}

/** `isUnfinished` tests for a node that the notation must not have. */
function createNotationMethod(
  instruction: Instruction,
  rules: Rule[],
  isUnfinished: (node: Expression) => boolean,
): LineMethod {
  return {
    instructions: [instruction, NOTATION_WORDS, TEXTBOOK_WORDS],
    solveLine({ line, learner, hasInstruction, sourceText }) {
      if (!hasInstruction(instruction) || isStatement(line) || !isAlgebraic(line)) return null;
      const derivation = new Derivation(learner, line);
      applyRules(derivation, rules);
      const isPowerSimplification =
        instruction === AS_POWER && hasInstruction(SIMPLIFY) && containsVariable(line);
      if (
        (derivation.steps.length === 0 && !isPowerSimplification) ||
        containsNode(derivation.line, isUnfinished)
      )
        return null;
      if (/positive (?:exponent|ind)/i.test(sourceText))
        applyRules(derivation, [removeNegativeExponents]);
      const hasProduct = containsNode(derivation.line, ({ kind }) => kind === 'product');
      if (hasProduct && !containsVariable(line) && /single/i.test(sourceText)) return null;
      // A simplified product of numeric powers is that product, and not its value.
      const isNumericPower = line.kind !== 'sum' && !containsVariable(line) && !containsRoot(line);
      const isSimplified =
        hasInstruction(SIMPLIFY) && (instruction === AS_RADICAL || !isNumericPower);
      if (
        [AS_POWER, AS_RADICAL].includes(instruction) &&
        (isSimplified || hasInstruction(EVALUATE))
      ) {
        simplifyAlgebraically(derivation, {
          positiveVariables: readPositiveVariables(sourceText, line),
          keepsBrackets: isPowerSimplification,
        });
      }
      return {
        derivation,
        topicIds: [instruction === IN_EXPANDED_FORM ? 'exponents' : 'exponent-rules'],
      };
    },
  };
}

const EXPANDED_POWER_METHOD = createNotationMethod(
  IN_EXPANDED_FORM,
  [writeRepeatedFactors],
  ({ kind }) => kind === 'power',
);

/** Methods that rewrite an expression in a named notation. */
export const FORM_METHODS: readonly LineMethod[] = [
  createNotationMethod(
    AS_POWER,
    [
      writeRootAsPower,
      multiplyExponents,
      divideFractions,
      multiplyFractions,
      countRepeatedFactors,
      dividePowers,
    ],
    isRoot,
  ),
  createNotationMethod(AS_RADICAL, [removeNegativeExponents, writePowerAsRoot], () => false),
  createNotationMethod(
    WITHOUT_DENOMINATOR,
    [...MONOMIAL_RULES, raiseDenominator],
    (node) => node.kind === 'quotient' && containsVariable(node.denominator),
  ),
  {
    ...EXPANDED_POWER_METHOD,
    // The expanded form of (x + 1)² is a sum.
    solveLine: (problem) =>
      /expanded form|desarrollada/i.test(problem.sourceText) &&
      containsNode(problem.line, ({ kind }) => kind === 'sum')
        ? null
        : EXPANDED_POWER_METHOD.solveLine(problem),
  },
];
