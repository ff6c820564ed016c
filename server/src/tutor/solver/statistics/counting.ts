import { COMBINATION_TEXT } from '../../locales/statistics/combinations';
import { createPower, createProduct, createQuotient, createRational } from '../../math/builders';
import { Derivation, type LineStep } from '../core/derivation';
import type { MethodResult, TextMethod } from '../core/method';
import { createTemplateMethod } from '../core/template';
import { parseWholeNumber } from '../factors/primes';
import { createFactorial, evaluateFactorials } from './combinatorics';

const MAX_ARRANGED_COUNT = 20;
const MAX_ELEMENT_COUNT = 100;

const WAYS =
  '(?:(?:in )?how many|(?:the )?number of|(?:the )?distinct number of) (?:(?:different|distinct|distinguishable|unique|possible) )?';
const WORD = '(?:the word )?["“]?(?<word>[a-z]{2,20})["”]?';
const ITEMS = String.raw`(?:the )?(?<items>\d+) (?:(?:different|distinct) )?(?:people|persons|students|children|friends|actors|runners|players|books|objects|items|things|pictures|paintings|cars)`;
const IN_ORDER = '(?: (?:in a (?:row|line)|on a shelf))?';

function createCountResult(derivation: Derivation, step: LineStep): MethodResult {
  derivation.addStep({ ...step, relation: 'start' });
  evaluateFactorials(derivation);
  return { derivation, topicIds: ['combinations'] };
}

const LETTERS_METHOD = createTemplateMethod(
  [
    `${WAYS}(?:arrangements|permutations) (?:are there |can be made )?(?:of|from|using) (?:all )?the letters (?:of|in) ${WORD}(?: are there)?`,
    `${WAYS}(?:arrangements|permutations) the letters (?:of|in) ${WORD}`,
    `${WAYS}ways (?:can|could) the letters (?:of|in) ${WORD} be (?:re)?arranged`,
    `${WAYS}ways (?:are there )?(?:to|can (?:you|we)) (?:re)?arrange the letters (?:of|in) ${WORD}`,
    'de cuantas (?:formas|maneras) se pueden ordenar las letras de (?:la palabra )?(?<word>[a-zñ]{2,20})',
    '单词\\s?(?<word>[a-z]{2,20})\\s?的字母(?:共)?有多少种(?:不同的)?排列',
    '(?:शब्द )?(?<word>[a-z]{2,20}) (?:शब्द )?के अक्षरों को कितने (?:प्रकार|तरीकों) से व्यवस्थित (?:किया जा सकता है|कर सकते हैं)',
  ],
  ({ word = '' }, { learner }) => {
    if (/^(?:alphabet|word|name|it)$/.test(word)) return null;
    const letters = [...word.toUpperCase()];
    const repeats = [...new Set(letters)]
      .map((letter) => ({ letter, count: letters.filter((other) => other === letter).length }))
      .filter(({ count }) => count > 1);
    const total = createFactorial(letters.length);
    const divisor = createProduct(
      repeats.map(({ count }) => createFactorial(count)),
      'cross',
    );
    return createCountResult(new Derivation(learner), {
      line: repeats.length > 0 ? createQuotient(total, divisor) : total,
      text:
        repeats.length > 0 ? COMBINATION_TEXT.arrangeRepeatedItems : COMBINATION_TEXT.arrangeItems,
      parameters: {
        itemCount: letters.length,
        repeats: repeats.map(({ letter, count }) => `${count} ${letter}`).join(', '),
      },
    });
  },
);

const ROW_METHOD = createTemplateMethod(
  [
    `${WAYS}ways can ${ITEMS} (?:be (?:arranged|ordered|lined up|seated(?= in))|line up|stand(?= in)|sit(?= in))${IN_ORDER}`,
    `${WAYS}ways (?:are there )?(?:to|can (?:you|we)) (?:arrange|order|line up) ${ITEMS}${IN_ORDER}`,
    String.raw`de cuantas (?:formas|maneras) se pueden ordenar (?<items>\d+) (?:personas|libros|objetos)(?: en (?:una )?fila)?`,
    String.raw`(?<items>\d+)个人排成[1一]排(?: )?(?:共)?有多少种排法`,
    String.raw`(?<items>\d+) (?:लोगों|किताबों|वस्तुओं) को (?:एक पंक्ति में )?कितने (?:प्रकार|तरीकों) से व्यवस्थित (?:किया जा सकता है|कर सकते हैं)`,
  ],
  ({ items }, { learner }) => {
    const itemCount = parseWholeNumber(items);
    if (itemCount < 2 || itemCount > MAX_ARRANGED_COUNT) return null;
    return createCountResult(new Derivation(learner), {
      line: createFactorial(itemCount),
      text: COMBINATION_TEXT.arrangeItems,
      parameters: { itemCount },
    });
  },
);

const SET = String.raw`(?:(?:the|each|a|given) )*(?:set )?(?:\{(?<elements>[\w,;\s-]+)\}|(?:with|containing|of) (?<items>\d+) (?:distinct )?elements)`;

const SUBSETS_METHOD = createTemplateMethod(
  [
    `number of subsets (?:of|in) ${SET}`,
    `how many subsets does ${SET} have`,
    String.raw`cuantos subconjuntos tiene (?:el conjunto )?\{(?<elements>[\w,;\s-]+)\}`,
    String.raw`(?:集合)?\{(?<elements>[\w,;\s-]+)\}(?:有多少个子集|的子集个数)`,
    String.raw`(?:समुच्चय )?\{(?<elements>[\w,;\s-]+)\} के उपसमुच्चयों की संख्या`,
  ],
  ({ elements, items }, { learner }) => {
    const itemCount = elements
      ? new Set(elements.trim().split(/\s*[,;]\s*/)).size
      : parseWholeNumber(items);
    if (itemCount > MAX_ELEMENT_COUNT || /\w \w|\d{4}/.test(elements ?? '')) return null;
    const line = createPower(createRational(2), createRational(itemCount));
    return createCountResult(new Derivation(learner), {
      line,
      text: COMBINATION_TEXT.countSubsets,
      parameters: { itemCount },
    });
  },
);

export const COUNTING_METHODS: TextMethod[] = [LETTERS_METHOD, ROW_METHOD, SUBSETS_METHOD];
