import { getGradeLevel } from '../../learner';
import { DISTRIBUTIVE_METHOD } from '../arithmetic/distributive-law';
import { MIXED_NUMBER_PARTS_METHOD } from '../arithmetic/mixed-number-parts';
import { withPlainWording } from '../arithmetic/plain-wording';
import type { Area } from '../core/method';
import { ARRANGE_DIGITS_METHOD } from './arrange-digits';
import { evaluateColonDivision } from './colon-division';
import { compareNumbers } from './comparison-methods';
import { COMPARISON_SENTENCE_METHODS } from './comparison-sentences';
import { NEIGHBOUR_METHOD } from './counting';
import { estimateOperation } from './estimation';
import { MISSING_FACTOR_METHOD } from './fraction-parts';
import { INVERSE_METHOD } from './inverses';
import { MENTAL_ADDITION_METHOD } from './mental-addition';
import { MISSING_NUMBER_EQUATION_METHOD, MISSING_NUMBER_METHOD } from './missing-number';
import { evaluateCountedAmounts, evaluateMoney } from './money';
import { NAMED_OPERATION_METHODS } from './named-operations';
import { DIGITS_METHOD } from './number-digits';
import { NUMBER_LINE_METHODS } from './number-line';
import { NUMBER_NAME_METHODS } from './number-names';
import { EXTREME_METHOD, orderNumbers } from './ordering';
import { PATTERN_METHODS } from './patterns';
import { solveWithPlaceCounts } from './place-counts';
import { getPlaceName } from './place-value';
import { PLACE_VALUE_METHODS } from './place-value-methods';
import { RELATED_FACT_METHOD } from './related-fact';
import { MISSING_DIVISION_PART_METHOD, REMAINDER_METHOD } from './remainders';
import { NAMED_ROOT_BY_DIVISION_METHOD, ROOT_BY_DIVISION_METHOD } from './root-by-division';
import { ROUND_TO_MULTIPLE_METHOD } from './round-to-multiple';
import { ROUND_LINE_METHOD, roundByText, roundToEachPlace } from './rounding';
import { roundCalculationToDigits } from './significant-digits';
import { COMPARISON_QUESTION_METHOD, TRUE_STATEMENT_METHOD, TRUTH_METHOD } from './truth-methods';
import { WORD_FORM_METHODS } from './word-forms';
import { evaluateByNamedMethod, WRITTEN_METHOD } from './written-methods';

export const ELEMENTARY_AREA: Area = {
  lineMethods: [
    MIXED_NUMBER_PARTS_METHOD,
    MENTAL_ADDITION_METHOD,
    DISTRIBUTIVE_METHOD,
    ROOT_BY_DIVISION_METHOD,
    WRITTEN_METHOD,
    MISSING_NUMBER_METHOD,
    MISSING_NUMBER_EQUATION_METHOD,
    TRUTH_METHOD,
    ROUND_LINE_METHOD,
  ],
  textMethods: [
    ...withPlainWording([
      roundToEachPlace,
      roundByText,
      roundCalculationToDigits,
      ROUND_TO_MULTIPLE_METHOD,
      compareNumbers,
      orderNumbers,
      EXTREME_METHOD,
      ...PLACE_VALUE_METHODS,
      INVERSE_METHOD,
      ...NAMED_OPERATION_METHODS,
      NAMED_ROOT_BY_DIVISION_METHOD,
      ...PATTERN_METHODS,
      REMAINDER_METHOD,
      MISSING_DIVISION_PART_METHOD,
      solveWithPlaceCounts,
      ARRANGE_DIGITS_METHOD,
    ]),
    RELATED_FACT_METHOD,
    NEIGHBOUR_METHOD,
    TRUE_STATEMENT_METHOD,
    COMPARISON_QUESTION_METHOD,
    ...NUMBER_NAME_METHODS,
    DIGITS_METHOD,
    evaluateMoney,
    evaluateCountedAmounts,
    MISSING_FACTOR_METHOD,
    estimateOperation,
    ...NUMBER_LINE_METHODS,
    ...WORD_FORM_METHODS,
    ...withPlainWording(COMPARISON_SENTENCE_METHODS),
    evaluateByNamedMethod,
    evaluateColonDivision,
  ],
  generators: {
    counting(random, { language }) {
      const number = random.pickInteger(1, 19);
      return {
        en: `What number comes after ${number}?`,
        es: `¿Qué número va después del ${number}?`,
        zh: `${number}后面的数是几？`,
        hi: `${number} के बाद कौन सी संख्या आती है?`,
      }[language];
    },
    'comparing-numbers'(random, { language, grade }) {
      const max = [10, 99][getGradeLevel(grade)] ?? 999;
      const first = random.pickInteger(1, max);
      const second = ((first + random.pickInteger(0, max - 2)) % max) + 1;
      return {
        en: `Which is greater, ${first} or ${second}?`,
        es: `¿Cuál es mayor, ${first} o ${second}?`,
        zh: `${first}和${second}哪个大？`,
        hi: `${first} और ${second} में कौन सी संख्या बड़ी है?`,
      }[language];
    },
    'place-value'(random, { language, grade }) {
      const digits = [random.pickInteger(1, 3), random.pickInteger(7, 9), random.pickInteger(4, 6)];
      const shownDigits = getGradeLevel(grade) <= 1 ? digits.slice(0, 2) : digits;
      const [number, digit] = [shownDigits.join(''), random.pickItem(shownDigits)];
      return {
        en: `What is the value of the ${digit} in ${number}?`,
        es: `¿Cuál es el valor posicional del ${digit} en ${number}?`,
        zh: `${number}中的${digit}表示多少？`,
        hi: `${number} में ${digit} का स्थानीय मान क्या है?`,
      }[language];
    },
    rounding(random, { language }) {
      const number = random.pickInteger(11, 98) * 10 + random.pickInteger(1, 9);
      const place = getPlaceName(random.pickInteger(1, 2))[language].replace(/s$/, '');
      return {
        en: `Round ${number} to the nearest ${place}`,
        es: `Redondea ${number} a la ${place} más cercana`,
        zh: `把${number}四舍五入到${place}`,
        hi: `${number} को निकटतम ${place} तक पूर्णांकित कीजिए`,
      }[language];
    },
  },
};
