import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import { SYMBOLIC_TEXT } from '../../../locales/core/symbolic';
import { createEquation, createProduct } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { containsNode, containsVariable } from '../../../math/tree';
import type { NoteStep, StepContent } from '../../core/derivation';
import type { RuleSteps } from '../../core/rewrite';
import { stackLines } from '../../core/stack-lines';
import { createForm } from '../../symbolic/create-form';
import { factorBrackets, isWrittenAlike, simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { writeForm } from '../../symbolic/write-form';
import { createDerivative, createIntegral } from '../expressions';
import { normalizeTrigonometricPowers } from '../trigonometric-forms';
import { createWorking, type Search, type Working } from './technique';

const NEW_VARIABLE_NAMES = ['u', 'w', 't', 'v'];

/** Shows the forms of the integral in the new variable as side calculations. */
export function convertToNotes(steps: RuleSteps, integral: IntegralNode): NoteStep[] {
  return steps.map((step) => {
    if (!('result' in step)) return step;
    const { result, changedNodes = [result], ...content } = step;
    return {
      ...content,
      markup: formatTex(result, changedNodes),
      claim: createEquation(integral, result),
    };
  });
}

export function formatDifferential(name: string, derivative: Expression, variable: string): string {
  const factor = formatTex(derivative);
  const multiplier =
    derivative.kind === 'sum' ? `\\left(${factor}\\right)` : factor.replace(/^(-?)1$/, '$1');
  return `d${name} = ${multiplier}\\,d${variable}`;
}

/** Returns the first of `names` that neither `integral` nor an enclosing integral uses. */
export function chooseNewVariable(
  integral: IntegralNode,
  search: Search,
  names = NEW_VARIABLE_NAMES,
): string | undefined {
  return names.find(
    (name) =>
      name !== integral.variable &&
      !containsVariable(integral, name) &&
      !search.usedVariables.includes(name),
  );
}

/** A substitution that gives the old variable in terms of the new one, as x = 2 sin θ does. */
interface InverseSubstitution {
  name: string;
  /** The derivative of the old variable with respect to the new one. */
  derivative: Expression;
  /** The old integrand in terms of the new variable. */
  integrand: Expression;
  /** The steps that introduce the substitution. */
  steps: NoteStep[];
  /** Writes an expression in the new variable in terms of the old one. */
  restore(expression: Expression): Expression;
  restoreContent: StepContent;
}

export function applyInverseSubstitution(
  integral: IntegralNode,
  substitution: InverseSubstitution,
  search: Search,
): Working | null {
  const { name, derivative } = substitution;
  const product = createProduct([substitution.integrand, derivative], 'dot');
  const simplified = simplifyIntegrand(product);
  const newIntegral = createIntegral(simplified, name);
  const working = search.integrate(newIntegral);
  if (!working) return null;
  const result = substitution.restore(working.result);
  const parameters = { name, variable: integral.variable, result: simplified };
  const simplifying = {
    text: SYMBOLIC_TEXT.simplify,
    parameters,
    markup: formatTex(newIntegral, [simplified]),
    claim: createEquation(product, simplified),
  };
  return createWorking(
    { ...substitution.restoreContent, result },
    ...substitution.steps,
    {
      text: METHOD_TEXT.replaceVariable,
      parameters,
      markup: formatTex(createIntegral(product, name)),
      claim: createEquation(integral.integrand, substitution.restore(substitution.integrand)),
      topicId: 'integration-by-substitution',
    },
    ...(isWrittenAlike(product, simplified) ? [] : [simplifying]),
    ...convertToNotes(working.steps, newIntegral),
  );
}

function simplifyIntegrand(integrand: Expression): Expression {
  return containsNode(integrand, isTrigonometricCall)
    ? writeForm(normalizeTrigonometricPowers(createForm(integrand)))
    : simplifyExpression(writeForm(factorBrackets(createForm(integrand))));
}

/** Returns the step that states x = `value` and its differential. */
export function createDefinitionStep(
  content: StepContent,
  variable: string,
  { name, value, derivative }: { name: string; value: Expression; derivative: Expression },
): NoteStep {
  return {
    ...content,
    markup: stackLines([
      `${variable} = ${formatTex(value, [value])}`,
      formatDifferential(variable, derivative, name),
    ]),
    claim: createEquation(createDerivative(value, name), derivative),
  };
}
