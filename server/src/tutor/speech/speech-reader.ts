import type { Language } from '../learner';
import {
  ACCENT_PHRASES,
  CONSTANT_PHRASES,
  formatPhrase,
  FUNCTION_PHRASES,
  LIST_PHRASES,
  PHRASES,
  type Phrase,
} from './phrases';
import type { GroupToken, SpeechToken } from './speech-tokens';
import { formatSpokenFraction } from './spoken-numbers';
import { formatSpokenUnit } from './spoken-units';
import { TokenCursor } from './token-cursor';
import { spellLetters } from './token-kinds';
import {
  findMatrixRows,
  findOperatorPhrase,
  findPostfixPhrase,
  getJuxtaposition,
  isAfterSignedScript,
  isArithmeticOperator,
  isAtMixedNumber,
  isCompound,
  isList,
  isProseGroup,
} from './token-meanings';

/** Deeper arguments, as in a long run of "√", are read as separate factors. */
const MAX_ARGUMENT_DEPTH = 16;

/** Reads one level of tokens aloud. Each bracket group gets a reader of its own. */
export class SpeechReader {
  private readonly cursor: TokenCursor;
  private argumentDepth = 0;

  constructor(
    tokens: readonly SpeechToken[],
    private readonly language: Language,
  ) {
    this.cursor = new TokenCursor(tokens);
  }

  readAll(): string {
    return this.readWhile(() => true);
  }

  private readWhile(shouldContinue: (token: SpeechToken) => boolean): string {
    let output = '';
    let isAfterOperand = false;
    for (
      let token = this.cursor.peek();
      token && shouldContinue(token);
      token = this.cursor.peek()
    ) {
      if (this.cursor.isAtFactor()) {
        output += ` ${this.readTerm()}`;
        isAfterOperand = true;
        continue;
      }
      const phrase = findOperatorPhrase(this.cursor, isAfterOperand);
      this.cursor.takeToken();
      output += phrase
        ? ` ${this.readOperator(phrase)} `
        : (token.hasSpaceBefore ? ' ' : '') + token.text;
      isAfterOperand = false;
    }
    return output.trim();
  }

  /** A Hindi comparison encloses its right side, as in "x छोटा है 3 से". */
  private readOperator(phrase: Phrase): string {
    if (!this.formatPhrase(phrase, '{0}').includes('{0}')) return this.formatPhrase(phrase);
    const rightSide = this.readWhile(
      (token) => this.cursor.isAtFactor() || isArithmeticOperator(token),
    );
    return this.formatPhrase(phrase, rightSide);
  }

  private formatPhrase(phrase: Phrase, ...operands: string[]): string {
    return formatPhrase(phrase, this.language, ...operands);
  }

  private readTokens(tokens: readonly SpeechToken[]): string {
    return new SpeechReader(tokens, this.language).readAll();
  }

  /** Reads a mixed number, or a product and the denominators after it. */
  private readTerm(): string {
    if (isAtMixedNumber(this.cursor))
      return this.formatPhrase(PHRASES.mixedNumber, this.readFactor(), this.readTerm());

    let term = this.readProduct(this.readFactor());
    while (this.cursor.peek()?.text === '/' && this.cursor.isAtFactor(1)) {
      this.cursor.takeToken();
      const isDifferential = /^d [a-z]+$/.test(term);
      const denominator = this.readFactor();
      term = isDifferential
        ? `${term} ${denominator}`
        : formatSpokenFraction(term, denominator, this.language);
      term = this.readProduct(term);
    }
    return term;
  }

  /** Reads the factors that are attached to `firstFactor`. */
  private readProduct(firstFactor: string): string {
    let product = firstFactor;
    while (this.cursor.isAttached() && this.cursor.isAtFactor()) {
      const juxtaposition = getJuxtaposition(this.cursor);
      const factor = this.readFactor();
      if (juxtaposition === 'call')
        product = this.formatPhrase(PHRASES.application, product, factor);
      else if (juxtaposition === 'times')
        product += ` ${this.formatPhrase(PHRASES.times)} ${factor}`;
      else product += ` ${factor}`;
    }
    return product;
  }

  private readFactor(): string {
    let factor = this.readPrimary();
    while (this.cursor.isAttached() || this.cursor.peek()?.text === '%') {
      const phrase = findPostfixPhrase(this.cursor);
      if (phrase) {
        this.cursor.takeToken();
        factor = this.formatPhrase(phrase, factor);
        continue;
      }
      const subscript = this.readScript('_');
      const exponent = subscript === null ? this.readScript('^') : null;
      if (subscript !== null) factor = this.formatPhrase(PHRASES.subscript, factor, subscript);
      else if (exponent !== null) factor = this.formatPower(factor, exponent);
      else break;
    }
    return factor;
  }

  private formatPower(base: string, exponent: string): string {
    if (isAfterSignedScript(this.cursor)) return `${base} ${exponent}`;
    if (exponent === '2') return this.formatPhrase(PHRASES.squared, base);
    return exponent === '3'
      ? this.formatPhrase(PHRASES.cubed, base)
      : this.formatPhrase(PHRASES.power, base, exponent);
  }

