import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { addTopicsSchema, pathSchema, topicListSchema } from './schemas';
import { getPath, listCatalog, prioritizeTopics } from './service';

export function registerLearningPathModule(app: App, context: AppContext): void {
  app.get(
    '/topics',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'listTopics', response: { 200: topicListSchema } },
    },
    (request) => ({ items: listCatalog(context, getLearnerPrincipal(request)) }),
  );

  app.get(
    '/path',
    {
      config: { access: ['learner'] },
      schema: { operationId: 'getPath', response: { 200: pathSchema } },
    },
    (request) => getPath(context, getLearnerPrincipal(request)),
  );

  app.post(
    '/path/topics',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'addPathTopics',
        body: addTopicsSchema,
        response: { 200: pathSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      await prioritizeTopics(context.database, learner.profileId, request.body.topicIds);
      return getPath(context, learner);
    },
  );
}
