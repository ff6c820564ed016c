import type { App, AppContext } from '../../context';
import {
  legalDocumentSchema,
  legalParamsSchema,
  legalQuerySchema,
  supportContactSchema,
} from './schemas';
import { getLegalDocument } from './service';

export function registerLegalRoutes(app: App, { config }: AppContext): void {
  app.get(
    '/legal/:document',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getLegalDocument',
        params: legalParamsSchema,
        querystring: legalQuerySchema,
        response: { 200: legalDocumentSchema },
      },
    },
    ({ params, query }) => getLegalDocument(config, params.document, query.language),
  );

  app.get(
    '/support',
    {
      config: { access: 'public' },
      schema: { operationId: 'getSupportContact', response: { 200: supportContactSchema } },
    },
    () => ({ email: config.SUPPORT_EMAIL, operatorName: config.OPERATOR_NAME }),
  );
}
