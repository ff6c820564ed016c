import { diagramSchema } from '../diagrams/diagram-schema';
import type { Language } from '../learner';
import { formatAscii } from '../math/format-ascii';
import type { CodeDetails, DraftSolution, DraftStep, SolveResult } from '../solution';
import type { SolveRequest } from '../tutor-engine';
import type { ChatClient } from './chat-client';
import { RejectedReplyError, isRefusal } from './model-error';
import { parseJson } from './parse-reply';
import { createSolvePrompt } from './prompts/solve-prompt';
import { readText } from './read-board';
import {
  assertBoardTex,
  assertSpokenText,
  removeMathDelimiters,
  type WorkerChecks,
} from './reply-checks';
import { solutionSchema, type SolutionReply, type StepReply } from './solution-schema';
import type { BoardVerdict, SolutionVerdict } from './verify-reply';

const MAX_TOPIC_COUNT = 3;

export async function solveProblem(
  client: ChatClient,
  checks: WorkerChecks,
  request: SolveRequest,
  signal: AbortSignal,
): Promise<SolveResult<DraftSolution>> {
  const startTime = performance.now();

  async function convertReply(reply: SolutionReply): Promise<SolveResult<DraftSolution>> {
    if (reply.outcome !== 'solved') return { status: reply.outcome };
    assertComplete(reply, request.language);
    const boards = [...reply.steps.map(getTex), removeMathDelimiters(reply.answerTex)];
    for (const [index, tex] of boards.entries()) {
      await assertBoardTex(tex, getBoardName(index, reply), checks, signal);
    }
    const { text: problemText, language } = request;
    const verdict = await checks.verifySolution({ problemText, boards, language }, signal);
    const solution = createSolution(reply, boards, verdict);
    return { status: 'solved', solution, solveDurationMs: performance.now() - startTime };
  }

  try {
    return await client.requestJson(
      {
        schemaName: 'solution',
        schema: solutionSchema,
        instructions: createSolvePrompt(request),
        input: { problem: request.text },
        image: request.image,
        maxTokenCount: 6000,
        convertReply,
      },
      signal,
    );
  } catch (error) {
    if (isRefusal(error)) return { status: 'declined' };
    throw error;
  }
}

function getTex(step: StepReply): string {
  return step.codeLanguage === 'none' ? removeMathDelimiters(step.board) : '';
}

function getBoardName(index: number, reply: SolutionReply): string {
  return index < reply.steps.length ? `The board of step ${index + 1}` : 'answerTex';
}

function assertComplete(reply: SolutionReply, language: Language): void {
  if (reply.steps.length === 0 || reply.answerText.trim() === '') {
    throw new RejectedReplyError('schema_mismatch', 'A solved problem needs steps and answerText.');
  }
  for (const [index, step] of reply.steps.entries()) {
    const text = [step.title, step.narration, step.explanation].join(' ');
    assertSpokenText(text, `The text of step ${index + 1}`, language);
  }
}

/** `boards` holds the TeX of each step, then that of the answer. */
function createSolution(
  reply: SolutionReply,
  boards: string[],
  { startText, boardVerdicts }: SolutionVerdict,
): DraftSolution {
  const refutedIndex = boardVerdicts.findIndex(({ verification }) => verification === 'refuted');
  if (refutedIndex >= 0) {
    throw new RejectedReplyError(
      'refuted_step',
      `${getBoardName(refutedIndex, reply)}, ${boards[refutedIndex]}, is false or does not follow from the lines before it. Work it out again. If it is about a new quantity, give that its own letter; if it is another equation of a system, state the whole system in one step.`,
    );
  }

  const topicIds = [...new Set(reply.topicIds)].slice(0, MAX_TOPIC_COUNT);
  return {
    source: 'model',
    topicIds: topicIds.length > 0 ? topicIds : [`general-${reply.subject}`],
    problemMarkup: null,
    startText,
    steps: reply.steps.map((step, index) => createStep(step, boardVerdicts[index])),
    answer: {
      values: reply.answerValues.flatMap((value) => {
        const line = readText(value, 'en');
        return line ? [formatAscii(line)] : [];
      }),
      text: reply.answerText.trim(),
      markup: boards.at(-1) || null,
      checkText: null,
      verification: 'unchecked',
    },
  };
}

function createStep(step: StepReply, verdict: BoardVerdict | undefined): DraftStep {
  const code = createCodeDetails(step);
  return {
    title: step.title,
    narration: step.narration,
    explanation: step.explanation || step.narration,
    boardMarkup: code ? step.board : getTex(step),
    boardText: verdict?.boardText ?? null,
    code,
    diagram: diagramSchema.safeParse(parseJson(step.diagram)).data ?? null,
    verification: verdict?.verification ?? 'unchecked',
  };
}

/** Drops a line number outside the code, and a trace whose rows do not match its columns. */
function createCodeDetails(step: StepReply): CodeDetails | null {
  if (step.codeLanguage === 'none' || step.board.trim() === '') return null;
  const { currentLine, traceColumns: columns, traceRows: rows } = step;
  const isLineInRange = currentLine >= 1 && currentLine <= step.board.split('\n').length;
  const hasTrace =
    columns.length > 0 && rows.length > 0 && rows.every((row) => row.length === columns.length);
  return {
    language: step.codeLanguage,
    currentLine: isLineInRange ? currentLine : null,
    trace: hasTrace ? { columns, rows } : null,
  };
}
