import { z } from 'zod';
import { screeningSchema } from '../safety/schemas';

export const photoSchema = z
  .object({
    id: z.uuid(),
    width: z.int(),
    height: z.int(),
    imagePath: z.string(),
    problems: z.array(
      z.object({
        pageIndex: z.int(),
        label: z.string(),
        text: z.string(),
        svg: z.string().nullable(),
        boundingBox: z
          .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
          .describe("Fractions of the image's width and height, from its top left corner."),
        solvedSessionId: z.uuid().nullable(),
      }),
    ),
  })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;

export const uploadResultSchema = screeningSchema.extend({
  photo: photoSchema.nullable().describe('Null with a safety card.'),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;
