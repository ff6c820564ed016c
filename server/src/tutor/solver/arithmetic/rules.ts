import { combineRules, type Rule } from '../core/rewrite';
import { addNumbers, removeZeroTerm } from './addition';
import { divideNumbers } from './division';
import { convertMixedNumber, divideWholeFraction, reduceFraction } from './fractions';
import { multiplyNumbers } from './multiplication';
import { evaluateAbsoluteValue, evaluatePower, evaluateRoot } from './powers';
import { addNegative, moveFractionSign, removeDoubleNegation, removeSignOfZero } from './signs';

/** The order of operations on numerals. Brackets come first in every rule list. */
export const ARITHMETIC_RULES: readonly Rule[] = [
  convertMixedNumber,
  combineRules(evaluateAbsoluteValue, evaluatePower, evaluateRoot),
  combineRules(removeDoubleNegation, removeSignOfZero),
  combineRules(multiplyNumbers, divideNumbers, divideWholeFraction, moveFractionSign),
  addNegative,
  removeZeroTerm,
  addNumbers,
  reduceFraction,
];
