import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createConstant, createLogarithm, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNaturalLogarithm } from '../../math/format-line';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import {
  containsNode,
  containsVariable,
  getNodes,
  isNumber,
  isStatement,
  replaceNodes,
} from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { createInstruction } from '../core/phrases';
import { applyRules } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { createTemplateMethod, parseCapture } from '../core/template';
import { APPROXIMATE, EXPAND, TEXTBOOK_WORDS } from '../expressions/instructions';
import { isAlgebraic, simplifyAlgebraically } from '../expressions/simplify-expression';
import { LINEAR_RULES } from '../linear/term-rules';
import { orderFactors } from '../polynomials/exponent-rules';
import { removeNegativeExponents } from '../polynomials/monomial-fractions';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import {
  absorbExponentCoefficient,
  expandLogarithm,
  factorArgument,
  invertArgument,
  isLogarithm,
  joinLogarithmQuotient,
  joinLogarithms,
  LOGARITHM_VALUE_RULES,
  moveCoefficientUp,
} from './rules';

const DISPLAYED_DECIMAL_PLACES = 4;

export const LOGARITHM_WORDS = createInstruction(
  `logarithm, logarithms, logs, logarithmic, common, natural, definition, product rule,
   base b logarithmic, definition of a logarithm,
   quotient rule, power rule, for logarithms, power, product property, quotient property,
   with a leading coefficient of 1, with a coefficient of 1, with coefficient 1, whose coefficient is 1,
   inverse property, inverse properties, base 10, base e, multiple, multiples, constant multiple, as much as possible, logaritmo, logaritmos, 对数, लघुगणक`,
);
const EXPAND_LOGARITHM = createInstruction(
  `as a sum, as a difference, as a sum or difference, or product of logs, and/or product of logarithms,
   as a sum of logarithms, simpler logarithms, simpler logs, in terms of simpler logarithms, sums and differences, sum or difference,
   sum and difference, in terms of logarithms, powers as factors, and/or, into a sum,
   as a product, as a difference of logarithms, as a product of logarithms`,
);
const CONDENSE = createInstruction(
  `condense, condensed, as a single logarithm, to a single logarithm, into a single logarithm,
   combine, single logarithm, single log, one logarithm, one log, in compact form, in condensed form,
   logarithm of a single quantity, logarithm of a single expression, as one logarithm, as a single log, condensa, como un solo logaritmo, 合并为一个对数,
   एक लघुगणक के रूप में`,
);
const CHANGE_OF_BASE = createInstruction(
  `change of base, change-of-base, as a quotient of natural logs,
   to a quotient of natural logarithms, change, as a quotient of natural logarithms,
   either base 10 or base e, in exact form and in approximate form,
   cambio de base, 换底公式, आधार परिवर्तन`,
);

/** Throws when a numeric base or argument is outside the domain of its logarithm. */
export function assertLogarithmsDefined(expression: Expression): void {
  for (const { base, argument } of getNodes(expression).filter(isLogarithm)) {
    const isOutside = [base, argument].some(
      (part) => !containsVariable(part) && evaluateNumeric(part) <= 0,
    );
    if (isOutside || isNumber(base, 1)) {
      throw new MathError(
        'undefined_value',
        'A logarithm needs a positive argument and a positive base other than 1',
      );
    }
  }
}

function condenseLogarithms(derivation: Derivation): void {
  applyRules(derivation, [moveCoefficientUp, joinLogarithms, invertArgument]);
  applyRules(derivation, [...LOGARITHM_VALUE_RULES, ...MONOMIAL_RULES, cancelCommonFactors]);
  applyRules(derivation, [...MONOMIAL_RULES, removeNegativeExponents, orderFactors]);
}

function expandLogarithms(derivation: Derivation): void {
  applyRules(derivation, [
    ...LOGARITHM_VALUE_RULES,
    cancelCommonFactors,
    expandLogarithm,
    factorArgument,
  ]);
  applyRules(derivation, [...LOGARITHM_VALUE_RULES, ...LINEAR_RULES]);
}

/** Simplifies the current line when the rules leave no logarithm in it, and otherwise adds no step. */
function removeLogarithms(derivation: Derivation): boolean {
  const work = new Derivation(derivation.learner, derivation.line);
  applyRules(work, [...LOGARITHM_VALUE_RULES, absorbExponentCoefficient, joinLogarithmQuotient]);
  if (containsVariable(work.line)) applyRules(work, [...LOGARITHM_VALUE_RULES, expandLogarithm]);
  if (containsNode(work.line, isLogarithm)) return false;
  simplifyAlgebraically(work);
  for (const step of work.steps) derivation.addStep(step);
  return true;
}

