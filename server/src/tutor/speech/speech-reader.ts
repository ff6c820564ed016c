import type { Language } from '../learner';
import {
  ACCENT_PHRASES,
  CONSTANT_PHRASES,
  formatPhrase,
  FUNCTION_PHRASES,
  OPERATOR_PHRASES,
  PHRASES,
  type Phrase,
} from './phrases';
import type { SpeechToken } from './speech-tokens';
import { formatSpokenFraction } from './spoken-numbers';
import { formatSpokenUnit } from './spoken-units';
import { isFactorStart, isMathOperator, spellLetters } from './token-kinds';

type GroupToken = Extract<SpeechToken, { kind: 'group' }>;

const POSTFIX_PHRASES: Record<string, Phrase> = {
  '%': PHRASES.percent,
  '°': PHRASES.degrees,
  "'": PHRASES.prime,
};

/** Deeper arguments, as in a long run of "√", are read as separate factors. */
const MAX_ARGUMENT_DEPTH = 16;
const ARITHMETIC_OPERATOR = /^[-+±×÷·*]$/;

/** Returns whether `tokens` hold a sum or a list, whose extent a listener needs to hear. */
function isCompound(tokens: readonly SpeechToken[]): boolean {
  return tokens.slice(1, -1).some(({ text }) => text === ',' || ARITHMETIC_OPERATOR.test(text));
}

/** Reads one level of tokens aloud. Each bracket group gets a reader of its own. */
export class SpeechReader {
  private index = 0;
  private argumentDepth = 0;

  constructor(
    private readonly tokens: readonly SpeechToken[],
    private readonly language: Language,
  ) {}

  readAll(): string {
    return this.readWhile(() => true);
  }

  private readWhile(shouldContinue: (token: SpeechToken) => boolean): string {
    let output = '';
    let isAfterOperand = false;
    for (let token = this.peek(); token && shouldContinue(token); token = this.peek()) {
      if (this.isAtFactor()) {
        output += ` ${this.readTerm()}`;
        isAfterOperand = true;
        continue;
      }
      const phrase = this.getOperatorPhrase(token, isAfterOperand);
      this.index++;
      output += phrase
        ? ` ${this.readOperator(phrase)} `
        : (token.hasSpaceBefore ? ' ' : '') + token.text;
      isAfterOperand = false;
    }
    return output.trim();
  }

  /** A Hindi comparison encloses its right side, as in "x छोटा है 3 से". */
  private readOperator(phrase: Phrase): string {
    if (!this.say(phrase, '{0}').includes('{0}')) return this.say(phrase);
    const rightSide = this.readWhile(
      ({ text }) => this.isAtFactor() || ARITHMETIC_OPERATOR.test(text),
    );
    return this.say(phrase, rightSide);
  }

  private say(phrase: Phrase, ...operands: string[]): string {
    return formatPhrase(phrase, this.language, ...operands);
  }

  private peek(offset = 0): SpeechToken | undefined {
    return this.tokens[this.index + offset];
  }

  private isAtFactor(offset = 0): boolean {
    return isFactorStart(this.tokens, this.index + offset);
  }

  private isAttached(offset = 0): boolean {
    return this.peek(offset)?.hasSpaceBefore === false;
  }

  private readTokens(tokens: readonly SpeechToken[]): string {
    return new SpeechReader(tokens, this.language).readAll();
  }

  private getOperatorPhrase(token: SpeechToken, isAfterOperand: boolean): Phrase | undefined {
    const isBeforeOperand = this.isAtFactor(1);
    if (token.text === '-') {
      const isHyphen =
        this.isAttached() &&
        this.isAttached(1) &&
        this.peek(1)?.kind === 'word' &&
        !isBeforeOperand;
      const isWordSuffix =
        this.isAttached() && !isAfterOperand && /[a-z]$/i.test(this.peek(-1)?.text ?? '');
      if (isHyphen || isWordSuffix) return undefined;
      const isSign = !isAfterOperand && (this.isAttached(1) || this.index === 0);
      return isSign ? PHRASES.negative : PHRASES.minus;
    }
    const isBetweenOperands = isAfterOperand && isBeforeOperand;
    if (token.text === ':' && isBetweenOperands && this.isAttached() === this.isAttached(1)) {
      return PHRASES.ratio;
    }
    if (token.text === '/' && (isAfterOperand || isBeforeOperand)) return OPERATOR_PHRASES.get('÷');
    if (token.text === '·' && [1, 2].some((offset) => this.isWaterAt(offset)))
      return PHRASES.hydrate;
    return OPERATOR_PHRASES.get(token.text);
  }

