import { z } from 'zod';
import { binarySchema } from '../file-upload';

export const audioPathSchema = z
  .string()
  .nullable()
  .describe('Path of the WAV audio on this server, or null when the server has no speech output.');

export const spokenTextSchema = z
  .object({ text: z.string(), audioPath: audioPathSchema })
  .meta({ id: 'SpokenText' });
export type SpokenText = z.infer<typeof spokenTextSchema>;

const wavContent = { 'audio/wav': { schema: binarySchema } };

export const audioResponseSchemas = {
  200: { description: 'The whole clip.', content: wavContent },
  206: { description: 'The requested byte range.', content: wavContent },
};
