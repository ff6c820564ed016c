import { withPlainWording } from '../arithmetic/plain-wording';
import type { Area } from '../core/method';
import { DIVISIBILITY_METHODS } from './divisibility';
import { FACTORIZATION_METHODS } from './factorization';
import { DESCRIBED_GCF_LCM_METHOD, GCF_LCM_METHOD } from './gcf-lcm';
import { MULTIPLES_METHOD } from './multiples';
import { NUMBER_LIST_METHODS } from './number-lists';
import { PERFECT_POWER_METHODS } from './perfect-powers';
import { testPrimality } from './primality';
import { SELECT_NUMBERS_METHOD } from './select-numbers';

export const FACTORS_AREA: Area = {
  lineMethods: [],
  textMethods: withPlainWording([
    GCF_LCM_METHOD,
    DESCRIBED_GCF_LCM_METHOD,
    ...PERFECT_POWER_METHODS,
    ...FACTORIZATION_METHODS,
    testPrimality,
    MULTIPLES_METHOD,
    ...DIVISIBILITY_METHODS,
    ...NUMBER_LIST_METHODS,
    SELECT_NUMBERS_METHOD,
  ]),
  generators: {
    'factors-and-primes'(random, { language }) {
      const number = random.pickInteger(2, 5) * random.pickItem([3, 5, 7]);
      return {
        en: `List all the factors of ${number}`,
        es: `Escribe todos los divisores de ${number}`,
        zh: `写出${number}的所有因数`,
        hi: `${number} के सभी गुणनखंड लिखिए`,
      }[language];
    },
    'gcf-and-lcm'(random, { language }) {
      const [factor, multiplier] = [random.pickInteger(2, 8), random.pickInteger(2, 5)];
      const [first, second] = [factor * multiplier, factor * (multiplier + 1)];
      const isGcf = random.pickItem([true, false]);
      return {
        en: `Find the ${isGcf ? 'GCF' : 'LCM'} of ${first} and ${second}`,
        es: `Halla el ${isGcf ? 'máximo común divisor' : 'mínimo común múltiplo'} de ${first} y ${second}`,
        zh: `求${first}和${second}的${isGcf ? '最大公因数' : '最小公倍数'}`,
        hi: `${first} और ${second} का ${isGcf ? 'महत्तम समापवर्तक' : 'लघुत्तम समापवर्त्य'} ज्ञात कीजिए`,
      }[language];
    },
  },
};
