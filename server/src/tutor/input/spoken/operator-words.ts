import { applyReplacements } from '../replacements';
import { foldWord, getTextAfter, getTextBefore } from '../text-context';
import { bracketChineseOperands } from './chinese-operands';
import { CIRCUMFIX_REPLACEMENTS, OPERATOR_RULES, type OperatorRule } from './operator-phrases';
import { bracketPolynomialOperands } from './polynomial-operands';

const RULES_BY_PHRASE = new Map<string, OperatorRule[]>();
for (const rule of OPERATOR_RULES) {
  for (const phrase of rule.phrases.split('|').map(foldWord)) {
    RULES_BY_PHRASE.set(phrase, [...(RULES_BY_PHRASE.get(phrase) ?? []), rule]);
  }
}

const LETTER = String.raw`[a-záéíóúñ\u0900-\u0963]`;
const HAN_CHARACTER = /[\u4e00-\u9fff]/;

/** Builds a regular expression source that matches any phrase of `rules`, longest first. */
function createPhraseSource(rules: readonly OperatorRule[]): string {
  const phrases = rules
    .flatMap((rule) => rule.phrases.normalize('NFC').split('|'))
    .sort((first, second) => second.length - first.length);
  const hanPhrases = phrases.filter((phrase) => HAN_CHARACTER.test(phrase));
  const spacedPhrases = phrases
    .filter((phrase) => !HAN_CHARACTER.test(phrase))
    .map((phrase) => phrase.replace(/[áéíóú]/g, (vowel) => `[${vowel}${foldWord(vowel)}]`))
    .map((phrase) => phrase.replaceAll('\u093c', '\u093c?'));
  return `(?:(?<!${LETTER})(?:${spacedPhrases.join('|')})(?!${LETTER})|${hanPhrases.join('|')})`;
}

const PHRASE = new RegExp(createPhraseSource(OPERATOR_RULES), 'gi');
const OPERATOR_SOURCE = createPhraseSource(OPERATOR_RULES.filter(({ role }) => role !== 'prose'));
const OPERATOR_AT_START = new RegExp(`^ ?(?:[-+*×÷/^=<>≤≥%)]|${OPERATOR_SOURCE})`, 'i');
const OPERATOR_AT_END = new RegExp(`(?:[-+*×÷/^=<>≤≥(√]|${OPERATOR_SOURCE}) ?$`, 'i');
const OPERAND_PHRASE_AT_START = new RegExp(
  `^ ?${createPhraseSource(
    OPERATOR_RULES.filter(
      ({ role, symbol }) => role === 'prefix' || (role === 'symbol' && symbol !== ')'),
    ),
  )}`,
  'i',
);

const OPERAND_AT_END = /(?:[\d)\]|%°_πθ]|\d!|(?<![a-záéíóúñ'])[a-z]|\d[a-z]{2}) ?$/i;
const OPERAND_AT_START =
  /^ ?-?(?:[\d(|_√∛πθ□]|\?.|(?:sqrt|sin|cos|tan|log|ln)(?![a-z])|[a-z](?![a-záéíóúñ']))/i;
/** A one-letter word that is followed by prose, as in "3 times a day". */
const ONE_LETTER_WORD =
  /^ ?[aeiouy](?= (?!(?:when|if|for|where|and|is|si|cuando|y)\b)[a-záéíóúñ]{2})/i;

/** Returns whether `text` starts with an operator, as a symbol or in words. */
export function startsWithOperator(text: string): boolean {
  return OPERATOR_AT_START.test(text);
}

/** Returns whether `text` ends with an operator, as a symbol or in words. */
export function endsWithOperator(text: string): boolean {
  return OPERATOR_AT_END.test(text);
}

function startsWithOperand(text: string): boolean {
  const word = ONE_LETTER_WORD.exec(text)?.[0];
  if (word !== undefined) return startsWithOperator(text.slice(word.length));
  return OPERAND_AT_START.test(text) || OPERAND_PHRASE_AT_START.test(text);
}

function endsWithOperand(text: string, phrase: string): boolean {
  // In "tiende a menos 3" and "is a negative 3", "a" is not a variable.
  if (/^(?:menos|negative)$/.test(phrase) && /[a-z]{2} a $/i.test(text)) return false;
  return OPERAND_AT_END.test(text);
}

function hasOperands(rule: OperatorRule, phrase: string, before: string, after: string): boolean {
  switch (rule.role) {
    case 'infix':
      return endsWithOperand(before, phrase) && startsWithOperand(after);
    case 'prefix':
      return startsWithOperand(after) && !(rule.symbol === '-' && endsWithOperand(before, phrase));
    case 'postfix':
      return endsWithOperand(before, phrase);
    case 'unit':
      return /[\d)] ?$/.test(before);
    case 'symbol':
      return true;
    case 'prose':
      return false;
  }
}

/** Returns the rules whose `excludedText` or `requiredText` rejects `text`. */
function getDisabledRules(text: string): Set<OperatorRule> {
  return new Set(
    OPERATOR_RULES.filter(
      ({ excludedText, requiredText }) =>
        excludedText?.test(text) === true || requiredText?.test(text) === false,
    ),
  );
}

/** Converts operator words to symbols, only where they have the operands that they need. */
export function convertOperatorWords(text: string): string {
  const source = applyReplacements(
    bracketPolynomialOperands(bracketChineseOperands(text)),
    CIRCUMFIX_REPLACEMENTS,
  );
  if (source.search(PHRASE) === -1) return source;

  const disabledRules = getDisabledRules(source);
  let output = '';
  let copiedLength = 0;
  for (const { 0: match, index } of source.matchAll(PHRASE)) {
    output += source.slice(copiedLength, index);
    copiedLength = index + match.length;
    const phrase = foldWord(match);
    const before = getTextBefore(output, output.length);
    const after = getTextAfter(source, copiedLength);
    const rule = RULES_BY_PHRASE.get(phrase)?.find(
      (candidate) => !disabledRules.has(candidate) && hasOperands(candidate, phrase, before, after),
    );
    if (!rule) {
      output += match;
      continue;
    }
    const attachesLeft = /^[\^/%!°)]/.test(rule.symbol);
    const attachesRight = rule.role === 'prefix' || /^[\^/(]$/.test(rule.symbol);
    output = (attachesLeft ? output.trimEnd() : output) + rule.symbol;
    if (attachesRight && after.startsWith(' ')) copiedLength++;
  }
  return output + source.slice(copiedLength);
}
