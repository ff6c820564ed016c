/**
 * The readers skip words that name an aid, a form of the answer or an intermediate result, because
 * the calculation stays the same. These checks add what such words ask for to a finished solution.
 */
import type { Diagram } from '../../diagrams/diagram-schema';
import { tryNormalizeText } from '../../input/normalize-text';
import type { Language } from '../../learner';
import { OPERATION_TEXT } from '../../locales/arithmetic/operations';
import { FUNCTION_LIMIT_TEXT } from '../../locales/calculus/function-limits';
import { LIMIT_TEXT } from '../../locales/calculus/limits';
import { NAMED_METHOD_TEXT } from '../../locales/named-method';
import { EXPANSION_TEXT } from '../../locales/polynomials/expansion';
import { RATIONAL_WORDS } from '../../locales/rational-expressions/fractions';
import type { RuleText } from '../../locales/rule-text';
import type { Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { getLcm } from '../../math/rational';
import { getTerms, isStatement } from '../../math/tree';
import type { DraftSolution, DraftStep } from '../../solution';
import { createDraftStep } from '../core/draft-solution';
import { readNumeral } from '../core/numeral';
import { writeSolutionSet } from '../equations/solution-sets';

/** Returns `solution` with the request met, or null when it cannot be. */
type Completion = (solution: DraftSolution, language: Language) => DraftSolution | null;
type StepTest = (step: DraftStep, language: Language) => boolean;

const SENTENCE_START = String.raw`(?:^|[.:?)] )`;
const NO_FOLLOW_UP = String.raw`(?!.*\b(?:if (?:so|yes|not?|it)|simplify|rewrite|write)\b)`;
const FORM_QUESTION = new RegExp(
  `${SENTENCE_START}(?:can (?!you|i |we ).+ be (?:simplified|reduced|combined|factored)|is .+ in [a-z-]+ (?:form|notation))${NO_FOLLOW_UP}`,
  'i',
);
const DENOMINATOR_REQUEST =
  /\b(?:find|determine|identify|state|give) the (?:lcd|l[a-z]+st common denominator)\b.*\b(?:add|subtract)\b/i;
const SQUARE_REQUEST =
  /\bas (?:a perfect square(?! trinomial)|a binomial squared|the square of a)/i;
const PRODUCT_OF_SQUARES = /(?:^|[;=] )(?:(?:\([^()]+\)|\d+|[a-z])[²⁴])+(?: = .+)?$/;
const QUOTIENT_REQUEST =
  /\b(?:(?:only|just) the|whole.number|integer) quotient\b(?!.*remainder)|\bquotient only/i;
const SHORTCUT = '(?:a shortcut|(?:distributive|associative|commutative) (?:property|law))';
const SHORTCUT_REQUEST = new RegExp(`^(?=.*${SHORTCUT})(?=.*calculate).*[.:] [^a-z=]+$`, 'i');
/** When both equations are solved for one unknown, substitution is the comparison method. */
const COMPARISON_REQUEST =
  /\b(?:by|solve|system)\b.*\b(?:comparison|equali[sz]ation)(?!.*[:.] ([a-z]) ?=.*[,;] \1 ?=)/i;
/** The rewritten form is a result of its own, so a lone number is half of the answer. */
const FORM_AND_VALUE_REQUEST =
  /\b(?:re)?write the (?:sum|difference|product) as\b.*\bthen (?:evaluate|approximate)/i;
const MORE_THAN_NUMBER = /[^−\d./]/;
const POINT_LIST = /^\(x, y\) = [^;]+$/;
const WITHOUT_REMAINDER = /^[^/.R]+$/;

function readBoardText(text: string | null | undefined): Line | null {
  const normalizedText = text && tryNormalizeText(text, 'en');
  return normalizedText ? tryParseLine(normalizedText) : null;
}

function requireAnswer(pattern: RegExp): Completion {
  return (solution) => (pattern.test(solution.answer.text) ? solution : null);
}

function requireYesOrNo(solution: DraftSolution): DraftSolution | null {
  return ['true', 'false'].includes(solution.answer.values[0] ?? '') ? solution : null;
}

function hasDiagram(type: Diagram['type']): StepTest {
  return ({ diagram }) => diagram?.type === type;
}

function hasTitleOf(...texts: RuleText[]): StepTest {
  return ({ title }, language) => texts.some((text) => text[language][0] === title);
}

function showsDistribution(step: DraftStep, language: Language): boolean {
  const { distributeFactor, extractSharedFactor } = OPERATION_TEXT;
  const tests = [hasTitleOf(distributeFactor, extractSharedFactor), hasDiagram('areaModel')];
  return tests.some((test) => test(step, language));
}

/** Tells the learner that the steps use another method, unless one of them passes `showsAid`. */
function noteUnlessShown(showsAid: StepTest): Completion {
  return (solution, language) => {
    if (solution.steps.some((step) => showsAid(step, language))) return solution;
    const text = NAMED_METHOD_TEXT.noteOtherMethod;
    return {
      ...solution,
      steps: [...solution.steps, createDraftStep({ text }, 'unchecked', language)],
    };
  };
}

/** Puts the least common denominator of a sum of numeric fractions before its result. */
function addCommonDenominator(solution: DraftSolution, language: Language): DraftSolution | null {
  const { answer, startText } = solution;
  const label = RATIONAL_WORDS.commonDenominator[language];
  if (answer.text.startsWith(label)) return solution;
  const line = readBoardText(startText);
  if (!line || isStatement(line)) return null;
  const denominators = getTerms(line).map((term) => readNumeral(term)?.denominator);
  if (!denominators.every((denominator) => denominator !== undefined)) return null;
  const text = `${label}: ${denominators.reduce(getLcm)}; ${RATIONAL_WORDS.result[language]}: ${answer.text}`;
  return { ...solution, answer: { ...answer, text, markup: null } };
}

/** Writes the roots "x = −2 or x = 2" as a set. An answer that lists no solutions is left as it is. */
function writeAsSet(isSetBuilder: boolean): Completion {
  return (solution, language) => {
    const { answer, steps } = solution;
    const line = readBoardText(steps.findLast(({ boardText }) => boardText)?.boardText);
    const isAnswer =
      line && (formatText(line, language) === answer.text || POINT_LIST.test(answer.text));
    const set = isAnswer ? writeSolutionSet(line, isSetBuilder, language) : null;
    return set ? { ...solution, answer: { ...answer, ...set } } : solution;
  };
}

const SECONDARY_REQUESTS: [request: RegExp, complete: Completion][] = [
  [FORM_QUESTION, requireYesOrNo],
  [QUOTIENT_REQUEST, requireAnswer(WITHOUT_REMAINDER)],
  [SQUARE_REQUEST, requireAnswer(PRODUCT_OF_SQUARES)],
  [FORM_AND_VALUE_REQUEST, requireAnswer(MORE_THAN_NUMBER)],
  [DENOMINATOR_REQUEST, addCommonDenominator],
  [/\bset.builder notation\b/i, writeAsSet(true)],
  [/\b(?:set notation|(?:solution|truth) set|as a set)\b/i, writeAsSet(false)],
  [SHORTCUT_REQUEST, noteUnlessShown(showsDistribution)],
  [COMPARISON_REQUEST, noteUnlessShown(() => false)],
  [/(?<!reverse )\bfoil\b/i, noteUnlessShown(hasTitleOf(EXPANSION_TEXT.multiplyEveryPair))],
  [/\b(?:(?:box|grid) method|area model)/i, noteUnlessShown(hasDiagram('areaModel'))],
  [/\b(?:use|using|with) (?:a |the )?number line/i, noteUnlessShown(hasDiagram('numberLine'))],
  [
    /\b(?:squeeze|sandwich) (?:theorem|rule|principle)/i,
    noteUnlessShown(hasTitleOf(LIMIT_TEXT.squeeze, FUNCTION_LIMIT_TEXT.squeezeBetween)),
  ],
];

/** Completes `solution` for each secondary request in the typed `text`. Returns null when one stays unmet. */
export function meetSecondaryRequests(
  solution: DraftSolution,
  text: string,
  language: Language,
): DraftSolution | null {
  return SECONDARY_REQUESTS.reduce<DraftSolution | null>(
    (current, [request, complete]) =>
      current && request.test(text) ? complete(current, language) : current,
    solution,
  );
}
