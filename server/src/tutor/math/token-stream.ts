import { MathError } from './math-error';
import type { Token } from './tokenize';

const MAX_NESTING_DEPTH = 60;

/** The parser's position in a token list. */
export class TokenStream {
  private index = 0;
  private depth = 0;
  /** True between absolute-value bars, where "|" closes instead of starting a factor. */
  isInsideBars = false;

  constructor(private readonly tokens: Token[]) {}

  peek(offset = 0): Token | undefined {
    return this.tokens[this.index + offset];
  }

  /** Returns the text of the next `tokenCount` tokens, without spaces. */
  peekText(tokenCount: number): string {
    const tokens = this.tokens.slice(this.index, this.index + tokenCount);
    return tokens.map(({ text }) => text).join('');
  }

  isSymbol(text: string, offset = 0): boolean {
    const token = this.peek(offset);
    return token?.type === 'symbol' && token.text === text;
  }

  /** Tests for a token of `type` that touches the token before it. */
  isAdjacent(type: Token['type'], offset = 0): boolean {
    const token = this.peek(offset);
    return token?.type === type && !token.isSpaceBefore;
  }

  readToken(): Token {
    const token = this.peek();
    if (!token) throw new MathError('unfinished_expression', 'The text ends before an operand');
    this.index += 1;
    return token;
  }

  /** Consumes the next token when it is the symbol `text`. */
  acceptSymbol(text: string): boolean {
    const isMatch = this.isSymbol(text);
    if (isMatch) this.index += 1;
    return isMatch;
  }

  expectSymbol(text: string): void {
    if (!this.acceptSymbol(text)) throw new MathError('unsupported', `Expected "${text}"`);
  }

  /** Runs `parse` one nesting level deeper. */
  parseNested<Result>(parse: () => Result): Result {
    this.depth += 1;
    if (this.depth > MAX_NESTING_DEPTH) {
      throw new MathError('too_large', `Nesting exceeds ${MAX_NESTING_DEPTH} levels`);
    }
    const result = parse();
    this.depth -= 1;
    return result;
  }
}
