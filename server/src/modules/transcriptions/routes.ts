import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { FILE_UPLOAD_SCHEMA, readUploadedFile, skipValidation } from '../file-upload';
import { MAX_RECORDING_BYTES, transcribeUpload } from './service';

export function registerTranscriptionsModule(app: App, context: AppContext): void {
  app.post(
    '/transcriptions',
    {
      config: { access: ['learner'] },
      validatorCompiler: skipValidation,
      schema: {
        operationId: 'transcribeRecording',
        description: 'The client submits the text as a problem or a question, which classifies it.',
        ...FILE_UPLOAD_SCHEMA,
        response: { 200: z.object({ text: z.string() }) },
      },
    },
    async (request) => {
      const { profileId, language } = getLearnerPrincipal(request);
      await context.rateLimiter.consume('recordingUpload', profileId);
      const audio = await readUploadedFile(request, MAX_RECORDING_BYTES, 'recording_too_long');
      return { text: await transcribeUpload(context, audio, language) };
    },
  );
}
