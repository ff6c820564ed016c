import { ROOT_TEXT } from '../../../locales/equations/roots';
import { createEquation, createVariable } from '../../../math/builders';
import { MathError } from '../../../math/math-error';
import { containsVariable, replaceNodes } from '../../../math/tree';
import { evaluateClosedStatement } from '../../../verifier/evaluate-statement';
import { getResidual } from '../../../verifier/line-features';
import { assertSupported } from '../../core/assert-supported';
import type { Derivation } from '../../core/derivation';
import { countOccurrences } from '../../core/inspect-line';
import { splitTerm } from '../../core/term';
import { getRelation } from '../../linear/inverse-operations';
import { isLinearIn } from '../../linear/isolate-term';
import { createForm } from '../../symbolic/create-form';
import { expandForm, isWrittenAlike } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { sortRoots } from '../check-roots';
import { addZeroProductSteps, findZeroProduct } from '../common-factor';
import { simplifyRightSide, startCase } from '../common-steps';
import { createEquationContext } from '../find-roots';
import { undoNextOperation } from '../solve-for-variable';
import { moveTermsLeft } from '../standard-form';
import {
  createBackSubstitutionStep,
  findSubstituteValues,
  getSubstituteName,
} from '../substitution';
import {
  solveBasicEquation,
  type AngleFamily,
  type TrigonometricCall,
  type TrigonometricContext,
} from './basic-equations';
import { getTrigonometricCalls, IDENTITIES } from './identities';

/** Solves the current equation, whose only function of the variable is `call`. */
function solveForCall(call: TrigonometricCall, context: TrigonometricContext): AngleFamily[] {
  const { derivation, variable } = context;
  const equation = getRelation(derivation);
  const name = getSubstituteName(variable);
  const line = replaceNodes(equation, (node) =>
    isWrittenAlike(node, call) ? createVariable(name) : null,
  );
  assertSupported(!containsVariable(line, variable), 'a variable that occurs only in angles');
  if (countOccurrences(line, name) === 1 && isLinearIn(getResidual(line), name)) {
    while (!isWrittenAlike(getRelation(derivation).left, call))
      undoNextOperation(derivation, variable);
    return solveBasicEquation(call, simplifyRightSide(derivation), context);
  }
  return sortRoots(
    findSubstituteValues(line, call, createEquationContext(derivation, variable)),
  ).flatMap((value) => {
    derivation.addStep(createBackSubstitutionStep(call, value, variable));
    return solveBasicEquation(call, value, context);
  });
}

function applyIdentity(derivation: Derivation): void {
  moveTermsLeft(derivation);
  const { left, right } = getRelation(derivation);
  const calls = getTrigonometricCalls(left);
  for (const { apply, text } of IDENTITIES) {
    const result = apply(left, calls);
    if (!result) continue;
    derivation.addStep({ line: createEquation(result, right), text });
    const expanded = writeForm(expandForm(createForm(result)));
    const hasBrackets =
      result.kind === 'sum' &&
      result.terms.some((term) => splitTerm(term).factors.some(({ kind }) => kind === 'sum'));
    if (
      hasBrackets ||
      getTrigonometricCalls(expanded).length < getTrigonometricCalls(result).length
    ) {
      derivation.addStep({
        line: createEquation(expanded, right),
        relation: 'implies',
        text: ROOT_TEXT.simplifyValue,
        parameters: { result: expanded },
      });
    }
    return;
  }
  throw new MathError('unsupported', 'No identity applies to the equation');
}

/** Solves the current trigonometric equation. The families may include values outside its domain. */
export function findFamilies(context: TrigonometricContext): AngleFamily[] {
  const { derivation, variable } = context;
  const equation = getRelation(derivation);
  const [call, ...otherCalls] = getTrigonometricCalls(equation);
  if (!call) {
    assertSupported(
      evaluateClosedStatement(equation) === false,
      'an equation that is not an identity',
    );
    return [];
  }
  assertSupported(
    [call, ...otherCalls].every(({ argument }) => isLinearIn(argument, variable)),
    'linear angles',
  );
  if (otherCalls.length === 0) return solveForCall(call, context);

  const zeroProduct = findZeroProduct(getResidual(equation));
  if (!zeroProduct) {
    applyIdentity(derivation);
    return findFamilies(context);
  }
  const cases = addZeroProductSteps(derivation, zeroProduct);
  return cases.flatMap((line) => {
    if (cases.length > 1) startCase(derivation, line);
    return findFamilies(context);
  });
}
