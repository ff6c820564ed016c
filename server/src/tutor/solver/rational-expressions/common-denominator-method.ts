import { RATIONAL_TEXT, RATIONAL_WORDS } from '../../locales/rational-expressions/fractions';
import { createEquation, createProduct, createQuotient, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsVariable, getTerms, isNumber } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { applyRules } from '../core/rewrite';
import { parseCapture } from '../core/template';
import { writeFactoredForm } from '../factoring/factorization';
import { joinFindings } from '../functions/finding';
import { dividePolynomials } from '../polynomials/divisibility';
import { multiplyPolynomials, scalePolynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../polynomials/polynomial-tree';
import { getCommonDenominator } from './add-fractions';
import { factorPart } from './factored-forms';
import { RATIONAL_RULES } from './rules';

const LCD = createInstruction(
  `lcd, least common denominator, least common denominators, lowest common denominator,
   mínimo común denominador, 最简公分母, लघुत्तम समान हर`,
);
const SAME_DENOMINATOR = createInstruction(
  `same denominator, same denominators, common denominator, common denominators, like denominators,
   build up, equivalent rational expressions, equivalent fractions, equivalent expressions,
   común denominador, 通分, समान हर`,
);
const FRACTION_WORDS = createInstruction(
  'denominator, denominators, numerator, convert, change, rewrite, missing, fill in, new, replace, 分式',
);
const COMBINE = createInstruction('add or subtract, add, subtract');
const BLANK_NUMERATOR = /^([^=]+)= ?\(?\(?[?_N]\)?\/([^=]+?)$/;

const readProse = createProseReader([LCD, SAME_DENOMINATOR, COMBINE, FRACTION_WORDS]);

interface SignedFraction {
  node: Expression;
  numerator: Expression;
  denominator: Expression;
}

function readFraction(node: Expression): SignedFraction {
  const magnitude = removeSign(node);
  const { numerator, denominator } =
    magnitude.kind === 'quotient'
      ? magnitude
      : { numerator: magnitude, denominator: createRational(1) };
  return { node, numerator, denominator };
}

function addCommonDenominator(derivation: Derivation, fractions: SignedFraction[]): Expression {
  for (const { denominator } of fractions) {
    const { result, steps, isComplete } = factorPart(denominator);
    if (!isComplete) throw new MathError('unsupported', 'A denominator is not completely factored');
    if (steps.length === 0) continue;
    derivation.addStep({
      claim: createEquation(denominator, result),
      changedNodes: [result],
      text: RATIONAL_TEXT.factorDenominator,
      parameters: { denominator, result },
    });
  }
  const line = writeFactoredForm(getCommonDenominator(fractions));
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
  fraction: SignedFraction,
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

/** Finds the blank in "3/x = ?/(2x²)". */
function findMissingNumerator(text: string, { learner }: Problem): MethodResult | null {
  const [, left, right] =
    BLANK_NUMERATOR.exec(text.replace(/= ?\((\(?[?_N]\)?\/.*)\)$/, '=$1')) ?? [];
  if (!left || !right) return null;
  const target = parseCapture(`1/${right}`);
  if (target.kind !== 'quotient' || !containsVariable(target)) return null;
  const derivation = new Derivation(learner);
  const numerator = addBuiltNumerator(
    derivation,
    readFraction(parseCapture(left)),
    target.denominator,
  );
  return {
    derivation,
    topicIds: ['rational-expressions'],
    answer: createListAnswer([numerator], learner.language),
  };
}

function combineFractions(derivation: Derivation): MethodResult {
  applyRules(derivation, RATIONAL_RULES);
  return { derivation, topicIds: ['rational-expressions'] };
}

/** Finds the least common denominator of algebraic fractions, or rewrites them over a common one. */
export function answerDenominatorProblem(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/lcd|denomina|build|equivalent fractions|replace N|[?_]\)?\/|分母|通分|समान हर/i.test(text))
    return null;
  const { fragments, hasInstruction } = readProse(text.replaceAll('?/', '_/'));
  const [equation, ...otherFragments] = fragments.filter((fragment) => fragment !== 'N');
  if (equation && otherFragments.length === 0 && text.includes('='))
    return findMissingNumerator(equation, problem);
  const nodes = fragments.map(parseCapture);
  const isSum = nodes.length === 1 && !/simplif|evaluat|perform/i.test(text);
  const operands = (isSum ? nodes.flatMap(getTerms) : nodes).map(readFraction);
  const fractions = operands.filter(({ denominator }) => !isNumber(denominator, 1));
  const [given, ...otherGivens] = isSum
    ? []
    : operands.filter((operand) => !fractions.includes(operand));
  const isRewritten = hasInstruction(SAME_DENOMINATOR);
  const [sum] = nodes;
  const isCombined = hasInstruction(COMBINE);
  if (sum && isSum && isRewritten && !hasInstruction(LCD) && /equivalent fractions/i.test(text))
    return sum.kind === 'sum' && containsVariable(sum)
      ? combineFractions(new Derivation(problem.learner, sum))
      : null;
  if (
    fractions.length < 2 ||
    !fractions.some(({ node }) => containsVariable(node)) ||
    (isCombined && !isSum)
  )
    return null;
  if (otherGivens.length > 0 || (isRewritten ? isSum : given || !hasInstruction(LCD))) return null;

  const derivation = new Derivation(problem.learner);
  const result: MethodResult = { derivation, topicIds: ['rational-expressions'] };
  const common = given?.node ?? addCommonDenominator(derivation, fractions);
  if (sum && isCombined) {
    const work = combineFractions(new Derivation(problem.learner, sum)).derivation;
    derivation.addStep({ line: sum, relation: 'start', text: RATIONAL_TEXT.returnToSum });
    for (const step of work.steps) derivation.addStep(step);
    const { language } = problem.learner;
    const findings = [
      { label: RATIONAL_WORDS.commonDenominator[language], ...createLineAnswer(common, language) },
      { label: RATIONAL_WORDS.result[language], ...createLineAnswer(work.line, language) },
    ];
    return { ...result, answer: joinFindings(findings, ': ') };
  }
  if (!isRewritten) return result;
  const built = fractions.map((fraction) =>
    createQuotient(addBuiltNumerator(derivation, fraction, common), common),
  );
  return { ...result, answer: createListAnswer(built, problem.learner.language) };
}
