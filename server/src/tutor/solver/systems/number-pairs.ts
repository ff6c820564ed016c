import { applyReplacements, type Replacement } from '../../input/replacements';
import { NUMBER_PROBLEM_TEXT } from '../../locales/equations/number-problems';
import type { Junction } from '../../math/expression';
import { getVariables } from '../../math/tree';
import type { MethodResult, Problem } from '../core/method';
import { isEquation } from '../core/statements';
import { readNumberStory, readSentence } from '../equations/sentences';
import { solveSystem } from './solve-system';

const PAIR_WORD = /\b2 numbers?\b|\b1 number\b/i;
const PAIR = '(?:the )?(?:same )?(?:2 numbers?|numbers)';
const OPERATION = '(sum|difference|product)';

/** Each wording of the two numbers, and the phrase in x and y that replaces it. */
const REPLACEMENTS: readonly Replacement[] = [
  [
    new RegExp(`^(?:find )?2 numbers (?:whose|have a|with a) ${OPERATION} (?:is|of)`),
    'their $1 is',
  ],
  [new RegExp(`,? and (?:whose |their |the |a )?${OPERATION} (?:is|of)`), '. their $1 is'],
  [
    new RegExp(`(?:the )?${OPERATION} (?:of|between) ${PAIR}|their ${OPERATION}`, 'g'),
    'the $1$2 of x and y',
  ],
  [/\b(?:another|the other|a second|the second)(?: number)?\b/g, 'y'],
  [/\b(?:1|a|the first) number\b|\b1(?= is )|\bthe first\b/g, 'x'],
  [/^if |(?<=\. )if /g, ''],
  [/the sum of x and y is ((?:in|de)creased by \S+), the result is/, 'x plus y $1 is'],
];

/** Finds two numbers from two English sentences about them. */
export function findNumberPair(problem: Problem): MethodResult | null {
  if (!PAIR_WORD.test(problem.sourceText)) return null;
  const story = readNumberStory(problem);
  if (/(?<![a-z])[b-z](?![a-z])/.test(story)) return null;
  const sentences = applyReplacements(story, REPLACEMENTS).split(/\. |,? and (?=x is)/);
  const parts = sentences.map(readSentence);
  if (parts.length !== 2 || !parts.every(isEquation)) return null;
  const system: Junction = { kind: 'and', parts };
  // A difference does not say which number is larger, so the other fact must treat both alike.
  const isOrderAmbiguous = story.includes('difference') && !/sum|product/.test(story);
  if (getVariables(system).join() !== 'x,y' || isOrderAmbiguous) return null;
  const result = solveSystem(system, problem, undefined);
  result?.derivation.steps.unshift({
    line: system,
    relation: 'start',
    text: NUMBER_PROBLEM_TEXT.translatePair,
  });
  return result;
}
