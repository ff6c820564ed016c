import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { idParamsSchema, NO_CONTENT } from '../request-schemas';
import { closeSafetyEvent } from './safety-events';
import { closeSafetyEventSchema } from './schemas';

export function registerSafetyModule(app: App, { database }: AppContext): void {
  app.post(
    '/safety-events/:id/close',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'closeSafetyEvent',
        params: idParamsSchema,
        body: closeSafetyEventSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { profileId } = getLearnerPrincipal(request);
      await closeSafetyEvent(database, profileId, request.params.id, request.body.reason);
      return reply.code(204).send();
    },
  );
}
