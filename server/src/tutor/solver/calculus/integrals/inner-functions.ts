import {
  createDifference,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createVariable,
} from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { isInteger } from '../../../math/rational';
import {
  containsVariable,
  getChildren,
  getFactors,
  getNodes,
  replaceNodes,
} from '../../../math/tree';
import { createForm } from '../../symbolic/create-form';
import {
  areFormsEqual,
  createFactorForm,
  getFormKey,
  getRational,
  getSingleFactor,
  getSingleTerm,
  type Factor,
} from '../../symbolic/form';
import { divideForms } from '../../symbolic/multiply-forms';
import { factorForm } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { isVariable } from '../expressions';

function isFunction({ kind }: Expression): boolean {
  return ['power', 'root', 'call', 'logarithm'].includes(kind);
}

function getInnerNodes(node: Expression): Expression[] {
  if (node.kind === 'quotient') return getFactors(node.denominator);
  return isFunction(node) ? getChildren(node) : [];
}

/** Lists the inner functions of the integrand, the largest first, and then x² for x/(1 + x⁴). */
export function listInnerFunctions({ integrand, variable }: IntegralNode): Expression[] {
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
export function countInnerFunctions({ integrand, variable }: IntegralNode): number {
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
export function replaceInner(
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
