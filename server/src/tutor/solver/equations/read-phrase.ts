import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { readNumeral } from '../core/numeral';
import { writePower } from '../polynomials/polynomial-tree';

type Combine = (first: Expression, second: Expression) => Expression;

const add: Combine = (first, second) => createSum([first, second]);
const multiply: Combine = (first, second) =>
  createProduct([first, second], readNumeral(second) ? 'dot' : 'implicit');

/** The loosest binding comes first. "The sum of a and b" takes the rest of the phrase as b. */
const BINARY_PHRASES: [RegExp, Combine][] = [
  [/^(?:the )?sum of (.+?) and (.+)$/, add],
  [/^(?:the )?difference (?:of |between )?(.+?) and (.+)$/, createDifference],
  [/^(?:the )?product of (.+?) and (.+)$/, multiply],
  [/^(?:the )?(?:quotient|ratio) (?:of )?(.+?) and (.+)$/, createQuotient],
  [/^(\S+) (?:more than|added to) (.+)$/, (first, second) => add(second, first)],
  [
    /^(\S+) (?:less than|fewer than|subtracted from) (.+)$/,
    (first, second) => createDifference(second, first),
  ],
  [
    /^(\S+ (?:of|×|times) .+? (?:number|quantity)|(?:twice )?\S+ number) added to (.+)$/,
    (first, second) => add(second, first),
  ],
  [/^(\S+) (?:times|×) (the (?:sum|difference) .+)$/, multiply],
  [/^(.+) (?:plus|increased by|\+) (?!.* (?:minus|decreased by|diminished by|-) )(.+)$/, add],
  [/^(.+) (?:minus|decreased by|diminished by|-) (.+)$/, createDifference],
  [/^(.+) (?:divided by|÷) (\S+)$/, createQuotient],
  [/^(\S+) (?:times|multiplied by|×|of) (.+)$/, multiply],
  [
    /^(\S+ number) (?:times|multiplied by|×) ([-\d./]+)$/,
    (first, second) => multiply(second, first),
  ],
];
const MULTIPLES: Record<string, number> = { twice: 2, double: 2, triple: 3, thrice: 3, half: 0.5 };
const UNKNOWN =
  /^(?:an?|the|some|the same|that|this|what|a certain|an unknown) (?:number|quantity)$|^itself$|^number$/;
const UNARY_PHRASES: Record<string, (operand: Expression) => Expression> = {
  reciprocal: (operand) => createQuotient(createRational(1), operand),
  square: (operand) => writePower(operand, 2),
  opposite: createNegation,
};
const OPERATION_WORD =
  / (?:plus|minus|[-+÷]|increased|decreased|diminished|divided) | (?:times|×) [\d.]+$/;

/** Reads an English phrase for an expression. Returns null when it is unknown or has two readings. */
export function readPhrase(phrase: string): Expression | null {
  if (phrase === 'half') return createRational(0.5);
  if (UNKNOWN.test(phrase)) return createVariable('n');
  if (/^-?(?:[\d./]*|\(\d+\/\d+\)|\(-[\d.]+\))(?:[a-z](?:\^\d)?)?$/.test(phrase))
    return tryParseExpression(phrase);
  const [, unaryName = '', operandPhrase] = /^(?:the|its) (\w+)(?: of (.+))?$/.exec(phrase) ?? [];
  if (Object.hasOwn(UNARY_PHRASES, unaryName) && UNKNOWN.test(operandPhrase ?? 'itself')) {
    return UNARY_PHRASES[unaryName]?.(createVariable('n')) ?? null;
  }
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
