import type { Diagram } from './diagrams/diagram-schema';
import type { TopicId } from './topics/topic-catalog';

export const SUBJECT_IDS = ['math', 'science', 'engineering', 'cs'] as const;
export type Subject = (typeof SUBJECT_IDS)[number];

export const VERIFICATIONS = ['verified', 'refuted', 'unchecked'] as const;
export type Verification = (typeof VERIFICATIONS)[number];

export const CODE_LANGUAGES = ['python', 'java', 'matlab'] as const;
export type CodeLanguage = (typeof CODE_LANGUAGES)[number];

/** Why a problem has no answer as written. The app translates the reason. */
export const INVALID_REASONS = [
  'division_by_zero',
  'unclosed_bracket',
  'unfinished_expression',
  'ambiguous_number',
  'ambiguous_expression',
  'undefined_value',
  'too_large',
] as const;
export type InvalidReason = (typeof INVALID_REASONS)[number];

export interface CodeDetails {
  language: CodeLanguage;
  /** One-based line of `boardMarkup` that the step discusses. */
  currentLine: number | null;
  /** Variable values so far: one column per variable, one row per change. */
  trace: { columns: string[]; rows: string[][] } | null;
}

export interface DraftStep {
  title: string;
  /** Plain text with Unicode math symbols. */
  narration: string;
  /** The longer text for "Explain this step more". */
  explanation: string;
  /** TeX, in which `\highlight{...}` marks changed terms; source code when `code` is set; or empty. */
  boardMarkup: string;
  /** `boardMarkup` as plain text that the solver's parser reads, when the board is one math line. */
  boardText: string | null;
  code: CodeDetails | null;
  diagram: Diagram | null;
  verification: Verification;
}

export interface DraftAnswer {
  /** ASCII expressions that mathjs can parse, without units. */
  values: string[];
  /** Plain text with units, in the learner's language: "x = 4", "60 km/h", "No solution". */
  text: string;
  /** TeX, or null when the answer is prose. */
  markup: string | null;
  /** The substitution that confirms the answer, as plain text: "2(4 + 3) = 14". */
  checkText: string | null;
  verification: Verification;
}

/** A narrated and verified solution whose notation and diagrams are not rendered yet. */
export interface DraftSolution {
  source: 'solver' | 'model';
  /** The main topic is first and determines the subject. */
  topicIds: TopicId[];
  /** The problem as understood, in TeX, or null when the learner's prose is shown instead. */
  problemMarkup: string | null;
  /** The line that the first step starts from, as plain text, when there is one. */
  startText: string | null;
  steps: DraftStep[];
  answer: DraftAnswer;
}

export interface RenderedStep extends Omit<DraftStep, 'diagram'> {
  /** Null for code steps and for steps with an empty board. */
  boardSvg: string | null;
  /** The notation in words, for screen readers. */
  boardDescription: string;
  diagramSvg: string | null;
  diagramDescription: string | null;
}

export interface Solution extends Omit<DraftSolution, 'steps' | 'answer'> {
  subject: Subject;
  problemSvg: string | null;
  steps: RenderedStep[];
  answer: DraftAnswer & { svg: string | null };
}

export type SolveResult<SolutionType = Solution> =
  | { status: 'solved'; solution: SolutionType; solveDurationMs: number }
  | { status: 'unsupported' }
  /** The model declined an off-topic or unsafe request. */
  | { status: 'declined' }
  | { status: 'invalid'; reason: InvalidReason };
