import { POWER_TEXT } from '../../locales/arithmetic/powers';
import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import {
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getVariables, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { SIMPLIFY } from '../core/instructions';
import type { Instruction, LineMethod } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { applyRules, type Rule, type RuleSteps } from '../core/rewrite';
import { factorSide } from '../factoring/factorization';
import { removeNegativeExponents } from '../polynomials/monomial-fractions';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { groupPowers, mergePowers } from '../polynomials/powers';
import { writePowerAsRoot, writeRootAsPower } from '../radicals/notation';
import { findExclusions } from '../rational-expressions/excluded-values';
import { TEXTBOOK_WORDS } from './instructions';
import { isAlgebraic } from './simplify-expression';

const AS_POWER = createInstruction(
  `with a rational exponent, using rational exponents, with a fractional exponent,
   in exponential form, in exponent form, con exponente racional, con exponente fraccionario,
   写成分数指数幂, परिमेय घातांक के रूप में`,
);
const AS_RADICAL = createInstruction(
  'as a radical, as a radical expression, as a radial expression, in radical form, using radicals, como radical, en forma radical, 写成根式, करणी के रूप में',
);
const IN_EXPANDED_FORM = createInstruction(
  `in expanded form, as repeated multiplication, as a repeated multiplication, en forma desarrollada,
   como multiplicación repetida, 写成连乘的形式, विस्तारित रूप में`,
);
const EXPONENTIAL_WORDS = createInstruction('exponential, power, potencia');
const MAX_FACTOR_COUNT = 12;
const DEGREE = createInstruction('degree, grado, 的次数, की घात');
/** A degree after a number is an angle's unit. */
const DEGREE_QUESTION = /(?:degree (?:of|for)|grado del?) |的次数|की घात/i;
const UNDEFINED_VALUES = createInstruction(
  `for which the rational expression is undefined,
   for which each rational expression is undefined, for which the expression is undefined,
   excluded values, excluded values for, state the excluded values, state the excluded values for, restricted values, valores excluidos`,
);

/** 3·3·x·x·x becomes 3²·x³. */
function countRepeatedFactors(node: Expression): RuleSteps | null {
  const groups = node.kind === 'product' ? groupPowers(node.factors) : [];
  if (!groups.some(({ factors }) => factors.length > 1)) return null;
  return [
    {
      result: createProduct(groups.flatMap(mergePowers), 'dot'),
      text: FACTORING_TEXT.mergeFactors,
      topicId: 'exponents',
    },
  ];
}

function createNotationMethod(instruction: Instruction, rules: Rule[]): LineMethod {
  return {
    instructions: [instruction, TEXTBOOK_WORDS],
    solveLine({ line, learner, hasInstruction }) {
      if (!hasInstruction(instruction) || isStatement(line) || !isAlgebraic(line)) return null;
      const derivation = new Derivation(learner, line);
      applyRules(derivation, rules);
      return { derivation, topicIds: ['exponent-rules'] };
    },
  };
}

/** The expanded form of 8⁴ is 8 · 8 · 8 · 8. */
const EXPANDED_POWER_METHOD: LineMethod = {
  instructions: [IN_EXPANDED_FORM, EXPONENTIAL_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(IN_EXPANDED_FORM) || line.kind !== 'power') return null;
    const { base, exponent } = line;
    const numeral = readNumeral(exponent);
    const factorCount = numeral?.form === 'integer' ? numeral.value.valueOf() : 0;
    const isSingleFactor = base.kind === 'variable' || readNumeral(base) !== null;
    if (!isSingleFactor || factorCount < 2 || factorCount > MAX_FACTOR_COUNT) return null;
    const derivation = new Derivation(learner, line);
    derivation.addStep({
      line: createProduct(Array<Expression>(factorCount).fill(base), 'dot'),
      text: POWER_TEXT.expandPower,
      parameters: { power: line, base, exponent },
    });
    return { derivation, topicIds: ['exponents'] };
  },
};

const DEGREE_METHOD: LineMethod = {
  instructions: [DEGREE, TEXTBOOK_WORDS],
  solveLine({ line, learner, text, hasInstruction }) {
    const polynomial = hasInstruction(DEGREE) && !isStatement(line) ? readPolynomial(line) : null;
    if (!polynomial?.length || !DEGREE_QUESTION.test(text)) return null;
    const derivation = new Derivation(learner, line);
    const degree = createRational(getDegree(polynomial));
    derivation.addStep({
      line: writePolynomial(polynomial),
      text: EXPRESSION_TEXT.findLeadingTerm,
      parameters: { term: writePolynomial(polynomial.slice(0, 1)) },
    });
    derivation.addStep({
      line: degree,
      relation: 'start',
      text: EXPRESSION_TEXT.readDegree,
      parameters: { degree },
    });
    return { derivation, topicIds: ['expanding-polynomials'] };
  },
};

const UNDEFINED_VALUES_METHOD: LineMethod = {
  instructions: [UNDEFINED_VALUES, TEXTBOOK_WORDS],
  solveLine({ line, learner, hasInstruction }) {
    if (
      !hasInstruction(UNDEFINED_VALUES) ||
      hasInstruction(SIMPLIFY) ||
      line.kind !== 'quotient' ||
      !readPolynomial(line.numerator)
    )
      return null;
    const exclusions = findExclusions(createQuotient(createRational(1), line.denominator));
    const [variable] = getVariables(line.denominator);
    if (!exclusions || !variable) return null;
    const equation = createEquation(line.denominator, createRational(0));
    const derivation = new Derivation(learner, line);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: EXPRESSION_TEXT.setDenominatorToZero,
    });
    factorSide(derivation, 'left');
    const parts = exclusions.values.map((value) =>
      createEquation(createVariable(variable), createRational(value)),
    );
    derivation.addStep({
      line: parts.length === 1 && parts[0] ? parts[0] : { kind: 'or', parts },
      text: EXPRESSION_TEXT.solveEachFactor,
    });
    return { derivation, topicIds: ['rational-expressions'] };
  },
};

/** Methods that rewrite an expression in a named notation, or read off one of its properties. */
export const FORM_METHODS: readonly LineMethod[] = [
  createNotationMethod(AS_POWER, [writeRootAsPower, countRepeatedFactors]),
  createNotationMethod(AS_RADICAL, [removeNegativeExponents, writePowerAsRoot]),
  EXPANDED_POWER_METHOD,
  DEGREE_METHOD,
  UNDEFINED_VALUES_METHOD,
];
