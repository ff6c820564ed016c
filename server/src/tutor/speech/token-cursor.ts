import type { SpeechToken } from './speech-tokens';
import { isFactorStart } from './token-kinds';

/** A position in one level of tokens. Offsets are relative to the next unread token. */
export class TokenCursor {
  private index = 0;

  constructor(readonly tokens: readonly SpeechToken[]) {}

  peek(offset = 0): SpeechToken | undefined {
    return this.tokens[this.index + offset];
  }

  takeToken(): SpeechToken | undefined {
    return this.tokens[this.index++];
  }

  isAtFactor(offset = 0): boolean {
    return isFactorStart(this.tokens, this.index + offset);
  }

  /** True when no space precedes the token. */
  isAttached(offset = 0): boolean {
    return this.peek(offset)?.hasSpaceBefore === false;
  }
}
