import fc from 'fast-check';

const arbitraryLeaf = fc.constantFrom('x', '2x', '-x', 'x^2', 'x + 1', '3 - x', 'x^2 + 1', 'x^3');

function combineFunctions(operand: fc.Arbitrary<string>) {
  const names = fc.constantFrom('sin', 'cos', 'tan', 'exp', 'sqrt', 'atan', 'sinh', 'ln');
  return fc.oneof(
    fc.tuple(names, operand).map(([name, argument]) => `${name}(${argument})`),
    fc
      .tuple(operand, fc.constantFrom('2', '3', '(-1)', '(1/2)'))
      .map(([base, exponent]) => `(${base})^${exponent}`),
    fc
      .tuple(operand, fc.constantFrom('+', '*', '/'), operand)
      .map(([left, operator, right]) => `((${left}) ${operator} (${right}))`),
  );
}

/** The text of a function of x, nested up to two levels. */
export const arbitraryFunction = combineFunctions(
  fc.oneof(arbitraryLeaf, combineFunctions(arbitraryLeaf)),
);

/** Renames the natural logarithm, which mathjs calls "log". */
export function convertToMathjs(text: string) {
  return text.replaceAll('ln(', 'log(');
}
