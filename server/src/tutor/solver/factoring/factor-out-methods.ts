import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import type { RuleText } from '../../locales/rule-text';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative } from '../../math/rational';
import { containsVariable, getTerms, isNumber, isStatement } from '../../math/tree';
import { Derivation } from '../core/derivation';
import type { LineMethod, MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod, parseCapture } from '../core/template';
import { createTerm, splitTerm } from '../core/term';
import { TEXTBOOK_WORDS } from '../expressions/instructions';
import { dividePolynomials, getMonomialGcd } from '../polynomials/divisibility';
import {
  createMonomial,
  createPolynomial,
  getLeadingCoefficient,
  negateMonomial,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { readPolynomial, writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { GCF } from './gcf-method';
import { getSignedGcd } from './grouping';
import { FACTOR } from './instructions';

const NEGATIVE = createInstruction(
  'negative, opposite, negative coefficient, negative common factor, negative monomial',
);
const EXTRACT = createInstruction(
  'take out, taking out, pull out, pulling out, factoring out, remove, removing, extract',
);
const EXTRACTION_WORDS = createInstruction(
  'out, from, out of, check by multiplying, check by distributing',
);
const LEADING_COEFFICIENT = createInstruction(
  'coefficient of the variable, coefficient of the variable term, leading coefficient',
);
const COMMON_FACTOR = [
  ...GCF,
  ...createInstruction(
    'common factor, resolve into two factors, common monomial factor, common monomial, factor común, saca factor común',
  ),
];
/** These ask for more than the common factor, as does "Factor each trinomial with a GCF". */
const FURTHER_FACTORING =
  /complet|fully|then|first|before|and factor|further|\bany\b|nomials? with\b/i;

/** Writes `expression` as `factor` times a sum of `terms`, each of which `factor` must divide. */
function factorOut(
  expression: Expression,
  terms: Polynomial,
  factor: Monomial,
  text: RuleText,
  { learner }: Problem,
): MethodResult | null {
  const quotients = terms.flatMap((term) => dividePolynomials([term], [factor]).quotient);
  if (terms.length < 2 || quotients.length < terms.length) return null;
  const derivation = new Derivation(learner, expression);
  const ordered = isNegative(getLeadingCoefficient(quotients))
    ? createPolynomial(quotients)
    : quotients;
  const [common, rest] = [writeMonomial(factor, derivation), writePolynomial(ordered, derivation)];
  const { coefficient, factors } = splitTerm(common);
  derivation.addStep({
    line: createTerm({ coefficient, factors: [...factors, rest] }, derivation),
    text,
    parameters: { factor: common, rest },
  });
  return { derivation, topicIds: ['factoring'] };
}

/** Returns the terms in their written order, or none unless they are unlike monomials. */
function readWrittenTerms(expression: Expression): Polynomial {
  const terms = getTerms(expression).map((term) => readPolynomial(term) ?? []);
  const areUnlike =
    terms.every(({ length }) => length === 1) &&
    readPolynomial(expression)?.length === terms.length;
  return areUnlike && containsVariable(expression) ? terms.flat() : [];
}

/** Takes out the greatest common factor, or its opposite, and leaves the rest unfactored. */
export const FACTOR_OUT_GCF_METHOD: LineMethod = {
  instructions: [FACTOR, COMMON_FACTOR, NEGATIVE, EXTRACT, EXTRACTION_WORDS, TEXTBOOK_WORDS],
  solveLine(problem) {
    const { line, hasInstruction, sourceText } = problem;
    const isRequested =
      [FACTOR, EXTRACT].some(hasInstruction) && [COMMON_FACTOR, NEGATIVE].some(hasInstruction);
    if (!isRequested || isStatement(line) || FURTHER_FACTORING.test(sourceText)) return null;
    const terms = readWrittenTerms(line);
    const isNegated =
      hasInstruction(NEGATIVE) && terms.some(({ coefficient }) => isNegative(coefficient));
    const factor = isNegated ? negateMonomial(getMonomialGcd(terms)) : getSignedGcd(terms);
    if (!isInteger(factor.coefficient) || isNumber(writeMonomial(factor), 1)) return null;
    const text = isNegative(factor.coefficient)
      ? FACTORING_TEXT.factorNamedMonomial
      : FACTORING_TEXT.factorCommonMonomial;
    return factorOut(line, terms, factor, text, problem);
  },
};

const NAMED_FACTOR = String.raw`(?:an?\s)?(?<factor>\(?-?[\w^/.]*[\w)])`;
const OPERAND_NAME =
  '(?:the|each)(?: following| given)?(?: (?:expression|(?:poly|bi|tri)nomial)s?)?';

/** "Factor out -1 from 3 - x" and "Factor 2x out of 4x³ - 16x". */
export const FACTOR_OUT_MONOMIAL_METHOD = createTemplateMethod(
  [
    `factor out ${NAMED_FACTOR}(?: (?:from|of|in)(?: ${OPERAND_NAME})? |[:.]\\s){expression}`,
    `factor ${NAMED_FACTOR} (?:out of|from)(?: ${OPERAND_NAME})? {expression}`,
  ],
  (captures, problem) => {
    const expression = parseCapture(captures.expression);
    const [factor, ...otherTerms] = readPolynomial(parseCapture(captures.factor)) ?? [];
    if (!factor || otherTerms.length > 0) return null;
    return factorOut(
      expression,
      readWrittenTerms(expression),
      factor,
      FACTORING_TEXT.factorNamedMonomial,
      problem,
    );
  },
);

/** "Factor out the coefficient of the variable: x/3 - 2". */
export const FACTOR_OUT_COEFFICIENT_METHOD: LineMethod = {
  instructions: [FACTOR, LEADING_COEFFICIENT, TEXTBOOK_WORDS],
  solveLine(problem) {
    const { line, hasInstruction, sourceText } = problem;
    if (
      !hasInstruction(LEADING_COEFFICIENT) ||
      !/^factor out the/i.test(sourceText) ||
      isStatement(line)
    )
      return null;
    const terms = createPolynomial(readWrittenTerms(line));
    return terms[0]
      ? factorOut(
          line,
          terms,
          createMonomial(terms[0].coefficient),
          FACTORING_TEXT.factorNamedMonomial,
          problem,
        )
      : null;
  },
};
