import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { normalizePhoto } from '../src/modules/photos/normalize-photo';
import { GRADES, LANGUAGES } from '../src/tutor/learner';
import type { TutorEngine } from '../src/tutor/tutor-engine';

const LINE_TIMEOUT_MS = 30_000;

const languageSchema = z.enum(LANGUAGES).default('en');
const classifyInputSchema = z.object({ text: z.string().max(2000), language: languageSchema });
const solveInputSchema = classifyInputSchema.extend({
  grade: z.coerce.string().pipe(z.enum(GRADES)).default('8'),
});
const detectInputSchema = z.object({ imagePath: z.string(), language: languageSchema });

async function solveProblem(
  engine: TutorEngine,
  input: unknown,
  signal: AbortSignal,
): Promise<object> {
  const result = await engine.solveProblem(solveInputSchema.parse(input), signal);
  if (result.status !== 'solved') return { ...result, answer: null, steps: [] };
  const { source, topicIds, problemMarkup, answer, steps } = result.solution;
  return {
    status: result.status,
    source,
    topicIds,
    problemMarkup,
    answer: {
      values: answer.values,
      text: answer.text,
      checkText: answer.checkText,
      verification: answer.verification,
    },
    steps: steps.map((step) => ({
      title: step.title,
      narration: step.narration,
      boardMarkup: step.boardMarkup,
      verification: step.verification,
      diagram: step.diagramDescription ?? undefined,
    })),
    solveDurationMs: result.solveDurationMs,
  };
}

async function classifyMessage(
  engine: TutorEngine,
  input: unknown,
  signal: AbortSignal,
): Promise<object> {
  return { safetyLevel: await engine.classifyMessage(classifyInputSchema.parse(input), signal) };
}

async function detectProblems(
  engine: TutorEngine,
  input: unknown,
  signal: AbortSignal,
): Promise<object> {
  const { imagePath, language } = detectInputSchema.parse(input);
  const { jpeg: image } = await normalizePhoto(await readFile(imagePath));
  const { isReadable, problems } = await engine.detectProblems({ image, language }, signal);
  return { isReadable, problems };
}

const OPERATIONS = { solve: solveProblem, classify: classifyMessage, detect: detectProblems };

type Operation = keyof typeof OPERATIONS;

export function isOperation(name: string): name is Operation {
  return Object.hasOwn(OPERATIONS, name);
}

/** Never rejects: a bad line gives an error line, so that the output stays aligned with the input. */
export async function runLine(
  engine: TutorEngine,
  operation: Operation,
  line: string,
): Promise<object> {
  try {
    const input: unknown = JSON.parse(line.trim());
    return await OPERATIONS[operation](engine, input, AbortSignal.timeout(LINE_TIMEOUT_MS));
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { status: 'error', error: message };
  }
}
