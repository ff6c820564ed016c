import { POLYNOMIAL_FEATURE_TEXT, POLYNOMIAL_WORDS } from '../../locales/polynomials/features';
import { createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { getTerms, getVariables } from '../../math/tree';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { SIMPLIFY, SOLVE } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createProseReader, getProseText } from '../core/read-prose';
import { createTemplateMethod, parseCapture } from '../core/template';
import { splitTerm } from '../core/term';
import { parseNamedExpression } from '../expressions/parse-operands';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { joinFindings, type Finding } from '../functions/finding';
import { FEATURE_PHRASES, FEATURES } from './features';
import { compareMonomials, getDegree, getLeadingCoefficient } from './polynomial';
import { readPolynomial, writePolynomial } from './polynomial-tree';
import { splitPower } from './powers';

/** These ask about one particular term, or about each term's degree. */
const TERM_SELECTION =
  /degree of (?:each|every) term|coefficients? of (?:the )?(?:linear|quadratic|cubic|constant|[a-z]\b(?!\())/i;

const readProse = createProseReader([FEATURE_PHRASES]);

function isWrittenOut(term: Expression): boolean {
  return splitTerm(term).factors.every((factor) => splitPower(factor).base.kind === 'variable');
}

/** Answers questions about the parts of a polynomial, such as its degree and leading coefficient. */
export function describePolynomial(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const features = FEATURES.filter(({ cue }) => cue.test(text));
  if (features.length === 0 || TERM_SELECTION.test(text) || /\bexample/i.test(text)) return null;
  const { fragments, hasInstruction } = readProse(text);
  const isList = features.every(({ name }) => name === 'likeTerms');
  if (hasInstruction(SOLVE) || hasInstruction(SIMPLIFY) || (fragments.length > 1 && !isList))
    return null;
  const expression = createSum(fragments.map(parseNamedExpression));
  const polynomial = readPolynomial(expression);
  if (!polynomial?.length) return null;

  const { language } = problem.learner;
  const derivation = new Derivation(problem.learner, expression);
  const terms = getTerms(expression);
  const standard = writePolynomial(polynomial, derivation);
  const findings: Finding[] = [];
  const asksForStandardForm = /standard form|descending order/i.test(text);
  const needsStandardForm =
    asksForStandardForm || features.some(({ readsWrittenTerms }) => !readsWrittenTerms);
  if (needsStandardForm) {
    derivation.addStep({ line: standard, text: POLYNOMIAL_FEATURE_TEXT.writeStandardForm });
  }
  if (asksForStandardForm) {
    findings.push({
      label: POLYNOMIAL_WORDS.standardForm[language],
      ...createListAnswer([standard], language),
    });
  }
  const [leadingTerm = standard] = getTerms(standard);
  // These steps state a number, and the answer may be its name.
  const countsByText: Partial<Record<string, number>> = {
    type: needsStandardForm ? polynomial.length : terms.length,
    degree: getDegree(polynomial),
  };
  for (const { name, text: textName, readsWrittenTerms, findAnswer } of features) {
    // The coefficient of (2x)³ is not the one that is written.
    if (name === 'coefficients' && !terms.every(isWrittenOut)) return null;
    const answer = findAnswer({ terms, polynomial, writer: derivation, language });
    if (!answer) return null;
    derivation.addStep({
      markup: readsWrittenTerms
        ? formatTex(expression)
        : formatTex(standard, /^(?:degree|lead|end)/.test(name) ? [leadingTerm] : []),
      text: POLYNOMIAL_FEATURE_TEXT[textName],
      parameters: { term: leadingTerm, answer: countsByText[textName] ?? answer.text },
    });
    findings.push({ label: POLYNOMIAL_WORDS[name][language], ...answer });
  }
  return { derivation, topicIds: ['expanding-polynomials'], answer: joinFindings(findings, ': ') };
}

/** "The coefficient of x² in 3x² + 5x", for a polynomial in one variable. */
export const TERM_COEFFICIENT_METHOD = createTemplateMethod(
  [
    '(?:write the |identify the |state the )?coefficient of(?: the)? {monomial}(?: term)? in(?: the (?:polynomial|expression|product|expansion of))? {expression}',
    'coeficiente de {monomial} en {expression}',
    '{expression}中{monomial}的系数',
    '{expression} में {monomial} का गुणांक',
  ],
  (captures, { learner }) => {
    const [monomial, expression] = [
      parseCapture(captures.monomial),
      parseCapture(captures.expression),
    ];
    const [power, ...otherTerms] = readPolynomial(monomial) ?? [];
    const polynomial = readPolynomial(expression);
    const hasOneVariable =
      getVariables(expression).length === 1 &&
      getVariables(monomial).join() === getVariables(expression).join();
    if (!polynomial || !power?.coefficient.equals(1) || otherTerms.length > 0 || !hasOneVariable)
      return null;
    const derivation = new Derivation(learner, expression);
    simplifyAlgebraically(derivation);
    const term = polynomial.filter((other) => compareMonomials(other, power) === 0);
    const line = derivation.createNumeral(getLeadingCoefficient(term));
    derivation.addStep({
      line,
      relation: 'start',
      text: POLYNOMIAL_FEATURE_TEXT.termCoefficient,
      parameters: { monomial, answer: line },
    });
    return { derivation, topicIds: ['expanding-polynomials'] };
  },
);
