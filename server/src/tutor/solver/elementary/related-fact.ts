import { getExactValue } from '../../math/exact-value';
import { createTemplateMethod, parseCapture } from '../core/template';
import { evaluateForGrade } from './written-methods';

const ARITHMETIC = String.raw`[-\d(][-+*×÷/().\d\s]*?`;
const USE_FACT =
  '(?:use this (?:fact|answer|result) to (?:calculate|find|work out)|write(?: down)? the answers? to|find)';
const CALCULATION_NAME =
  '(?: (?:each|of|the|following|without calculating|without (?:using )?a calculator))*';

/** "Given 65 × 96 = 6240. Use this fact to calculate 0.65 × 0.96". The fact must be true. */
export const RELATED_FACT_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:multiply|divide) the [a-z\s]+\.\s)?(?:(?:it'?s|it is) )?(?:given )?(?:that )?(?<left>${ARITHMETIC})\s?=\s?(?<right>-?[\d.]*\d) ${USE_FACT}${CALCULATION_NAME} (?<calculation>${ARITHMETIC})`,
  ],
  ({ left, right, calculation }, problem) => {
    const [leftValue, rightValue] = [left, right].map((side) => getExactValue(parseCapture(side)));
    const isTrue = leftValue && rightValue?.equals(leftValue);
    return isTrue ? evaluateForGrade(parseCapture(calculation), problem) : null;
  },
);
