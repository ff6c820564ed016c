import type { App, AppContext } from '../../context';
import { getPrincipal } from '../../plugins/authentication';
import { NO_CONTENT } from '../request-schemas';
import { deleteAccount } from '../deletion/service';
import { changeEmail, getAccountSummary, updateAccount } from './account-service';
import { changePassword } from './authentication-service';
import {
  accountSchema,
  accountUpdateSchema,
  credentialsSchema,
  passwordChangeSchema,
} from './schemas';

export function registerAccountRoutes(app: App, context: AppContext): void {
  app.get(
    '/account',
    {
      config: { access: ['account', 'parent'] },
      schema: { operationId: 'getAccount', response: { 200: accountSchema } },
    },
    (request) => getAccountSummary(context, getPrincipal(request).accountId),
  );

  app.patch(
    '/account',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'updateAccount',
        body: accountUpdateSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { accountId } = getPrincipal(request);
      await updateAccount(context, accountId, request.body);
      return getAccountSummary(context, accountId);
    },
  );

  app.put(
    '/account/email',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'changeEmail',
        description: 'Also sends each pending profile’s confirmation to the new address.',
        body: credentialsSchema,
        response: { 200: accountSchema },
      },
    },
    async (request) => {
      const { accountId } = getPrincipal(request);
      await changeEmail(context, accountId, request.body);
      return getAccountSummary(context, accountId);
    },
  );

  app.put(
    '/account/password',
    {
      config: { access: ['parent'] },
      schema: {
        operationId: 'changePassword',
        description: 'Revokes every token except this device’s account and parent tokens.',
        body: passwordChangeSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await changePassword(context, getPrincipal(request), request.body);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/account',
    {
      config: { access: ['parent'] },
      schema: { operationId: 'deleteAccount', response: NO_CONTENT },
    },
    async (request, reply) => {
      const { accountId } = getPrincipal(request);
      await context.database.transaction((transaction) => deleteAccount(transaction, accountId));
      return reply.code(204).send();
    },
  );
}
