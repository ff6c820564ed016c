import fc from 'fast-check';

const integer = fc.integer({ min: 0, max: 12 }).map(String);
const positiveInteger = fc.integer({ min: 1, max: 12 });

const numeral = fc.oneof(
  { weight: 3, arbitrary: integer },
  positiveInteger.map((value) => `(-${value})`),
  fc.integer({ min: 1, max: 250 }).map((value) => String(value / 100)),
  fc.tuple(positiveInteger, positiveInteger).map(([top, bottom]) => `(${top}/${bottom})`),
);

const operator = fc.constantFrom('+', '-', '*');

/** Text that both the solver and mathjs read with the same meaning. */
export const arithmeticText = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 3 },
    numeral,
    fc.tuple(tie('expression'), operator, tie('expression')).map((parts) => parts.join(' ')),
    fc.tuple(tie('expression'), operator, tie('expression')).map((parts) => `(${parts.join(' ')})`),
    fc.tuple(tie('expression'), tie('expression')).map(([top, bottom]) => `((${top})/(${bottom}))`),
    fc
      .tuple(numeral, fc.integer({ min: -2, max: 3 }))
      .map(([base, exponent]) => `${base}^(${exponent})`),
    tie('expression').map((operand) => `(-(${operand}))`),
  ),
})).expression;

const linearTerm = fc.oneof(
  numeral,
  fc.constant('x'),
  numeral.map((coefficient) => `${coefficient}*x`),
  fc
    .tuple(numeral, operator, numeral)
    .map(([factor, sign, constant]) => `${factor}*(x ${sign} ${constant})`),
  fc.tuple(numeral, positiveInteger).map(([constant, divisor]) => `(${constant} - x)/${divisor}`),
);

const linearSide = fc
  .tuple(linearTerm, fc.array(fc.tuple(fc.constantFrom('+', '-'), linearTerm), { maxLength: 2 }))
  .map(([first, others]) => [first, ...others.flat()].join(' '));

export const linearEquationSides = fc
  .tuple(linearSide, linearSide)
  .filter((sides) => sides.join().includes('x'));
