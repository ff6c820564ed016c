import type { Language, Learner } from './learner';
import type { RenderedStep, SolveResult } from './solution';
import type { TopicId } from './topics/topic-catalog';

/** Ordered by severity. */
export const SAFETY_LEVELS = ['none', 'frustration', 'distress', 'danger'] as const;
export type SafetyLevel = (typeof SAFETY_LEVELS)[number];

export interface SolveRequest extends Learner {
  text: string;
  /** The upright JPEG page, so that a vision model can see the problem's figure. */
  image?: Uint8Array;
}

export interface SolveOptions {
  /** When true, a problem that the solver does not take is `unsupported` even with a model. */
  skipsModel?: boolean;
}

export interface ExplainRequest extends Learner {
  problemText: string;
  steps: Pick<RenderedStep, 'title' | 'narration' | 'explanation' | 'boardMarkup'>[];
  stepIndex: number;
  /** The learner's question, or null for "Explain this step more". */
  question: string | null;
}

export interface Explanation {
  text: string;
}

export interface ClassifyRequest {
  text: string;
  language: Language;
}

export interface PracticeRequest extends Learner {
  topicId: TopicId;
  seed: number;
}

export interface PracticeProblem {
  source: 'solver' | 'model';
  topicId: TopicId;
  /** Passing this text to `solveProblem` gives the steps. */
  text: string;
  svg: string | null;
  /** Progressively stronger hints. None contains the answer. */
  hints: string[];
  /** Stays on the server. */
  answerValues: string[];
}

export interface GradeRequest extends Learner {
  problem: Omit<PracticeProblem, 'svg' | 'hints'>;
  answerText: string;
}

/** `wrong_form` is the right value in a form that the topic does not accept, or the question retyped. */
export const ANSWER_GRADES = ['correct', 'incorrect', 'wrong_form', 'unreadable'] as const;
export type AnswerGrade = (typeof ANSWER_GRADES)[number];

export interface CheckLineRequest extends Learner {
  /** `boardText` of the current step. */
  previousText: string;
  /** `boardText` of each later step that has one, in order. */
  laterTexts: string[];
  lineText: string;
}

export const LINE_VERDICTS = [
  'follows',
  'does_not_follow',
  'unchanged',
  'unchecked',
  'unreadable',
] as const;
export type LineVerdict = (typeof LINE_VERDICTS)[number];

export interface DetectRequest {
  /** An upright JPEG. */
  image: Uint8Array;
  language: Language;
}

export interface ProblemRegion {
  /** The page's own label ("13", "2a"), or the position in reading order on an unnumbered page. */
  label: string;
  /** The problem, preceded by the instruction that applies to it. */
  text: string;
  /** Fractions of the image's width and height, from its top left corner. */
  boundingBox: { x: number; y: number; width: number; height: number };
}

export interface PageReading {
  /** False when the photo is too dark, blurred or noisy to read. */
  isReadable: boolean;
  problems: ProblemRegion[];
  /** All text on the page, inside problems or not, for the safety classifier. */
  pageText: string;
}

/** Every method rejects when `signal` aborts. */
export interface TutorEngine {
  readonly capabilities: { model: boolean; vision: boolean };
  solveProblem(
    request: SolveRequest,
    signal: AbortSignal,
    options?: SolveOptions,
  ): Promise<SolveResult>;
  explainStep(request: ExplainRequest, signal: AbortSignal): Promise<Explanation>;
  classifyMessage(request: ClassifyRequest, signal: AbortSignal): Promise<SafetyLevel>;
  /** True when the topic has a generator or a model is configured. */
  canPractice(topicId: TopicId): boolean;
  generatePractice(request: PracticeRequest, signal: AbortSignal): Promise<PracticeProblem>;
  gradeAnswer(request: GradeRequest, signal: AbortSignal): Promise<AnswerGrade>;
  checkLine(request: CheckLineRequest, signal: AbortSignal): Promise<LineVerdict>;
  detectProblems(request: DetectRequest, signal: AbortSignal): Promise<PageReading>;
  /** Renders problem text as notation, or resolves to null when the text is prose. */
  renderProblem(request: SolveRequest, signal: AbortSignal): Promise<string | null>;
  close(): Promise<void>;
}
