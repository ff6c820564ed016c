import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { containsNode, containsVariable, getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { countOccurrences, isComplexValue } from '../core/inspect-line';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { isEquation } from '../core/statements';
import { createTemplateMethod, type Captures } from '../core/template';
import { getRelation } from '../linear/inverse-operations';
import { combineLikeTerms } from '../linear/term-rules';
import { getDegree } from '../polynomials/polynomial';
import {
  createSubstitutionStep,
  readAssignments,
  substituteAssignments,
  type Assignments,
} from './assignments';
import { EQUATION_WORDS, FORMULA_WORDS } from './instructions';
import { isEvenPower, solveLiteralQuadratic } from './literal-quadratics';
import { solveEquation } from './solve-equation';
import { solveForVariable, undoNextOperation } from './solve-for-variable';
import { readDifference } from './standard-form';

const FORMULA_WORD = /f[oó]rmula|公式|सूत्र/i;

/** I = Prt takes dollars and years, so these units need no conversion. */
const INTEREST_UNITS = /\$|(?<=\bt ?= ?[\d.]+) years?\b/g;

export function parseEquation(text: string | undefined): Relation | null {
  const line = tryParseLine(text ?? '');
  return isEquation(line) ? line : null;
}

/** The letters of a formula with π, or of a named formula with no sum, stand for positive quantities. */
function isMeasureFormula(equation: Relation, sourceText: string): boolean {
  const hasSum = containsNode(equation, ({ kind }) => kind === 'sum');
  return sourceText.includes('π') || (FORMULA_WORD.test(sourceText) && !hasSum);
}

/** Undoes a root or a logarithm that encloses every one of several occurrences of `variable`. */
function undoEnclosingFunction(derivation: Derivation, variable: string): void {
  const isEnclosing = (node: Expression): boolean => {
    const count = countOccurrences(node, variable);
    return (
      (node.kind === 'root' || node.kind === 'logarithm') &&
      count > 1 &&
      count === countOccurrences(derivation.line, variable)
    );
  };
  while (containsNode(derivation.line, isEnclosing)) undoNextOperation(derivation, variable);
}

export function rearrangeFormula(
  equation: Relation,
  variable: string,
  { learner, sourceText }: Problem,
): MethodResult | null {
  const hasCall = containsNode(
    equation,
    (node) => node.kind === 'call' && containsVariable(node, variable),
  );
  // In "B(x) = 93", B is a function that the text does not define.
  const hasUndefinedFunction = new RegExp(`(?<![a-z])[a-z]\\(${variable}\\)`, 'i').test(sourceText);
  if (isComplexValue(equation) || hasCall || hasUndefinedFunction) return null;
  const derivation = new Derivation(learner, equation);
  applyRules(derivation, [combineLikeTerms]);
  undoEnclosingFunction(derivation, variable);
  const hasEvenPower = containsNode(
    derivation.line,
    (node) => isEvenPower(node) && containsVariable(node, variable),
  );
  const degree = getDegree(readDifference(getRelation(derivation)) ?? [], variable);
  // The squares may cancel, or come from a product such as x(x + a).
  if (degree === 2 || (hasEvenPower && degree !== 1))
    solveLiteralQuadratic(derivation, variable, isMeasureFormula(equation, sourceText));
  else solveForVariable(derivation, variable);
  return { derivation, topicIds: ['rearranging-formulas'], problemMarkup: formatTex(equation) };
}

export const FORMULA_METHOD: LineMethod = {
  instructions: [FORMULA_WORDS, EQUATION_WORDS],
  acceptsTargetVariable: true,
  solveLine(problem) {
    const { line, targetVariable } = problem;
    if (line.kind !== 'relation' || line.operator !== '=' || !targetVariable) return null;
    return getVariables(line).length > 1 ? rearrangeFormula(line, targetVariable, problem) : null;
  },
};

/** Substitutes a value for every variable of `equation` but `target`, and solves for that one. */
export function solveWithValues(
  equation: Relation,
  target: string,
  assignments: Assignments,
  problem: Problem,
): MethodResult | null {
  if (![...assignments.keys()].every((name) => containsVariable(equation, name))) return null;
  const substituted = substituteAssignments(equation, assignments);
  if (getVariables(substituted).join() !== target) return null;
  const derivation = new Derivation(problem.learner, equation);
  derivation.addStep(createSubstitutionStep(equation, assignments));
  const result = solveEquation(substituted, problem, {}, derivation);
  return (
    result && { ...result, topicIds: ['rearranging-formulas'], problemMarkup: formatTex(equation) }
  );
}

function solveFormula(
  { formula, target, values }: Captures,
  problem: Problem,
): MethodResult | null {
  const equation = parseEquation(formula);
  if (!equation || !target || !containsVariable(equation, target)) return null;
  if (values === undefined) return rearrangeFormula(equation, target, problem);
  const isInterest = /^I ?= ?Prt$/.test(formula ?? '');
  const assignments = readAssignments(isInterest ? values.replace(INTEREST_UNITS, '') : values);
  return assignments && solveWithValues(equation, target, assignments, problem);
}

const FORMULA =
  '(?:(?:use|using|given|in|from|(?:formula )?for (?:the specified variable|the formula for y) solve) )?(?:the )?(?:(?:formula|equation) )?{formula}';
const TARGET = String.raw`(?:the [a-z]{4,} )?(?<target>[a-z](?:_\w)?)`;
const VALUES = '(?: for)?(?: in general| (?:(?:when|if|given|where|cuando|si) )?{values})?';
/** `{values}` admits no words, so a last value in years has its own capture. */
const VALUES_WITH_YEARS = String.raw` when (?<values>.+ years?)`;

export const FORMULA_SENTENCE_METHOD = createTemplateMethod(
  [
    `${FORMULA} (?:to )?(?:solve for|find|for|para) ${TARGET}${VALUES}`,
    `${FORMULA} (?:to )?(?:solve for|find) ${TARGET}${VALUES_WITH_YEARS}`,
    `(?:for )?${TARGET} (?:in|from) ${FORMULA} (?:when|if|given) {values}`,
    `make ${TARGET} the subject(?: of)?(?: the)?(?: formula| equation)? {formula}`,
    `(?:rearrange )?${FORMULA} (?:to )?make ${TARGET} the subject`,
    `despeja ${TARGET} (?:de|en)(?: la)?(?: formula| ecuacion)? {formula}`,
  ],
  solveFormula,
);
