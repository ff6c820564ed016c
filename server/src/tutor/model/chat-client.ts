import { setTimeout as sleep } from 'node:timers/promises';
import { APIError } from 'openai';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import { z } from 'zod';
import { ModelError, RejectedReplyError } from './model-error';
import { createOpenAiClient } from './openai-client';
import { createCorrectionPrompt } from './prompts/correction-prompt';
import { parseReply } from './parse-reply';

export interface ModelOptions {
  /** The address that "/chat/completions" is appended to, such as http://localhost:11434/v1. */
  baseUrl: string;
  /** When omitted, requests have no Authorization header. */
  apiKey?: string;
  modelName: string;
  /** The model that receives requests with an image. When omitted, no image is sent. */
  visionModelName?: string;
}

export interface ChatRequest<Reply, Result> {
  schemaName: string;
  schema: z.ZodType<Reply>;
  instructions: string;
  /** Sent as JSON in the user message, which keeps learner text apart from `instructions`. */
  input: Record<string, unknown>;
  /** A JPEG. */
  image?: Uint8Array;
  maxTokenCount: number;
  temperature?: number;
  /** For a caller that has a fallback and no time for a second request. */
  isSingleAttempt?: boolean;
  /** Throws `RejectedReplyError` to have the reply requested once more. */
  convertReply(reply: Reply): Result | Promise<Result>;
}

export interface ChatClient {
  requestJson<Reply, Result>(
    request: ChatRequest<Reply, Result>,
    signal: AbortSignal,
  ): Promise<Result>;
}

type CompletionBody = ChatCompletionCreateParamsNonStreaming;

const DEFAULT_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;

/** The part of a chat completion that is read. A 200 response can hold an error object instead. */
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

export function createChatClient(options: ModelOptions): ChatClient {
  const client = createOpenAiClient(options);

  async function sendRequest(
    body: CompletionBody,
    canRetry: boolean,
    signal: AbortSignal,
  ): Promise<unknown> {
    try {
      // The package never removes its abort listener, so each request gets a signal of its own.
      return await client.chat.completions.create(body, { signal: AbortSignal.any([signal]) });
    } catch (error) {
      signal.throwIfAborted();
      const delayMs = canRetry ? getRetryDelay(error) : null;
      if (delayMs === null) throw convertToModelError(error);
      await sleep(delayMs, undefined, { signal }).catch(() => signal.throwIfAborted());
      return sendRequest(body, false, signal);
    }
  }

  return {
    async requestJson(request, signal) {
      const body = createBody(request, options);
      for (let canRetry = !request.isSingleAttempt; ; canRetry = false) {
        const response = await sendRequest(body, !request.isSingleAttempt, signal);
        const { content, isTruncated } = readCompletion(response);
        try {
          if (isTruncated) {
            throw new RejectedReplyError('truncated', 'The reply was cut off. Make it shorter.');
          }
          return await request.convertReply(parseReply(content, request.schema));
        } catch (error) {
          if (!canRetry || !(error instanceof RejectedReplyError)) throw error;
          body.messages.push(
            // A truncated reply would fill the context window again.
            { role: 'assistant', content: isTruncated || !content ? '{}' : content },
            { role: 'user', content: createCorrectionPrompt(error.feedback) },
          );
        }
      }
    },
  };
}

function createBody<Reply, Result>(
  request: ChatRequest<Reply, Result>,
  { modelName, visionModelName }: ModelOptions,
): CompletionBody {
  const text = JSON.stringify(request.input);
  const imageUrl =
    visionModelName &&
    request.image &&
    `data:image/jpeg;base64,${Buffer.from(request.image).toString('base64')}`;
  return {
    model: imageUrl ? visionModelName : modelName,
    messages: [
      { role: 'system', content: request.instructions },
      {
        role: 'user',
        content: imageUrl
          ? [
              { type: 'text', text },
              { type: 'image_url', image_url: { url: imageUrl } },
            ]
          : text,
      },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {
        name: request.schemaName,
        strict: true,
        schema: z.toJSONSchema(request.schema),
      },
    },
    max_completion_tokens: request.maxTokenCount,
    temperature: request.temperature ?? 0,
  };
}

function readCompletion(response: unknown): { content: string; isTruncated: boolean } {
  const choice = completionSchema.safeParse(response).data?.choices[0];
  if (!choice) throw new ModelError('unavailable', 'The response is not a chat completion.');
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ModelError('refused', 'The model endpoint refused the request.');
  }
  return { content: choice.message.content ?? '', isTruncated: choice.finish_reason === 'length' };
}

/** Returns null when `error` is permanent, or when Retry-After asks for too long a delay. */
function getRetryDelay(error: unknown): number | null {
  if (!(error instanceof APIError)) return null;
  const isTransient = error.status === undefined || error.status === 429 || error.status >= 500;
  const retryAfterSeconds = Number.parseFloat(error.headers?.get('retry-after') ?? '');
  const delayMs = Number.isNaN(retryAfterSeconds)
    ? DEFAULT_RETRY_DELAY_MS
    : retryAfterSeconds * 1000;
  return isTransient && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : null;
}

/** Leaves out the endpoint's own message, which may quote the request. */
function convertToModelError(error: unknown): ModelError {
  const status: unknown = error instanceof APIError ? error.status : undefined;
  if (status === undefined) {
    return new ModelError('unavailable', 'The model endpoint sent no readable response.');
  }
  const code = status === 429 ? 'rate_limited' : 'unavailable';
  return new ModelError(code, `The model endpoint responded with HTTP status ${status}.`);
}
