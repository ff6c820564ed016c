import { MIXED_NUMBER_TEXT } from '../../locales/arithmetic/mixed-numbers';
import type { RuleText } from '../../locales/rule-text';
import {
  createEquation,
  createFraction,
  createMixedNumber,
  createRational,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { getGcd, getLcm, isNegative } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { createFact, createOperation } from '../core/facts';
import { LOWEST_TERMS, OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { LineMethod } from '../core/method';
import { readNumeral, type Numeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import { removeSign } from './signs';
import { addFactStep, addResultStep } from './steps';

const BY_PARTS = createInstruction(
  `vertical format, vertically, without converting to improper fractions, the whole numbers and fractions separately,
   borrowing, regrouping, por separado, 整数部分和分数部分分别, अलग-अलग`,
);

/** A whole number and a count of parts, which may exceed one whole. */
interface Parts {
  whole: bigint;
  numerator: bigint;
}

function writeParts({ whole, numerator }: Parts, denominator: bigint): Expression {
  if (numerator === 0n) return createRational(whole);
  return whole === 0n
    ? createFraction(numerator, denominator)
    : { kind: 'mixedNumber', whole, numerator, denominator };
}

function addPartSteps(
  derivation: Derivation,
  operator: '+' | '−',
  numerals: [Numeral, Numeral],
): void {
  const denominator = getLcm(numerals[0].denominator, numerals[1].denominator);
  const splitParts = ({ value }: Numeral): Parts => ({
    whole: value.floor().n,
    numerator: value.mod(1).mul(denominator).n,
  });
  let first = splitParts(numerals[0]);
  const second = splitParts(numerals[1]);
  const addLine = (parts: Parts[], text: RuleText): void => {
    const line = createOperation(
      operator,
      parts.map((part) => writeParts(part, denominator)),
    );
    derivation.addStep({ line, text, parameters: { denominator, result: line } });
  };
  if (
    numerals.some((numeral) => numeral.form !== 'integer' && numeral.denominator !== denominator)
  ) {
    addLine([first, second], MIXED_NUMBER_TEXT.renameFractions);
  }
  if (operator === '−' && first.numerator < second.numerator) {
    first = { whole: first.whole - 1n, numerator: first.numerator + denominator };
    addLine([first, second], MIXED_NUMBER_TEXT.borrowWhole);
  }

  const sign = operator === '+' ? 1n : -1n;
  const total = {
    whole: first.whole + sign * second.whole,
    numerator: first.numerator + sign * second.numerator,
  };
  const fractions = [first, second].map(({ numerator }) => createFraction(numerator, denominator));
  const facts: [Relation, RuleText][] = [
    [
      createEquation(
        createOperation(operator, fractions),
        createFraction(total.numerator, denominator),
      ),
      MIXED_NUMBER_TEXT.combineFractions,
    ],
    [
      createFact(operator, [first.whole, second.whole], total.whole),
      MIXED_NUMBER_TEXT.combineWholes,
    ],
  ];
  for (const [fact, text] of facts) addFactStep(derivation, fact, { text });
  addLine([total], MIXED_NUMBER_TEXT.joinParts);
  const rest = total.numerator % denominator;
  if (rest < total.numerator)
    addLine([{ whole: total.whole + 1n, numerator: rest }], MIXED_NUMBER_TEXT.carryWhole);
  if (rest === 0n || getGcd(rest, denominator) === 1n) return;
  const result = createMixedNumber(numerals[0].value.add(numerals[1].value.mul(sign)));
  addResultStep(derivation, result, { text: MIXED_NUMBER_TEXT.reduceFraction });
}

/** Adds or subtracts the wholes and the fractions of two mixed numbers separately, on request. */
export const MIXED_NUMBER_PARTS_METHOD: LineMethod = {
  instructions: [
    BY_PARTS,
    LOWEST_TERMS,
    ...OPERATION_INSTRUCTIONS,
    createInstruction('mixed numbers, mixed fractions, as a mixed number, as a mixed fraction'),
  ],
  solveLine({ line, learner, hasInstruction }) {
    if (!hasInstruction(BY_PARTS) || line.kind !== 'sum' || line.terms.length !== 2) return null;
    const [first, second] = line.terms.map((term, index) =>
      readNumeral(index === 0 ? term : removeSign(term)),
    );
    const operator = line.terms[1]?.kind === 'negation' ? '−' : '+';
    if (
      !first ||
      !second ||
      ![first.form, second.form].includes('mixed') ||
      [first.form, second.form].includes('decimal')
    )
      return null;
    if (
      isNegative(first.value) ||
      isNegative(second.value) ||
      (operator === '−' && first.value.lt(second.value))
    )
      return null;
    // No step here splits an improper fraction into its whole and its parts.
    if ([first, second].some(({ form, value }) => form === 'fraction' && value.gte(1))) return null;
    const derivation = new Derivation(learner, line);
    addPartSteps(derivation, operator, [first, second]);
    return { derivation, topicIds: ['mixed-numbers'] };
  },
};
