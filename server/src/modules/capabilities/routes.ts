import { z } from 'zod';
import type { App, AppContext } from '../../context';

const capabilitiesSchema = z
  .object({
    model: z.boolean(),
    vision: z.boolean(),
    speech: z.boolean(),
    transcription: z.boolean(),
    videos: z.boolean(),
  })
  .meta({ id: 'Capabilities' });

export function registerCapabilitiesModule(app: App, context: AppContext): void {
  app.get(
    '/capabilities',
    {
      config: { access: 'public' },
      schema: { operationId: 'getCapabilities', response: { 200: capabilitiesSchema } },
    },
    () => ({
      ...context.tutorEngine.capabilities,
      speech: context.speechSynthesizer !== null,
      transcription: context.transcriber !== null,
      videos: context.videoProvider !== null,
    }),
  );
}
