import Fraction from 'fraction.js';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { addConversionSteps } from './conversion-steps';
import { getUnitWord } from './quantity';
import type { Unit } from './unit';

interface Denomination {
  symbol: string;
  names: string;
  /** In hundredths of the currency. */
  size: number;
  /** The signs of the currencies that have this denomination. */
  currencies: string[];
}

const DENOMINATIONS: readonly Denomination[] = [
  { symbol: 'dollar', names: String.raw`dollars?|\$`, size: 100, currencies: ['$'] },
  { symbol: 'dime', names: 'dimes?', size: 10, currencies: ['$'] },
  { symbol: 'nickel', names: 'nickels?', size: 5, currencies: ['$'] },
  { symbol: 'penny', names: 'penny|pennies', size: 1, currencies: ['$'] },
  { symbol: 'cent', names: 'cents?|¢', size: 1, currencies: ['$', '€'] },
  { symbol: 'euro', names: 'euros?|€', size: 100, currencies: ['€'] },
  { symbol: 'rupee', names: String.raw`rupees?|₹|rs\.?`, size: 100, currencies: ['₹'] },
  { symbol: 'paisa', names: 'pais[ae]', size: 1, currencies: ['₹'] },
];

const NAME = DENOMINATIONS.map(({ names }) => names).join('|');
const AMOUNT = String.raw`(?:(?<sign>[$€₹]|rs\.?)\s?)?(?<amount>\d+(?:\.\d+)?)(?:\s?(?<source>${NAME}))?`;
const TARGET = `(?<target>${NAME})`;

function findDenomination(name = ''): Denomination | undefined {
  return DENOMINATIONS.find(({ names }) => new RegExp(`^(?:${names})$`, 'i').test(name));
}

function createUnit({ symbol, size }: Denomination): Unit {
  return [{ namedUnit: { symbol, scale: new Fraction(size), dimension: [] }, exponent: 1 }];
}

/** Converts an amount to another denomination of its currency: "Convert $4.25 to cents". */
export const MONEY_CONVERSION_METHOD = createTemplateMethod(
  [
    `(?:(?:convert|change|write|express) )?${AMOUNT} (?:to|into|in|as) ${TARGET}`,
    `how many ${TARGET} (?:(?:are )?(?:there )?in|make|=|are equal to) ${AMOUNT}`,
    String.raw`${AMOUNT}\s?(?:=|is)\s?(?:[_?]+|how many)\s?${TARGET}`,
  ],
  (captures, problem) => {
    if (captures.sign && captures.source) return null;
    const source = findDenomination(captures.sign ?? captures.source);
    const target = findDenomination(captures.target);
    if (!source || !target || source === target) return null;
    if (!source.currencies.some((sign) => target.currencies.includes(sign))) return null;
    const derivation = new Derivation(problem.learner);
    const quantity = { ...parseNumeral(captures.amount), unit: createUnit(source) };
    const result = addConversionSteps(derivation, quantity, createUnit(target));
    const word = getUnitWord(result, problem.learner.language);
    const answer = { ...createDecimalAnswer(derivation, problem, word), markup: null };
    return { derivation, topicIds: ['unit-conversion'], answer };
  },
);
