import { MathError } from '../../math/math-error';
import { formatScript } from '../scripts';
import { getTextBefore } from '../text-context';
import {
  DELIMITER_SIZE_COMMAND,
  FRACTION_COMMANDS,
  FUNCTION_COMMANDS,
  INVISIBLE_COMMANDS,
  STYLE_COMMANDS,
  SYMBOL_COMMANDS,
} from './latex-commands';
import {
  formatEnvironment,
  formatFraction,
  formatGroup,
  removeOuterParentheses,
} from './latex-layout';

const MAX_NESTING_DEPTH = 64;
const COMMAND = /\\(?:[a-zA-Z]+|[^])?/y;
const SPACES = /\s*/y;
const SCRIPT_AND_BRACE = /[\^_](?:\w+|\{\w+\})\{$/;
const VERTICAL_POSITION = /\[[tcb]\]/y;
const ENVIRONMENT_WITH_COLUMNS = /^(?:array|alignedat|alignat\*?)$/;
const ROW_SPACING = /\[-?[\d.]+[a-z]{2}\]/y;

/** A recursive-descent reader that converts LaTeX to linear notation as it advances. */
export class LatexReader {
  private index = 0;
  private depth = 0;
  private environmentDepth = 0;

  constructor(private readonly source: string) {}

  /** Converts the source up to `terminator`, which is consumed, or up to the end. */
  readUntil(terminator?: string): string {
    let output = '';
    let lastCharacter = '';
    while (this.index < this.source.length && !(terminator && this.consumeText(terminator))) {
      const item = this.readItem(lastCharacter);
      output += item;
      lastCharacter = item.trimEnd().at(-1) ?? lastCharacter;
    }
    return output;
  }

  private peekCharacter(): string {
    return this.source.charAt(this.index);
  }

  private consumeText(text: string): boolean {
    const isPresent = this.source.startsWith(text, this.index);
    if (isPresent) this.index += text.length;
    return isPresent;
  }

  private consumePattern(stickyPattern: RegExp): string {
    stickyPattern.lastIndex = this.index;
    const match = stickyPattern.exec(this.source)?.[0] ?? '';
    this.index += match.length;
    return match;
  }

  private readNested(read: () => string): string {
    if (++this.depth > MAX_NESTING_DEPTH) {
      throw new MathError('too_large', `LaTeX nesting depth exceeds ${MAX_NESTING_DEPTH}.`);
    }
    const output = read();
    this.depth--;
    return output;
  }

  private readGroup(): string {
    const output = this.readNested(() => this.readUntil('}'));
    // Only a consumed terminator leaves "}" as the last character read.
    if (this.source.charAt(this.index - 1) !== '}') {
      throw new MathError('unclosed_bracket', 'A LaTeX group has no closing "}".');
    }
    return output;
  }

  /** Reads a braced group or, as TeX does, a single token. */
  private readArgument(): string {
    this.consumePattern(SPACES);
    return this.consumeText('{') ? this.readGroup() : this.readItem('');
  }

  private readTrimmedArgument(): string {
    return this.readArgument().trim();
  }

  private readItem(lastCharacter: string): string {
    const command = this.consumePattern(COMMAND);
    if (command) return this.readNested(() => this.readCommand(command.slice(1), lastCharacter));

    const character = this.source.charAt(this.index++);
    if (character === '{') return this.readBareGroup();
    if (character === '^' || character === '_') return this.readScript(character);
    const isSourceLineBreak = character === '\n' && this.environmentDepth > 0;
    return character === '~' || isSourceLineBreak ? ' ' : character;
  }

  private readBareGroup(): string {
    const followsScript = SCRIPT_AND_BRACE.test(getTextBefore(this.source, this.index));
    const content = this.readGroup();
    // In "\log_{10}{9}" the group would otherwise join the subscript.
    return followsScript && /^\w/.test(content) ? `(${content})` : formatGroup(content);
  }

  private readScript(marker: '^' | '_'): string {
    // An unbraced "x^23" is read as people mean it, not as TeX sets it.
    if (!/[{\\]/.test(this.peekCharacter())) return marker;
    const content = removeOuterParentheses(this.readTrimmedArgument());
    if (content === '') return '';
    if (content === '∘') return '°';
    if (/^'+$/.test(content)) return content;
    return formatScript(marker, content.replace(/ ?-> ?/, '->'), this.peekCharacter());
  }

  private readCommand(name: string, lastCharacter: string): string {
    if (name === '\\') this.consumePattern(ROW_SPACING);
    const symbol = SYMBOL_COMMANDS.get(name);
    if (symbol !== undefined) return symbol;

    const wordSeparator = /[a-z]/i.test(lastCharacter) ? ' ' : '';
    if (FUNCTION_COMMANDS.has(name)) return wordSeparator + this.readFunction(name);
    if (name === 'operatorname') {
      return wordSeparator + this.readFunction(this.readTrimmedArgument());
    }
    if (name === 'sqrt') return wordSeparator + this.readRoot();
    if (FRACTION_COMMANDS.has(name)) {
      const fraction = formatFraction(
        this.readTrimmedArgument(),
        this.readTrimmedArgument(),
        lastCharacter,
      );
      return /\d/.test(this.peekCharacter()) ? `(${fraction.trim()})` : fraction;
    }
    if (name === 'binom' || name === 'dbinom') {
      return `${wordSeparator}C(${this.readTrimmedArgument()}, ${this.readTrimmedArgument()})`;
    }
    if (name === 'begin') return this.readEnvironment();
    if (STYLE_COMMANDS.has(name)) {
      const content = this.readArgument();
      const isBlank = (name === 'boxed' || name === 'underline') && /^\??$/.test(content.trim());
      if (isBlank) return '_';
      return /^(?:for|if|and|when|where) /.test(content) ? ` ${content}` : content;
    }
    if (INVISIBLE_COMMANDS.has(name)) {
      this.readArgument();
      return '';
    }
    if (DELIMITER_SIZE_COMMAND.test(name)) {
      this.consumeText('.');
      return '';
    }
    // An unknown command such as \overline may carry meaning, so it stays for the parser to reject.
    return this.consumeText('{') ? `\\${name}{${this.readGroup()}}` : `\\${name}`;
  }

  private readFunction(name: string): string {
    if (this.consumeText('{')) return `${name}(${removeOuterParentheses(this.readGroup())})`;
    const isFollowedByOperand = /^(?:[a-z\d]|\\(?!left|limits))/i.test(
      this.source.slice(this.index, this.index + '\\limits'.length),
    );
    return isFollowedByOperand ? `${name} ` : name;
  }

  private readRoot(): string {
    const rootIndex = this.consumeText('[') ? this.readUntil(']').trim() || null : null;
    // "\sqrt(x + 1)" and "\sqrt 16" are typed often, and TeX would take only one character.
    if (rootIndex === null && /^ ?[(\d]/.test(this.source.slice(this.index, this.index + 2))) {
      return '√';
    }
    const radicand = removeOuterParentheses(this.readTrimmedArgument());
    if (rootIndex === null) return `sqrt(${radicand})`;
    // A root node has a numeric index.
    return /[kmn]/.test(rootIndex)
      ? `((${radicand})^(1/(${rootIndex})))`
      : `root(${radicand}, ${rootIndex})`;
  }

  private readEnvironment(): string {
    const name = this.readTrimmedArgument();
    this.consumePattern(VERTICAL_POSITION);
    if (ENVIRONMENT_WITH_COLUMNS.test(name)) this.readArgument();
    this.environmentDepth++;
    const body = this.readUntil('\\end');
    this.environmentDepth--;
    this.readArgument();
    return formatEnvironment(name, body);
  }
}
