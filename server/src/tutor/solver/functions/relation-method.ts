import type { Localized } from '../../learner';
import { FEATURE_WORDS } from '../../locales/functions/features';
import { RELATION_TEXT, RELATION_WORDS } from '../../locales/functions/relations';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createListAnswer, createYesNoAnswer, formatListTex, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { joinFindings } from './finding';
import { readPairs, type Pair } from './pieces';
import { DOMAIN, INVERSE, QUESTION_WORDS, RANGE } from './questions';

const ONE_TO_ONE = createInstruction('one-to-one, one to one, inyectiva, 一一对应, एकैकी');
const RELATION_PHRASES = createInstruction(
  `relation, relations, ordered pairs, represents, represent, defines, define, if so, which are,
   y as a function of x, relación, pares ordenados, 关系, संबंध`,
);
const FUNCTION_QUESTION =
  /\b(?:is|represents?|defines?|as) an? function|es una funcion|是否为函数|是函数吗|फलन है/i;

const readProse = createProseReader([
  DOMAIN,
  RANGE,
  INVERSE,
  ONE_TO_ONE,
  RELATION_PHRASES,
  QUESTION_WORDS,
]);

function getKey(value: Expression): string {
  return containsVariable(value) ? formatText(value) : String(evaluateNumeric(value));
}

function swapPairs(pairs: Pair[]): Pair[] {
  return pairs.map(([input, output]) => [output, input]);
}

function formatPairsTex(pairs: Pair[], changedNodes: Expression[] = []): string {
  return `\\{${pairs.map((pair) => `(${formatListTex(pair, changedNodes)})`).join(',\\allowbreak\\ ')}\\}`;
}

/** Returns the inputs that have two different outputs. */
function findConflicts(pairs: Pair[]): Expression[] {
  return pairs
    .filter(([input, output]) =>
      pairs.some(([x, y]) => getKey(x) === getKey(input) && getKey(y) !== getKey(output)),
    )
    .map(([input]) => input);
}

function decideProperty(
  derivation: Derivation,
  pairs: Pair[],
  property: 'Function' | 'OneToOne',
): Answer {
  const conflicts = [pairs, ...(property === 'OneToOne' ? [swapPairs(pairs)] : [])].flatMap(
    findConflicts,
  );
  const [value] = conflicts;
  derivation.addStep({
    markup: formatPairsTex(pairs, conflicts),
    text: RELATION_TEXT[value ? (`isNot${property}` as const) : (`is${property}` as const)],
    parameters: { value: value ?? '' },
  });
  return createYesNoAnswer(!value, derivation.learner.language);
}

function listCoordinates(derivation: Derivation, pairs: Pair[], index: 0 | 1): Answer {
  const all = pairs.map((pair) => pair[index]);
  const distinct = [...new Map(all.map((value) => [getKey(value), value])).values()];
  const sorted = distinct.toSorted(
    (first, second) => evaluateNumeric(first) - evaluateNumeric(second) || 0,
  );
  derivation.addStep({
    markup: formatPairsTex(pairs, all),
    text: index === 0 ? RELATION_TEXT.listInputs : RELATION_TEXT.listOutputs,
  });
  const { values, text, markup } = createListAnswer(sorted, derivation.learner.language);
  return { values, text: `{${text}}`, markup: `\\{${markup}\\}` };
}

function writeInverse(derivation: Derivation, inverse: Pair[]): Answer {
  const { language } = derivation.learner;
  const markup = formatPairsTex(inverse);
  derivation.addStep({ markup, text: RELATION_TEXT.swapPairs });
  const text = inverse.map((pair) => `(${createListAnswer(pair, language).text})`).join(', ');
  return { values: createListAnswer(inverse.flat(), language).values, text: `{${text}}`, markup };
}

/** Answers questions about a set of ordered pairs: its domain, range and inverse, and whether it is a function. */
export function answerRelationProblem(problem: Problem): MethodResult | null {
  if (!/\{ ?\(/.test(problem.text)) return null;
  const text = getProseText(problem);
  const prose = readProse(text);
  const written = readPairs(getOnlyFragment(prose)?.replace(/^[a-z] ?= ?/i, '') ?? '');
  if (!written) return null;
  const isInverted = prose.hasInstruction(INVERSE);
  const pairs = isInverted ? swapPairs(written) : written;
  const derivation = new Derivation(problem.learner);
  const questions: [isAsked: boolean, label: Localized, findAnswer: () => Answer][] = [
    [
      FUNCTION_QUESTION.test(text),
      RELATION_WORDS.isFunction,
      () => decideProperty(derivation, pairs, 'Function'),
    ],
    [
      prose.hasInstruction(ONE_TO_ONE),
      RELATION_WORDS.isOneToOne,
      () => decideProperty(derivation, pairs, 'OneToOne'),
    ],
    [isInverted, FEATURE_WORDS.inverse, () => writeInverse(derivation, pairs)],
    [
      prose.hasInstruction(DOMAIN),
      isInverted ? RELATION_WORDS.inverseDomain : FEATURE_WORDS.domain,
      () => listCoordinates(derivation, pairs, 0),
    ],
    [
      prose.hasInstruction(RANGE),
      isInverted ? RELATION_WORDS.inverseRange : FEATURE_WORDS.range,
      () => listCoordinates(derivation, pairs, 1),
    ],
  ];
  if (isInverted && (FUNCTION_QUESTION.test(text) || prose.hasInstruction(ONE_TO_ONE))) return null;
  const findings = questions
    .filter(([isAsked]) => isAsked)
    .map(([, label, findAnswer]) => ({ label: label[problem.learner.language], ...findAnswer() }));
  return findings.length > 0
    ? { derivation, topicIds: ['functions'], answer: joinFindings(findings, ': ') }
    : null;
}
