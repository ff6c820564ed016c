import type { App, AppContext } from '../../context';
import { getLearnerPrincipal } from '../../plugins/authentication';
import { submissionResultSchema, submitProblemSchema } from './schemas';
import { submitProblem } from './service';

export function registerProblemsModule(app: App, context: AppContext): void {
  app.post(
    '/problems',
    {
      config: { access: ['learner'] },
      schema: {
        operationId: 'submitProblem',
        body: submitProblemSchema,
        response: { 200: submissionResultSchema },
      },
    },
    (request) => submitProblem(context, getLearnerPrincipal(request), request.body),
  );
}
