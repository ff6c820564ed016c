import { z } from 'zod';
import { CODE_LANGUAGES, SUBJECT_IDS } from '../solution';
import { TOPIC_IDS, isTopicId } from '../topics/topic-catalog';

const MAX_STEP_COUNT = 40;

/** Drops ids that are not in the catalogue, for servers that do not enforce the enum. */
function keepKnownTopicIds(value: unknown): unknown {
  return Array.isArray(value)
    ? value.filter((id) => typeof id === 'string' && isTopicId(id))
    : value;
}

/** Accepts a diagram written as an object, so that no diagram can fail a solution. */
function convertToJsonText(value: unknown): string {
  return typeof value === 'string' ? value : JSON.stringify(value ?? null);
}

// Flat and without optional fields, which is the subset that every server's grammar supports.
const stepSchema = z.object({
  title: z.string().min(1).max(120),
  narration: z.string().min(1).max(800),
  explanation: z.string().max(1500),
  board: z.string().max(1900),
  codeLanguage: z.enum(['none', ...CODE_LANGUAGES]),
  currentLine: z.int().min(0).max(1000),
  traceColumns: z.array(z.string().max(40)).max(8),
  traceRows: z.array(z.array(z.string().max(120)).max(8)).max(40),
  diagram: z.preprocess(convertToJsonText, z.string()),
});

export const solutionSchema = z.object({
  outcome: z.enum(['solved', 'declined', 'unsupported']),
  subject: z.preprocess((value) => value || 'math', z.enum(SUBJECT_IDS)),
  topicIds: z.preprocess(keepKnownTopicIds, z.array(z.enum(TOPIC_IDS))),
  steps: z.array(stepSchema).max(MAX_STEP_COUNT),
  answerText: z.string().max(600),
  answerTex: z.string().max(600),
  answerValues: z.array(z.string().max(200)).max(12),
});

export type StepReply = z.infer<typeof stepSchema>;
export type SolutionReply = z.infer<typeof solutionSchema>;
