import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import {
  createConstant,
  createEquation,
  createLogarithm,
  createQuotient,
  createRational,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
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
import { applyRules, type Rule } from '../core/rewrite';
import { roundExpression } from '../core/round-line';
import { createTemplateMethod, parseCapture } from '../core/template';
import { APPROXIMATE, EXPAND, TEXTBOOK_WORDS } from '../expressions/instructions';
import { isAlgebraic, simplifyAlgebraically } from '../expressions/simplify-expression';
import { LINEAR_RULES } from '../linear/term-rules';
import { orderFactors } from '../polynomials/exponent-rules';
import { removeNegativeExponents } from '../polynomials/monomial-fractions';
import { areIdentical } from '../polynomials/powers';
import { MONOMIAL_RULES } from '../polynomials/rules';
import { cancelCommonFactors } from '../rational-expressions/reduce-fraction';
import { tryCreateForm } from '../symbolic/create-form';
import { getRational } from '../symbolic/form';
import { simplifyLine } from '../symbolic/simplify';
import { CHANGE_OF_BASE, CONDENSE, EXPAND_LOGARITHM, LOGARITHM_WORDS } from './instructions';
import { absorbExponentCoefficient, matchPowerBase, splitExponentSum } from './power-rules';
import {
  expandLogarithm,
  factorArgument,
  invertArgument,
  isLogarithm,
  joinLogarithmQuotient,
  joinLogarithms,
  LOGARITHM_VALUE_RULES,
  matchBases,
  moveCoefficientUp,
  splitIntegerArgument,
  writeConstantAsLogarithm,
} from './rules';

const DISPLAYED_DECIMAL_PLACES = 4;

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

export function condenseLogarithms(derivation: Derivation, extraRules: Rule[] = []): void {
  applyRules(derivation, [moveCoefficientUp, joinLogarithms, ...extraRules, invertArgument]);
  applyRules(derivation, [...LOGARITHM_VALUE_RULES, ...MONOMIAL_RULES, cancelCommonFactors]);
  applyRules(derivation, [...MONOMIAL_RULES, removeNegativeExponents, orderFactors]);
}

/** Shows the single logarithm beside its value, as in "log(100) = 2", when condensing has evaluated it. */
function createCondensedAnswer(derivation: Derivation): MethodResult['answer'] {
  const value = getCurrentExpression(derivation);
  const [logarithm] = derivation.steps.flatMap((step) =>
    'line' in step && step.line.kind === 'logarithm' ? step.line : [],
  );
  if (!logarithm || containsNode(value, isLogarithm)) return undefined;
  const argument = getExactValue(logarithm.argument);
  const shownLogarithm = argument
    ? { ...logarithm, argument: derivation.createNumeral(argument) }
    : logarithm;
  const { language } = derivation.learner;
  return {
    ...createLineAnswer(createEquation(shownLogarithm, value), language),
    values: createLineAnswer(value, language).values,
  };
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
  applyRules(work, [
    ...LOGARITHM_VALUE_RULES,
    absorbExponentCoefficient,
    matchPowerBase,
    splitExponentSum,
    joinLogarithmQuotient,
  ]);
  if (containsVariable(work.line)) applyRules(work, [...LOGARITHM_VALUE_RULES, expandLogarithm]);
  if (containsNode(work.line, isLogarithm)) return false;
  simplifyAlgebraically(work);
  derivation.addSteps(work.steps);
  return true;
}

/** Returns the base that a change of base must use, or null when 10 and e both serve. */
function readTargetBase({ hasInstruction, sourceText }: LineProblem): Expression | null {
  const [isCommon, isNatural] = [/common log|base 10/i, /natural log|base e\b/i].map((pattern) =>
    pattern.test(sourceText),
  );
  if (!hasInstruction(CHANGE_OF_BASE) || isCommon === isNatural) return null;
  return isCommon ? createRational(10) : createConstant('e');
}

function changeBase(derivation: Derivation, targetBase: Expression | null): void {
  const base = targetBase ?? createConstant('e');
  const quotients: Expression[] = [];
  const line = replaceNodes(derivation.line, (node) => {
    if (
      !isLogarithm(node) ||
      areIdentical(node.base, base) ||
      (!targetBase && isNumber(node.base, 10))
    )
      return null;
    const quotient = createQuotient(
      createLogarithm(base, node.argument),
      createLogarithm(base, node.base),
    );
    quotients.push(quotient);
    return quotient;
  });
  if (quotients.length > 0)
    derivation.addStep({
      line,
      changedNodes: quotients,
      text: LOGARITHM_TEXT.changeBase,
      parameters: { base },
    });
}

/** Keeps the exact value as the answer, and shows a decimal beside it. */
function addApproximation(
  derivation: Derivation,
  decimalPlaces: number | null,
): MethodResult['answer'] {
  const exact = getCurrentExpression(derivation);
  const rounded = roundExpression(exact, decimalPlaces ?? DISPLAYED_DECIMAL_PLACES);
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
    isRounded: true,
  };
}

