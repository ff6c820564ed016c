import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { RATIONAL_TEXT } from '../../locales/rational-expressions/fractions';
import { UNDEFINED_ANSWER } from '../../locales/trigonometry/values';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables, replaceNodes } from '../../math/tree';
import { createEstimate } from '../../verifier/estimate';
import { evaluateNode, evaluateNumeric } from '../../verifier/evaluate';
import { getCurrentExpression } from '../core/answers';
import { assertDefined } from '../core/assert-defined';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { LOWEST_TERMS } from '../core/instructions';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { readNumeralText } from '../core/number-list';
import { getOnlyItem } from '../core/only-item';
import { removeAssumptions } from '../core/read-assumptions';
import { createProseReader, getProseText, namesOperation } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { joinFindings, type Finding } from '../functions/finding';
import { hasNamedForms } from './named-forms';
import { FUNCTION_CALL, GIVEN_WORDS, readGivens, type Givens } from './read-givens';
import { isAlgebraic, simplifyAlgebraically } from './simplify-expression';
import { addEvaluation, createValueAnswer, substituteValues } from './substitution';

const EVALUATION_CUE =
  /evalu|\b(?:when|if|for|at|given|where|use|using|cuando|para|si)\b|当|其中|已知|若|यदि|जब|पर|के लिए/i;
const CONDITION_ASSIGNMENT = String.raw`(?<=\b(?:when|if|and) )([a-z]) (?:is|stands for|for)`;
const REPLACEMENT_ASSIGNMENT = String.raw`(?<=\breplac(?:e|ing) )([a-z]) (?:with|by)`;
/** "when x is 2" or "replace x with 2". The variable is in capture group 1 or 2. */
const SPOKEN_ASSIGNMENT = new RegExp(
  String.raw`(?:${CONDITION_ASSIGNMENT}|${REPLACEMENT_ASSIGNMENT}) (?=-?\d)`,
  'gi',
);
const SOLVING_CUE = /solv|solution|check|verify|resuelv|soluci|comprueb|解|检验|हल/i;

const SIMPLIFY_FIRST =
  /\b(?:simplify|combine like terms)\b(?:.*\b(?:then|and|before)|.*[.,;]) (?:evaluat|find (?:its|the) value)/i;

/** Labelled bare numbers are answers to choose from, and not further values of the variable. */
const ANSWER_CHOICES = /[a-z] ?= ?-?\d.*\ba\) -?[\d./]+[,;]? \(?b\) /i;

const VALUE_SET = /\{(?<=set of ([a-z])-values.*)([^{}]+)\}/i;
export const ASSIGNMENT = /^([a-z]) ?= ?[^a-z]+$/i;

const readProse = createProseReader([GIVEN_WORDS, LOWEST_TERMS]);

/** Returns the expressions to evaluate: the targets, or the one formula. */
function getEvaluatedExpressions({ targets, formulas, values }: Givens): Expression[] {
  // "For the given value of y" names a variable that already has a value.
  const texts = targets.filter((text) => !values.has(text));
  const [formula, ...otherFormulas] = formulas;
  if (!formula) return texts.map(parseCapture);
  return otherFormulas.length === 0 && texts.every((text) => text === formula[0])
    ? [formula[1]]
    : [];
}

/** Returns the expressions to evaluate, or none unless the values determine all of them. */
function readExpressions(givens: Givens): Expression[] {
  // With a given value, "e" and "i" are ordinary variables.
  const expressions = getEvaluatedExpressions(givens).map((written) =>
    replaceNodes(written, (node) =>
      node.kind === 'constant' && givens.values.has(node.name) ? createVariable(node.name) : null,
    ),
  );
  const isDetermined = (expression: Expression): boolean =>
    containsVariable(expression) &&
    getVariables(expression).every((name) => givens.values.has(name));
  const hasCall =
    givens.functions.size > 0 || givens.targets.some((target) => FUNCTION_CALL.test(target));
  return !hasCall && expressions.every(isDetermined) ? expressions : [];
}

/** Splits "x = -1, 0, 2" or "x = 1 and x = 2" into one list of fragments for each value. */
function splitCases(fragments: string[]): string[][] {
  const start = fragments.findIndex((fragment) => ASSIGNMENT.test(fragment));
  const name = ASSIGNMENT.exec(fragments[start] ?? '')?.[1];
  const isValue = (fragment: string, index: number): boolean =>
    index >= start &&
    (ASSIGNMENT.exec(fragment)?.[1] === name || readNumeralText(fragment) !== null);
  const others = fragments.filter((fragment, index) => !isValue(fragment, index));
  if (!name || others.some((fragment) => ASSIGNMENT.test(fragment))) return [fragments];
  return fragments
    .filter(isValue)
    .map((value) => [...others, value.includes('=') ? value : `${name} = ${value}`]);
}

function listAssignments({ values }: Givens, expressions: Expression[]): Relation[] {
  return [...values]
    .filter(([name]) => expressions.some((expression) => containsVariable(expression, name)))
    .map(([name, value]) => createEquation(createVariable(name), value));
}

