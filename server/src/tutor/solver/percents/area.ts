import { withPlainWording } from '../arithmetic/plain-wording';
import type { Area } from '../core/method';
import { solveInterest } from './interest';
import { PERCENT_METHODS } from './percent-methods';
import { PERCENT_PROPORTION_METHOD } from './percent-proportion';
import { solvePriceChange } from './price-changes';
import {
  MEAN_PROPORTIONAL_METHOD,
  PROPORTIONAL_METHOD,
  solveFractionChain,
  solveProportion,
} from './proportions';
import { findQuantityPart } from './quantity-parts';
import { RATIO_METHODS } from './ratio-methods';
import { UNIT_RATE_METHOD } from './unit-rate';

export const PERCENTS_AREA: Area = {
  lineMethods: [],
  textMethods: [
    ...withPlainWording([
      ...PERCENT_METHODS,
      PERCENT_PROPORTION_METHOD,
      solveProportion,
      solveFractionChain,
      PROPORTIONAL_METHOD,
      MEAN_PROPORTIONAL_METHOD,
      ...RATIO_METHODS,
    ]),
    UNIT_RATE_METHOD,
    findQuantityPart,
    solveInterest,
    solvePriceChange,
  ],
  generators: {
    percents(random, { language }) {
      const [points, whole] = [5 * random.pickInteger(1, 18), 20 * random.pickInteger(1, 12)];
      const part = (points * whole) / 100;
      const texts = {
        en: [`What is ${points}% of ${whole}?`, `${part} is ${points}% of what number?`],
        es: [`¿Cuánto es el ${points}% de ${whole}?`, `¿${part} es el ${points}% de qué número?`],
        zh: [`${whole}的${points}%是多少？`, `一个数的${points}%是${part}，求这个数。`],
        hi: [`${whole} का ${points}% कितना है?`, `किस संख्या का ${points}% ${part} है?`],
      };
      return random.pickItem(texts[language]);
    },
    'ratios-and-rates'(random, { language }) {
      const [size, count] = [random.pickInteger(2, 12), random.pickInteger(2, 9)];
      const rate = `$${size * count}`;
      return {
        en: `Find the unit price: ${rate} for ${count} kg`,
        es: `Halla el precio unitario: ${count} kg a ${rate}`,
        zh: `求单价：${size * count}元，${count}千克`,
        hi: `इकाई मूल्य ज्ञात कीजिए: ${count} kg के लिए ₹${size * count}`,
      }[language];
    },
  },
};
