import { tryParseLine } from '../../../math/parse';
import { isStatement } from '../../../math/tree';
import { verifyStep } from '../../../verifier/verify-step';
import { assertSupported } from '../../core/assert-supported';
import { PhraseTrimmer } from '../../core/phrases';
import { RequestText } from '../../core/request-text';
import type { Captures } from '../../core/template';
import { MEANS_CLAUSE } from './means';
import { VALUE } from './read-function';
import {
  ADVICE,
  BINDING_BACKGROUND,
  COMMON_REMARK,
  COMPLETE_REQUEST,
  FILLER_PHRASE,
  FUNCTION_KINDS,
  OTHER_QUESTION,
  SIGNIFICANT_WORD,
  STUDY_SENTENCE,
} from './vocabulary';

const PUNCTUATION_TRIMMER = new PhraseTrimmer([]);
const SENTENCE_BREAK =
  /(?<=[.?!]["”]?) |(?<=[a-z]{3}(?<!hints?|note|recall|remember):) | (?=hint:)/i;
/** Words, or a condition such as "x > 0", in parentheses that do not follow a function name. */
const ASIDE =
  /^\s*(?:(?!(?:arc)?(?:sin|cos|tan|sec|csc|cot)|sen|sqrt|root|log|exp|abs|lim|theta|cbrt)[a-z]*[aeiou][a-z]*(?<=[a-z]{3})(?:[ :!,]|(?<=[a-z]{6})$)|(?:if|or|in|do|it) [a-z]{2}|[a-zθ] ?[<>≤≥≠])/i;
const RESTRICTION = new RegExp(
  String.raw`^(?:${VALUE} ?[<≤] ?)?(?:[a-zθ]|\|[a-z]\|) ?(?:[<>≤≥≠] ?(?:${VALUE}|[a-c])|∈ ?[Rℝ])$`,
  'i',
);

/** The parts of a request may be its givens. Parts that are separate questions leave extra pieces. */
const PART_LABEL = /(?<=^| )\([a-h]\) (?=lim|∫|[a-z]{4})/g;
const MENTION = /^(?:y ?= ?)?(?:[fghFLT]\([a-zθ]\)|[fghF])$|^(?:[ay]|\(x, ?y\))$/;

/** Returns the index after the bracket that closes the one at `start`, or -1. */
export function findGroupEnd(text: string, start: number): number {
  let depth = 0;
  for (let index = start; index < text.length; index++) {
    if ('([{'.includes(text.charAt(index))) depth += 1;
    if (')]}'.includes(text.charAt(index)) && --depth === 0) return index + 1;
  }
  return -1;
}

/** Drops each aside in parentheses that is advice, and takes the parentheses off the others. */
function resolveAsides(text: string): string {
  for (let start = text.indexOf('('); start >= 0; start = text.indexOf('(', start + 1)) {
    const end = findGroupEnd(text, start);
    const content = text.slice(start + 1, end - 1).trim();
    if (end < 0 || !ASIDE.test(content)) continue;
    const kept = ADVICE.test(content) ? '' : content;
    return `${text.slice(0, start)}. ${kept}. ${resolveAsides(text.slice(end))}`;
  }
  return text;
}

/** Drops a paragraph of two or more sentences without math that introduces a complete request. */
function removeBackground(text: string): string {
  const sentences = text.split(/(?<=[.?!]) (?=[A-Z])/);
  const start = sentences.findIndex((sentence) => COMPLETE_REQUEST.test(sentence));
  const isBackground =
    start >= 2 && !sentences.slice(0, start).some((sentence) => BINDING_BACKGROUND.test(sentence));
  return isBackground ? sentences.slice(start).join(' ') : text;
}

/** Starts to read `text`, without its hints, its advice and the remarks that fit any request. */
export function createRequest(wholeText: string): RequestText {
  const text = removeBackground(wholeText).replace(PART_LABEL, '; ');

  const sentences = resolveAsides(text.replace(/(?<=[a-z]'+) (?=\()/gi, '')).split(SENTENCE_BREAK);
  // The first sentence may be the exercise itself, or a request whose verb is already trimmed.
  const isAdvice = (sentence: string, index: number): boolean =>
    ADVICE.test(sentence)
      ? sentences.length > 1 && (index > 0 || !/[=∫]|lim_/.test(sentence))
      : index > 0 && STUDY_SENTENCE.test(sentence) && !SIGNIFICANT_WORD.test(sentence);
  const question = sentences.filter((sentence, index) => !isAdvice(sentence, index)).join(' ');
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
    request.takeClauses(FILLER_PHRASE);
    this.texts = request.getFragments(PUNCTUATION_TRIMMER).flatMap(splitFragment);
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
    return this.texts.length > 1 && this.takeAll(MENTION).length > 0;
  }

  /** Removes true equations without unknowns, such as a quoted standard limit, unless nothing else is left. */
  takeKnownFacts(): void {
    if (this.texts.length < 2) return;
    this.takeAll(/^(?:lim|∫).*=/, ({ text = '' }) => {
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
