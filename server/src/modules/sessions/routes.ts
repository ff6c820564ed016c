import type { App, AppContext } from '../../context';
import { getLearnerPrincipal, getPrincipal } from '../../plugins/authentication';
import { idParamsSchema, NO_CONTENT } from '../request-schemas';
import { listChildHistory, listHistory } from './history';
import {
  childHistoryQuerySchema,
  historyPageSchema,
  historyQuerySchema,
  progressSchema,
  sessionSchema,
} from './schemas';
import { endSession, getSessionView, retrySession, saveProgress } from './service';
import { createSessionListener } from './session-notifications';
import { serveSessionSocket } from './session-socket';
import { registerSolveTasks } from './solve-job';

export function registerSessionsModule(app: App, context: AppContext): void {
  registerSolveTasks(context);
  const listener = createSessionListener(context);
  app.addHook('onClose', () => listener.close());

  app.get(
    '/sessions',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'listSessions',
        querystring: historyQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) => listHistory(context.database, getLearnerPrincipal(request), request.query),
  );

  app.get(
    '/profiles/:id/sessions',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'listProfileSessions',
        params: idParamsSchema,
        querystring: childHistoryQuerySchema,
        response: { 200: historyPageSchema },
      },
    },
    (request) =>
      listChildHistory(context.database, getPrincipal(request), request.params.id, request.query),
  );

  app.get(
    '/sessions/:id',
    {
      config: { access: ['learner', 'parent'] },
      schema: {
        operationId: 'getSession',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => getSessionView(context, getPrincipal(request), request.params.id),
  );

  // The handshake is public because the first message, SocketCredentials, carries the token.
  // The server's messages are SessionEvents.
  app.get(
    '/sessions/:id/events',
    { websocket: true, config: { access: 'public' }, schema: { params: idParamsSchema } },
    (socket, request) =>
      serveSessionSocket(context, listener, socket, request.params.id.toLowerCase()),
  );

  app.post(
    '/sessions/:id/retry',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'retrySession',
        params: idParamsSchema,
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      await context.rateLimiter.consume('tutorRequest', learner.profileId);
      return retrySession(context, learner, request.params.id);
    },
  );

  app.post(
    '/sessions/:id/progress',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'saveSessionProgress',
        params: idParamsSchema,
        body: progressSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const learner = getLearnerPrincipal(request);
      await saveProgress(context, learner, request.params.id, request.body.currentStep);
      return reply.code(204).send();
    },
  );

  app.post(
    '/sessions/:id/end',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'endSession', params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await endSession(context, getLearnerPrincipal(request), request.params.id);
      return reply.code(204).send();
    },
  );
}
