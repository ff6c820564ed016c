import { ROOT_TEXT } from '../../locales/equations/roots';
import { createRelation } from '../../math/builders';
import type { Relation, RelationOperator } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { extractRoundingRequest } from '../core/rounding-request';
import { isEquation } from '../core/statements';
import { solveInequality } from '../inequalities/solve-inequality';
import { readPhrase } from './read-phrase';
import { solveEquation } from './solve-equation';

const MAX_SENTENCE_LENGTH = 160;
const INTRODUCTION =
  /^(?:(?:translate|the|given|english|to|into|an?|algebraic|equations?|inequality|or|and|then|solve|each|sentences?|it|number|word|problems?|following|system|of|find|solutions?|write|in|on|interval|notation|graph|line|using|(?:5|five)-step|method|procedure|linear|set|up|use)[ .,:]+)+/;
const QUESTION =
  /[.,]? (?:(?:find|what (?:is|are)) (?:the|these|both)(?: 2)? (?:number|integer)s?|what are they|find them)[.?]?$/;
/** Longer verbs come first. "3 is 2 less than x" has a number between "is" and "less". */
const VERBS: [string, RelationOperator][] = [
  [
    'is (?:less than or equal to|at most|no (?:more|greater) than|not (?:more|greater) than)|≤',
    '≤',
  ],
  ['is (?:greater than or equal to|at least|no less than|not less than)|≥', '≥'],
  ['is (?:less|lower|smaller|fewer) than|<', '<'],
  ['is (?:greater|more|larger|higher) than|exceeds|>', '>'],
  ['is equal to|is the same as|is|equals|gives|yields|results in|=', '='],
];
const NAMED_NUMBER = /\ba number ([a-z])(?![a-z])/;
const PASSIVE_OPERATION =
  /^(?:when |if )?(.+) is ((?:added to|subtracted from|(?:in|de)creased by|(?:divided|multiplied) by) .+?)(?:,| and|, and|, then) the result is /;

/** Returns the lowercase text of a number problem without its instruction and its closing question. */
export function readNumberStory({ sourceText }: Problem): string {
  const text = extractRoundingRequest(sourceText).remainder.toLowerCase().trim();
  const introduction = INTRODUCTION.exec(text)?.[0] ?? '';
  const storyStart = Math.max(introduction.lastIndexOf('.'), introduction.lastIndexOf(':')) + 1;
  const hasBareInstruction = storyStart === 0 && /solve|translate/.test(introduction);
  return text
    .slice(hasBareInstruction ? introduction.length : storyStart)
    .replace(QUESTION, '')
    .replace(/[.?]$/, '')
    .trim();
}

/** Reads "phrase, verb, phrase". Returns null when a phrase is unknown or has two readings. */
export function readSentence(sentence: string): Relation | null {
  if (sentence.length > MAX_SENTENCE_LENGTH) return null;
  const [, name] = NAMED_NUMBER.exec(sentence) ?? [];
  const active = (
    name ? sentence.replace(NAMED_NUMBER, name).replaceAll('the number', name) : sentence
  )
    .replace(PASSIVE_OPERATION, '$1 $2 is ')
    .replace(/^if |^the number (?=-?\d)/, '')
    .replace(/number -(?=\d)/g, 'number - ');
  for (const [verb, operator] of VERBS) {
    const parts = active.split(new RegExp(` (?:${verb}) `));
    if (parts.length === 1) continue;
    const [left, right] = parts.map(readPhrase);
    return left && right && parts.length === 2 ? createRelation(left, operator, right) : null;
  }
  return null;
}

/** Solves an English sentence such as "Three less than twice a number is 11". */
export function solveSentence(problem: Problem): MethodResult | null {
  const { sourceText, learner } = problem;
  if (!/ (?:is|equals|gives|yields|results|exceeds|[=<>≤≥]) /i.test(sourceText)) return null;
  const story = readNumberStory(problem);
  // "x is 3" asks nothing.
  const relation = /[a-z]{2}.* [a-z]{2}|[×÷]|[a-z]{2}.*[=<>≤≥]|[=<>≤≥].*[a-z]{2}/.test(story)
    ? readSentence(story)
    : null;
  const [variable] = relation ? getVariables(relation) : [];
  if (!relation || !variable) return null;
  const derivation = new Derivation(learner, relation);
  derivation.addStep({
    line: relation,
    relation: 'start',
    text: ROOT_TEXT.translateSentence,
    parameters: { variable },
  });
  if (
    /translate|write an? (?:equation|inequality)/i.test(sourceText) &&
    !/solve|find|what/i.test(sourceText)
  ) {
    const answer = {
      ...createLineAnswer(relation, learner.language),
      values: [formatAscii(relation)],
    };
    return {
      derivation,
      topicIds: [isEquation(relation) ? 'linear-equations' : 'inequalities'],
      answer,
    };
  }
  return isEquation(relation)
    ? solveEquation(relation, problem, { numberSet: 'real' }, derivation)
    : solveInequality(relation, problem, /interval notation/i.test(sourceText), derivation);
}
