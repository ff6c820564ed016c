import type { App, AppContext } from '../../context';
import { getLearnerPrincipal, getPrincipal } from '../../plugins/authentication';
import { idParamsSchema, indexParamsSchema, NO_CONTENT } from '../request-schemas';
import { spokenTextSchema } from '../speech/schemas';
import {
  lineCheckResultSchema,
  lineCheckSchema,
  questionResultSchema,
  questionSchema,
  reportSchema,
} from './schemas';
import { answerQuestion, checkLine, explainStep } from './service';
import { reportStep } from './step-reports';

export function registerTutoringModule(app: App, context: AppContext): void {
  app.post(
    '/sessions/:id/steps/:index/explanation',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'explainStep',
        params: indexParamsSchema,
        response: { 200: spokenTextSchema },
      },
    },
    (request) => explainStep(context, getLearnerPrincipal(request), request.params),
  );

  app.post(
    '/sessions/:id/steps/:index/questions',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'askQuestion',
        params: indexParamsSchema,
        body: questionSchema,
        response: { 200: questionResultSchema },
      },
    },
    (request) =>
      answerQuestion(context, getLearnerPrincipal(request), request.params, request.body.text),
  );

  app.post(
    '/sessions/:id/steps/:index/report',
    {
      config: { access: ['learner', 'parent'] },
      schema: {
        operationId: 'reportStep',
        params: indexParamsSchema,
        body: reportSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await reportStep(context, getPrincipal(request), request.params, request.body.reason);
      return reply.code(204).send();
    },
  );

  app.post(
    '/sessions/:id/line-checks',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'checkLine',
        params: idParamsSchema,
        body: lineCheckSchema,
        response: { 200: lineCheckResultSchema },
      },
    },
    (request) => checkLine(context, getLearnerPrincipal(request), request.params.id, request.body),
  );
}
