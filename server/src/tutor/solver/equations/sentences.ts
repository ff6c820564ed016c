import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { tryParseExpression } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { readNumeral } from '../core/numeral';
import { createTemplateMethod } from '../core/template';
import { solveEquation } from './solve-equation';
import { readDifference } from './standard-form';

type Combine = (first: Expression, second: Expression) => Expression;

const add: Combine = (first, second) => createSum([first, second]);
const multiply: Combine = (first, second) =>
  createProduct([first, second], readNumeral(second) ? 'dot' : 'implicit');

/** The loosest binding comes first. "The sum of a and b" takes the rest of the phrase as b. */
const BINARY_PHRASES: [RegExp, Combine][] = [
  [/^(?:the )?sum of (.+?) and (.+)$/, add],
  [/^(?:the )?difference (?:of|between) (.+?) and (.+)$/, createDifference],
  [/^(?:the )?product of (.+?) and (.+)$/, multiply],
  [/^(?:the )?(?:quotient|ratio) of (.+?) and (.+)$/, createQuotient],
  [/^(\S+) (?:more than|added to) (.+)$/, (first, second) => add(second, first)],
  [
    /^(\S+) (?:less than|fewer than|subtracted from) (.+)$/,
    (first, second) => createDifference(second, first),
  ],
  [/^(\S+) (?:times|×) (the (?:sum|difference) .+)$/, multiply],
  [/^(.+) (?:plus|increased by|\+) (?!.* (?:minus|decreased by|diminished by|-) )(.+)$/, add],
  [/^(.+) (?:minus|decreased by|diminished by|-) (.+)$/, createDifference],
  [/^(.+) (?:divided by|÷) (\S+)$/, createQuotient],
  [/^(\S+) (?:times|multiplied by|×|of) (.+)$/, multiply],
];
const MULTIPLES: Record<string, number> = { twice: 2, double: 2, triple: 3, thrice: 3, half: 0.5 };
const UNKNOWN = /^(?:a|the|some|the same|that|an unknown) number$|^itself$|^number$/;
const OPERATION_WORD =
  / (?:plus|minus|[-+÷]|increased|decreased|diminished|divided) | (?:times|×) [\d.]+$/;

/** Reads an English phrase for an expression. Returns null when it is unknown or has two readings. */
export function readPhrase(phrase: string): Expression | null {
  if (phrase === 'half') return createRational(0.5);
  if (UNKNOWN.test(phrase)) return createVariable('n');
  if (/^-?(?:[\d./]*|\(\d+\/\d+\))(?:[a-z](?:\^\d)?)?$/.test(phrase))
    return tryParseExpression(phrase);
  // "The sum of a and b divided by 2" may divide the sum or only b.
  if (
    /(?:sum|difference|product|quotient|ratio) (?:of|between)/.test(phrase) &&
    OPERATION_WORD.test(phrase)
  )
    return null;
  if (/ than /.test(phrase) && OPERATION_WORD.test(phrase)) return null;
  for (const [pattern, combine] of BINARY_PHRASES) {
    const [first, second] = pattern.exec(phrase)?.slice(1).map(readPhrase) ?? [];
    if (first !== undefined) return first && second ? combine(first, second) : null;
  }
  const [, word = '', rest = ''] = /^(\S+) (?:of )?(.+)$/.exec(phrase) ?? [];
  const operand = Object.hasOwn(MULTIPLES, word) ? readPhrase(rest) : null;
  return operand && multiply(createRational(MULTIPLES[word] ?? 1), operand);
}

const INTRODUCTION =
  '(?:(?:translate|the|given|english|to|into|an|algebraic|equation|and|then|solve|each|sentence|it|number|word|problem) )*';
const QUESTION = String.raw`(?:[.,] (?:find|what is) the number)?`;
const PHRASE = String.raw`[-+×÷/()a-z\d.\x20]+?`;

/** Solves an English sentence such as "Three less than twice a number is 11". */
export const SENTENCE_METHOD = createTemplateMethod(
  [
    `${INTRODUCTION}(?<left>${PHRASE}) (?:is equal to|is the same as|is|equals|gives|=) (?<right>${PHRASE})${QUESTION}`,
  ],
  ({ left = '', right = '' }, problem) => {
    // "3 is less than x" is an inequality, and "x is 3" asks nothing.
    if (!/[a-z]{2}|÷/i.test(left + right) || left.length + right.length > 160) return null;
    const [leftSide, rightSide] = [left, right].map((phrase) =>
      readPhrase(phrase.toLowerCase().replace(/number -(?=\d)/g, 'number - ')),
    );
    if (!leftSide || !rightSide) return null;
    const equation = createEquation(leftSide, rightSide);
    const [variable] = getVariables(equation);
    if (!variable || !readDifference(equation)) return null;
    const derivation = new Derivation(problem.learner, equation);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: ROOT_TEXT.translateSentence,
      parameters: { variable },
    });
    const isTranslationOnly =
      /translate/i.test(problem.sourceText) && !/solve|find|what/i.test(problem.sourceText);
    if (!isTranslationOnly) return solveEquation(equation, problem, {}, derivation);
    return {
      derivation,
      topicIds: ['linear-equations'],
      answer: {
        ...createLineAnswer(equation, problem.learner.language),
        values: [formatAscii(equation)],
      },
    };
  },
);
