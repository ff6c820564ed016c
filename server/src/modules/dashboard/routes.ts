import type { App, AppContext } from '../../context';
import { getPrincipal } from '../../plugins/authentication';
import { idParamsSchema } from '../request-schemas';
import { dashboardQuerySchema, dashboardSchema } from './schemas';
import { getDashboard } from './service';

export function registerDashboardRoutes(app: App, context: AppContext): void {
  app.get(
    '/profiles/:id/dashboard',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'getDashboard',
        params: idParamsSchema,
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    (request) => {
      const key = { accountId: getPrincipal(request).accountId, profileId: request.params.id };
      return getDashboard(context, key, request.query);
    },
  );
}
