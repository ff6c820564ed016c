import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import {
  createEquation,
  createProduct,
  createQuotient,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import {
  containsVariable,
  getFactors,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { stackLines } from '../../core/stack-lines';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual, getRational, listFactors, type Form } from '../../symbolic/form';
import { divideForms } from '../../symbolic/multiply-forms';
import { factorBrackets, factorForm, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { convertToSineAndCosine } from '../../trigonometry/sine-and-cosine';
import { computeDerivative } from '../derivatives/rules';
import { convertToQuotient, createDerivative, createIntegral } from '../expressions';
import { chooseNewVariable, convertToNotes, formatDifferential } from './change-variable';
import { countInnerFunctions, listInnerFunctions, replaceInner } from './inner-functions';
import { usePythagoreanIdentity } from './pythagorean-identities';
import { createWorking, type Search, type Technique, type Working } from './technique';

/** Returns `integrand`/`derivative` when a factor of the numerator is a rational multiple of `derivative`. */
function cancelFactor(integrand: Expression, derivative: Expression): Form | null {
  const { numerator, denominator } = convertToQuotient(integrand);
  const factors = getFactors(numerator);
  const terms = createForm(derivative);
  for (const [index, factor] of factors.entries()) {
    // The leading term decides a bracket's sign, so cos x - sin x may need the other order to cancel.
    const multiplier = [terms, terms.toReversed()]
      .map((form) => divideForms(factorForm(createForm(factor)), factorForm(form)))
      .find(getRational);
    if (multiplier)
      return createForm(
        createQuotient(createProduct(factors.with(index, writeForm(multiplier))), denominator),
      );
  }
  return null;
}

/** Replaces `inner` before dividing by `derivative`, so that factoring the rest cannot break it up. */
function cancelAroundInner(
  integrand: Expression,
  inner: Expression,
  name: Expression,
  derivative: Expression,
): Form {
  const replaced = replaceNodes(integrand, (node) =>
    areFormsEqual(createForm(node), createForm(inner)) ? name : null,
  );
  return divideForms(factorBrackets(createForm(replaced)), factorForm(createForm(derivative)));
}

interface Substitution {
  inner: Expression;
  derivative: Expression;
  newIntegral: IntegralNode;
  solvesSums: boolean;
}

function changeVariable(
  integral: IntegralNode,
  inner: Expression,
  search: Search,
  solvesSums: boolean,
): Substitution | null {
  const { integrand, variable } = integral;
  const name = chooseNewVariable(integral, search);
  if (!name) return null;
  const derivative = computeDerivative(inner, variable);
  if (createForm(derivative).length === 0) return null;
  const unknown = createVariable(name);
  const ratio = divideForms(createForm(integrand), createForm(derivative));
  // Most of the forms below are equal, and a second attempt on one would fail again.
  const attemptedTexts = new Set<string>();
  const replaceIn = (form: Form): Expression | null => {
    const expression = writeForm(form);
    const text = formatText(expression);
    if (attemptedTexts.has(text)) return null;
    attemptedTexts.add(text);
    return replaceInner(expression, inner, unknown, variable, solvesSums);
  };
  const replaced =
    replaceIn(ratio) ??
    replaceIn(factorBrackets(ratio)) ??
    replaceIn(divideForms(createForm(integrand), factorForm(createForm(derivative)))) ??
    replaceIn(cancelFactor(integrand, derivative) ?? ratio) ??
    replaceIn(createForm(convertToSineAndCosine(writeForm(ratio)))) ??
    replaceIn(cancelAroundInner(integrand, inner, unknown, derivative));
  if (!replaced) return null;
  const newIntegral = createIntegral(writeForm(createForm(replaced)), name);
  // Inside another technique, a shift that removes no bracket would only prolong the search.
  const isProgress = countInnerFunctions(newIntegral) < countInnerFunctions(integral);
  if (solvesSums && search.isRoutine && !isProgress) return null;
  return { inner, derivative, newIntegral, solvesSums };
}

function completeSubstitution(
  { integrand, variable }: IntegralNode,
  { inner, derivative, newIntegral, solvesSums }: Substitution,
  search: Search,
): Working | null {
  const name = newIntegral.variable;
  const working = search.integrate(newIntegral);
  if (!working) return null;

  const result = substituteVariable(working.result, name, inner);
  const parameters = { name, inner, derivative, variable };
  if (search.isRoutine && !containsVariable(derivative, variable) && !solvesSums) {
    return createWorking({
      result: simplifyExpression(result),
      text: isNumber(derivative, 1) ? METHOD_TEXT.shiftedInner : METHOD_TEXT.linearInner,
      parameters,
    });
  }
  return createWorking(
    { result, changedNodes: [inner], text: METHOD_TEXT.substituteBack, parameters },
    {
      text: METHOD_TEXT.chooseSubstitution,
      parameters,
      markup: stackLines([
        `${name} = ${formatTex(inner, [inner])}`,
        formatDifferential(name, derivative, variable),
      ]),
      claim: createEquation(createDerivative(inner, variable), derivative),
      topicId: 'integration-by-substitution',
    },
    {
      text: METHOD_TEXT.changeVariable,
      parameters,
      markup: formatTex(newIntegral, [newIntegral.integrand]),
      claim: createEquation(
        integrand,
        createProduct([substituteVariable(newIntegral.integrand, name, inner), derivative]),
      ),
    },
    ...convertToNotes(working.steps, newIntegral),
  );
}

/** Substitutes for the `inner` that the problem prescribes, after a Pythagorean identity if need be. */
export function createPrescribedSubstitution(inner: Expression): Technique {
  const substitute: Technique = (integral, search) => {
    const substitution = changeVariable(integral, inner, search, true);
    return substitution && completeSubstitution(integral, substitution, search);
  };
  return (integral, search) => {
    const direct = substitute(integral, search);
    const rewriting = direct ? null : usePythagoreanIdentity(integral, search);
    const working = rewriting?.result.kind === 'integral' && substitute(rewriting.result, search);
    return working ? { ...working, steps: [...rewriting.steps, ...working.steps] } : direct;
  };
}

/** Tries each inner function that leaves a single factor before those that leave a product. */
function createSubstitution(solvesSums: boolean): Technique {
  return (integral, search) => {
    const deferred: Substitution[] = [];
    for (const inner of listInnerFunctions(integral)) {
      const substitution = changeVariable(integral, inner, search, solvesSums);
      if (!substitution) continue;
      const factors = listFactors(createForm(substitution.newIntegral.integrand));
      const isSimple =
        solvesSums || factors.filter(({ base }) => containsVariable(base)).length <= 1;
      const working = isSimple && completeSubstitution(integral, substitution, search);
      if (working) return working;
      if (!isSimple) deferred.push(substitution);
    }
    for (const substitution of deferred) {
      const working = completeSubstitution(integral, substitution, search);
      if (working) return working;
    }
    return null;
  };
}

/** The derivative of the inner function is a factor of the integrand, as in 2x cos(x²). */
export const substituteDirectly = createSubstitution(false);

/** A power of the variable is left over and is written in the new one, as in x√(x + 1). */
export const substituteAndSolve = createSubstitution(true);
