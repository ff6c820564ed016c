import { z } from 'zod';

const videoSchema = z
  .object({
    videoId: z.string(),
    title: z.string(),
    channelId: z.string(),
    channelTitle: z.string(),
    thumbnailUrl: z.string().nullable(),
    isMadeForKids: z.boolean(),
    fetchedAt: z.date().describe('A stored copy must be deleted 30 days after this time.'),
  })
  .meta({ id: 'Video' });
export type RecommendedVideo = z.infer<typeof videoSchema>;

export const videoListSchema = z.object({ items: z.array(videoSchema) });