function changeBase(derivation: Derivation): void {
  const quotients: Expression[] = [];
  const line = replaceNodes(derivation.line, (node) => {
    if (!isLogarithm(node) || isNaturalLogarithm(node) || isNumber(node.base, 10)) return null;
    const takeLogarithm = (argument: Expression): Expression =>
      createLogarithm(createConstant('e'), argument);
    const quotient = createQuotient(takeLogarithm(node.argument), takeLogarithm(node.base));
    quotients.push(quotient);
    return quotient;
  });
  if (quotients.length > 0)
    derivation.addStep({ line, changedNodes: quotients, text: LOGARITHM_TEXT.changeBase });
}

/** Keeps the exact value as the answer, and shows a decimal beside it. */
function addApproximation(derivation: Derivation): MethodResult['answer'] {
  const exact = getCurrentExpression(derivation);
  const rounded = roundExpression(exact, DISPLAYED_DECIMAL_PLACES);
  const claim = { kind: 'relation', left: exact, operator: '≈', right: rounded } as const;
  derivation.addStep({
    claim,
    changedNodes: [rounded],
    text: LOGARITHM_TEXT.approximate,
    parameters: { rounded },
  });
  const { language } = derivation.learner;
  return {
    values: createLineAnswer(exact, language).values,
    text: formatText(claim, language),
    markup: formatTex(claim, [], language),
  };
}

function solveLogarithmicExpression(problem: LineProblem): MethodResult | null {
  const { line } = problem;
  if (isStatement(line) || !containsNode(line, isLogarithm) || !isAlgebraic(line)) return null;
  assertLogarithmsDefined(line);
  const derivation = new Derivation(problem.learner, line);
  const result: MethodResult = { derivation, topicIds: ['logarithms'] };
  const countLogarithms = (): number => getNodes(derivation.line).filter(isLogarithm).length;

  if (problem.hasInstruction(CONDENSE)) {
    condenseLogarithms(derivation);
    return countLogarithms() <= 1 ? result : null;
  }
  if (!problem.hasInstruction(CHANGE_OF_BASE)) applyRules(derivation, LOGARITHM_VALUE_RULES);
  if (problem.hasInstruction(EXPAND) || problem.hasInstruction(EXPAND_LOGARITHM)) {
    expandLogarithms(derivation);
    return result;
  }
  if (!problem.hasInstruction(CHANGE_OF_BASE) && removeLogarithms(derivation)) return result;
  if (countLogarithms() > 1 && problem.decimalPlaces === null) condenseLogarithms(derivation);
  if (!problem.hasInstruction(CHANGE_OF_BASE))
    applyRules(derivation, [...LOGARITHM_VALUE_RULES, ...LINEAR_RULES]);
  const isIrrational = countLogarithms() > 0 && !containsVariable(line);
  if (isIrrational || problem.hasInstruction(CHANGE_OF_BASE)) changeBase(derivation);
  return isIrrational && problem.decimalPlaces === null
    ? { ...result, answer: addApproximation(derivation) }
    : result;
}

export const LOGARITHM_METHOD: LineMethod = {
  instructions: [
    LOGARITHM_WORDS,
    EXPAND,
    EXPAND_LOGARITHM,
    CONDENSE,
    CHANGE_OF_BASE,
    APPROXIMATE,
    TEXTBOOK_WORDS,
    ...OPERATION_INSTRUCTIONS,
  ],
  solveLine: solveLogarithmicExpression,
};

/** "log base 2 of 32". */
export const SPOKEN_LOGARITHM_METHOD = createTemplateMethod(
  [
    'log(?:arithm)? (?:to the )?base {base} of {argument}',
    'log(?:arithm)? (?:of )?{argument} (?:to the |to |in )?base {base}',
    'logaritmo (?:en )?base {base} de {argument}',
    'logaritmo de {argument} en base {base}',
    '以{base}为底\\s?{argument}的对数',
  ],
  (captures, problem) => {
    const [base, argument] = [parseCapture(captures.base), parseCapture(captures.argument)];
    if (base.kind === 'sum' || argument.kind === 'sum') return null;
    const line = createLogarithm(base, argument);
    const result = solveLogarithmicExpression({
      ...problem,
      line,
      targetVariable: null,
      hasInstruction: () => false,
    });
    return result && { ...result, problemMarkup: formatTex(line) };
  },
);
