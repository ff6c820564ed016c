import type { DraftSolution, SolveResult } from '../solution';
import type {
  AnswerGrade,
  ClassifyRequest,
  DetectRequest,
  ExplainRequest,
  Explanation,
  GradeRequest,
  PageReading,
  PracticeRequest,
  SafetyLevel,
  SolveRequest,
} from '../tutor-engine';
import { createChatClient, type ModelOptions } from './chat-client';
import { classifyMessage } from './classify-message';
import { explainStep } from './explain-step';
import { gradePractice } from './grade-practice';
import { readPage } from './read-page';
import type { WorkerChecks } from './reply-checks';
import { solveProblem } from './solve-problem';
import { writePractice, type ModelPracticeProblem } from './write-practice';

export type { ModelOptions };

export interface ModelTutorOptions extends ModelOptions {
  checks: WorkerChecks;
}

/**
 * Every method rejects with `signal.reason` when `signal` aborts, and with `ModelError` when the
 * endpoint fails or its reply is rejected twice. Timeouts are the caller's.
 */
export interface ModelTutor {
  readonly hasVision: boolean;
  solveProblem(request: SolveRequest, signal: AbortSignal): Promise<SolveResult<DraftSolution>>;
  explainStep(request: ExplainRequest, signal: AbortSignal): Promise<Explanation>;
  classifyMessage(request: ClassifyRequest, signal: AbortSignal): Promise<SafetyLevel>;
  generatePractice(request: PracticeRequest, signal: AbortSignal): Promise<ModelPracticeProblem>;
  gradeAnswer(request: GradeRequest, signal: AbortSignal): Promise<AnswerGrade>;
  /** Requires `hasVision`. */
  readPage(request: DetectRequest, signal: AbortSignal): Promise<PageReading>;
}

export function createModelTutor(options: ModelTutorOptions): ModelTutor {
  const client = createChatClient(options);
  const hasVision = Boolean(options.visionModelName);
  return {
    hasVision,
    solveProblem: (request, signal) => solveProblem(client, options.checks, request, signal),
    explainStep: (request, signal) => explainStep(client, request, signal),
    classifyMessage: (request, signal) => classifyMessage(client, request, signal),
    generatePractice: (request, signal) => writePractice(client, options.checks, request, signal),
    gradeAnswer: (request, signal) => gradePractice(client, request, signal),
    async readPage(request, signal) {
      if (!hasVision) throw new Error('readPage requires visionModelName.');
      return readPage(client, request, signal);
    },
  };
}
