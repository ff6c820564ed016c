import { z } from 'zod';
import { escapePattern } from '../escape-pattern';
import type { Language } from '../learner';
import { isStatement } from '../math/tree';
import { getTopic } from '../topics/topic-catalog';
import type { PracticeProblem, PracticeRequest } from '../tutor-engine';
import { isClosed } from '../verifier/line-features';
import { verifyStep } from '../verifier/verify-step';
import type { ChatClient } from './chat-client';
import { RejectedReplyError } from './model-error';
import { createPracticePrompt } from './prompts/practice-prompt';
import { readText } from './read-board';
import { assertSpokenText, removeMathDelimiters } from './reply-checks';
import { verifyBoards } from './verify-boards';

export type ModelPracticeProblem = Omit<PracticeProblem, 'svg'> & { markup: string | null };

const practiceSchema = z.object({
  problem: z.string().min(1).max(1200),
  calculation: z.string().max(400),
  answer: z.string().trim().min(1).max(200),
  hints: z.array(z.string().min(1).max(400)).min(1).max(4),
});

type PracticeReply = z.infer<typeof practiceSchema>;

export function writePractice(
  client: ChatClient,
  request: PracticeRequest,
  signal: AbortSignal,
): Promise<ModelPracticeProblem> {
  const { topicId, seed, language } = request;
  return client.requestJson(
    {
      schemaName: 'practice',
      schema: practiceSchema,
      instructions: createPracticePrompt(request),
      input: { topic: getTopic(topicId).name.en, variation: seed },
      maxTokenCount: 2500,
      temperature: 0.8,
      convertReply(reply) {
        assertSpokenText([reply.problem, ...reply.hints].join(' '), 'The problem', language);
        assertAnswerFollows(reply, language);
        return {
          source: 'model',
          topicId,
          text: reply.problem.trim(),
          markup: null,
          hints: selectHints(reply),
          answerValues: [reply.answer],
        };
      },
    },
    signal,
  );
}

/** A wrong answer key would mark a learner's right answer as incorrect. */
function assertAnswerFollows(reply: PracticeReply, language: Language): void {
  const [board] = verifyBoards([removeMathDelimiters(reply.calculation)], null, language);
  const result = board?.line?.kind === 'relation' ? board.line.right : null;
  const answer = readText(reply.answer, 'en');
  const contradictsAnswer =
    result &&
    answer &&
    !isStatement(answer) &&
    isClosed(result) &&
    isClosed(answer) &&
    verifyStep(result, answer, 'approximates') === 'refuted';
  if (board?.verification === 'refuted' || contradictsAnswer) {
    throw new RejectedReplyError(
      'refuted_step',
      'calculation is false, or its right side is not the answer. Work it out again.',
    );
  }
}

/** Drops each hint that states the answer, unless the problem itself contains those words. */
function selectHints({ problem, answer, hints }: PracticeReply): string[] {
  const answerPattern = new RegExp(
    `(?<![a-z\\d]|\\d\\.)${escapePattern(answer)}(?![a-z\\d]|\\.\\d)`,
    'i',
  );
  if (answerPattern.test(problem)) return hints;
  const safeHints = hints.filter((hint) => !answerPattern.test(hint));
  if (safeHints.length === 0) {
    throw new RejectedReplyError('invalid_text', 'No hint may contain the answer.');
  }
  return safeHints;
}
