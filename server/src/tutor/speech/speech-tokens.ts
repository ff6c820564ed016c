import { matchUnitExpression } from './spoken-units';

interface TokenBase {
  /** For a group, the opening bracket. */
  text: string;
  hasSpaceBefore: boolean;
}

export interface GroupToken extends TokenBase {
  kind: 'group';
  closingText: string;
  children: SpeechToken[];
}

export type SpeechToken =
  (TokenBase & { kind: 'number' | 'word' | 'unit' | 'derivative' | 'symbol' }) | GroupToken;

/** Deeper brackets stay plain symbols, which bounds the reader's recursion. */
const MAX_GROUP_DEPTH = 32;
const MAX_UNIT_LENGTH = 32;
/** A half-open interval closes with the other kind of bracket. */
const BRACKET_PAIRS = ['()', '[]', '(]', '[)', '{}', '⟨⟩', '||'];

const TOKEN = new RegExp(
  String.raw`(\s*)(?:${[
    String.raw`(?<number>\d{1,3}(?:,\d{3})+(?:\.\d+)?(?!\d)|\d+(?:\.\d+)?)`,
    String.raw`(?<derivative>d/d[a-z](?![a-z]))`,
    // Hyphenated prose and contractions are one word: "x-axis", "step-by-step", "let's".
    String.raw`(?<word>\\?\p{Script=Latin}+(?:(?:-(?!sin|cos|tan|log|sqrt)(?=\p{Script=Latin}{3})|(?<=\p{Script=Latin}{3})-|')\p{Script=Latin}+)*|[\u0900-\u0963]+(?:-[\u0900-\u0963]+)*|\p{Script=Han}+)`,
    String.raw`->|\S`,
  ].join('|')})`,
  'uy',
);

/** "5 m", "5km" and "10⁸ m" are measures, while "5m" and "b² m" are products and "m" is a variable. */
function isUnit(unit: string, earlierTokens: SpeechToken[], hasSpaceBefore: boolean): boolean {
  const previous = earlierTokens.at(-1);
  const isAfterScript =
    /^[_^]$/.test(earlierTokens.at(-2)?.text ?? '') && earlierTokens.at(-3)?.kind !== 'number';
  const isAfterNumber =
    (previous?.kind === 'number' && !isAfterScript) ||
    (previous?.text === ')' && hasSpaceBefore && /\p{L}{2}|\//u.test(unit));
  if (/[Ω°]/.test(unit)) return true;
  if (isAfterNumber) return hasSpaceBefore || /^(?:[kcm]m|kg|mL|Hz|mph)|\//.test(unit);
  return /^(?:[kc]m|kg|m\/s|g\/|mol\/|mL|Hz)/.test(unit);
}

function splitIntoTokens(text: string): SpeechToken[] {
  const tokens: SpeechToken[] = [];
  let index = 0;
  for (;;) {
    TOKEN.lastIndex = index;
    const match = TOKEN.exec(text);
    if (!match) return tokens;
    const spaceLength = match[1]?.length ?? 0;
    const hasSpaceBefore = spaceLength > 0;
    const startIndex = index + spaceLength;

    const unit = matchUnitExpression(text.slice(startIndex, startIndex + MAX_UNIT_LENGTH));
    if (unit && isUnit(unit, tokens, hasSpaceBefore)) {
      tokens.push({ kind: 'unit', text: unit, hasSpaceBefore });
      index = startIndex + unit.length;
      continue;
    }
    const kind = (['number', 'derivative', 'word'] as const).find((name) => match.groups?.[name]);
    tokens.push({ kind: kind ?? 'symbol', text: match[0].trimStart(), hasSpaceBefore });
    index += match[0].length;
  }
}

/** Splits `text` into tokens and nests those between matching brackets. */
export function tokenizeForSpeech(text: string): SpeechToken[] {
  const tokens: SpeechToken[] = [];
  const openIndexes: number[] = [];
  for (const token of splitIntoTokens(text)) {
    const openIndex = openIndexes.at(-1) ?? -1;
    const opening = tokens[openIndex];
    if (opening && BRACKET_PAIRS.includes(opening.text + token.text)) {
      const children = tokens.splice(openIndex).slice(1);
      tokens.push({ ...opening, kind: 'group', closingText: token.text, children });
      openIndexes.pop();
      continue;
    }
    const isOpening = BRACKET_PAIRS.some((pair) => pair.charAt(0) === token.text);
    if (isOpening && openIndexes.length < MAX_GROUP_DEPTH) openIndexes.push(tokens.length);
    tokens.push(token);
  }
  return tokens;
}
