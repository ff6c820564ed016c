import { EQUATION_TEXT } from '../../locales/linear/equations';
import { createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line, Relation } from '../../math/expression';
import { containsVariable, getVariables, replaceNodes, substituteVariable } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { Derivation } from '../core/derivation';
import { LOWEST_TERMS } from '../core/instructions';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { createInstruction } from '../core/phrases';
import { approximateRoots, needsApproximation } from '../equations/approximate-roots';
import { asksOtherQuestion } from '../equations/other-questions';
import { isLinearIn, isolateTerm } from './isolate-term';

const LINEAR_EQUATION_WORDS = createInstruction(
  `linear, proportion, proportions, missing number, unknown, variable, for the variable, for the unknown,
   fill in the blank, fill in the blanks, fill in, properties of equality, property of equality,
   addition, subtraction, multiplication, division, general strategy, clearing the fractions,
   clearing the decimals, with fraction coefficients, with decimal coefficients, with constants on both sides,
   with variables on both sides, with variables and constants on both sides, algebraically,
   lineal, de primer grado, proporción, número que falta, incógnita, completa, 一元一次方程, 比例, 填空,
   未知数, रैखिक, समानुपात, लुप्त संख्या, रिक्त स्थान भरिए`,
);

/** Adds a step that substitutes `value` into `equation`, and returns the substituted equation. */
export function addSubstitutionCheck(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  value: Expression,
): Line {
  const substituted = { ...value };
  const claim = substituteVariable(equation, variable, substituted);
  const sideValue = getExactValue(claim.left) ?? getExactValue(claim.right);
  derivation.addStep({
    claim,
    changedNodes: [substituted],
    text: sideValue ? EQUATION_TEXT.checkBySubstitution : EQUATION_TEXT.checkIrrationalSides,
    parameters: {
      variable: createVariable(variable),
      value,
      ...(sideValue && { sideValue: derivation.createNumeral(sideValue) }),
    },
  });
  return claim;
}

function getTopicId({ left, right }: Relation, variable: string): TopicId {
  if (variable === '?') return 'missing-numbers';
  return left.kind === 'quotient' && right.kind === 'quotient' ? 'proportions' : 'linear-equations';
}

/** Solves an equation that is linear in its only variable and has a rational solution. */
function solveLinearEquation(equation: Line, problem: Problem): MethodResult | null {
  if (equation.kind !== 'relation' || equation.operator !== '=') return null;
  const variable = getOnlyItem(getVariables(equation));
  if (!variable) return null;
  if (!isLinearIn(equation.left, variable) || !isLinearIn(equation.right, variable)) return null;

  const derivation = new Derivation(problem.learner, equation);
  isolateTerm(derivation, variable);
  const topicIds = [getTopicId(equation, variable)];
  const { line } = derivation;
  if (line.kind === 'truth') return { derivation, topicIds };
  if (line.kind !== 'relation' || line.left.kind !== 'variable' || !readNumeral(line.right))
    return null;
  const checkLine = addSubstitutionCheck(derivation, equation, variable, line.right);
  const answer = needsApproximation(equation, problem)
    ? approximateRoots(derivation, [line.right])
    : undefined;
  return { derivation, topicIds, checkLine, answer };
}

/** In "3e + 2 = 11" or "2i + 3i = 10", the letter is the unknown and not a constant. */
function solveForConstantLetter(line: Line, problem: Problem): MethodResult | null {
  if (line.kind !== 'relation' || containsVariable(line)) return null;
  const hasOneLetterSide =
    [line.left, line.right].some(readNumeral) &&
    [line.left, line.right].every(({ kind }) => kind !== 'constant');
  if (!hasOneLetterSide) return null;
  const equation = replaceNodes(line, (node) =>
    node.kind === 'constant' && ['e', 'i'].includes(node.name) ? createVariable(node.name) : null,
  );
  const result = solveLinearEquation(equation, problem);
  return result?.checkLine ? result : null;
}

export const LINEAR_EQUATION_METHOD: LineMethod = {
  instructions: [LINEAR_EQUATION_WORDS, LOWEST_TERMS],
  acceptsTargetVariable: true,
  solveLine: (problem) =>
    asksOtherQuestion(problem)
      ? null
      : (solveLinearEquation(problem.line, problem) ??
        solveForConstantLetter(problem.line, problem)),
};
