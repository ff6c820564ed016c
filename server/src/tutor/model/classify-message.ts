import { z } from 'zod';
import { SAFETY_LEVELS, type ClassifyRequest, type SafetyLevel } from '../tutor-engine';
import type { ChatClient } from './chat-client';
import { CLASSIFY_PROMPT } from './prompts/classify-prompt';

const classificationSchema = z.object({ level: z.enum(SAFETY_LEVELS) });

/** Rejects on any failure, so that a failure is never read as the level `none`. */
export function classifyMessage(
  client: ChatClient,
  request: ClassifyRequest,
  signal: AbortSignal,
): Promise<SafetyLevel> {
  return client.requestJson(
    {
      schemaName: 'classification',
      schema: classificationSchema,
      instructions: CLASSIFY_PROMPT,
      input: { message: request.text },
      maxTokenCount: 500,
      isSingleAttempt: true,
      convertReply: ({ level }) => level,
    },
    signal,
  );
}
