const MONOMIAL = String.raw`(?:(?:\d+ ?)?[a-z](?:\^\d+)?(?: ?[a-z](?:\^\d+)?)?|\d+)`;
const POLYNOMIAL = String.raw`-?${MONOMIAL}(?: ?[-+] ?${MONOMIAL})*`;
const CALCULATION_START = '(?<=^|[.:] |^(?:calcul|efect[uú]|realiz)ar? )';
/** The dividend starts with a power of a variable, and the divisor with that variable. */
const LEADING_TERMS = String.raw`(?=-?\d* ?(?<variable>[a-z])\^.* entre -?\d* ?\k<variable>)`;
const POLYNOMIAL_DIVISION = new RegExp(
  String.raw`${CALCULATION_START}${LEADING_TERMS}(?<dividend>${POLYNOMIAL}) entre (?<divisor>${POLYNOMIAL})(?=\.?$)`,
  'i',
);

/** Brackets the operands of "x^2 - 1 entre x + 1", where the word divides whole polynomials. */
export function bracketPolynomialOperands(text: string): string {
  if (!text.includes(' entre ')) return text;
  return text.replace(POLYNOMIAL_DIVISION, '($<dividend>) entre ($<divisor>)');
}
