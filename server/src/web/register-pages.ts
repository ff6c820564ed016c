import formbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import type { App, AppContext } from '../context';
import { MESSAGES } from '../locales';
import { convertToApiError } from '../plugins/error-handler';
import { createNoticePage, getRequestLanguage, sendPage } from './page';

/** Registers browser routes in a scope that reads form posts and shows errors as pages. */
export async function registerPages(
  app: App,
  context: AppContext,
  registrars: ((app: App, context: AppContext) => void)[],
): Promise<void> {
  await app.register(async (scope: App) => {
    await scope.register(formbody);
    scope.setErrorHandler<FastifyError>((error, request, reply) => {
      const { code, statusCode } = convertToApiError(error, request);
      const language = getRequestLanguage(request);
      const notice = MESSAGES[language][code === 'rate_limited' ? 'rateLimited' : 'serverError'];
      const page = createNoticePage(language, notice, { tone: 'warning' });
      return sendPage(reply.code(statusCode), context.config, page);
    });
    for (const registerRoutes of registrars) registerRoutes(scope, context);
  });
}
