import type { Area } from '../core/method';
import { FRACTION_CLASSIFICATION_METHODS } from './classify-fraction';
import { NUMBER_FORM_METHOD } from './convert-form';
import { EQUIVALENT_FRACTION_METHODS } from './equivalent-fractions';
import { FRACTION_MEANING_METHOD } from './fraction-meanings';
import { LOWEST_TERMS_TEST_METHOD } from './lowest-terms-test';
import {
  DECIMAL_ARITHMETIC_METHOD,
  ROOT_APPROXIMATION_METHOD,
  UNREDUCED_FRACTION_METHOD,
} from './named-conversions';
import { classifyNumbers } from './number-sets';
import { PERCENT_FORM_METHOD } from './percent-forms';
import { evaluateRepeatingOperands, REPEATING_DECIMAL_METHOD } from './repeating-decimal';
import { rewriteStatedNumber, SCIENTIFIC_NOTATION_METHOD } from './scientific-notation';
import { convertToSeveralForms, PERCENT_BLANK_METHOD } from './several-forms';

export const NUMBER_FORMS_AREA: Area = {
  lineMethods: [
    LOWEST_TERMS_TEST_METHOD,
    SCIENTIFIC_NOTATION_METHOD,
    PERCENT_FORM_METHOD,
    NUMBER_FORM_METHOD,
    UNREDUCED_FRACTION_METHOD,
    DECIMAL_ARITHMETIC_METHOD,
  ],
  textMethods: [
    rewriteStatedNumber,
    REPEATING_DECIMAL_METHOD,
    evaluateRepeatingOperands,
    ...EQUIVALENT_FRACTION_METHODS,
    ...FRACTION_CLASSIFICATION_METHODS,
    FRACTION_MEANING_METHOD,
    classifyNumbers,
    convertToSeveralForms,
    PERCENT_BLANK_METHOD,
    ROOT_APPROXIMATION_METHOD,
  ],
  generators: {
    'converting-numbers'(random, { language }) {
      const denominator = random.pickItem([4, 5, 10, 20, 25]);
      const fraction = `${random.pickInteger(1, denominator - 1)}/${denominator}`;
      return {
        en: `Write ${fraction} as a decimal`,
        es: `Escribe ${fraction} como decimal`,
        zh: `把 ${fraction} 化成小数`,
        hi: `${fraction} को दशमलव में बदलिए`,
      }[language];
    },
    'scientific-notation'(random, { language }) {
      const [digits, zeros] = [random.pickInteger(11, 99), '0'.repeat(random.pickInteger(3, 5))];
      const number = random.pickItem([`${digits}${zeros}`, `0.${zeros}${digits}`]);
      return {
        en: `Write ${number} in scientific notation`,
        es: `Escribe ${number} en notación científica`,
        zh: `用科学记数法表示 ${number}`,
        hi: `${number} को वैज्ञानिक संकेतन में लिखिए`,
      }[language];
    },
  },
};