  private isWaterAt(offset: number): boolean {
    return [0, 1, 2].map((index) => this.peek(offset + index)?.text).join('') === 'H2O';
  }

  /** Reads a mixed number, or a product and the denominators after it. */
  private readTerm(): string {
    const isMixedNumber =
      [0, 1, 3].every((offset) => this.peek(offset)?.kind === 'number') &&
      this.peek(2)?.text === '/';
    if (isMixedNumber) return this.say(PHRASES.mixedNumber, this.readFactor(), this.readTerm());

    let term = this.readProduct(this.readFactor());
    while (this.peek()?.text === '/' && this.isAtFactor(1)) {
      this.index++;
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
    while (this.isAttached() && this.isAtFactor()) {
      const previous = this.peek(-1);
      const token = this.peek();
      const isCall = /^[fgh']$/.test(previous?.text ?? '') && token?.text === '(';
      const isBracketed = previous?.kind === 'group' || token?.kind === 'group';
      const isFormula =
        [token, ...(token?.kind === 'group' ? token.children : [])].some((part) =>
          /^[A-Z]/.test(part?.text ?? ''),
        ) ||
        (previous?.kind === 'group' && /^[A-Z]/.test(previous.children[0]?.text ?? ''));
      const factor = this.readFactor();
      if (isCall) product = this.say(PHRASES.application, product, factor);
      else product += ` ${isBracketed && !isFormula ? `${this.say(PHRASES.times)} ` : ''}${factor}`;
    }
    return product;
  }

  private readFactor(): string {
    let factor = this.readPrimary();
    while (this.isAttached() || this.peek()?.text === '%') {
      const text = this.peek()?.text ?? '';
      const phrase =
        text === '!' && this.isAtFactorial() ? PHRASES.factorial : POSTFIX_PHRASES[text];
      if (phrase) {
        this.index++;
        factor = this.say(phrase, factor);
        continue;
      }
      const subscript = this.readScript('_');
      const exponent = subscript === null ? this.readScript('^') : null;
      if (subscript !== null) factor = this.say(PHRASES.subscript, factor, subscript);
      else if (exponent !== null) factor = this.formatPower(factor, exponent);
      else break;
    }
    return factor;
  }

  /** "The answer is 4!" is an exclamation; "4! = 24" and a board's "4!" are factorials. */
  private isAtFactorial(): boolean {
    const hasProse = this.tokens.some(({ kind, text }) => kind === 'word' && text.length > 1);
    return (
      !hasProse || isMathOperator(this.peek(1)) || /^[.,]$|^\p{Ll}/u.test(this.peek(1)?.text ?? '')
    );
  }

  private formatPower(base: string, exponent: string): string {
    // A final sign marks an ion's charge or the side of a limit.
    const script = this.peek(-1);
    const lastToken = script?.kind === 'group' ? script.children.at(-1) : script;
    if (/^[-+]$/.test(lastToken?.text ?? '')) return `${base} ${exponent}`;
    if (exponent === '2') return this.say(PHRASES.squared, base);
    return exponent === '3'
      ? this.say(PHRASES.cubed, base)
      : this.say(PHRASES.power, base, exponent);
  }

  private readScript(marker: '^' | '_'): string | null {
    const next = this.peek(1);
    if (this.peek()?.text !== marker || !next || !this.isAttached(1)) return null;
    this.index++;
    if (this.isAtFactor()) return this.readPrimary();
    const isSigned = next.text === '-' && this.isAtFactor(1) && this.isAttached(1);
    this.index++;
    return isSigned
      ? `${this.say(PHRASES.negative)} ${this.readPrimary()}`
      : this.readTokens([next]);
  }

  private readArgument(): string {
    if (!this.isAtFactor() || this.argumentDepth >= MAX_ARGUMENT_DEPTH) return '';
    this.argumentDepth++;
    const argument = this.readFactor();
    this.argumentDepth--;
    return argument;
  }

  private readPrimary(): string {
    const token = this.tokens[this.index++];
    if (!token) return '';
    switch (token.kind) {
      case 'number':
        return token.text.replaceAll(',', '');
      case 'unit':
        return formatSpokenUnit(token.text, this.language, this.peek(-2)?.text !== '1');
      case 'derivative':
        return this.applyOperator(
          this.say(PHRASES.derivative, spellLetters(token.text.slice(-1), this.language)),
        );
      case 'group':
        return this.readGroup(token);
      case 'word':
        return this.readWord(token.text);
      case 'symbol':
        return this.readSymbol(token.text);
    }
  }

  private readGroup({ text, children }: GroupToken): string {
    const rows = children.filter((child) => child.kind === 'group');
    if (
      text === '[' &&
      rows.length > 0 &&
      children.length === rows.length * 2 - 1 &&
      rows[0]?.text === '['
    ) {
      return this.say(PHRASES.matrix, rows.map((row) => this.readTokens(row.children)).join('; '));
    }
    const content = this.readTokens(children);
    const isProse = children.some(
      ({ kind }, index) => kind === 'word' && !isFactorStart(children, index),
    );
    if (isProse && text !== '|') return `(${content})`;
    const isPowerBase = this.peek()?.text === '^' && children.length > 1;
    const needsBrackets = isCompound(children) || isPowerBase;
    const operand = needsBrackets ? this.say(PHRASES.group, content) : content;
    return text === '|' ? this.say(PHRASES.absoluteValue, operand) : operand;
  }

  /** Applies a spoken function or operator to the factor after it, if there is one. */
  private applyOperator(name: string): string {
    const argument = this.readArgument();
    return argument === '' ? name : this.say(PHRASES.application, name, argument);
  }

  private readWord(word: string): string {
    if (word === 'sqrt') return this.readSymbol('√');
    if (word === 'root') return this.readIndexedRoot();
    if (word === 'lim') {
      const approach = this.readScript('_')?.replace(
        this.say(PHRASES.gives),
        this.say(PHRASES.approaches),
      );
      return this.applyOperator(this.say(PHRASES.limit, approach ?? ''));
    }
    if (word.startsWith('\\')) {
      const accent = ACCENT_PHRASES.get(word.slice(1));
      return accent ? this.say(accent, this.readArgument()) : this.readArgument();
    }
    const functionPhrase = FUNCTION_PHRASES.get(word);
    if (!functionPhrase) return spellLetters(word, this.language);
    const base = this.readScript('_');
    const name = base === null ? this.say(functionPhrase) : this.say(PHRASES.logarithmBase, base);
    const exponent = this.readScript('^');
    return this.applyOperator(exponent === null ? name : this.formatPower(name, exponent));
  }

  /** Reads the arguments of "root(x, n)". */
  private readIndexedRoot(): string {
    const token = this.peek();
    if (token?.kind !== 'group' || token.children.at(-2)?.text !== ',') return 'root';
    this.index++;
    const radicand = this.readGroup({ ...token, children: token.children.slice(0, -2) });
    const rootIndex = this.readTokens(token.children.slice(-1));
    return this.say(
      rootIndex === '3' ? PHRASES.cubeRoot : PHRASES.indexedRoot,
      radicand,
      rootIndex,
    );
  }

  private readSymbol(symbol: string): string {
    const constant = CONSTANT_PHRASES.get(symbol.toLowerCase());
    if (constant) return this.say(constant);
    if (symbol === '$') return this.say(PHRASES.dollars, this.readArgument());
    if (symbol === '√') return this.say(PHRASES.squareRoot, this.readArgument());
    if (symbol === '∛') return this.say(PHRASES.cubeRoot, this.readArgument());
    if (symbol === '∜') return this.say(PHRASES.indexedRoot, this.readArgument(), '4');

    const name = this.say(symbol === '∫' ? PHRASES.integral : PHRASES.sum);
    const lower = this.readScript('_');
    const upper = this.readScript('^');
    return this.applyOperator(
      lower && upper ? this.say(PHRASES.bounds, name, lower, upper) : `${name} ${lower ?? ''}`,
    );
  }
}
