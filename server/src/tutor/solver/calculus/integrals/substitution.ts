import { METHOD_TEXT } from '../../../locales/calculus/integration-methods';
import {
  createDifference,
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { isInteger } from '../../../math/rational';
import {
  containsVariable,
  getChildren,
  getFactors,
  getNodes,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { stackLines } from '../../core/stack-lines';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  createFactorForm,
  getFormKey,
  getRational,
  getSingleFactor,
  getSingleTerm,
  type Factor,
  type Form,
} from '../../symbolic/form';
import { divideForms } from '../../symbolic/multiply-forms';
import { factorBrackets, factorForm, simplifyExpression } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import { createDerivative, createIntegral, isVariable } from '../expressions';
import { convertToSineAndCosine } from '../trigonometric-forms';
import { chooseNewVariable, convertToNotes, formatDifferential } from './change-variable';
import { createWorking, type Search, type Technique, type Working } from './technique';

function isFunction({ kind }: Expression): boolean {
  return ['power', 'root', 'call', 'logarithm'].includes(kind);
}

function getInnerNodes(node: Expression): Expression[] {
  if (node.kind === 'quotient') return getFactors(node.denominator);
  return isFunction(node) ? getChildren(node) : [];
}

/** Lists the inner functions of the integrand, the largest first, and then x² for x/(1 + x⁴). */
function listCandidates({ integrand, variable }: IntegralNode): Expression[] {
  const normalized = writeForm(createForm(integrand));
  const nodes = [...getNodes(integrand), ...getNodes(normalized)];
  const innerFunctions = nodes.flatMap(getInnerNodes);
  const functions = nodes.filter(isFunction);
  const powers = (getSingleTerm(createForm(integrand))?.factors ?? []).flatMap(
    ({ base, exponent }) => {
      const degree = isVariable(base, variable) && getRational(exponent)?.add(1);
      return degree && degree.abs().gt(1) ? [createPower(base, createRational(degree.abs()))] : [];
    },
  );
  const isSingleFunction = (node: Expression): boolean =>
    node.kind !== 'product' ||
    (node.factors.every(({ kind }) => kind !== 'sum') &&
      node.factors.filter((factor) => containsVariable(factor, variable)).length === 1);
  const candidates = [...innerFunctions.filter(isSingleFunction), ...functions, ...powers].filter(
    (node) =>
      containsVariable(node, variable) &&
      !areFormsEqual(createForm(node), createForm(createVariable(variable))),
  );
  return [...new Map(candidates.map((node) => [getFormKey(createForm(node)), node])).values()];
}

/** Counts the radicands, angles, exponents and denominators that are more than a bare variable. */
function countInnerFunctions({ integrand, variable }: IntegralNode): number {
  return getNodes(integrand)
    .flatMap(getInnerNodes)
    .filter((node) => containsVariable(node, variable) && node.kind !== 'variable').length;
}

/** Solves u = c·p + k for the power p, such as x² or eˣ. */
function solveForPower(
  inner: Expression,
  name: Expression,
  variable: string,
): { power: Factor; value: Expression } | null {
  const form = createForm(inner);
  const [term, ...otherTerms] = form.filter((part) =>
    containsVariable(writeForm([part]), variable),
  );
  const [power, ...otherFactors] =
    term?.factors.filter((factor) =>
      containsVariable(writeForm(createFactorForm(factor)), variable),
    ) ?? [];
  if (!term || !power || otherTerms.length + otherFactors.length > 0) return null;
  const offset = writeForm(form.filter((part) => part !== term));
  const scale = writeForm([
    { ...term, factors: term.factors.filter((factor) => factor !== power) },
  ]);
  return { power, value: createQuotient(createDifference(name, offset), scale) };
}

/** Writes `expression` in terms of `name`, which equals `inner`. Returns null when the variable stays. */
function replaceInner(
  expression: Expression,
  inner: Expression,
  name: Expression,
  variable: string,
  solvesSums: boolean,
): Expression | null {
  const innerForm = createForm(inner);
  // With u = x², the power x⁴ is plainly u². Writing x as u/2 would only rename the variable.
  const isPower =
    innerForm.length === 1 &&
    containsVariable(
      writeForm(divideForms(innerForm, createForm(createVariable(variable)))),
      variable,
    );
  const solved = solvesSums || isPower ? solveForPower(inner, name, variable) : null;
  const result = replaceNodes(expression, (node) => {
    if (!containsVariable(node, variable)) return node;
    const form = createForm(node);
    if (areFormsEqual(form, innerForm)) return name;
    const multiplier =
      innerForm.length > 1 &&
      form.length === innerForm.length &&
      getRational(divideForms(factorForm(form), factorForm(innerForm)));
    if (multiplier) return createProduct([createRational(multiplier), name]);
    const factor = getSingleFactor(form);
    const ratio =
      solved &&
      factor?.key === solved.power.key &&
      getRational(divideForms(factor.exponent, solved.power.exponent));
    return solved && ratio && isInteger(ratio)
      ? createPower(solved.value, createRational(ratio))
      : null;
  });
  if (!containsVariable(result, variable)) return result;
  // With u = √(x - 1), what is left is written through x - 1 = u².
  const isRoot = solvesSums && inner.kind === 'root' && inner.radicand.kind === 'sum';
  return isRoot
    ? replaceInner(
        result,
        inner.radicand,
        createPower(name, createRational(inner.index)),
        variable,
        true,
      )
    : null;
}

/** Returns `integrand`/`derivative` when the numerator is a rational multiple of `derivative`. */
function cancelNumerator(integrand: Expression, derivative: Expression): Form | null {
  if (integrand.kind !== 'quotient') return null;
  const numerator = factorForm(createForm(integrand.numerator));
  const terms = createForm(derivative);
  // The leading term decides a bracket's sign, so cos x - sin x may need the other order to cancel.
  const multiplier = [terms, terms.toReversed()]
    .map((form) => divideForms(numerator, factorForm(form)))
    .find(getRational);
  return multiplier ? divideForms(multiplier, createForm(integrand.denominator)) : null;
}

export function trySubstitution(
  integral: IntegralNode,
  inner: Expression,
  search: Search,
  solvesSums: boolean,
): Working | null {
  const { integrand, variable } = integral;
  const name = chooseNewVariable(integral, search);
  if (!name) return null;
  const derivative = computeDerivative(inner, variable);
  if (createForm(derivative).length === 0) return null;
  const unknown = createVariable(name);
  const ratio = divideForms(createForm(integrand), createForm(derivative));
  const replaceIn = (form: Form): Expression | null =>
    replaceInner(writeForm(form), inner, unknown, variable, solvesSums);
  const replaced =
    replaceIn(ratio) ??
    replaceIn(factorBrackets(ratio)) ??
    replaceIn(divideForms(createForm(integrand), factorForm(createForm(derivative)))) ??
    replaceIn(cancelNumerator(integrand, derivative) ?? ratio) ??
    replaceIn(createForm(convertToSineAndCosine(writeForm(ratio))));
  if (!replaced) return null;
  const newIntegral = createIntegral(writeForm(createForm(replaced)), name);
  // Inside another technique, a shift that removes no bracket would only prolong the search.
  const isProgress = countInnerFunctions(newIntegral) < countInnerFunctions(integral);
  if (solvesSums && search.isRoutine && !isProgress) return null;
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

function createSubstitution(solvesSums: boolean): Technique {
  return (integral, search) => {
    for (const inner of listCandidates(integral)) {
      const working = trySubstitution(integral, inner, search, solvesSums);
      if (working) return working;
    }
    return null;
  };
}

/** The derivative of the inner function is a factor of the integrand, as in 2x cos(x²). */
export const substituteDirectly = createSubstitution(false);

/** A power of the variable is left over and is written in the new one, as in x√(x + 1). */
export const substituteAndSolve = createSubstitution(true);
