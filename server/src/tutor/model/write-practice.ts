import { z } from 'zod';
import { escapePattern } from '../escape-pattern';
import { getTopic } from '../topics/topic-catalog';
import type { PracticeProblem, PracticeRequest } from '../tutor-engine';
import type { ChatClient } from './chat-client';
import { RejectedReplyError } from './model-error';
import { createPracticePrompt } from './prompts/practice-prompt';
import { assertSpokenText, removeMathDelimiters, type WorkerChecks } from './reply-checks';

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
  checks: WorkerChecks,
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
      async convertReply(reply) {
        assertSpokenText([reply.problem, ...reply.hints].join(' '), 'The problem', language);
        // A wrong answer key would mark a learner's right answer as incorrect.
        const calculation = removeMathDelimiters(reply.calculation);
        const answerKey = { calculation, answerText: reply.answer, language };
        if (await checks.isAnswerKeyRefuted(answerKey, signal)) {
          throw new RejectedReplyError(
            'refuted_step',
            'calculation is false, or its right side is not the answer. Work it out again.',
          );
        }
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
