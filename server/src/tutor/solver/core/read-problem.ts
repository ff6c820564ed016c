import type { Learner } from '../../learner';
import { MathError } from '../../math/math-error';
import { parseLine } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { CONNECTIVES, NEUTRAL_INSTRUCTIONS } from './instructions';
import type { Instruction, LineProblem, Problem } from './method';
import { foldAccents, PhraseTrimmer } from './phrases';
import { extractRoundingRequest } from './rounding-request';

const NEUTRAL_TRIMMER = new PhraseTrimmer(NEUTRAL_INSTRUCTIONS);
const ALWAYS_ACCEPTED_PHRASES = new Set([...NEUTRAL_INSTRUCTIONS.flat(), ...CONNECTIVES]);

/** "3 + 4 =", "3 + 4 = ?" and "3 + 4 = 多少" all ask for the value of the left side. */
const EMPTY_RIGHT_SIDE = /\s*=\s*(?:[?_]|what|cuanto|多少|几|कितना|कितने|क्या)?$/i;
/** In "5 + 3 = _ + 2 = _" the last blank is one of several. */
const BLANK_IN_CHAIN = /=[^a-z=,;]*_[^a-z=,;]*= ?_$/i;

/** The word in "x + 1 by x - 2" and the label in "x² - 1 (b) x² - 4" are not variables. */
const EXPRESSION_SEPARATOR = /[\w)] (?:by|at) -?[\w([|√∛π]|\S \([b-h]\)(?:$| (?![+*×÷/=^]|- ))/i;

/** In "Compute using h = 1" the equation is a given value for a question that is missing. */
const GIVEN_VALUE = /^[a-z ]*\b(?:using|use|with|usando|usa|utilizando) [a-zθ] ?= ?-?[\d./]+$/i;

const VARIABLE = '([a-zθ])';
/** These name the unknown at either end of a text whose instruction phrases are already trimmed. */
const TARGET_PATTERNS = [
  `^(?:for|para|despeja|despejar|despeje|isolate)(?: the variable| la variable)? ${VARIABLE}(?![a-z])(?! ?[-+=*/^(])(?: in\\b| en\\b| if\\b)?`,
  `^(?:what|which) value of ${VARIABLE} (?:makes (?:the|this) equation true\\??|satisfies|solves)`,
  `^${VARIABLE}(?: ?[:,;] |:|[.?] | (?:in|if|when|en|si|cuando|के लिए|का मान)(?![a-z])|的值)`,
  `(?: for| para|[,;.] ?(?:find|what is|solve for|halla|despeja)(?: the value of| el valor de)?|求|[,;.]) ?${VARIABLE}$`,
].map((source) => new RegExp(source, 'i'));

function trimEmptyRightSide(text: string): string {
  if (BLANK_IN_CHAIN.test(text)) return text;
  const leftSide = text.replace(EMPTY_RIGHT_SIDE, '');
  // "2x + 3 =" is an unfinished equation when it is to be solved, and the parser reports that.
  return /^[^(]*[a-z] *[-+][^,;(]*= *$/i.test(text) ? text : leftSide;
}

/** `sourceText` is already normalized. */
export function createProblem(sourceText: string, learner: Learner): Problem {
  const { remainder, decimalPlaces } = extractRoundingRequest(foldAccents(sourceText));
  const trimmed = trimEmptyRightSide(NEUTRAL_TRIMMER.trimPhrases(remainder).remainder);
  return { learner, sourceText, text: trimmed, decimalPlaces };
}

export interface LineReading {
  problem: LineProblem;
  /** The phrases around the line that a method must accept. */
  requiredPhrases: string[];
}

/** Splits `phrase` at spaces into known phrases, the longest first. Returns null when it cannot. */
function splitPhrase(phrase: string, isKnown: (part: string) => boolean): string[] | null {
  if (isKnown(phrase)) return [phrase];
  for (let index = phrase.lastIndexOf(' '); index > 0; index = phrase.lastIndexOf(' ', index - 1)) {
    const head = phrase.slice(0, index);
    const tail = isKnown(head) ? splitPhrase(phrase.slice(index + 1), isKnown) : null;
    if (tail) return [head, ...tail];
  }
  return null;
}

/**
 * Returns the problem as a method with `instructions` reads it, or null when they do not cover its
 * phrases. Another method's longer phrase, such as "to find", may stand for several shorter ones.
 */
export function restrictReading(
  { problem, requiredPhrases }: LineReading,
  instructions: readonly Instruction[],
): LineProblem | null {
  if (requiredPhrases.length === 0) return problem;
  const isKnown = (phrase: string): boolean =>
    ALWAYS_ACCEPTED_PHRASES.has(phrase) ||
    instructions.some((instruction) => instruction.includes(phrase));
  const parts: string[] = [];
  for (const phrase of requiredPhrases) {
    const split = splitPhrase(phrase, isKnown);
    if (!split) return null;
    parts.push(...split);
  }
  return {
    ...problem,
    hasInstruction: (instruction) =>
      problem.hasInstruction(instruction) || parts.some((part) => instruction.includes(part)),
  };
}

/** Creates a reader for problems that are one math line between phrases of `instructions`. */
export function createLineReader(
  instructions: readonly Instruction[],
): (problem: Problem) => LineReading {
  // A lone letter beside the line is a variable, also when a method lists it as an article.
  const methodPhrases = instructions.flat().filter((phrase) => !/^[a-z]$/.test(phrase));
  const trimmer = new PhraseTrimmer([...NEUTRAL_INSTRUCTIONS, CONNECTIVES, methodPhrases]);

  function trimInstructions(text: string): { remainder: string; phrases: string[] } {
    const { remainder, phrases } = trimmer.trimPhrases(text);
    return { remainder: trimEmptyRightSide(remainder), phrases };
  }

  return (problem) => {
    const outer = trimInstructions(
      extractRoundingRequest(foldAccents(problem.sourceText)).remainder,
    );
    const target = TARGET_PATTERNS.map((pattern) => pattern.exec(outer.remainder)).find(Boolean);
    const inner = target ? trimInstructions(outer.remainder.replace(target[0], ' ')) : null;
    const mathText = (inner ?? outer).remainder;
    if (!/[\d\p{L}]/u.test(mathText)) throw new MathError('unsupported', 'The text has no operand');

    if (EXPRESSION_SEPARATOR.test(mathText)) {
      throw new MathError('unsupported', 'The text has several expressions');
    }

    if (GIVEN_VALUE.test(problem.sourceText)) {
      throw new MathError('unsupported', 'The text has a given value and no question');
    }

    const line = parseLine(mathText);
    const variables = getVariables(line);
    const targetName = target?.[1];
    const targetVariable = [targetName, targetName?.toLowerCase()].find(
      (name) => name && variables.includes(name),
    );
    if (targetName && !targetVariable) {
      throw new MathError('unsupported', 'The requested variable is not in the line');
    }
    const phrases = [...outer.phrases, ...(inner?.phrases ?? [])];
    return {
      problem: {
        ...problem,
        line,
        targetVariable: targetVariable ?? null,
        hasInstruction: (instruction) => phrases.some((phrase) => instruction.includes(phrase)),
      },
      requiredPhrases: phrases.filter((phrase) => !ALWAYS_ACCEPTED_PHRASES.has(phrase)),
    };
  };
}
