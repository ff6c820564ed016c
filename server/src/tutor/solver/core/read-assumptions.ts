import type { Line } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { getVariables } from '../../math/tree';

const SIGN_CONDITION = String.raw`(?<![\w^*/+-]|[-+] )[a-z](?:(?:, ?|,? and )[a-z])* ?[>≥] ?\d+(?![\w/^]|\.\d)`;
const VARIABLES = '[a-zα-ω](?:(?:, ?|,? and )[a-zα-ω])*';
const PROPERTY =
  '(?:(?:fixed |unknown |all |any |an? )?(?:positive|non-?negative|non-?zero|real|constants?)(?: real)?(?: numbers?| constants?| integers?)?|≠ ?0(?![\\d.]\\d))';
/** "Assume that a and b are positive" and "where k is a constant" name their variables. */
const NAMED_SUBJECT = [
  `(?:(?:you may )?assum(?:e|ing)(?: that)?|where) ${VARIABLES} ?(?:is |are |represents? )?`,
  `\\b${VARIABLES} (?:is|are) assumed to be `,
].join('|');
const NAMED_ASSUMPTION = `(?:${NAMED_SUBJECT})${PROPERTY}(?=[.,;:)]|$)`;
const SUBJECT =
  '(?:variables?|letters|bases?|denominators?|divisors?|radicands?|quantities|expressions)';
const OPENING = [
  '(?:(?:you|we) (?:may|can|will) )?assum(?:e|ing)',
  `(?:where |suppose )?(?:all|each|no)(?: of)?(?: the)?(?: variable)? ${SUBJECT}(?= (?:are|is|represents?|denotes?|stand for|equals?) )`,
].join('|');
const ASSUMPTION_WORDS = `that all each every any the a an no none of in is are be can could may might will
  not never and or to than when where throughout necessary these this following given variables? letters
  bases? denominators? divisors? radicands? quantity quantities expressions? exponents? arguments? factors?
  constants? values? numbers? integers? represents? representing denotes? stand for equals? have has
  positive non-?negative non-?zero real natural whole rational defined greater
  0(?![\\d.]\\d) under inside radicals? signs? containing contain used appear appearing involved problems? exercises?`;
const CLAUSE_PART = [
  'were formed by raising negative (?:quantities|numbers) to even powers',
  ...ASSUMPTION_WORDS.split(/\s+/),
].join('|');
const ASSUMPTION = new RegExp(
  [
    NAMED_ASSUMPTION,
    `\\b(?:${OPENING})(?:,? (?:${SIGN_CONDITION}|(?:${CLAUSE_PART})(?![\\w(^*/+-]| [-+*])))+`,
    `(?<=[,;(] ?|(?:where|for|if|with|donde|con|si|जहाँ) |其中)${SIGN_CONDITION}`,
    'sup[oó]n(?:iendo|ga)? que (?:todas )?las variables son positivas',
    '字母(?:均为|都是)正数',
    'सभी चर धनात्मक हैं',
  ].join('|'),
  'gi',
);
const NAMED_ASSUMPTION_PATTERN = new RegExp(NAMED_ASSUMPTION, 'i');
const SIGN_CONDITION_PATTERN = new RegExp(SIGN_CONDITION, 'gi');
const EMPTY_PARENTHESES = /\( (?:[ ,;]|and )*\.?\)/g;
/** Brackets around a comparison cannot be a factor. After a capital they hold an event, as in "P(X > 1)". */
const BRACKETED_CONDITION = /(?<=[^A-Z])\((?<condition>[^()|:]+[<>≤≥≠][^()|:]+)\)/g;
const POSITIVITY = /positiv|non-?negative|greater than|raising negative|正数|धनात्मक/i;
const EXPONENT_ASSUMPTION = /exponents? (?:are|is|represents?) (?:positive|non-?negative)/gi;

/** Removes clauses such as "Assume that all variables are positive" and "where x > 0". */
export function removeAssumptions(text: string): string {
  return text.replace(ASSUMPTION, ' ').replace(EMPTY_PARENTHESES, ' ');
}

/** Sets a condition in brackets, such as "(a ≠ 1)", apart from the math before it. */
export function separateConditions(text: string): string {
  return text.replace(BRACKETED_CONDITION, '; $<condition>;');
}

function listNamedVariables(clause: string): string[] {
  return clause.replace(/ (?:is|are|represents?) .*/, '').match(/(?<!\p{L})\p{L}(?!\p{L})/gu) ?? [];
}

/** Returns the variables of `line` that the assumptions in `text` make non-negative. */
export function readPositiveVariables(text: string, line: Line): string[] {
  return (text.match(ASSUMPTION) ?? []).flatMap((clause) => {
    if (/\b(?:no|not|none|never)\b[a-z ]*positive/i.test(clause)) {
      throw new MathError('unsupported', 'An assumption makes a variable non-positive');
    }
    if (POSITIVITY.test(clause.replace(EXPONENT_ASSUMPTION, ''))) {
      return NAMED_ASSUMPTION_PATTERN.test(clause)
        ? listNamedVariables(clause)
        : getVariables(line);
    }
    return (clause.match(SIGN_CONDITION_PATTERN) ?? []).flatMap(listNamedVariables);
  });
}
