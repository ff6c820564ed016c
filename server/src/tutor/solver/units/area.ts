import { withPlainWording } from '../arithmetic/plain-wording';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { Area, LineMethod } from '../core/method';
import { QUANTITY_COMPARISON_METHOD, QUANTITY_ORDER_METHOD } from './compare-quantities';
import { MONEY_CONVERSION_METHOD } from './convert-money';
import { convertUnits } from './convert-units';
import { LONE_METRIC_MEASURE, solveMixedMeasures } from './mixed-measures';
import {
  combineQuantities,
  CONVERTED_PART_METHOD,
  findMissingMeasure,
  SEVERAL_CONVERSIONS_METHOD,
} from './quantity-operations';

const PRACTICE_PAIRS = [
  ['km', 'm'],
  ['m', 'cm'],
  ['kg', 'g'],
  ['L', 'mL'],
  ['h', 'min'],
  ['cm', 'mm'],
] as const;

/** "2 m + 35 cm" also parses as algebra. A unit of several letters after a space decides it. */
const SPACED_UNIT_METHOD: LineMethod = {
  instructions: OPERATION_INSTRUCTIONS,
  solveLine(problem) {
    const hasUnit = /\d [a-z]{2}/i.test(problem.text) || LONE_METRIC_MEASURE.test(problem.text);
    const result = hasUnit
      ? (solveMixedMeasures(problem) ?? convertUnits(problem) ?? combineQuantities(problem))
      : null;
    return result && { ...result, problemMarkup: null };
  },
};

export const UNITS_AREA: Area = {
  lineMethods: [SPACED_UNIT_METHOD],
  textMethods: [
    solveMixedMeasures,
    ...withPlainWording([convertUnits]),
    QUANTITY_COMPARISON_METHOD,
    QUANTITY_ORDER_METHOD,
    combineQuantities,
    findMissingMeasure,
    CONVERTED_PART_METHOD,
    SEVERAL_CONVERSIONS_METHOD,
    MONEY_CONVERSION_METHOD,
  ],
  generators: {
    'unit-conversion'(random, { language }) {
      const [source, target] = random.pickItem(PRACTICE_PAIRS);
      const amount = `${random.pickInteger(2, 12)} ${source}`;
      return {
        en: `Convert ${amount} to ${target}`,
        es: `Convierte ${amount} a ${target}`,
        zh: `把 ${amount} 换算成 ${target}`,
        hi: `${amount} को ${target} में बदलिए`,
      }[language];
    },
  },
};
