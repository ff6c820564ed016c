import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { isComplexValue } from '../core/inspect-line';
import { labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createRootLine } from '../core/statements';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';
import { appendAnswer } from './append-answer';

const SAME_ROOT_TOLERANCE = 1e-12;
const EXTRANEOUS_ROOT_REQUEST =
  /^(?=.*\bsolve\b).*\b(?:state|identify|list|name|indicate|note|find)(?: any| all| the)* extraneous/i;

/** Removes repeated values and sorts the real ones in ascending order, before the complex ones. */
export function sortRoots(roots: Expression[]): Expression[] {
  const realRoots = roots
    .filter((root) => !isComplexValue(root))
    .map((root) => ({ root, value: evaluateNumeric(root) }))
    .sort((first, second) => first.value - second.value);
  const distinctRoots = realRoots.filter(
    ({ value }, index) =>
      !(
        value - (realRoots[index - 1]?.value ?? -Infinity) <=
        SAME_ROOT_TOLERANCE * Math.abs(value)
      ),
  );
  return [...distinctRoots.map(({ root }) => root), ...roots.filter(isComplexValue)];
}

/** Substitutes `root` into the original `equation` in a step of its own. Returns null for an extraneous root. */
export function checkRoot(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  root: Expression,
): Line | null {
  const substituted = substituteVariable(equation, variable, root);
  const isDefined = [substituted.left, substituted.right].every((side) =>
    Number.isFinite(evaluateNumeric(side)),
  );
  const truthValue = isDefined && evaluateClosedStatement(substituted);
  if (requireValue(typeof truthValue === 'boolean' ? truthValue : null, 'a decidable check')) {
    return addSubstitutionCheck(derivation, equation, variable, root);
  }
  const parameters = { value: root };
  derivation.addStep(
    isDefined
      ? {
          claim: createRelation(substituted.left, '≠', substituted.right),
          changedNodes: [root],
          text: ROOT_TEXT.rejectUnequal,
          parameters,
        }
      : {
          markup: formatTex({ ...substituted, operator: '≠' }, [root]),
          text: ROOT_TEXT.rejectUndefined,
          parameters,
        },
  );
  return null;
}

/** Lists `extraneousRoots` after the solutions when the problem asks for them. */
export function addExtraneousRoots(
  result: MethodResult,
  variable: string,
  extraneousRoots: Expression[],
  problem: Problem,
): MethodResult {
  if (extraneousRoots.length === 0 || !EXTRANEOUS_ROOT_REQUEST.test(problem.sourceText))
    return result;
  const { language } = problem.learner;
  const answer = createLineAnswer(createRootLine(variable, extraneousRoots), language);
  return appendAnswer(result, labelAnswer(ANSWER_WORDS.extraneous[language], answer), problem);
}