  private readScript(marker: '^' | '_'): string | null {
    const next = this.cursor.peek(1);
    if (this.cursor.peek()?.text !== marker || !next || !this.cursor.isAttached(1)) return null;
    this.cursor.takeToken();
    if (this.cursor.isAtFactor()) return this.readPrimary();
    const isSigned = next.text === '-' && this.cursor.isAtFactor(1) && this.cursor.isAttached(1);
    this.cursor.takeToken();
    return isSigned
      ? `${this.formatPhrase(PHRASES.negative)} ${this.readPrimary()}`
      : this.readTokens([next]);
  }

  private readArgument(): string {
    if (!this.cursor.isAtFactor() || this.argumentDepth >= MAX_ARGUMENT_DEPTH) return '';
    this.argumentDepth++;
    const argument = this.readFactor();
    this.argumentDepth--;
    return argument;
  }

  private readPrimary(): string {
    const token = this.cursor.takeToken();
    if (!token) return '';
    switch (token.kind) {
      case 'number':
        return token.text.replaceAll(',', '');
      case 'unit':
        return formatSpokenUnit(token.text, this.language, this.cursor.peek(-2)?.text !== '1');
      case 'derivative':
        return this.applyOperator(
          this.formatPhrase(PHRASES.derivative, spellLetters(token.text.slice(-1), this.language)),
        );
      case 'group':
        return this.readGroup(token);
      case 'word':
        return this.readWord(token.text);
      case 'symbol':
        return this.readSymbol(token.text);
    }
  }

  private readGroup(group: GroupToken): string {
    const { text, closingText, children } = group;
    const rows = findMatrixRows(group);
    if (rows)
      return this.formatPhrase(PHRASES.matrix, rows.map((row) => this.readTokens(row)).join('; '));
    const content = this.readTokens(children);
    if (isProseGroup(group)) return `(${content})`;
    const listPhrase = isList(group) && LIST_PHRASES.get(text + closingText);
    if (listPhrase) return this.formatPhrase(listPhrase, content);
    const isPowerBase = this.cursor.peek()?.text === '^' && children.length > 1;
    const operand =
      isCompound(group) || isPowerBase ? this.formatPhrase(PHRASES.group, content) : content;
    return text === '|' ? this.formatPhrase(PHRASES.absoluteValue, operand) : operand;
  }

  /** Applies a spoken function or operator to the factor after it, if there is one. */
  private applyOperator(name: string): string {
    const argument = this.readArgument();
    return argument === '' ? name : this.formatPhrase(PHRASES.application, name, argument);
  }

  private readWord(word: string): string {
    if (word === 'sqrt') return this.readSymbol('√');
    if (word === 'root') return this.readIndexedRoot();
    if (word === 'lim') {
      const approach = this.readScript('_')?.replace(
        this.formatPhrase(PHRASES.gives),
        this.formatPhrase(PHRASES.approaches),
      );
      return this.applyOperator(this.formatPhrase(PHRASES.limit, approach ?? ''));
    }
    if (word.startsWith('\\')) {
      const accent = ACCENT_PHRASES.get(word.slice(1));
      return accent ? this.formatPhrase(accent, this.readArgument()) : this.readArgument();
    }
    const functionPhrase = FUNCTION_PHRASES.get(word);
    if (!functionPhrase) return spellLetters(word, this.language);
    const base = this.readScript('_');
    const name =
      base === null
        ? this.formatPhrase(functionPhrase)
        : this.formatPhrase(PHRASES.logarithmBase, base);
    const exponent = this.readScript('^');
    return this.applyOperator(exponent === null ? name : this.formatPower(name, exponent));
  }

  /** Reads the arguments of "root(x, n)". */
  private readIndexedRoot(): string {
    const token = this.cursor.peek();
    if (token?.kind !== 'group' || token.children.at(-2)?.text !== ',') return 'root';
    this.cursor.takeToken();
    const radicand = this.readGroup({ ...token, children: token.children.slice(0, -2) });
    const rootIndex = this.readTokens(token.children.slice(-1));
    return this.formatPhrase(
      rootIndex === '3' ? PHRASES.cubeRoot : PHRASES.indexedRoot,
      radicand,
      rootIndex,
    );
  }

  private readSymbol(symbol: string): string {
    const constant = CONSTANT_PHRASES.get(symbol.toLowerCase());
    if (constant) return this.formatPhrase(constant);
    if (symbol === '$') return this.formatPhrase(PHRASES.dollars, this.readArgument());
    if (symbol === '√') return this.formatPhrase(PHRASES.squareRoot, this.readArgument());
    if (symbol === '∛') return this.formatPhrase(PHRASES.cubeRoot, this.readArgument());
    if (symbol === '∜') return this.formatPhrase(PHRASES.indexedRoot, this.readArgument(), '4');

    const name = this.formatPhrase(symbol === '∫' ? PHRASES.integral : PHRASES.sum);
    const lower = this.readScript('_');
    const upper = this.readScript('^');
    return this.applyOperator(
      lower && upper
        ? this.formatPhrase(PHRASES.bounds, name, lower, upper)
        : `${name} ${lower ?? ''}`,
    );
  }
}
