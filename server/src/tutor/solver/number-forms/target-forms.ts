import type { Instruction, LineProblem } from '../core/method';
import { createInstruction } from '../core/phrases';

const PREPOSITIONS = ['as', 'to', 'into', 'in'];
const COUNT_NOUN = /(?:decimal|fraction|number|numeral|percent|percentage|cent)(?=$| or )/g;
const ADJECTIVES = ['', 'equivalent ', 'corresponding '];

function addArticle(words: string): string {
  return `${/^[aeiou]/.test(words) ? 'an' : 'a'} ${words}`;
}

/**
 * Creates the instruction "as (an equivalent) name" for each of the comma-separated `names`, with every
 * preposition, and adds `otherPhrases`.
 */
function createTarget(names: string, otherPhrases: string): Instruction {
  const phrases = names.split(',').flatMap((paddedName) => {
    const name = paddedName.trim();
    const descriptions = ADJECTIVES.map((adjective) => `${adjective}${name}`).flatMap((words) => [
      words,
      addArticle(words),
      words.replace(COUNT_NOUN, '$&s'),
    ]);
    return [
      ...PREPOSITIONS.flatMap((preposition) =>
        descriptions.map((words) => `${preposition} ${words}`),
      ),
      ...['equal', 'equivalent'].map((relation) => `what ${name} is ${relation} to`),
      `write ${addArticle(name)} for the answer`,
    ];
  });
  return createInstruction([...phrases, otherPhrases].join());
}

export const TO_DECIMAL = createTarget(
  `decimal, decimal number, decimal fraction, decimal form, decimal notation, decimal equivalent,
   terminating decimal, repeating decimal, recurring decimal, terminating or repeating decimal,
   either terminating or repeating decimal`,
  `decimal equivalent, decimal notation, decimal expansion, decimal form, decimal representation, until the repeating pattern is determined,
   until the repeating pattern can be determined, using the recurring decimal notation, a decimal,
   en decimal, como decimal, en forma decimal, a número decimal, 化成小数, 化为小数, 写成小数, दशमलव में, दशमलव रूप में`,
);

export const TO_FRACTION = createTarget(
  `fraction, improper fraction, proper fraction, simple fraction, simplified fraction, reduced fraction,
   common fraction, vulgar fraction, top-heavy fraction, fraction form, fractional form, fraction notation,
   common fraction notation, rational number`,
  `as a fraction greater than 1, as a ratio, as the ratio of 2 integers, as a ratio of 2 integers, fraction notation, fractional notation, fractional form,
   simplified fractional form, in the form p/q, in the form a/b, a fracción, en fracción, como fracción, a fracción impropia,
   como fracción impropia, 化成分数, 化为分数, 写成分数, 化成假分数, भिन्न में, भिन्न के रूप में, विषम भिन्न में`,
);

export const TO_MIXED_NUMBER = createTarget(
  `mixed number, mixed fraction, mixed numeral, mixed expression, mixed number fraction,
   fraction or mixed number, proper fraction or mixed number, common fraction or mixed number,
   whole or mixed number, mixed or whole number, whole number or mixed number, mixed number or whole number`,
  `write the remainder as a fraction, express the remainder as a fraction, giving the remainder as a fraction,
   write remainders as fractions, a número mixto, como número mixto, en número mixto, 化成带分数, 化为带分数,
   मिश्रित भिन्न में, मिश्र भिन्न में`,
);

export const TO_PERCENT = createTarget(
  'percent, percentage, per cent, percent form, percent notation',
  `percent notation, percent equivalent, percentage equivalent, a porcentaje, en porcentaje, como porcentaje, 化成百分数, 化为百分数, 写成百分数, प्रतिशत में,
   प्रतिशत के रूप में`,
);

export const TO_DECIMAL_PERCENT = createTarget(
  'decimal percent, decimal percentage, percent in decimal form, percentage in decimal form',
  'in decimal percent form',
);

export const TO_FRACTION_PERCENT = createTarget(
  ['fraction', 'fractional', 'mixed number', 'mixed-number', 'mixed fraction']
    .flatMap((form) =>
      ['percent', 'percentage'].flatMap((noun) => [`${form} ${noun}`, `${noun} in ${form} form`]),
    )
    .join(),
  'in fractional percent form',
);

/** Phrases match across an article, but "to a decimal the percent 12%" names no form of a percent. */
const PERCENT_FORM =
  /\b(?:decimal|fraction|fractional|number) percent|percent\w* in [a-z -]+ form/i;

export function asksForPercentForm({ sourceText, hasInstruction }: LineProblem): boolean {
  return (
    [TO_DECIMAL_PERCENT, TO_FRACTION_PERCENT].some(hasInstruction) && PERCENT_FORM.test(sourceText)
  );
}
