import type { App, AppContext } from '../../context';
import { SCOPES } from '../../db/schema/tokens';
import { getPrincipal } from '../../plugins/authentication';
import { NO_CONTENT } from '../request-schemas';
import { purchaseSchema, solveQuotaSchema, storeParamsSchema, subscriptionSchema } from './schemas';
import { getSolveQuota } from './solve-quota';
import {
  getSubscriptionSummary,
  handleStoreNotification,
  verifyPurchase,
} from './subscription-service';

export function registerSubscriptionRoutes(app: App, context: AppContext): void {
  app.get(
    '/quota',
    {
      config: { access: SCOPES },
      schema: { operationId: 'getSolveQuota', response: { 200: solveQuotaSchema } },
    },
    (request) =>
      getSolveQuota(context.database, getPrincipal(request).accountId, context.clock.getNow()),
  );

  app.get(
    '/subscription',
    {
      config: { access: ['parent'] },
      schema: { operationId: 'getSubscription', response: { 200: subscriptionSchema } },
    },
    (request) => getSubscriptionSummary(context, getPrincipal(request).accountId),
  );

  app.post(
    '/subscription/purchases',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'verifyPurchase',
        description: 'Asks the store about a new or restored purchase. Idempotent.',
        body: purchaseSchema,
        response: { 200: subscriptionSchema },
      },
    },
    async (request) => {
      const { accountId } = getPrincipal(request);
      await verifyPurchase(context, accountId, request.body);
      return getSubscriptionSummary(context, accountId);
    },
  );

  app.post(
    '/store-notifications/:store',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'receiveStoreNotification',
        description: 'Called by the stores, and authenticated by their signatures.',
        params: storeParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params, body, headers }, reply) => {
      const notification = { body, authorizationHeader: headers.authorization };
      await handleStoreNotification(context, params.store, notification);
      return reply.code(204).send();
    },
  );
}
