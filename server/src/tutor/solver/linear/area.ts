import type { Area } from '../core/method';
import { formatSigned, type Random } from '../core/random';
import { supportNumberForms } from '../equations/number-forms';
import { LINEAR_EQUATION_METHOD } from './solve-linear-equation';

function generateLinearEquation(random: Random): string {
  const [solution, constant] = [random.pickNonZero(9), random.pickNonZero(9)];
  const [coefficient, smallerCoefficient] = [random.pickInteger(4, 9), random.pickInteger(2, 3)];
  const leftValue = coefficient * solution + constant;
  const rightConstant = leftValue - smallerCoefficient * solution;
  return random.pickItem([
    `${coefficient}x ${formatSigned(constant)} = ${leftValue}`,
    `${coefficient}(x ${formatSigned(constant)}) = ${coefficient * (solution + constant)}`,
    `${coefficient}x ${formatSigned(constant)} = ${smallerCoefficient}x${rightConstant ? ` ${formatSigned(rightConstant)}` : ''}`,
    `x/${smallerCoefficient} ${formatSigned(constant)} = ${solution + constant}`,
  ]);
}

export const LINEAR_AREA: Area = supportNumberForms({
  lineMethods: [LINEAR_EQUATION_METHOD],
  textMethods: [],
  generators: {
    'linear-equations': generateLinearEquation,
    'missing-numbers'(random) {
      const known = random.pickInteger(1, 9);
      return `${known} + □ = ${known + random.pickInteger(1, 9)}`;
    },
    proportions(random) {
      const numerator = random.pickInteger(1, 7);
      const denominator = numerator + random.pickInteger(1, 5);
      return `${numerator}/${denominator} = x/${denominator * random.pickInteger(2, 9)}`;
    },
  },
});
