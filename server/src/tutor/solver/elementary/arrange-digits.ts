import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { createRational } from '../../math/builders';
import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';

const MAX_DIGIT_COUNT = 9;
const EXTREME = '(?:(?<greatest>greatest|largest|biggest)|smallest|least)(?: possible)?';
const FROM_DIGITS =
  '(?:(?:that )?(?:you can|can be) (?:make|made|form|formed) )?(?:using|with|from) (?:all |each of )?(?:the )?(?:digits )?';
const ONCE =
  '(?: (?:without (?:repetition|repeating (?:any|a) digit)|(?:only |exactly )?once(?: each)?))?';

/** "Write the smallest number using the digits 4, 0, 7" uses each digit once, and has no leading 0. */
export const ARRANGE_DIGITS_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:write|form|make) )?(?:the )?${EXTREME} (?:(?<count>\d)[-\s]digit )?number ${FROM_DIGITS}(?<list>\d(?: (?:and )?\d)+)${ONCE}`,
  ],
  ({ greatest, count, list = '' }, { learner }) => {
    const ascending = (list.match(/\d/g) ?? []).toSorted();
    const leadingIndex = ascending.findIndex((digit) => digit !== '0');
    const digitCount = Number(count ?? ascending.length);
    if (leadingIndex < 0 || digitCount !== ascending.length || digitCount > MAX_DIGIT_COUNT)
      return null;
    const digits = greatest
      ? ascending.toReversed()
      : [ascending[leadingIndex], ...ascending.toSpliced(leadingIndex, 1)];
    const result = createRational(Number(digits.join('')));
    const derivation = new Derivation(learner);
    derivation.addStep({
      line: result,
      relation: 'start',
      text: greatest ? PLACE_TEXT.arrangeGreatest : PLACE_TEXT.arrangeSmallest,
      parameters: { result },
    });
    return { derivation, topicIds: ['place-value'] };
  },
);
