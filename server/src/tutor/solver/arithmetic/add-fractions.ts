import { FRACTION_OPERATION_TEXT } from '../../locales/arithmetic/fraction-operations';
import {
  createFraction,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getGcd, getLcm } from '../../math/rational';
import type { Language } from '../../learner';
import type { NoteStep } from '../core/derivation';
import type { Numeral } from '../core/numeral';
import { embedSteps, type Rewrite, type RuleSteps } from '../core/rewrite';
import { createFractionBars } from './diagrams';
import { createReductionSteps } from './fractions';
import { copySign } from './signs';

/** The abbreviation of "least common multiple" in each language's textbooks. */
const LCM_NAMES: Record<Language, string> = { en: 'LCM', es: 'mcm', zh: 'lcm', hi: 'LCM' };

function scaleNumerator({ numerator, denominator }: Numeral, commonDenominator: bigint): bigint {
  return (numerator * commonDenominator) / denominator;
}

function createLcmNote(
  first: Numeral,
  second: Numeral,
  common: bigint,
  language: Language,
): NoteStep {
  return {
    text: FRACTION_OPERATION_TEXT.findCommonDenominator,
    parameters: { first: first.denominator, second: second.denominator, common },
    markup: `\\operatorname{${LCM_NAMES[language]}}(${first.denominator}, ${second.denominator}) = \\highlight{${common}}`,
    claim: isLeastCommonMultiple(common, first.denominator, second.denominator),
  };
}

/** A common multiple is the least one exactly when its two cofactors are coprime. */
function isLeastCommonMultiple(common: bigint, first: bigint, second: bigint): boolean {
  return (
    common % first === 0n &&
    common % second === 0n &&
    getGcd(common / first, common / second) === 1n
  );
}

function createRenamingSteps(numerals: Numeral[], common: bigint): Rewrite[] {
  const multipliers: Expression[] = [];
  const multipliedTerms = numerals.map(({ node, numerator, denominator }) => {
    if (denominator === common) return node;
    const multiplier = createRational(common / denominator);
    multipliers.push(multiplier);
    const multiplyPart = (part: bigint): Expression =>
      createProduct([createRational(part), multiplier], 'cross');
    return copySign(node, createQuotient(multiplyPart(numerator), multiplyPart(denominator)));
  });
  const renamedFractions = numerals.map((numeral) =>
    createFraction(scaleNumerator(numeral, common), common),
  );
  const renamedSum = createSum(
    numerals.map(({ node }, index) => copySign(node, renamedFractions[index] ?? node)),
  );
  const diagram = createFractionBars(
    ...numerals.map((numeral): [bigint, bigint] => [scaleNumerator(numeral, common), common]),
  );
  const hasInteger = numerals.some(({ form }) => form === 'integer');
  return [
    {
      result: createSum(multipliedTerms),
      changedNodes: multipliers,
      text: hasInteger
        ? FRACTION_OPERATION_TEXT.renameWholeNumber
        : FRACTION_OPERATION_TEXT.renameFractions,
      parameters: { common },
      diagram,
    },
    {
      result: renamedSum,
      changedNodes: renamedFractions.filter(
        (_fraction, index) => numerals[index]?.denominator !== common,
      ),
      text: FRACTION_OPERATION_TEXT.multiplyParts,
      parameters: { common, result: renamedSum },
      diagram,
    },
  ];
}

/** Adds two signed numerals, of which at least one is a fraction and neither is a decimal. */
export function addFractions(first: Numeral, second: Numeral, language: Language): RuleSteps {
  const common = getLcm(first.denominator, second.denominator);
  const steps: RuleSteps = [];
  if (first.denominator !== second.denominator) {
    if (first.denominator > 1n && second.denominator > 1n) {
      steps.push(createLcmNote(first, second, common, language));
    }
    steps.push(...createRenamingSteps([first, second], common));
  }

  const numerators = createSum(
    [first, second].map((numeral) =>
      copySign(numeral.node, createRational(scaleNumerator(numeral, common))),
    ),
  );
  const total = first.value.add(second.value).mul(common);
  const applyTotalSign = (magnitude: Expression): Expression =>
    total.lt(0) ? createNegation(magnitude) : magnitude;
  const result = applyTotalSign(createFraction(total.n, common));
  return [
    ...steps,
    {
      result: createQuotient(numerators, createRational(common)),
      changedNodes: [numerators],
      text: FRACTION_OPERATION_TEXT.joinNumerators,
      parameters: { common },
      topicId: 'adding-fractions',
    },
    {
      result,
      text: FRACTION_OPERATION_TEXT.computeNumerator,
      parameters: { numerators, total, result },
      diagram: total.gt(0) ? createFractionBars([total.n, common]) : undefined,
    },
    ...embedSteps(createReductionSteps(total.n, common), applyTotalSign),
  ];
}
