import { CONCEPT_NAMES } from '../../../locales/formulas/names';
import { readFormulaAt, readSubstanceNameAt, type Substance } from '../../chemistry/substance';
import { Lexicon } from '../../core/lexicon';
import { findQuantities, type Quantity } from '../../units/quantity';
import { readUnitAt } from '../../units/read-unit';
import type { Unit } from '../../units/unit';
import { CONCEPT_IDS, CONCEPTS, type ConceptId } from '../table/concepts';
import { CONTEXT_WORDS, type ContextId } from './context-words';
import { GRAMMAR_WORDS, type GrammarId } from './grammar-words';

export type Stage = 'initial' | 'final';
export type Meaning = ConceptId | ContextId | 'substance';
export type Tag = Meaning | GrammarId | 'comma' | 'fullStop' | 'unknown';

export interface Token {
  text: string;
  tags: readonly Tag[];
  quantity?: Quantity;
  /** A unit without a number, which names the unit of the answer. */
  unit?: Unit;
  substance?: Substance;
  isSymbol?: boolean;
  stage?: Stage;
}

const CONCEPT_WORDS = Object.fromEntries(
  CONCEPT_IDS.map((id) => [
    id,
    [...Object.values(CONCEPT_NAMES[id]), CONCEPTS[id].words].join(','),
  ]),
) as Record<ConceptId, string>;
const LEXICON = new Lexicon({ ...CONCEPT_WORDS, ...CONTEXT_WORDS, ...GRAMMAR_WORDS });

const CONCEPTS_BY_SYMBOL = new Map<string, ConceptId[]>();
for (const id of CONCEPT_IDS) {
  for (const symbol of CONCEPTS[id].symbols.split(' ').filter(Boolean)) {
    CONCEPTS_BY_SYMBOL.set(symbol, [...(CONCEPTS_BY_SYMBOL.get(symbol) ?? []), id]);
  }
}

const SYMBOL = /^(?:\[[HO3]+[+-]\]|[a-zα-ωϕΔΦ]+(?:_?\d|_[a-z]+|_\([a-z]+\))?)/i;
const STAGE_SUFFIX = /^(.)_?(?:([01io])|[2f])$/;
/** After these, "a" and "I" are symbols and not words. */
const SYMBOL_END = /^(?: ?[=,.;?]|$| (?:if|when|given|and|in|si|cuando|y|en) | (?:ज्ञात|का))/;
const UNKNOWN_WORD = /^(?:[a-zñ]+|[\u0900-\u0963]+|.)/is;

type Match = Omit<Token, 'text'> & { end: number };

export function hasTag(token: Token | undefined, ...tags: readonly Tag[]): boolean {
  return token?.tags.some((tag) => tags.includes(tag)) ?? false;
}

function readSymbol(text: string, start: number): Match | null {
  const [written = ''] = SYMBOL.exec(text.slice(start)) ?? [];
  const symbol = written.replace(/[()]/g, '');
  const end = start + written.length;
  const concepts = CONCEPTS_BY_SYMBOL.get(symbol);
  if (concepts)
    return { tags: concepts, isSymbol: true, stage: symbol === 'u' ? 'initial' : undefined, end };
  const [, letter = '', initialSuffix] = STAGE_SUFFIX.exec(symbol) ?? [];
  const tags = CONCEPTS_BY_SYMBOL.get(letter);
  return tags ? { tags, isSymbol: true, stage: initialSuffix ? 'initial' : 'final', end } : null;
}

function readRequestedUnit(text: string, start: number, previous: Token | undefined): Match | null {
  const isIntroduced = hasTag(previous, 'inUnit', 'howMany');
  const match = isIntroduced || text.includes(' में', start) ? readUnitAt(text, start) : null;
  if (!match || /\w/.test(text.charAt(match.end))) return null;
  return isIntroduced || text.startsWith(' में', match.end) ? { ...match, tags: [] } : null;
}

function readWord(text: string, start: number, previous: Token | undefined): Match {
  const symbol = readSymbol(text, start);
  const phrase = LEXICON.readPhrase(text, start);
  const formula = readFormulaAt(text, start);
  const isAssigned = symbol && /^ ?=/.test(text.slice(symbol.end));
  if (isAssigned) return symbol;

  const unit = readRequestedUnit(text, start, previous);
  if (unit && unit.end >= (phrase?.end ?? 0)) return unit;
  const name = readSubstanceNameAt(text, start);
  if (name && name.end >= (phrase?.end ?? 0)) {
    return { ...name, tags: ['substance', ...(name.end === phrase?.end ? phrase.tags : [])] };
  }
  if (
    symbol?.end === start + 1 &&
    phrase?.end === symbol.end &&
    SYMBOL_END.test(text.slice(symbol.end))
  )
    return symbol;
  if (phrase && phrase.end >= (formula?.end ?? 0)) return phrase;
  if (formula && (!symbol || formula.end > symbol.end || hasTag(previous, 'of')))
    return { ...formula, tags: ['substance'] };
  const [word = ' '] = UNKNOWN_WORD.exec(text.slice(start)) ?? [];
  return symbol ?? { tags: ['unknown'], end: start + word.length };
}

/** Restores the word "over" in "20 N over 5 m", and the product in "J/g°C". */
function separateUnits(text: string): string {
  return text
    .replace(/(?<=[a-z]|\^\d) ?\/ ?(?=\d)/gi, ' over ')
    .replace(/(?<=\/\(?k?g) ?(?=°C|K\b)/g, '*');
}

/** Splits normalized text into quantities, known phrases, symbols, substances and unknown words. */
export function tokenizeProblem(problemText: string): Token[] {
  const text = separateUnits(problemText);
  const quantities = findQuantities(text);
  const tokens: Token[] = [];
  for (let start = 0; start < text.length;) {
    const character = text.charAt(start);
    const quantity = quantities.find((candidate) => candidate.start === start);
    if (/[\s()]/.test(character)) {
      start += 1;
      continue;
    }
    const { end, ...token } = readToken(text, start, quantity, tokens.at(-1));
    const previous = tokens.at(-1);
    const tokenText = text.slice(start, end);
    const continuesChineseWord =
      /\p{sc=Han}/u.test(character) &&
      token.tags.includes('unknown') &&
      hasTag(previous, 'unknown');
    if (previous && continuesChineseWord) previous.text += tokenText;
    else tokens.push({ ...token, text: tokenText });
    start = end + Number(/^-\p{L}/u.test(text.slice(end, end + 2)));
  }
  return tokens;
}

function readToken(
  text: string,
  start: number,
  quantity: (Quantity & { end: number }) | undefined,
  previous: Token | undefined,
): Match {
  if (quantity) {
    // The number of "2 charges" is a part of a phrase.
    const phrase = quantity.unit.length === 0 ? LEXICON.readPhrase(text, start) : null;
    return phrase ?? { tags: [], quantity, end: quantity.end };
  }
  const character = text.charAt(start);
  if (',;:'.includes(character)) return { tags: ['comma'], end: start + 1 };
  if ('.?!'.includes(character)) return { tags: ['fullStop'], end: start + 1 };
  return readWord(text, start, previous);
}
