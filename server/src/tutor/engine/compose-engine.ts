import type { ModelTutor } from '../model/model-tutor';
import { classifyByRules } from '../safety/classify-by-rules';
import type { SolveResult } from '../solution';
import type { TopicId } from '../topics/topic-catalog';
import {
  type ClassifyRequest,
  type DetectRequest,
  type ExplainRequest,
  type Explanation,
  type PageReading,
  type PracticeProblem,
  type PracticeRequest,
  SAFETY_LEVELS,
  type SafetyLevel,
  type SolveOptions,
  type SolveRequest,
  type TutorEngine,
} from '../tutor-engine';
import type * as tutorTasks from './tutor-worker';
import type { WorkerPool } from './worker-pool';

export type TutorPool = WorkerPool<typeof tutorTasks>;

export interface TutorLogger {
  warn(details: object, message: string): void;
}

export interface EngineParts {
  pool: TutorPool;
  /** The topics that have a practice generator. Only the workers load the solver, which is large. */
  generatorTopicIds: readonly TopicId[];
  model: ModelTutor | null;
  pageReader: {
    readPage(request: DetectRequest, signal: AbortSignal): Promise<PageReading>;
    close(): Promise<void>;
  };
  logger: TutorLogger;
}

/** How long each model call that has a local fallback may take. */
const MODEL_TIMEOUTS_MS = { classifyMessage: 2000, explainStep: 20_000, readPage: 20_000 };

const UNSUPPORTED: SolveResult = { status: 'unsupported' };

/** A digit or an operator. */
const MATH_CHARACTER = /[\p{N}\p{Sm}^*/-]/u;

/** Resolves to null when the model fails or times out, and rejects only when `signal` aborts. */
async function tryModel<Result>(
  logger: TutorLogger,
  operation: keyof typeof MODEL_TIMEOUTS_MS,
  signal: AbortSignal,
  callModel: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  // On Node 20, garbage collection can drop an AbortSignal.timeout() held only by AbortSignal.any().
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), MODEL_TIMEOUTS_MS[operation]);
  try {
    return await callModel(AbortSignal.any([signal, timeoutController.signal]));
  } catch (error) {
    signal.throwIfAborted();
    logger.warn({ err: error, operation }, 'Model call failed; using the local result.');
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** The solver is deterministic, so a retry would repeat its fault. The fault resolves to null. */
async function trySolver<Name extends 'solveProblem' | 'renderProblem'>(
  { pool, logger }: EngineParts,
  operation: Name,
  { text, language, grade }: SolveRequest,
  signal: AbortSignal,
): Promise<ReturnType<(typeof tutorTasks)[Name]> | null> {
  try {
    return await pool.runTask(operation, { text, language, grade }, signal);
  } catch (error) {
    signal.throwIfAborted();
    logger.warn({ err: error, operation }, 'Solver failed; treating the problem as unsupported.');
    return null;
  }
}

async function solveProblem(
  parts: EngineParts,
  request: SolveRequest,
  signal: AbortSignal,
  { skipsModel = false }: SolveOptions = {},
): Promise<SolveResult> {
  const { pool, model } = parts;
  const { text, language } = request;
  const solverResult = (await trySolver(parts, 'solveProblem', request, signal)) ?? UNSUPPORTED;
  // Prose with a stray bracket is not malformed math.
  const isProse = solverResult.status === 'invalid' && !MATH_CHARACTER.test(text);
  if (solverResult.status !== 'unsupported' && !isProse) return solverResult;
  if (!model || skipsModel) return UNSUPPORTED;

  const modelResult = await model.solveProblem(request, signal);
  if (modelResult.status !== 'solved') return modelResult;
  const draft = modelResult.solution;
  return {
    ...modelResult,
    solution: await pool.runTask('renderDraft', { draft, language }, signal),
  };
}

async function explainStep(
  { model, logger }: EngineParts,
  request: ExplainRequest,
  signal: AbortSignal,
): Promise<Explanation> {
  signal.throwIfAborted();
  const step = request.steps[request.stepIndex];
  if (!step) throw new RangeError(`stepIndex ${request.stepIndex} is not an index of steps.`);
  const modelExplanation =
    model &&
    (await tryModel(logger, 'explainStep', signal, (modelSignal) =>
      model.explainStep(request, modelSignal),
    ));
  return modelExplanation ?? { text: step.explanation };
}

async function classifyMessage(
  { model, logger }: EngineParts,
  request: ClassifyRequest,
  signal: AbortSignal,
): Promise<SafetyLevel> {
  signal.throwIfAborted();
  const ruleLevel = classifyByRules(request.text);
  if (!model || ruleLevel === 'danger') return ruleLevel;
  const modelLevel = await tryModel(logger, 'classifyMessage', signal, (modelSignal) =>
    model.classifyMessage(request, modelSignal),
  );
  if (modelLevel === null) return ruleLevel;
  return SAFETY_LEVELS.indexOf(modelLevel) > SAFETY_LEVELS.indexOf(ruleLevel)
    ? modelLevel
    : ruleLevel;
}

async function generatePractice(
  { pool, model, generatorTopicIds }: EngineParts,
  request: PracticeRequest,
  signal: AbortSignal,
): Promise<PracticeProblem> {
  if (generatorTopicIds.includes(request.topicId))
    return pool.runTask('generatePractice', request, signal);
  if (!model) throw new Error(`Topic "${request.topicId}" has no generator, and model is not set.`);
  const { markup, ...problem } = await model.generatePractice(request, signal);
  return { ...problem, svg: await pool.runTask('renderMarkup', markup, signal) };
}

async function detectProblems(
  { model, pageReader, logger }: EngineParts,
  request: DetectRequest,
  signal: AbortSignal,
): Promise<PageReading> {
  const modelReading = model?.hasVision
    ? await tryModel(logger, 'readPage', signal, (modelSignal) =>
        model.readPage(request, modelSignal),
      )
    : null;
  return modelReading ?? pageReader.readPage(request, signal);
}

/** Decides, for each operation, whether local code or the model answers. */
export function composeEngine(parts: EngineParts): TutorEngine {
  const { pool, model, pageReader } = parts;
  return {
    capabilities: { model: model !== null, vision: model?.hasVision ?? false },
    solveProblem: (request, signal, options) => solveProblem(parts, request, signal, options),
    explainStep: (request, signal) => explainStep(parts, request, signal),
    classifyMessage: (request, signal) => classifyMessage(parts, request, signal),
    canPractice: (topicId) => model !== null || parts.generatorTopicIds.includes(topicId),
    generatePractice: (request, signal) => generatePractice(parts, request, signal),
    gradeAnswer: (request, signal) =>
      model && request.problem.source === 'model'
        ? model.gradeAnswer(request, signal)
        : pool.runTask('gradeAnswer', request, signal),
    checkLine: (request, signal) => pool.runTask('checkLine', request, signal),
    detectProblems: (request, signal) => detectProblems(parts, request, signal),
    renderProblem: (request, signal) => trySolver(parts, 'renderProblem', request, signal),
    async close() {
      await Promise.all([pool.close(), pageReader.close()]);
    },
  };
}
