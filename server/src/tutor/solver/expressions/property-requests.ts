import type { Line } from '../../math/expression';
import { containsNode, isNumber } from '../../math/tree';
import { CALCULATE, EVALUATE, SIMPLIFY } from '../core/instructions';
import type { LineProblem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { isRoot } from '../radicals/radicand';
import { hasVariableDenominator } from '../rational-expressions/rules';
import {
  APPROXIMATE,
  COMMON_DENOMINATOR,
  COMPLEX_FORM,
  FACTORING_STEP,
  ROOT_WORDS,
  SIMPLIFICATION_REQUESTS,
  SIMPLIFICATION_WORDS,
} from './instructions';

const PROPERTY =
  '(?:roots?|exponents?|powers?|denominators?|conjugates?|absolute values?|numerators?|coefficients?|terms|lcd|squares?|cubes?)';
/** After these words a property is part of the name of a law or of a form. */
const LAW_PREFIX =
  'rationali[sz](?:e|ing) the |definition of (?:a |the )?(?:square |cube )?|rules? (?:of|for) |laws of |properties of |(?:de|a)scending |like |similar ';
const LAW_SUBJECT =
  'a|the|each|exponents|logarithms|complex|products?|quotients?|powers|negative|imaginary|i|expanded|simplest|standard|lowest';
/** A property of the math that follows it, as in "the roots of x² - 4". */
const PROPERTY_QUESTION = new RegExp(
  String.raw`(?<!${LAW_PREFIX})\b${PROPERTY} (?:of|in|for) (?!(?:${LAW_SUBJECT})\b)`,
  'i',
);
const RAISING_REQUEST = /\b(?:square|(?<cube>cube)) (?:each|the) (?:mono|bino|trino)mial/i;

const VALUE_REQUEST = String.raw`\b(?:find|what is|what are|determine|give|evaluate|calculate|compute)`;
const NUMERIC_PROPERTY =
  '(?:(?:square |cube )?roots?|powers?|absolute values?|squares?|cubes?|number)';
const NAMING_REQUEST = String.raw`\b(?:find|what is|what are|determine|give|write)`;
const COMPONENT_OR_LAW =
  '(?:exponents?|index|bases?|denominators?|numerators?|coefficients?|conjugates?|terms?|variables?|radicand|property|rule|law|identity|pattern|method|part|factor)';

/** A property that is itself the object of the request, as in "the absolute value of the number". */
const REQUESTED_PROPERTY = new RegExp(
  [
    String.raw`${VALUE_REQUEST} (?:all )?the ${NUMERIC_PROPERTY} of\b`,
    String.raw`${NAMING_REQUEST} (?:all |the |each |its |an? )+(?:\w+ )?${COMPONENT_OR_LAW}\b(?! (?:rule|propert|law))`,
    String.raw`\b(?:simplify|expand) (?:only )?the (?:numerator|denominator)(?! and)`,
    'find the lcd',
  ].join('|'),
  'i',
);

/** A second operand that is named and not written, as in "Multiply 3 + 2i by its conjugate". */
export const NAMED_OPERAND =
  /\b(?:by|and|to|from) (?:its|the|their) (?:complex )?(?:conjugate|lc[dm]|gc[df]|hcf)\b/i;

const FORM_REQUEST = /\b(?:write|rewrite|express|convert)\b/i;

/** Tests for a law that would reorder or factor `line`, since simplifying does neither. */
function namesOtherLaw(line: Line, text: string): boolean {
  const isCollectedSum =
    line.kind === 'sum' &&
    !line.terms.some((term) => containsNode(term, ({ kind }) => kind === 'sum')) &&
    readPolynomial(line)?.length === line.terms.length;
  return /commutative|associative/i.test(text) || (/distributive/i.test(text) && isCollectedSum);
}

/** "Find the roots of x² - 4" uses only known words, but does not ask for a simplification. */
export function asksForProperty({ line, sourceText, hasInstruction }: LineProblem): boolean {
  const hasRequest = [...SIMPLIFICATION_REQUESTS, COMPLEX_FORM, APPROXIMATE].some(hasInstruction);
  const hasCalculation = hasRequest || [EVALUATE, CALCULATE].some(hasInstruction);
  const namesProperty = [SIMPLIFICATION_WORDS, COMMON_DENOMINATOR].some(hasInstruction);
  if (hasInstruction(ROOT_WORDS) && !containsNode(line, ({ kind }) => kind === 'root')) return true;
  if (
    /difference quotient/i.test(sourceText) &&
    !(line.kind === 'quotient' && hasInstruction(SIMPLIFY))
  )
    return true;
  const canCancel = hasVariableDenominator(line) || containsNode(line, isRoot);
  if (hasInstruction(FACTORING_STEP) && !(canCancel && hasRequest)) return true;
  // In a fraction, the conjugate or the LCD multiplies both parts and keeps the value.
  if (NAMED_OPERAND.test(sourceText) && (line.kind !== 'quotient' || readNumeral(line)))
    return true;
  // The expanded form of 8⁴ is 8 · 8 · 8 · 8.
  if (/expanded form/i.test(sourceText) && !containsNode(line, ({ kind }) => kind === 'sum'))
    return true;
  // "Square the monomial" is a simplification only when the line already has that exponent.
  const raising = RAISING_REQUEST.exec(sourceText);
  const isRaised =
    line.kind === 'power' &&
    line.base.kind !== 'variable' &&
    isNumber(line.exponent, raising?.groups?.cube ? 3 : 2);
  if (raising && !isRaised) return true;
  if (FORM_REQUEST.test(sourceText) && !hasInstruction(SIMPLIFY) && namesOtherLaw(line, sourceText))
    return true;
  // "Write 2 · 2 · 2 using exponents" names a form that simplifying would not keep.
  if (!hasCalculation && FORM_REQUEST.test(sourceText)) return true;
  return (
    [/^is /i, PROPERTY_QUESTION, REQUESTED_PROPERTY].some((pattern) => pattern.test(sourceText)) ||
    (namesProperty && !hasRequest && (!hasCalculation || hasInstruction(COMMON_DENOMINATOR)))
  );
}
