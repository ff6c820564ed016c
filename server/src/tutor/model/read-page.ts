import { z } from 'zod';
import type { DetectRequest, PageReading, ProblemRegion } from '../tutor-engine';
import type { ChatClient } from './chat-client';
import { RejectedReplyError } from './model-error';
import { COORDINATE_SCALE, READ_PAGE_PROMPT } from './prompts/read-page-prompt';

const coordinateSchema = z.int().min(0).max(COORDINATE_SCALE);

const regionSchema = z.object({
  label: z.string().max(12),
  text: z.string().trim().min(1).max(1900),
  left: coordinateSchema,
  top: coordinateSchema,
  right: coordinateSchema,
  bottom: coordinateSchema,
});

const pageSchema = z.object({
  isReadable: z.boolean(),
  pageText: z.string(),
  problems: z.array(regionSchema).max(60),
});

type RegionReply = z.infer<typeof regionSchema>;

export function readPage(
  client: ChatClient,
  request: DetectRequest,
  signal: AbortSignal,
): Promise<PageReading> {
  return client.requestJson(
    {
      schemaName: 'page',
      schema: pageSchema,
      instructions: READ_PAGE_PROMPT,
      input: { learnerLanguage: request.language },
      image: request.image,
      maxTokenCount: 6000,
      convertReply: ({ isReadable, pageText, problems }) => ({
        isReadable,
        problems: isReadable ? createRegions(problems) : [],
        // The safety classifier must see each problem even if the model left it out of pageText.
        pageText: [
          pageText,
          ...problems.map(({ text }) => text).filter((text) => !pageText.includes(text)),
        ].join('\n'),
      }),
    },
    signal,
  );
}

function createRegions(replies: RegionReply[]): ProblemRegion[] {
  const labels = replies.map(({ label }) => label.replace(/[\s().#]/g, ''));
  const hasUsableLabels = !labels.includes('') && new Set(labels).size === labels.length;
  return replies.map(({ text, left, top, right, bottom }, index) => {
    if (left >= right || top >= bottom) {
      throw new RejectedReplyError(
        'invalid_region',
        `In problem ${index + 1}, left must be less than right and top less than bottom.`,
      );
    }
    return {
      label: (hasUsableLabels && labels[index]) || String(index + 1),
      text,
      boundingBox: {
        x: left / COORDINATE_SCALE,
        y: top / COORDINATE_SCALE,
        width: (right - left) / COORDINATE_SCALE,
        height: (bottom - top) / COORDINATE_SCALE,
      },
    };
  });
}
