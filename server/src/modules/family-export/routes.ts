import type { App, AppContext } from '../../context';
import { getPrincipal } from '../../plugins/authentication';
import { familyExportSchema } from './schemas';
import { exportFamily } from './service';

export function registerFamilyExportRoutes(app: App, context: AppContext): void {
  app.get(
    '/account/export',
    {
      config: { access: ['parent'] },
      schema: { operationId: 'exportFamily', response: { 200: familyExportSchema } },
    },
    (request) => exportFamily(context, getPrincipal(request).accountId),
  );
}
