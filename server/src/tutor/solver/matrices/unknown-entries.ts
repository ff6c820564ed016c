import { MATRIX_EQUATION_TEXT } from '../../locales/matrices/equations';
import type { RuleText } from '../../locales/rule-text';
import { createEquation, createRational, createSum } from '../../math/builders';
import type { Junction, Relation } from '../../math/expression';
import { containsVariable, getChildren, getVariables } from '../../math/tree';
import { solveForRoots } from '../calculus/solve-for-roots';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { compileClause } from '../core/request-text';
import { parseCapture } from '../core/template';
import { isWrittenAlike } from '../symbolic/simplify';
import { solveSystem } from '../systems/solve-system';
import { expandDeterminant } from './determinant';
import { evaluateArrays } from './evaluate-arrays';
import { formatSize, getEntry, isSquare, isVector, mapEntries } from './matrix';
import { GAP, hasOnlyOperands, readOperands, type Operands } from './read-operands';
import { readMatrixEquation } from './read-request';
import { findDotProduct } from './vectors';

const UNKNOWNS = '(?<unknowns>[a-zλ](?:(?:, ?|,? and )[a-z])*)(?![a-z(])';
const QUESTION = new RegExp(
  String.raw`(?:^|(?<=[.,:;] )|(?:solve )?for |find )(?:(?:for )?(?:what|which|all|the) )*(?:(?:real )?(?:values?|numbers?)(?: of)? )?${UNKNOWNS}(?: (?:so that|such that|for which|that makes?|makes?|if|when|given that|is|are|does))?`,
  'i',
);
const ORTHOGONAL = compileClause('orthogonal|perpendicular');
const SINGULAR = compileClause('(?<!non-?)singular|not invertible|no inverse|not have an inverse');
const DETERMINANT_VALUE =
  /determinant(?: of (?<operand>(?:the matrix )?\S+))? (?:is|equals?)(?: equal to)? (?<value>-?[\d./]*\d)/i;

/** Returns the equations that the request sets for the unknown entries. `text` has no question left. */
function deriveEquations(
  derivation: Derivation,
  text: string,
  operands: Operands,
): Relation[] | null {
  const [first, second, ...others] = [...operands.literals.values()].reverse();
  if (!first) return null;

  if (ORTHOGONAL.test(text)) {
    const areVectors =
      second &&
      others.length === 0 &&
      isVector(first) &&
      formatSize(first.rows) === formatSize(second.rows);
    if (!areVectors || !hasOnlyOperands(text.replace(ORTHOGONAL, GAP), operands)) return null;
    const product = findDotProduct(derivation, first.rows.flat(), second.rows.flat());
    return [createEquation(product, createRational(0))];
  }
  const value = SINGULAR.test(text) ? '0' : DETERMINANT_VALUE.exec(text)?.groups?.value;
  if (value) {
    const remainder = text.replace(SINGULAR, GAP).replace(DETERMINANT_VALUE, '$<operand>');
    if (
      second ||
      !isSquare(first.rows) ||
      first.rows.length < 2 ||
      !hasOnlyOperands(remainder, operands)
    )
      return null;
    return [createEquation(expandDeterminant(derivation, first.rows), parseCapture(value))];
  }

  const equation = readMatrixEquation(text, operands);
  const [left, right] = (equation ? getChildren(equation) : []).map((side) =>
    evaluateArrays(side, { derivation, operands: operands.literals }),
  );
  if (!left || !right) return null;
  if (left.kind === 'scalar' || right.kind === 'scalar')
    return left.kind === 'scalar' && right.kind === 'scalar'
      ? [createEquation(left.value, right.value)]
      : null;
  if (formatSize(left.rows) !== formatSize(right.rows)) return null;
  return mapEntries(left.rows, (entry, row, column) =>
    createEquation(entry, getEntry(right.rows, row, column)),
  )
    .flat()
    .filter((relation) => !isWrittenAlike(relation.left, relation.right));
}

function chooseText(text: string, equationCount: number): RuleText {
  if (ORTHOGONAL.test(text)) return MATRIX_EQUATION_TEXT.requireOrthogonal;
  if (SINGULAR.test(text)) return MATRIX_EQUATION_TEXT.requireSingular;
  return equationCount > 1 ? MATRIX_EQUATION_TEXT.equateEntries : MATRIX_EQUATION_TEXT.equateValues;
}

/** Finds the letters in the entries from an equation, or from a condition such as "is singular". */
export function findUnknownEntries(problem: Problem): MethodResult | null {
  const operands = readOperands(problem.text);
  const entries = [...(operands?.literals.values() ?? [])].flatMap(({ rows }) => rows.flat());
  const unknowns = getVariables(createSum(entries));
  if (!operands || unknowns.length === 0) return null;

  const question = QUESTION.exec(operands.text);
  const named = question?.groups?.unknowns
    ?.split(/,? and |, ?/)
    .sort()
    .join();
  const isAsked = question !== null && named === unknowns.join();
  if (!isAsked && !/^solve/i.test(problem.sourceText)) return null;
  const text = isAsked ? operands.text.replace(question[0], GAP) : operands.text;

  const derivation = new Derivation(problem.learner);
  const equations = deriveEquations(derivation, text, operands);
  const [equation] = equations ?? [];
  if (!equations || !equation || equations.some((entry) => !containsVariable(entry))) return null;
  const system: Junction = { kind: 'and', parts: equations };
  derivation.addStep({
    line: equations.length > 1 ? system : equation,
    relation: 'start',
    text: chooseText(text, equations.length),
  });
  if (equations.length === 1) {
    if (unknowns.length > 1) return null;
    solveForRoots(derivation, equation, problem);
    return { derivation, topicIds: ['matrices'], problemMarkup: null };
  }
  const result = solveSystem(system, problem, undefined);
  derivation.addSteps(result?.derivation.steps ?? []);
  return result && { ...result, derivation, topicIds: ['matrices'], problemMarkup: null };
}
