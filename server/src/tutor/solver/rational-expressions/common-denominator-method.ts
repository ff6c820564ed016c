import { RATIONAL_TEXT, RATIONAL_WORDS } from '../../locales/rational-expressions/fractions';
import { createEquation, createProduct, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsVariable, getTerms, isNumber } from '../../math/tree';
import { copySign } from '../arithmetic/signs';
import { createListAnswer, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText, type Prose } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { createTemplateMethod, parseCapture } from '../core/template';
import { writeFactoredForm } from '../factoring/factorization';
import { joinFindings } from '../functions/finding';
import { dividePolynomials } from '../polynomials/divisibility';
import { multiplyPolynomials, scalePolynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { readFractionTerm, type FractionTerm } from './add-fractions';
import { addFactorizations, getCommonMultiple } from './factored-forms';
import { RATIONAL_RULES } from './rules';

const LCD = createInstruction(
  `lcd, least common denominator, least common denominators, lowest common denominator,
   mínimo común denominador, 最简公分母, लघुत्तम समान हर`,
);
const SAME_DENOMINATOR = createInstruction(
  `with lowest common denominator, with least common denominator, with the lcd, over the lcd,
   over the least common denominator, over the lowest common denominator,
   same denominator, same denominators, common denominator, common denominators, like denominators,
   build up, equivalent rational expressions, equivalent fractions, equivalent expressions,
   común denominador, 通分, समान हर`,
);
const EQUIVALENT_FRACTIONS = createInstruction('equivalent fractions');

const FRACTION_WORDS = createInstruction(
  'reduce, makes, make, the two, algebraic fractions, denominator, denominators, numerator, convert, change, rewrite, missing, fill in, new, replace, 分式',
);
const COMBINE = createInstruction('add or subtract, add, subtract');
const DENOMINATOR_CUE =
  /lcd|denomina|build|equivalent fractions|replace N|[?_]\)?\/|\/\(?[?_]|分母|通分|समान हर/i;

const NAMED_BLANK = /(?<=missing (?:value|numerator|expression)) [?_]/i;

/** A question mark beside a fraction bar, which the prose reader would treat as punctuation. */
const QUESTION_MARK_BLANK = /\?(?=\)?\/)|(?<=\/\(?)\?/g;
const BRACKETED_RIGHT_SIDE = /= ?\((.*[?_N□].*)\)$/;
const BLANK = String.raw`\(*[?_N□]\)*`;
/** A fraction, and then a second one with a blank above or below the bar. */
const INCOMPLETE_FRACTION = new RegExp(
  `^([^=]+)= ?(?:${BLANK}/(?<denominator>[^=]+)|(?<numerator>[^=]+)/${BLANK})$`,
);

const readProse = createProseReader([LCD, SAME_DENOMINATOR, COMBINE, FRACTION_WORDS]);

function addCommonDenominator(derivation: Derivation, fractions: FractionTerm[]): Expression {
  const denominators = fractions.map(({ denominator }) => denominator);
  const forms = addFactorizations(derivation, denominators, RATIONAL_TEXT.factorDenominator);
  const line = writeFactoredForm(forms.reduce(getCommonMultiple));
  derivation.addStep({
    line,
    relation: 'start',
    changedNodes: [line],
    text: RATIONAL_TEXT.listFactors,
  });
  return line;
}

/** Returns the numerator that `fraction` has over `target`, a multiple of its denominator. */
function addBuiltNumerator(
  derivation: Derivation,
  fraction: FractionTerm,
  target: Expression,
): Expression {
  const [top, bottom, common] = [fraction.numerator, fraction.denominator, target].map(
    readPolynomial,
  );
  const division = bottom && common && dividePolynomials(common, bottom);
  if (!top || !division || division.remainder.length > 0) {
    throw new MathError('unsupported', 'The new denominator is not a multiple of the old one');
  }
  const sign = fraction.node.kind === 'negation' ? -1 : 1;
  const numerator = writePolynomial(
    scalePolynomial(multiplyPolynomials(top, division.quotient), sign),
  );
  const multiplier = writePolynomial(division.quotient);
  if (isNumber(multiplier, 1)) {
    const claim = createEquation(fraction.node, createQuotient(numerator, target));
    derivation.addStep({ claim, changedNodes: [numerator], text: RATIONAL_TEXT.keepDenominator });
    return numerator;
  }
  const scaled = createProduct([fraction.node, createQuotient(multiplier, multiplier)], 'dot');
  derivation.addStep({
    claim: createEquation(scaled, createQuotient(numerator, target)),
    changedNodes: [multiplier, numerator],
    text: RATIONAL_TEXT.buildFraction,
    parameters: { multiplier },
  });
  return numerator;
}

/** Finds the blank in "3/x = ?/(2x²)" or "3/x = 6x/?". */
function findMissingPart(text: string, { learner }: Problem): MethodResult | null {
  const match =
    INCOMPLETE_FRACTION.exec(text.replace(BRACKETED_RIGHT_SIDE, '=$1')) ??
    INCOMPLETE_FRACTION.exec(text);
  if (!match) return null;
  const fraction = readFractionTerm(parseCapture(match[1]));
  const { numerator, denominator } = match.groups ?? {};
  const given = parseCapture(numerator ?? denominator);
  if (![given, fraction.node].some((part) => containsVariable(part))) return null;
  const derivation = new Derivation(learner);
  if (denominator)
    return createResult(
      derivation,
      createListAnswer([addBuiltNumerator(derivation, fraction, given)], learner.language),
    );
  const [top, bottom, target] = [
    copySign(fraction.node, fraction.numerator),
    fraction.denominator,
    given,
  ].map(readPolynomial);
  const division = top && target && dividePolynomials(target, top);
  if (!bottom || !division || division.remainder.length > 0) return null;
  const missing = writePolynomial(multiplyPolynomials(bottom, division.quotient));
  addBuiltNumerator(derivation, fraction, missing);
  return createResult(derivation, createListAnswer([missing], learner.language));
}

function hasDenominator({ denominator }: FractionTerm): boolean {
  return !isNumber(denominator, 1);
}

function areAlgebraicFractions(fractions: FractionTerm[]): boolean {
  return fractions.length > 1 && fractions.some(({ node }) => containsVariable(node));
}

function createResult(derivation: Derivation, answer?: Answer): MethodResult {
  return { derivation, topicIds: ['rational-expressions'], answer };
}

/** Finds the least common denominator of the terms of `sum`, and on request the sum itself. */
function answerSumRequest(
  sum: Expression,
  { hasInstruction }: Prose,
  { learner }: Problem,
): MethodResult | null {
  const fractions = getTerms(sum).map(readFractionTerm).filter(hasDenominator);
  const work = new Derivation(learner, sum);
  applyRules(work, RATIONAL_RULES);
  if (!hasInstruction(LCD)) {
    return hasInstruction(EQUIVALENT_FRACTIONS) && sum.kind === 'sum' && containsVariable(sum)
      ? createResult(work)
      : null;
  }
  if (!areAlgebraicFractions(fractions) || hasInstruction(SAME_DENOMINATOR)) return null;
  const derivation = new Derivation(learner);
  const common = addCommonDenominator(derivation, fractions);
  if (!hasInstruction(COMBINE)) return createResult(derivation);
  derivation.addStep({ line: sum, relation: 'start', text: RATIONAL_TEXT.returnToSum });
  derivation.addSteps(work.steps);
  const { language } = learner;
  const findings = [
    { label: RATIONAL_WORDS.commonDenominator[language], ...createLineAnswer(common, language) },
    { label: RATIONAL_WORDS.result[language], ...createLineAnswer(work.line, language) },
  ];
  return createResult(derivation, joinFindings(findings, ': '));
}

/** The one operand that is not a fraction, if any, is the denominator to build up to. */
function answerListRequest(
  operands: FractionTerm[],
  { hasInstruction }: Prose,
  { learner }: Problem,
): MethodResult | null {
  const fractions = operands.filter(hasDenominator);
  const [target, ...otherTargets] = operands.filter((operand) => !hasDenominator(operand));
  if (!areAlgebraicFractions(fractions) || otherTargets.length > 0 || hasInstruction(COMBINE))
    return null;
  const derivation = new Derivation(learner);
  const common = target?.node ?? addCommonDenominator(derivation, fractions);
  if (!hasInstruction(SAME_DENOMINATOR))
    return hasInstruction(LCD) && !target ? createResult(derivation) : null;
  const built = fractions.map((fraction) =>
    createQuotient(addBuiltNumerator(derivation, fraction, common), common),
  );
  return createResult(derivation, createListAnswer(built, learner.language));
}

/** Finds the least common denominator of algebraic fractions, or rewrites them over a common one. */
export function answerDenominatorProblem(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!DENOMINATOR_CUE.test(text)) return null;
  const prose = readProse(text.replace(NAMED_BLANK, '').replace(QUESTION_MARK_BLANK, '_'));
  const [first, ...others] = prose.fragments.filter((fragment) => fragment !== 'N');
  if (!first) return null;
  if (others.length > 0) {
    return answerListRequest(
      prose.fragments.map(parseCapture).map(readFractionTerm),
      prose,
      problem,
    );
  }
  if (first.includes('=')) return findMissingPart(first, problem);
  return /simplif|evaluat|perform/i.test(text)
    ? null
    : answerSumRequest(parseCapture(first), prose, problem);
}

/** "Write 2/3 as an equivalent fraction with denominator 3x." */
export const NAMED_DENOMINATOR_METHOD = createTemplateMethod(
  [
    '(?:what|which) fraction is (?:equal|equivalent) to {fraction} (?:but|and) has {denominator} (?:in|as) (?:the|its) denominator',
    '(?:write|rewrite|express) {fraction} (?:as an? (?:equivalent )?(?:fraction|(?:rational )?expression) )?(?:with(?: a| the)? denominator(?: of)?|whose denominator is) {denominator}',
  ],
  (captures, { learner }) => {
    const [fraction, denominator] = [
      parseCapture(captures.fraction),
      parseCapture(captures.denominator),
    ];
    if (!containsVariable(denominator)) return null;
    const derivation = new Derivation(learner);
    const numerator = addBuiltNumerator(derivation, readFractionTerm(fraction), denominator);
    return createResult(
      derivation,
      createLineAnswer(createQuotient(numerator, denominator), learner.language),
    );
  },
);
