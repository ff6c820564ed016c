import { isAlphabeticalTerm, isProductOfKnownVariables, splitLetterRun } from './letter-run';
import { MathError } from './math-error';

export interface Token {
  /** `text` of a `derivative` ("d/dx") or `differential` ("dx") token is the variable's name. A `side` token is the sign in "x->0^+". */
  type: 'number' | 'letter' | 'name' | 'symbol' | 'derivative' | 'differential' | 'side';
  text: string;
  isSpaceBefore: boolean;
}

const MAX_DIGIT_COUNT = 700;
const MAX_TOKEN_COUNT = 300;

const VECTOR_NOTATION = /<[-\d ./]+,[-\d ,./]+>/;
const GREATEST_INTEGER_NOTATION = /\[\[[^[\]]*\]\]/;
const DERIVATIVE_NOTATION =
  /(?<![a-z])(?:d(?:\^\d ?[a-z]?|[a-zα-ω])\/d[a-zα-ω](?![a-z])|D_[a-z] ?[[(]|d\^\([^()]*\)+\/\(dx)/;

const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<space>\s+)`,
    String.raw`(?<number>(?:\d+(?:\.\d+)?|\.\d+)(?:[eE][-+]?\d+(?![\w.]))?)`,
    String.raw`(?:\(d/d(?<bracketedDerivative>[a-zα-ω])\)|d/d(?<derivative>[a-zα-ω]))`,
    String.raw`(?<disjunction>(?<= )(?:or|o|या)(?= [^=+*/^<>≤≥)])|或者?)`,
    String.raw`(?<conjunction>(?<= )(?:and|और)(?= )|(?<=[\w)] )y(?= [\w(])|且)`,
    String.raw`(?<=->(?:[^()]|\([^()]*\)){1,12})(?:\^\((?<bracketedSide>[-+])\)|\^?(?<side>[-+]))(?=\s*\))`,
    String.raw`(?<subscripted>[a-zA-Zα-ω]_(?:\d+|[a-zA-Z](?![a-zA-Z])))`,
    String.raw`(?<letters>[a-zA-Z]+(?:(?<=d)θ)?)`,
    String.raw`(?<greek>[α-ορ-ωΔ])`,
    String.raw`(?<symbol>->|[-+*×÷/^=<>≤≥≠≈()[\]{}|%°!,;_?π∞√∛∜∫])`,
  ].join('|'),
  'uy',
);

function createLetterTokens(letters: string, hasIntegral: boolean): Omit<Token, 'isSpaceBefore'>[] {
  const differential = hasIntegral ? /^(.*)d([a-zθ])$/.exec(letters) : null;
  if (differential) {
    const [, leadingLetters = '', variable = ''] = differential;
    return [...createLetterTokens(leadingLetters, false), { type: 'differential', text: variable }];
  }
  return splitLetterRun(letters).map((text) => {
    if (text.length > 1) return { type: 'name', text };
    return { type: /[π√∛]/.test(text) ? 'symbol' : 'letter', text };
  });
}

/** "2X + x" has one unknown, while "B" and "b" in a formula with other letters are distinct. */
function foldLetterCase(tokens: Token[]): void {
  const letters = tokens.filter((token) => token.type === 'letter');
  const spellingCount = new Set(letters.map(({ text }) => text)).size;
  const letterCount = new Set(letters.map(({ text }) => text.toLowerCase())).size;
  // A phone capitalizes the first letter of a text; a capital elsewhere is another variable.
  const hasOnlyLeadingCapital = letters.slice(1).every(({ text }) => text === text.toLowerCase());
  const isOneLetterInBothCases = letterCount === 1 && spellingCount === 2 && hasOnlyLeadingCapital;
  for (const letter of letters) {
    if (isOneLetterInBothCases || /^[XYZ]$/.test(letter.text)) {
      letter.text = letter.text.toLowerCase();
    }
  }
}

/** Splits normalized text into tokens. Throws `MathError` at the first character that is not math. */
export function tokenizeText(text: string): Token[] {
  if (DERIVATIVE_NOTATION.test(text)) {
    throw new MathError(
      'unsupported',
      'A derivative such as "dy/dx" or "D_x[y]" is not made of variables',
    );
  }
  if (GREATEST_INTEGER_NOTATION.test(text)) {
    throw new MathError('unsupported', 'Double square brackets are not grouping brackets');
  }
  if (VECTOR_NOTATION.test(text))
    throw new MathError('unsupported', 'A vector is not an inequality');
  const hasIntegral = text.includes('∫');
  const tokens: Token[] = [];
  let isSpaceBefore = false;
  function addToken(type: Token['type'], tokenText: string): void {
    tokens.push({ type, text: tokenText, isSpaceBefore });
    isSpaceBefore = false;
  }

  const isVariableProduct = (letters: string, index: number): boolean =>
    isProductOfKnownVariables(letters, index, text) ||
    (!hasIntegral && isAlphabeticalTerm(letters, index, text));

  TOKEN_PATTERN.lastIndex = 0;
  while (TOKEN_PATTERN.lastIndex < text.length) {
    const index = TOKEN_PATTERN.lastIndex;
    const match = TOKEN_PATTERN.exec(text);
    if (!match?.groups)
      throw new MathError('unsupported', `Unexpected character at index ${index}`);
    const { space, number, disjunction, conjunction, letters, symbol } = match.groups;
    const derivative = match.groups.derivative ?? match.groups.bracketedDerivative;
    const side = match.groups.side ?? match.groups.bracketedSide;

    if (space) isSpaceBefore = true;
    else if (number && number.length > MAX_DIGIT_COUNT) {
      throw new MathError('too_large', `A number exceeds ${MAX_DIGIT_COUNT} digits`);
    } else if (number) addToken('number', number);
    else if (derivative) addToken('derivative', derivative);
    else if (side) addToken('side', side);
    else if (disjunction) addToken('symbol', 'or');
    else if (conjunction === 'y' && !/=.*=/.test(text)) addToken('letter', 'y');
    else if (conjunction) addToken('symbol', ',');
    else if (letters && isVariableProduct(letters, index)) {
      for (const letter of letters) addToken('letter', letter);
    } else if (letters) {
      for (const token of createLetterTokens(letters, hasIntegral))
        addToken(token.type, token.text);
    } else addToken(symbol ? 'symbol' : 'letter', match[0]);
  }
  if (tokens.length > MAX_TOKEN_COUNT) {
    throw new MathError('too_large', `The line exceeds ${MAX_TOKEN_COUNT} tokens`);
  }
  foldLetterCase(tokens);
  return tokens;
}
