import { tryParseLine } from '../../../math/parse';
import { isStatement } from '../../../math/tree';
import { verifyStep } from '../../../verifier/verify-step';
import { assertSupported } from '../../core/assert-supported';
import { PhraseTrimmer } from '../../core/phrases';
import { RequestText } from '../../core/request-text';
import type { Captures } from '../../core/template';
import { removeAdvice } from './advice';
import { MEANS_CLAUSE } from './means';
import { VALUE } from './read-function';
import { COMMON_REMARK, FILLER_PHRASE, FUNCTION_KINDS, OTHER_QUESTION } from './vocabulary';

const FILLER_PHRASES = new RegExp(FILLER_PHRASE, 'gi');

const PUNCTUATION_TRIMMER = new PhraseTrimmer([]);
const RESTRICTION = new RegExp(
  String.raw`^(?:${VALUE} ?[<≤] ?)?(?:[a-zθ]|\|[a-z]\|) ?(?:[<>≤≥≠] ?(?:${VALUE}|[a-c])|∈ ?[Rℝ])$`,
  'i',
);

/** The parts of a request may be its givens. Parts that are separate questions leave extra pieces. */
const PART_LABEL = /(?<=^| )\([a-h]\) (?=lim|∫|[a-z]{4})/g;
const MENTION = /^(?:y ?= ?)?(?:[fghFLT]\([a-zθ]\)|[fghF])$|^(?:[ay]|\(x, ?y\))$/;

const FUNCTION_NAME = /^(?<name>[a-z])(?:\([a-zθ]\))?$/i;
const DEFINITION_HEAD = /^(?<name>[a-z])\([a-zθ]\) ?=/i;

/** Starts to read `text`, without its hints, its advice and the remarks that fit any request. */
export function createRequest(text: string): RequestText {
  const question = removeAdvice(text.replace(PART_LABEL, '; '));
  assertSupported(!OTHER_QUESTION.test(question), 'a keyword that is the question of the text');
  const request = new RequestText(question);
  request.takeClauses(COMMON_REMARK);
  return request;
}

/** Splits `fragment` at each comma, semicolon, colon or full stop outside brackets. */
function splitFragment(fragment: string): string[] {
  const parts = [''];
  let depth = 0;
  for (const [index, character] of [...fragment].entries()) {
    if ('([{'.includes(character)) depth += 1;
    if (')]}'.includes(character)) depth -= 1;
    const isSeparator =
      ',;:。'.includes(character) || (character === '.' && fragment[index + 1] === ' ');
    if (isSeparator && depth === 0) parts.push('');
    else parts.push(parts.pop() + character);
  }
  return parts.map((part) => part.trim()).filter((part) => !/^[.?!]*$/.test(part));
}

/** The pieces of math in a request. A reader takes those that it knows, and none may be left. */
export class Statements {
  private texts: string[];

  /** Any word that is not filler stays in a piece, which then fails to parse. */
  constructor(request: RequestText) {
    request.takeClauses(FUNCTION_KINDS);
    request.takeClauses(MEANS_CLAUSE);
    request.removeAll(FILLER_PHRASES);
    this.texts = [...new Set(request.getFragments(PUNCTUATION_TRIMMER).flatMap(splitFragment))];
  }

  /** Removes the pieces that match `pattern` and returns their named groups, and each as `text`. */
  takeAll(pattern: RegExp, isAccepted: (captures: Captures) => boolean = () => true): Captures[] {
    const matches = this.texts
      .filter((text) => pattern.test(text))
      .map((text): Captures => ({ ...pattern.exec(text)?.groups, text }))
      .filter(isAccepted);
    this.texts = this.texts.filter((text) => matches.every((match) => match.text !== text));
    return matches;
  }

  /** Removes conditions such as "x > 0", and returns them. */
  takeRestrictions(): string[] {
    return this.takeAll(RESTRICTION).flatMap(({ text }) => text ?? []);
  }

  /** Removes mentions such as "f" unless one is the only piece, and returns whether there was one. */
  takeMentions(): boolean {
    if (this.texts.length < 2) return false;
    const isDefined = ({ name }: Captures): boolean =>
      this.texts.some((text) => DEFINITION_HEAD.exec(text)?.groups?.name === name);
    return [...this.takeAll(MENTION), ...this.takeAll(FUNCTION_NAME, isDefined)].length > 0;
  }

  /** Removes identities, such as a quoted standard limit or sec x = 1/cos x, unless nothing else is left. */
  takeKnownFacts(): void {
    if (this.texts.length < 2) return;
    this.takeAll(/^(?![a-z](?:\(.\))? ?=).+=/i, ({ text = '' }) => {
      const line = tryParseLine(text);
      return (
        line !== null && isStatement(line) && verifyStep(null, line, 'auxiliary') === 'verified'
      );
    });
  }

  takeRest(): string[] {
    return this.texts.splice(0);
  }
}
