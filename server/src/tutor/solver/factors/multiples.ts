import { FACTOR_TEXT } from '../../locales/factors/factors';
import { createRational } from '../../math/builders';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';
import { createRange, formatNumbersTex, parseWholeNumber } from './primes';

const MAX_MULTIPLE_COUNT = 30;

export const MULTIPLES_METHOD = createTemplateMethod(
  [
    '(?:(?:list|write(?: down)?|name) )?(?:the )?(?:first {count} )?multiples of {number}',
    '(?:(?:list|write(?: down)?|name) )?(?:all )?(?:the )?multiples of {number} (?:that are )?(?:less than|below|under) {bound}',
    `(?:list )?(?:all )?(?:the )?multiples less than {bound} {number}`,
    `(?:(?:list|write(?: down)?|name) )?(?:the )?first {count} multiples {number}`,
    '(?:escribe los )?(?:primeros {count} )?multiplos de {number}',
    '(?:写出)?{number}的前{count}个倍数',
    '{number} के पहले {count} गुणज(?: लिखिए)?',
  ],
  (captures, { learner }) => {
    const number = parseWholeNumber(captures.number);
    const count = captures.bound
      ? Math.floor((parseWholeNumber(captures.bound) - 1) / number)
      : parseWholeNumber(captures.count ?? '10');
    if (count < 1 || count > MAX_MULTIPLE_COUNT) return null;
    const multiples = createRange(1, count).map((index) => index * number);
    const derivation = new Derivation(learner);
    derivation.addStep({
      claim: multiples.every(
        (multiple, index) => multiple - (multiples[index - 1] ?? 0) === number,
      ),
      markup: formatNumbersTex(multiples),
      text: FACTOR_TEXT.listMultiples,
      parameters: { number, list: multiples.join(', ') },
    });
    const answer = createListAnswer(multiples.map(createRational), learner.language);
    return { derivation, topicIds: ['factors-and-primes'], answer };
  },
);
