import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { idParamsSchema } from '../request-schemas';
import { submitAnswer } from './grading';
import {
  answerResultSchema,
  answerSchema,
  createPracticeSchema,
  openedStepsSchema,
  practiceProblemSchema,
} from './schemas';
import {
  createPractice,
  createPracticeView,
  getOwnedPractice,
  openPracticeSteps,
  revealHint,
} from './service';

export function registerPracticeModule(app: App, context: AppContext): void {
  app.post(
    '/practice-problems',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'createPracticeProblem',
        body: createPracticeSchema,
        response: { 200: practiceProblemSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      const practice = await createPractice(context, learner, request.body.topicId);
      return createPracticeView(context, practice);
    },
  );

  app.get(
    '/practice-problems/:id',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'getPracticeProblem',
        params: idParamsSchema,
        response: { 200: practiceProblemSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      const practice = await getOwnedPractice(context.database, learner, request.params.id);
      return createPracticeView(context, practice);
    },
  );

  app.post(
    '/practice-problems/:id/hints',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'revealHint',
        params: idParamsSchema,
        response: { 200: practiceProblemSchema },
      },
    },
    async (request) => {
      const learner = getLearnerPrincipal(request);
      const practice = await revealHint(context.database, learner, request.params.id);
      return createPracticeView(context, practice);
    },
  );

  app.post(
    '/practice-problems/:id/answers',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'submitAnswer',
        params: idParamsSchema,
        body: answerSchema,
        response: { 200: answerResultSchema },
      },
    },
    (request) =>
      submitAnswer(context, getLearnerPrincipal(request), request.params.id, request.body.text),
  );

  app.post(
    '/practice-problems/:id/steps',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'openPracticeSteps',
        params: idParamsSchema,
        response: { 200: openedStepsSchema },
      },
    },
    async (request) => ({
      sessionId: await openPracticeSteps(context, getLearnerPrincipal(request), request.params.id),
    }),
  );
}