function solveLogarithmicExpression(problem: LineProblem): MethodResult | null {
  const { line } = problem;
  if (isStatement(line) || !containsNode(line, isLogarithm) || !isAlgebraic(line)) return null;
  assertLogarithmsDefined(line);
  const derivation = new Derivation(problem.learner, line);
  const result: MethodResult = { derivation, topicIds: ['logarithms'] };
  const countLogarithms = (): number => getNodes(derivation.line).filter(isLogarithm).length;

  const isExpanded = [EXPAND, EXPAND_LOGARITHM].some(problem.hasInstruction);
  // "Expand or condense" leaves the direction to the line.
  if (problem.hasInstruction(CONDENSE) && !(isExpanded && isLogarithm(line))) {
    condenseLogarithms(derivation, [writeConstantAsLogarithm, matchBases]);
    if (countLogarithms() > 1 || derivation.line.kind === 'sum') return null;
    return { ...result, answer: createCondensedAnswer(derivation) };
  }
  const isBaseChanged = problem.hasInstruction(CHANGE_OF_BASE);
  if (!isBaseChanged) applyRules(derivation, LOGARITHM_VALUE_RULES);
  if (isExpanded) {
    if (!containsVariable(line)) applyRules(derivation, [splitIntegerArgument]);
    expandLogarithms(derivation);
    return result;
  }
  if (!isBaseChanged && removeLogarithms(derivation)) return result;
  if (countLogarithms() > 1 && problem.decimalPlaces === null) {
    condenseLogarithms(derivation);
    if (!isBaseChanged) applyRules(derivation, [joinLogarithmQuotient]);
  }
  if (!isBaseChanged) applyRules(derivation, [...LOGARITHM_VALUE_RULES, ...LINEAR_RULES]);
  const isNumeric = countLogarithms() > 0 && !containsVariable(line);
  if (isNumeric || isBaseChanged) changeBase(derivation, readTargetBase(problem));
  if (!isNumeric || (problem.decimalPlaces !== null && !/\bexact/i.test(problem.sourceText)))
    return result;
  const form = tryCreateForm(getCurrentExpression(derivation));
  if (!form || !getRational(form))
    return { ...result, answer: addApproximation(derivation, problem.decimalPlaces) };
  simplifyLine(derivation);
  return result;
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

/** "log base 2 of 32". Without a base, the logarithm is the common one. */
export const SPOKEN_LOGARITHM_METHOD = createTemplateMethod(
  [
    'log(?:arithm)? (?:to the )?base {base} of {argument}',
    'log(?:arithms?)? (?:of )?{argument} (?:to the |to |in )?base {base}',
    '(?:(?<natural>natural) |common )?log(?:arithm)? of {argument}',
    'logaritmo (?:en )?base {base} de {argument}',
    'logaritmo de {argument} en base {base}',
    '以{base}为底\\s?{argument}的对数',
  ],
  (captures, problem) => {
    const defaultBase = captures.natural ? createConstant('e') : createRational(10);
    const base = captures.base ? parseCapture(captures.base) : defaultBase;
    const argument = parseCapture(captures.argument);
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
