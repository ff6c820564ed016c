import { getGradeLevel, type Learner } from '../../learner';
import { getGcd } from '../../math/rational';
import type { Area } from '../core/method';
import type { Random } from '../core/random';

const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12];

/** Returns a proper fraction in lowest terms. */
function pickFraction(random: Random): string {
  const denominator = random.pickItem(DENOMINATORS);
  const numerators = Array.from({ length: denominator - 1 }, (_item, index) => index + 1);
  const numerator = random.pickItem(
    numerators.filter((value) => getGcd(BigInt(value), BigInt(denominator)) === 1n),
  );
  return `${numerator}/${denominator}`;
}

function pickAddend(random: Random, { grade }: Learner): number {
  const level = getGradeLevel(grade);
  if (level <= 1) return random.pickInteger(1, level === 0 ? 5 : 10);
  return level === 2 ? random.pickInteger(11, 99) : random.pickInteger(101, 499);
}

function pickFactor(random: Random, { grade }: Learner): number {
  return getGradeLevel(grade) <= 3 ? random.pickInteger(2, 10) : random.pickInteger(12, 99);
}

export const ARITHMETIC_GENERATORS: Area['generators'] = {
  addition: (random, learner) => `${pickAddend(random, learner)} + ${pickAddend(random, learner)}`,
  subtraction(random, learner) {
    const subtrahend = pickAddend(random, learner);
    return `${subtrahend + pickAddend(random, learner)} − ${subtrahend}`;
  },
  multiplication: (random, learner) =>
    `${pickFactor(random, learner)} × ${random.pickInteger(2, 9)}`,
  division(random, learner) {
    const divisor = random.pickInteger(2, 9);
    return `${divisor * pickFactor(random, learner)} ÷ ${divisor}`;
  },
  'order-of-operations'(random) {
    const [a, b, c] = [
      random.pickInteger(2, 9),
      random.pickInteger(2, 9),
      random.pickInteger(2, 6),
    ];
    return random.pickItem([
      `${a} + ${b} × ${c}`,
      `(${a} + ${b}) × ${c}`,
      `${a * c} ÷ ${c} + ${b}²`,
    ]);
  },
  'negative-numbers': (random) =>
    `−${random.pickInteger(2, 12)} ${random.pickItem(['+', '−', '×'])} (−${random.pickInteger(2, 12)})`,
  exponents: (random) => `${random.pickInteger(2, 6)}^${random.pickInteger(2, 4)}`,
  roots: (random) => `√${random.pickInteger(2, 15) ** 2}`,
  'simplifying-fractions'(random, { language }) {
    const factor = random.pickInteger(2, 6);
    const fraction = pickFraction(random).replace(/\d+/g, (part) => String(Number(part) * factor));
    return {
      en: `Simplify ${fraction}`,
      es: `Simplifica ${fraction}`,
      zh: `化简 ${fraction}`,
      hi: `सरल कीजिए: ${fraction}`,
    }[language];
  },
  'adding-fractions': (random) => `${pickFraction(random)} + ${pickFraction(random)}`,
  'multiplying-fractions': (random) => `${pickFraction(random)} × ${pickFraction(random)}`,
  'dividing-fractions': (random) => `${pickFraction(random)} ÷ ${pickFraction(random)}`,
  'mixed-numbers': (random) =>
    `${random.pickInteger(3, 5)} ${pickFraction(random)} ${random.pickItem(['+', '−'])} ${random.pickInteger(1, 2)} ${pickFraction(random)}`,
  decimals: (random) =>
    `${random.pickInteger(4, 9)}.${random.pickInteger(1, 9)} ${random.pickItem(['+', '−', '×'])} ${random.pickInteger(0, 3)}.${random.pickInteger(1, 9)}`,
};
