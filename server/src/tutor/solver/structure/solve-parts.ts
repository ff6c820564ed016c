import type { Language } from '../../learner';
import { PART_TEXT } from '../../locales/core/parts';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import type { DraftSolution, DraftStep } from '../../solution';
import { solveFirstText, type TextSolver } from '../core/attempts';
import { createDraftStep, MAX_TOPIC_COUNT } from '../core/draft-solution';
import { joinAnswers, labelMarkup } from '../core/join-answers';

export const MAX_PART_COUNT = 12;
const MAX_TOTAL_STEP_COUNT = 200;

/** The parser does not read "f'(2)", which is valid TeX as it is. */
const FUNCTION_VALUE = /^[a-z]'*\([-+\da-z. ]+\)$/i;

export interface Part {
  /** As the learner sees it, such as "(b)". Defaults to the letter of the part's position. */
  label?: string;
  /** The part's own normalized math, when it has no words. */
  math?: string;
  /** Wordings of the part as a request of its own. The first that has a solution is used. */
  texts: string[];
}

interface SolvedPart {
  label: string;
  math: string;
  solution: DraftSolution;
}

function formatPartTex(math: string, language: Language): string {
  const line = tryParseLine(math);
  if (line) return formatTex(line, [], language);
  return FUNCTION_VALUE.test(math) ? math : '';
}

function createHeading(
  { label, math, solution }: SolvedPart,
  partCount: number,
  language: Language,
): DraftStep {
  const step = {
    text: PART_TEXT.startPart,
    parameters: { label, partCount },
    markup: solution.problemMarkup ?? formatPartTex(math, language),
  };
  return { ...createDraftStep(step, 'unchecked', language), boardText: solution.startText };
}

function joinSolutions(parts: SolvedPart[], language: Language): DraftSolution {
  const { values, text, markup } = joinAnswers(
    parts.map(({ label, solution: { answer } }) => ({
      values: answer.values,
      text: `${label} ${answer.text}`,
      markup: labelMarkup(label, answer.markup),
    })),
  );
  const topicIds = new Set(parts.flatMap(({ solution }) => solution.topicIds));
  const isVerified = parts.every(({ solution }) => solution.answer.verification === 'verified');
  return {
    source: 'solver',
    topicIds: [...topicIds].slice(0, MAX_TOPIC_COUNT),
    problemMarkup: null,
    startText: null,
    steps: parts.flatMap((part) => [
      createHeading(part, parts.length, language),
      ...part.solution.steps,
    ]),
    answer: {
      values,
      text,
      markup,
      checkText: null,
      verification: isVerified ? 'verified' : 'unchecked',
    },
  };
}

/** Solves every part and joins the solutions. Returns null when one part has none. */
export function solveParts(
  parts: Part[] | null,
  solve: TextSolver,
  language: Language,
): DraftSolution | null {
  if (!parts || parts.length < 2 || parts.length > MAX_PART_COUNT) return null;
  const solvedParts: SolvedPart[] = [];
  for (const [index, { label, math = '', texts }] of parts.entries()) {
    const solution = solveFirstText(texts, solve);
    if (!solution) return null;
    const letter = String.fromCharCode('a'.charCodeAt(0) + index);
    solvedParts.push({ label: label ?? `(${letter})`, math, solution });
  }
  const solution = joinSolutions(solvedParts, language);
  return solution.steps.length > MAX_TOTAL_STEP_COUNT ? null : solution;
}
