/** Rewrites a request whose math stands in an opening sentence, or under a name, as one sentence. */
import { readDefinition } from './definition';
import { findMathRuns, getLetters, splitSentences } from './math-runs';

const OPENER =
  /^(?:now,? )?(?:consider|let|suppose(?: that)?|given(?: that)?|you are given|take|look at) /i;
const NOUN =
  '(?:function|line|curve|graph|equation|inequality|expression|polynomial|angle|number|fraction|matrix|vector|point|circle|parabola|system|integral|limit)s?';
/** The words of a sentence that only introduces its math. */
const INTRODUCTION = new RegExp(
  `^(?:[ .:,]|(?:${NOUN}|the|an?|following|linear|quadratic|rational|(?:in)?definite|parent|be|given|defined|by|rule|whose|with|which|is|in standard position)\\b)*$`,
  'i',
);
const REFERENCE = new RegExp(
  `\\b(?:it|(?:this|that|the(?: given)?) ${NOUN})(?=[.?,]|$| (?:at|when|for|by|using|with|in|as|to) )`,
  'i',
);
const POSSESSIVE = /\b(?:its|their) ([a-z -]+?)(?=[.?,]|$| (?:at|when|for|by|using|with) )/i;

function removeSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** Tests whether `question` repeats `math`, or the value that `math` names, or needs neither. */
function isRedundant(math: string, question: string): boolean {
  const questionMaths = findMathRuns(question).map((run) => removeSpaces(run.math));
  if (questionMaths.includes(removeSpaces(math))) return true;
  const definition = readDefinition(math);
  if (!definition || getLetters(question).includes(definition.name)) return false;
  const { argument, body } = definition;
  if (REFERENCE.test(question) || POSSESSIVE.test(question)) return false;
  if (argument) return questionMaths.some((questionMath) => /^[a-z]\(.\)=/i.test(questionMath));
  // A plain number may be a constant that the question needs, such as g = 10.
  const value = removeSpaces(body).replace(/^\((.*)\)$/, '$1');
  return !/^[\d.]+$/.test(value) && questionMaths.some((other) => other.includes(value));
}

/** Writes "Solve q(x) = 0" with the body of q. */
function inlineDefinition(math: string, question: string): string[] {
  const definition = readDefinition(math);
  if (!definition) return [];
  const { name, argument, body } = definition;
  if (!argument || !question.includes(name + argument)) return [];
  const inlined = question.replaceAll(name + argument, `(${body})`);
  return getLetters(inlined).includes(name) ? [] : [inlined];
}

function mergeOpeningSentence(text: string): string[] {
  const [opening = '', ...others] = splitSentences(text);
  if (!OPENER.test(opening) || others.length === 0) return [];
  const question = others.join(' ');
  const subject = opening.replace(OPENER, '').replace(/\.$/, '');
  const run = findMathRuns(subject).at(-1);
  if (!run) return [];
  // A name may precede the math, as in "the line L given by y = 2x".
  const name = /(?<=^| )[A-Za-z](?:\([a-z]\))?(?=:? (?:be|given|defined|with|whose)|: )/.exec(
    run.before,
  )?.[0];
  if (
    !INTRODUCTION.test(
      run.before.replace(new RegExp(`\\b${name?.[0]}\\b(?:\\(.\\))?`), '') + run.after,
    )
  )
    return [];
  if (isRedundant(run.math, question)) return [question];

  const noun = new RegExp(NOUN, 'i').exec(run.before)?.[0];
  const phrases = noun ? [`the ${noun} ${run.math}`, run.math] : [run.math];
  const nameReference = new RegExp(`(?<= )(?:the ${NOUN} )?${name?.[0]}(?=[.?,]|$| [a-z]{2})`);
  const merged = phrases.flatMap((phrase) => [
    question.replace(nameReference, () => phrase),
    question.replace(REFERENCE, () => phrase),
    question.replace(POSSESSIVE, (_, property: string) => `the ${property} of ${phrase}`),
  ]);
  return [
    ...merged.filter((wording) => wording !== question),
    ...inlineDefinition(run.math, question),
    `Let ${run.math}. ${question}`,
  ];
}

/** "y = f(x) = ..." names one function twice. */
const DOUBLE_NAME = /(?<![\w^])y ?= ?([a-z]\([a-z]\)) ?=|(?<![\w^])([a-z]\([a-z]\)) ?= ?y ?=/i;

function removeDoubleName(text: string): string[] {
  if (!DOUBLE_NAME.test(text)) return [];
  return [text.replace(DOUBLE_NAME, '$1$2 ='), text.replace(DOUBLE_NAME, 'y =')];
}

const REWRITING_REQUEST = /\b(?:factor|factori[sz]e|expand|simplify|multiply out)\b/i;

/** In "Factor y = x² - 4" the y only names the expression. */
function removeExpressionName(text: string): string[] {
  const runs = findMathRuns(text);
  const [run] = runs;
  if (!run || runs.length > 1 || !REWRITING_REQUEST.test(text) || /\bsolv/i.test(text)) return [];
  const definition = readDefinition(run.math);
  if (!definition || getLetters(definition.body).includes(definition.name)) return [];
  return [run.before + definition.body + run.after];
}

/** Returns wordings of the normalized `text` that ask the same with less context. */
export function listContextFreeWordings(text: string): string[] {
  const namedTexts = removeDoubleName(text);
  const mergedTexts = [text, ...namedTexts].flatMap(mergeOpeningSentence);
  const wordings = [...namedTexts, ...mergedTexts];
  return [...wordings, ...[text, ...mergedTexts].flatMap(removeExpressionName)].filter(
    (wording) => wording !== text,
  );
}
