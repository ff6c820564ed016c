import type { Relation } from '../../math/expression';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { splitList } from '../core/number-list';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import { compareExpressions } from './comparison';
import { COMPARED_NUMBER_WORDS, ORDER, orderNumbers } from './ordering';

const COMPARE = createInstruction(
  'compare, compara, comparar, 比较, 比较大小, 比大小, 的大小, तुलना',
);
const readComparisonPhrases = createPhraseReader([
  COMPARE,
  ORDER,
  COMPARED_NUMBER_WORDS,
  createInstruction(
    `which, decide, belongs, goes, enter, shaded, in order that, so that, resulting, inequality, is a true statement, fill in,
   fill, insert, place, replace, correct, appropriate, proper, symbol, symbols, sign, signs,
   relation, relationship, either, in place of, between, make, statement, statements, sentence,
   true, a, an, box, boxes, blank, blanks, space, spaces, circle, comma, out of, in, to, completa,
   con, 填上, 填`,
  ),
]);

const SYMBOL = '["“]?[<>=≠≤≥]["”]?';
/** "using <, > or =" */
const SYMBOL_LIST = new RegExp(
  String.raw`\(?${SYMBOL}(?:[,;]? ?(?:or ?|and |o |或|या )?(?:the symbol )?${SYMBOL}){1,2}\)?`,
);
const THREE_RELATIONS = 'is (?:(?:(?:greater|less) than|equal to),? (?:or )?){3}[a-z ]+';
const EQUALITY = String.raw`(?:is|are) (?:equivalent|equal)(?: or not)?(?=\. )`;
const RELATION_QUESTION = new RegExp(
  `^(?:decide |determine )?(?:if|whether) [a-z1 ]+ (?:${THREE_RELATIONS}|${EQUALITY})`,
  'i',
);
const SYMBOL_WORD = /\b(?:symbol|sign|insert|replace)/i;
const SYMBOL_QUESTION = /which (?:symbol|sign) (?:belongs|goes) between/i;
const BLANK = / ?[_○◯] ?| (?:\?|\.{3}) /;

/** Writes `relation` with ≠, ≤ or ≥ when `symbols` offers only these. */
function chooseOfferedSymbol(relation: Relation, symbols = '='): Relation {
  if (symbols.includes('≠') && !/[<>]/.test(symbols) && relation.operator !== '=')
    return { ...relation, operator: '≠' };
  if (/[<>=]/.test(symbols)) return relation;
  return { ...relation, operator: relation.operator === '<' ? '≤' : '≥' };
}

/** "5 _ 7" and "Compare 3/4 and 2/3". */
export function compareNumbers(problem: Problem): MethodResult | null {
  const symbols = SYMBOL_LIST.exec(problem.text)?.[0];
  if (!symbols && !/[_○◯?]|compar|between|比|तुलना/i.test(problem.text)) return null;
  const reading = readComparisonPhrases(
    problem.text
      .replace(SYMBOL_LIST, ' ')
      .replace(RELATION_QUESTION, 'compare')
      .replace(/_ ?[({]_+[)}]/, '_')
      .replace(/(?:in place of|replace) (?:the|each) _/i, ''),
  );
  const { remainder } = reading;
  const hasBlank = BLANK.test(remainder);
  if (
    !hasBlank &&
    !reading.hasInstruction(COMPARE) &&
    !(symbols ? SYMBOL_WORD : SYMBOL_QUESTION).test(problem.text)
  )
    return null;
  const sides = hasBlank ? remainder.split(BLANK) : splitList(remainder);
  // In "3 + _ - 2" the blank is an operand, and "101_2" is a number with its base.
  const isOperand = /[-+×*÷/^(] ?[_○◯?]|[_○◯?] ?[+×*÷/^)]|_ - /.test(remainder);
  const isSubscript = /^\d+_\d+$/.test(remainder) && remainder === problem.text;
  if (sides.length > 2 && !hasBlank)
    return orderNumbers({ ...problem, text: `order ${remainder}` });
  if (sides.length !== 2 || isOperand || isSubscript) return null;
  const [derivation, relation] = compareExpressions(
    parseCapture(sides[0]),
    parseCapture(sides[1]),
    problem,
  );
  return {
    derivation,
    topicIds: ['comparing-numbers'],
    answer: createLineAnswer(chooseOfferedSymbol(relation, symbols), problem.learner.language),
  };
}