function evaluateCases(
  cases: Givens[],
  expressions: Expression[],
  problem: Problem,
  derivation = new Derivation(problem.learner),
): MethodResult {
  const { language } = problem.learner;
  const findings = cases.flatMap((givens) => {
    const assignments = listAssignments(givens, expressions)
      .map((line) => formatText(line, language))
      .join('; ');
    return expressions.map((expression): Finding => {
      const scope = Object.fromEntries(
        [...givens.values].map(([name, value]) => [name, createEstimate(evaluateNumeric(value))]),
      );
      if (
        cases.length > 1 &&
        expression.kind === 'quotient' &&
        evaluateNode(expression, scope) === 'undefined'
      ) {
        derivation.addStep({ text: RATIONAL_TEXT.undefinedAtValue, parameters: { assignments } });
        return { label: assignments, values: [], text: UNDEFINED_ANSWER[language], markup: null };
      }
      const value = addEvaluation(derivation, {
        expression,
        values: givens.values,
        text: EXPRESSION_TEXT.substituteValues,
        parameters: { assignments },
      });
      assertSupported(hasNamedForms(value, problem.sourceText), 'The value lacks a requested form');
      return {
        label: cases.length > 1 ? assignments : formatText(expression),
        ...createValueAnswer(derivation, problem),
      };
    });
  });
  const problemMarkup = [
    ...expressions,
    ...cases.flatMap((givens) => listAssignments(givens, expressions)),
  ]
    .map((line) => formatTex(line, [], language))
    .join(',\\quad ');
  const answer = joinFindings(findings, cases.length > 1 ? ': ' : ' = ');
  return { derivation, topicIds: ['evaluating-expressions'], problemMarkup, answer };
}

/** Answers with the simplified form of the only item of `expressions`, and then with its value. */
function simplifyAndEvaluate(
  cases: Givens[],
  expressions: Expression[],
  problem: Problem,
): MethodResult | null {
  const expression = getOnlyItem(expressions);
  if (!expression || !isAlgebraic(expression)) return null;
  // Cancelling can hide a value at which the expression is undefined.
  for (const { values } of cases) assertDefined(substituteValues(expression, values));
  const derivation = new Derivation(problem.learner, expression);
  simplifyAlgebraically(derivation);
  const simplified = getCurrentExpression(derivation);
  if (!containsVariable(simplified)) return { derivation, topicIds: ['evaluating-expressions'] };
  const result = evaluateCases(cases, [simplified], problem, derivation);
  const form = { ...createLineAnswer(simplified, problem.learner.language), values: [] };
  return { ...result, problemMarkup: null, answer: joinAnswers([form, getAnswer(result)]) };
}

/** Evaluates `expression` when `assignments`, such as "x = 2", give each of its variables a value. */
export function evaluateExpression(
  expression: Expression,
  assignments: string[],
  problem: Problem,
): MethodResult | null {
  const givens = readGivens(assignments);
  const isDetermined = givens && getVariables(expression).every((name) => givens.values.has(name));
  return isDetermined ? evaluateCases([givens], [expression], problem) : null;
}

/** "If A = x + 1 and B = 2x, find A - B": every letter of the targets stands for a formula. */
function substituteFormulas(givens: Givens, problem: Problem): MethodResult | null {
  const { formulas, targets } = givens;
  const isIndependent = [...formulas.values()].every(
    (body) => !getVariables(body).some((name) => formulas.has(name)),
  );
  const substitution = { ...givens, values: formulas, formulas: new Map<string, Expression>() };
  const isNamed = targets.some((target) => formulas.has(target));
  const expressions =
    isIndependent && !isNamed && !formulas.has('y') ? readExpressions(substitution) : [];
  return expressions.length > 0 ? evaluateCases([substitution], expressions, problem) : null;
}

/** Evaluates expressions at given values, or one expression at several values of its variable. */
export function evaluateGivens(problem: Problem): MethodResult | null {
  const text = getProseText(problem)
    .replace(SPOKEN_ASSIGNMENT, '$1$2 = ')
    .replace(VALUE_SET, '$1 = $2');
  if (ANSWER_CHOICES.test(text)) return null;
  if (!text.includes('=') || SOLVING_CUE.test(text) || namesOperation(text)) return null;
  const cases = splitCases(readProse(removeAssumptions(text)).fragments).map((fragments) =>
    readGivens(fragments),
  );
  const [first] = cases;
  if (!first || !cases.every((givens) => givens !== null)) return null;
  if (first.values.size === 0) return substituteFormulas(first, problem);
  const isSystem = first.targets.length === 0 && !EVALUATION_CUE.test(text);
  const expressions = isSystem ? [] : readExpressions(first);
  const isAnswerable = cases.length > 1 ? expressions.length === 1 : expressions.length > 0;
  if (!isAnswerable) return null;
  return SIMPLIFY_FIRST.test(problem.sourceText)
    ? simplifyAndEvaluate(cases, expressions, problem)
    : evaluateCases(cases, expressions, problem);
}
