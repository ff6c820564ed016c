import Fraction from 'fraction.js';
import { LIMIT_REWRITE_TEXT } from '../../../locales/calculus/limit-rewrites';
import { createProduct, createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { isInteger } from '../../../math/rational';
import { containsVariable, isNumber, replaceNodes } from '../../../math/tree';
import { createForm } from '../../symbolic/create-form';
import {
  addForms,
  createFactorForm,
  createRationalForm,
  getRational,
  type Factor,
  type Form,
} from '../../symbolic/form';
import { distributeForms, multiplyForms, raiseForm } from '../../symbolic/multiply-forms';
import { expandForm } from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { isVariable, convertToQuotient } from '../expressions';
import { getBehavior, getInfinitySign, type Approach, type Behavior } from './behavior';
import { divideUnlessByOne, type LimitRule } from './limit-rule';

/** The variable to the power `degree`, times `rest`, which stays bounded at infinity. */
interface Growth {
  degree: Fraction;
  rest: Form;
}

function createVariablePower(variable: string, degree: Fraction): Form {
  return raiseForm(createForm(createVariable(variable)), createRationalForm(degree));
}

function getFactorGrowth(factor: Factor, approach: Approach): Growth | null {
  const form = createFactorForm(factor);
  const exponent = getRational(factor.exponent);
  if (exponent && isVariable(factor.base, approach.variable)) {
    return { degree: exponent, rest: createRationalForm(1) };
  }
  if (!exponent || !factor.inner || !containsVariable(factor.base, approach.variable)) {
    const kind = getBehavior(writeForm(form), approach)?.kind;
    return kind === 'finite' || kind === 'bounded' ? { degree: new Fraction(0), rest: form } : null;
  }
  const inner = getGrowth(factor.inner, approach);
  if (!inner) return null;
  const degree = inner.degree.mul(exponent);
  // For a negative x, the square root of x² is -x.
  const isMirrored = getInfinitySign(approach.target) < 0 && exponent.d % 2n === 0n;
  if (isMirrored && !isInteger(degree)) return null;
  const sign = createRationalForm(isMirrored && degree.n % 2n === 1n ? -1 : 1);
  return { degree, rest: multiplyForms(sign, raiseForm(inner.rest, factor.exponent)) };
}

/** Returns null when a term grows other than as a power, as eˣ does. */
function getGrowth(form: Form, approach: Approach): Growth | null {
  const terms: Growth[] = [];
  for (const { coefficient, factors } of expandForm(form, 1)) {
    const growths = factors.flatMap((factor) => getFactorGrowth(factor, approach) ?? []);
    if (growths.length < factors.length) return null;
    terms.push({
      degree: growths.reduce((sum, { degree }) => sum.add(degree), new Fraction(0)),
      rest: multiplyForms(createRationalForm(coefficient), ...growths.map(({ rest }) => rest)),
    });
  }
  const degree = terms.map((term) => term.degree).sort((first, second) => second.compare(first))[0];
  if (!degree) return null;
  const scaledTerms = terms.map((term) =>
    distributeForms(term.rest, createVariablePower(approach.variable, term.degree.sub(degree))),
  );
  return { degree, rest: addForms(...scaledTerms) };
}

/** At infinity, (3x² + 1)/(x² - x) becomes (3 + 1/x²)/(1 - 1/x). */
export const extractHighestPower: LimitRule = (operand, approach) => {
  if (!getInfinitySign(approach.target)) return null;
  const { numerator, denominator } = convertToQuotient(operand);
  const [top, bottom] = [numerator, denominator].map((side) =>
    getGrowth(createForm(side), approach),
  );
  if (!top || !bottom) return null;
  const writeVariablePower = (degree: Fraction): Expression =>
    writeForm(createVariablePower(approach.variable, degree));
  const [topRest, bottomRest] = [writeForm(top.rest), writeForm(bottom.rest)];
  const rest = divideUnlessByOne(topRest, bottomRest);
  const power = writeVariablePower(top.degree.sub(bottom.degree));
  const result = isNumber(power, 1) ? rest : createProduct([power, rest], 'dot');
  if (!getBehavior(result, approach)) return null;
  const parameters = {
    top: writeVariablePower(top.degree),
    bottom: writeVariablePower(bottom.degree),
  };
  if (isNumber(denominator, 1))
    return [{ result, text: LIMIT_REWRITE_TEXT.extractHighestPower, parameters }];
  return [
    {
      result,
      text: isNumber(power, 1)
        ? LIMIT_REWRITE_TEXT.divideByHighestPower
        : LIMIT_REWRITE_TEXT.compareHighestPowers,
      parameters,
    },
  ];
};

/** Takes the highest power out of each polynomial and ratio of powers that is indeterminate. */
function extractPowersOfParts(node: Expression, approach: Approach): Expression {
  return replaceNodes(node, (part) =>
    getBehavior(part, approach)
      ? part
      : (extractHighestPower(part, approach)?.at(-1)?.result ?? null),
  );
}

/** Like `getBehavior`, but also resolves each polynomial and ratio of powers at infinity. */
export function getBehaviorByDegree(node: Expression, approach: Approach): Behavior | null {
  const behavior = getBehavior(node, approach);
  return behavior || !getInfinitySign(approach.target)
    ? behavior
    : getBehavior(extractPowersOfParts(node, approach), approach);
}

/** At infinity, ln(x/(x + 1)) + 1/x becomes ln(1/(1 + 1/x)) + 1/x. */
export const extractInnerPowers: LimitRule = (operand, approach) => {
  const result = getInfinitySign(approach.target) ? extractPowersOfParts(operand, approach) : null;
  return result && getBehavior(result, approach)
    ? [{ result, text: LIMIT_REWRITE_TEXT.extractInnerPowers }]
    : null;
};
