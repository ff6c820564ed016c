import { POLYNOMIAL_FEATURE_TEXT, POLYNOMIAL_WORDS } from '../../locales/polynomials/features';
import { createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { getTerms } from '../../math/tree';
import { createListAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { SIMPLIFY, SOLVE } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseCapture } from '../core/template';
import { splitTerm } from '../core/term';
import { joinFindings, type Finding } from '../functions/finding';
import { FEATURE_PHRASES, FEATURES } from './features';
import { readPolynomial, writePolynomial } from './polynomial-tree';
import { splitPower } from './powers';

const FUNCTION_NAME = /^(?:[a-z]\([a-z]\)|y) ?= ?/i;
/** These ask about one particular term, or about each term's degree. */
const TERM_SELECTION =
  /degree of (?:each|every) term|coefficients? of (?:the )?(?:linear|quadratic|cubic|constant|[a-z]\b)/i;

const readProse = createProseReader([FEATURE_PHRASES]);

function isWrittenOut(term: Expression): boolean {
  return splitTerm(term).factors.every((factor) => splitPower(factor).base.kind === 'variable');
}

/** Answers questions about the parts of a polynomial, such as its degree and leading coefficient. */
export function describePolynomial(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const features = FEATURES.filter(({ cue }) => cue.test(text));
  if (features.length === 0 || TERM_SELECTION.test(text)) return null;
  const { fragments, hasInstruction } = readProse(text);
  const isList = features.every(({ name }) => name === 'likeTerms');
  if (hasInstruction(SOLVE) || hasInstruction(SIMPLIFY) || (fragments.length > 1 && !isList))
    return null;
  const expression = createSum(
    fragments.map((fragment) => parseCapture(fragment.replace(FUNCTION_NAME, ''))),
  );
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
      parameters: { term: leadingTerm, answer: name === 'type' ? polynomial.length : answer.text },
    });
    findings.push({ label: POLYNOMIAL_WORDS[name][language], ...answer });
  }
  return { derivation, topicIds: ['expanding-polynomials'], answer: joinFindings(findings, ': ') };
}
