import type { Expression } from '../../math/expression';
import { containsVariable, isDivision, isStatement } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { DIVIDE, MULTIPLY } from '../core/instructions';
import type { LineProblem } from '../core/method';
import { containsImaginaryUnit } from '../radicals/radicand';
import { SIMPLIFICATION_REQUESTS } from './instructions';

/** "f(x + 2)" is a function value, unless the letter is in the brackets too. */
const FUNCTION_VALUE = /(?<![a-z])([fg])\((?![^)]*\1)/i;

/** A lone a, b, y or z is no unit, and neither is an x that cannot be a times sign. */
const USUAL_VARIABLE = String.raw`(?<![a-zA-Z])(?:[abyz]|x(?! ?[\d(]))(?![a-zA-Z])`;
const NUMBER_WITH_UNIT = new RegExp(
  String.raw`^(?!.*${USUAL_VARIABLE}(?! [a-z]{2})).*(?<![\^\d])\d+ (?!root|sqrt)[a-zA-Z]`,
);
const SINGLE_LETTER_CALL = /(?<![a-z\d])[a-z]\(-?[\w.^]+\)/i;
const LETTERS_ONLY = /^[a-z ]+$/i;
/** Without an instruction, "5 m" is a quantity, "P(A)" a function value and "pH" a word. */
const NON_ALGEBRAIC_PATTERNS = [NUMBER_WITH_UNIT, SINGLE_LETTER_CALL, LETTERS_ONLY];

/** In "Suma x + 1 y x - 2" the "y" is the Spanish "and". */
const SPANISH_CONJUNCTION =
  /(?<!\^-?\d*)[\d)] y [\w(]|^(?:suma|multiplica|resta|diferencia|producto).* y [\w(]/i;

/** In "Divide 6x by -2" the word is not a product of variables. */
const PREPOSITION = /[\w)] by [-√∛∜]\S/;

/** The label of a second part is not a factor. */
const PART_LABEL = /\S \([b-d]\) (?![+*×÷/=^]|- )/;

/** "x² - 1 ÷ x + 1" and "multiply x + 1 × x - 2" probably mean whole polynomials, without brackets. */
export function lacksBrackets(expression: Expression, { hasInstruction }: LineProblem): boolean {
  if (expression.kind !== 'sum' || !containsVariable(expression)) return false;
  const divisionCount = expression.terms.filter((term) => isDivision(removeSign(term))).length;
  // A sum of several divisions is not one division of polynomials.
  if (divisionCount > 1) return false;
  return expression.terms
    .map(removeSign)
    .some((term, index) =>
      term.kind === 'quotient'
        ? term.notation === 'obelus' &&
          term.denominator.kind !== 'quotient' &&
          (hasInstruction(DIVIDE) || (index > 0 && containsVariable(term.denominator)))
        : term.kind === 'product' && term.notation === 'cross' && hasInstruction(MULTIPLY),
    );
}

/** Tests for text that parses as an expression only because its words, labels or unit vectors read as variables. */
export function hasMisreadLetters({ line, text, hasInstruction }: LineProblem): boolean {
  const hasUnitVectors =
    !isStatement(line) &&
    containsImaginaryUnit(line) &&
    ['j', 'k'].some((name) => containsVariable(line, name));
  const matchesText = (pattern: RegExp): boolean => pattern.test(text);
  return (
    hasUnitVectors ||
    [FUNCTION_VALUE, SPANISH_CONJUNCTION, PREPOSITION, PART_LABEL].some(matchesText) ||
    (!SIMPLIFICATION_REQUESTS.some(hasInstruction) && NON_ALGEBRAIC_PATTERNS.some(matchesText))
  );
}
