import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createLogarithm, createPower, createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsNode } from '../../math/tree';
import type { RuleSteps } from '../core/rewrite';
import { createTerm, scaleTerm, splitTerm } from '../core/term';
import { areIdentical } from '../polynomials/powers';
import { getExactLogarithm } from './exact-logarithm';
import { isLogarithm } from './rules';

/** e^(2 ln x) becomes e^(ln x²), and e^(-ln x) becomes e^(ln x⁻¹). */
export function absorbExponentCoefficient(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || isLogarithm(node.exponent)) return null;
  const { coefficient, factors } = splitTerm(node.exponent);
  const logarithm = factors.find(isLogarithm);
  if (!logarithm || !areIdentical(logarithm.base, node.base)) return null;
  const exponent = createTerm({
    coefficient,
    factors: factors.filter((factor) => factor !== logarithm),
  });
  const result = createPower(
    node.base,
    createLogarithm(node.base, createPower(logarithm.argument, exponent)),
  );
  return [{ result, text: LOGARITHM_TEXT.moveCoefficientUp, parameters: { exponent } }];
}

/** 36^(log₆ 2) becomes (6²)^(log₆ 2), and then 6^(2 log₆ 2). */
export function matchPowerBase(node: Expression): RuleSteps | null {
  if (node.kind !== 'power') return null;
  const term = splitTerm(node.exponent);
  const base = term.factors.find(isLogarithm)?.base;
  if (!base || areIdentical(base, node.base)) return null;
  const exponent = getExactLogarithm({ kind: 'logarithm', base, argument: node.base });
  if (!exponent) return null;
  const power = createPower(base, createRational(exponent));
  return [
    {
      result: createPower(power, node.exponent),
      changedNodes: [power],
      text: LOGARITHM_TEXT.matchPowerBase,
      parameters: { original: node.base, power },
    },
    {
      result: createPower(base, createTerm(scaleTerm(term, exponent))),
      text: LOGARITHM_TEXT.multiplyOuterExponent,
      parameters: { exponent },
    },
  ];
}

/** 10^(2 + log 3) becomes 10²·10^(log 3). */
export function splitExponentSum(node: Expression): RuleSteps | null {
  if (
    node.kind !== 'power' ||
    node.exponent.kind !== 'sum' ||
    !containsNode(node.exponent, isLogarithm)
  )
    return null;
  const result = createProduct(
    node.exponent.terms.map((term) => createPower(node.base, term)),
    'dot',
  );
  return [{ result, text: LOGARITHM_TEXT.splitExponentSum }];
}
