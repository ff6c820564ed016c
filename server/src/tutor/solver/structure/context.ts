/** Rewrites a request whose math stands in an opening sentence, or under a name, as one sentence. */
import { readDefinition } from './definition';
import { findMathRuns, getLetters, splitOutsideBrackets } from './math-runs';
import { splitAfterContext } from './questions';

const OPENER =
  /^(?:now,? )?(?:consider|let|suppose(?: that)?|given(?: that)?|if|you are given|take|look at) /i;
const NOUN =
  '(?:function|line|curve|graph|equation|inequality|expression|polynomial|angle|number|fraction|matrix|vector|point|circle|parabola|system|integral|limit)s?';
/** The words of a sentence that only introduces its math. */
const INTRODUCTION = new RegExp(
  `^(?:[ .:,]|(?:${NOUN}|the|an?|following|linear|quadratic|rational|(?:in)?definite|parent|be|given|defined|by|rule|whose|with|which|is|in standard position)\\b)*$`,
  'i',
);
const NOUN_PATTERN = new RegExp(NOUN, 'i');
/** The name in "the line L given by y = 2x". */
const INTRODUCED_NAME = /(?<=^| )([A-Za-z])(?:\([a-z]\))?(?= (?:be|given|defined|with|whose)|: )/;
const DEFINITION_SEPARATOR = /[,;](?: and )?| and /g;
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

/** Keeps, of several functions, those that `question` names, unless they use the others. */
function removeUnusedFunctions(math: string, question: string): string[] {
  const definitions = splitOutsideBrackets(math, DEFINITION_SEPARATOR).map(readDefinition);
  const functions = definitions.flatMap((definition) => (definition?.argument ? definition : []));
  const askedLetters = getLetters(question);
  const used = functions.filter(({ name }) => askedLetters.includes(name));
  const usesOtherFunction = used.some(({ body }) =>
    functions.some(({ name }) => getLetters(body).includes(name)),
  );
  if (functions.length < definitions.length || used.length === 0 || usesOtherFunction) return [];
  const usedMath = used.map(({ name, argument, body }) => `${name}${argument} = ${body}`);
  return [`Let ${usedMath.join(', ')}. ${question}`];
}

/** Puts `phrase` in the place of `name`, of a pronoun or of "the line" in `question`. */
function replaceReferences(question: string, phrase: string, name: string | undefined): string[] {
  const nameReference = new RegExp(`(?<= )(?:the ${NOUN} )?${name}(?=[.?,]|$| [a-z]{2})`);
  return [
    name ? question.replace(nameReference, () => phrase) : question,
    question.replace(REFERENCE, () => phrase),
    question.replace(POSSESSIVE, (_, property: string) => `the ${property} of ${phrase}`),
  ].filter((wording) => wording !== question);
}

function mergeOpeningSentence(text: string): string[] {
  const [opening = '', ...others] = splitAfterContext(text);
  if (!OPENER.test(opening) || others.length === 0) return [];
  const question = others.join(' ');
  const run = findMathRuns(opening.replace(OPENER, '')).at(-1);
  if (!run || !INTRODUCTION.test(run.before.replace(INTRODUCED_NAME, '') + run.after)) return [];
  const { before, math } = run;
  if (isRedundant(math, question)) return [question];

  const definition = readDefinition(math);
  const name = INTRODUCED_NAME.exec(before)?.[1] ?? (definition?.argument && definition.name);
  const noun = NOUN_PATTERN.exec(before)?.[0];
  const phrases = noun ? [`the ${noun} ${math}`, math] : [math];
  return [
    ...phrases.flatMap((phrase) => replaceReferences(question, phrase, name)),
    ...inlineDefinition(math, question),
    ...removeUnusedFunctions(math, question),
    `Let ${math}. ${question}`,
  ];
}

/** "y = f(x) = ..." names one function twice. */
const DOUBLE_NAME = /(?<![\w^])y ?= ?([a-z]\([a-z]\)) ?=|(?<![\w^])([a-z]\([a-z]\)) ?= ?y ?=/i;

function removeDoubleName(text: string): string[] {
  if (!DOUBLE_NAME.test(text)) return [];
  return [text.replace(DOUBLE_NAME, '$1$2 ='), text.replace(DOUBLE_NAME, 'y =')];
}

const REWRITING_REQUEST =
  /\b(?:factor|factori[sz]e|expand|simplify|multiply out|(?:factored|expanded) form)\b/i;

/** In "Factor y = x² - 4" the y only names the expression. */
function removeExpressionName(text: string): string[] {
  const runs = findMathRuns(text);
  const [run] = runs;
  if (!run || runs.length > 1 || !REWRITING_REQUEST.test(text) || /\bsolv/i.test(text)) return [];
  const definition = readDefinition(run.math);
  if (!definition || getLetters(definition.body).includes(definition.name)) return [];
  return [run.before + definition.body + run.after];
}

/** "398 + 205 ≈" asks for an estimate. */
const ESTIMATE_BLANK = /^(?:estimate:? )?([-+*×÷\d. ()]+)≈ ?_?\.?$/i;

/** Returns wordings of the normalized `text` that ask the same with less context. */
export function listContextFreeWordings(text: string): string[] {
  const namedTexts = removeDoubleName(text);
  const mergedTexts = [text, ...namedTexts].flatMap(mergeOpeningSentence);
  const wordings = [...namedTexts, ...mergedTexts, text.replace(ESTIMATE_BLANK, 'estimate $1')];
  return [...wordings, ...[text, ...mergedTexts].flatMap(removeExpressionName)].filter(
    (wording) => wording !== text,
  );
}
