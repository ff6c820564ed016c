import Fraction from 'fraction.js';
import { POWER_TEXT } from '../../locales/arithmetic/powers';
import { LOGARITHM_TEXT } from '../../locales/logarithms/logarithms';
import { createFraction, createPower, createRoot } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { readNumeral } from '../core/numeral';
import type { RuleContext, RuleSteps } from '../core/rewrite';
import { writePower } from '../polynomials/polynomial-tree';
import { splitPower } from '../polynomials/powers';
import { isRoot } from './radicand';

const MAX_ROOT_INDEX = 100;

/** x^(2/3) becomes ∛(x²). */
export function writePowerAsRoot(node: Expression): RuleSteps | null {
  const exponent = node.kind === 'power' ? readNumeral(node.exponent)?.value : null;
  if (
    node.kind !== 'power' ||
    !exponent?.gt(0) ||
    isInteger(exponent) ||
    exponent.d > MAX_ROOT_INDEX
  )
    return null;
  const [power, index] = [Number(exponent.n), Number(exponent.d)];
  return [
    {
      result: createRoot(writePower(node.base, power), index),
      text: POWER_TEXT.rationalExponent,
      parameters: { index, power },
    },
  ];
}

/** 8^(1/2) becomes √8, which the radical rules can simplify. */
export function writeNumericPowerAsRoot(node: Expression): RuleSteps | null {
  return node.kind === 'power' && readNumeral(node.base) ? writePowerAsRoot(node) : null;
}

/** ∛(x²) and (∛x)² become x^(2/3), and √(xⁿ) becomes (xⁿ)^(1/2). */
export function writeRootAsPower(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const outer = splitPower(node);
  if (outer.base.kind !== 'root' || (parent?.kind === 'power' && parent.base === node)) return null;
  const inner = splitPower(outer.base.radicand);
  const [outerPower, innerPower] = [readNumeral(outer.exponent), readNumeral(inner.exponent)];
  const isMerged = outerPower?.form === 'integer' && innerPower !== null;
  const power = isMerged ? outerPower.value.mul(innerPower.value) : new Fraction(1);
  const exponent = createFraction(power.s * power.n, power.d * BigInt(outer.base.index));
  const rootPower = createPower(isMerged ? inner.base : outer.base.radicand, exponent);
  return [
    {
      result: isMerged || isRoot(node) ? rootPower : createPower(rootPower, outer.exponent),
      text: LOGARITHM_TEXT.writeRootAsPower,
      parameters: { exponent },
    },
  ];
}
