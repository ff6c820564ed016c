import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { CARD_LEVELS } from '../../db/schema/safety-events';
import { getLearnerPrincipal, getPrincipal } from '../../plugins/authentication';
import { LANGUAGES } from '../../tutor/learner';
import { getEncouragingLine, getSafetyCard } from '../../tutor/safety/safety-messages';
import { getHintUtterance } from '../practice/service';
import { idParamsSchema, indexParameterSchema, indexParamsSchema } from '../request-schemas';
import { getOwnedSession, getStepRow } from '../sessions/session-access';
import { getReplyUtterance } from '../tutoring/service';
import { sendAudio } from './audio-response';
import { audioResponseSchemas as response } from './schemas';
import { createSpeechCache } from './speech-cache';

/** Only text that the server wrote can be spoken: no route takes text from the client. */
export function registerSpeechModule(app: App, context: AppContext): void {
  const speechCache = createSpeechCache(context);
  context.jobRunner.addScheduledTask('delete_expired_speech', '7 * * * *', () =>
    speechCache.deleteExpiredClips(),
  );

  app.get(
    '/sessions/:id/steps/:index/speech.wav',
    {
      config: { access: ['learner', 'parent'] },
      schema: { operationId: 'getStepAudio', params: indexParamsSchema, response },
    },
    async (request, reply) => {
      const { id, index } = request.params;
      const { session } = await getOwnedSession(context.database, getPrincipal(request), id);
      const { narration: text } = await getStepRow(context.database, id, index);
      const { profileId, language } = session;
      return sendAudio(request, reply, await speechCache.getAudio({ profileId, language, text }));
    },
  );

  app.get(
    '/replies/:id/speech.wav',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'getReplyAudio', params: idParamsSchema, response },
    },
    async (request, reply) => {
      const learner = getLearnerPrincipal(request);
      const utterance = await getReplyUtterance(context, learner, request.params.id);
      return sendAudio(request, reply, await speechCache.getAudio(utterance));
    },
  );

  app.get(
    '/practice-problems/:id/hints/:index/speech.wav',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'getHintAudio', params: indexParamsSchema, response },
    },
    async (request, reply) => {
      const { id, index } = request.params;
      const utterance = await getHintUtterance(context, getLearnerPrincipal(request), id, index);
      return sendAudio(request, reply, await speechCache.getAudio(utterance));
    },
  );

  app.get(
    '/safety-cards/:language/:level/speech.wav',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'getSafetyCardAudio',
        params: z.object({ language: z.enum(LANGUAGES), level: z.enum(CARD_LEVELS) }),
        response,
      },
    },
    async (request, reply) => {
      const { language, level } = request.params;
      const { profileId } = getLearnerPrincipal(request);
      const text = getSafetyCard(level, language).spokenText;
      return sendAudio(request, reply, await speechCache.getAudio({ profileId, language, text }));
    },
  );

  app.get(
    '/encouragements/:language/:index/speech.wav',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'getEncouragementAudio',
        params: z.object({ language: z.enum(LANGUAGES), index: indexParameterSchema }),
        response,
      },
    },
    async (request, reply) => {
      const { language, index } = request.params;
      const { profileId } = getLearnerPrincipal(request);
      const text = getEncouragingLine(language, index);
      return sendAudio(request, reply, await speechCache.getAudio({ profileId, language, text }));
    },
  );
}
