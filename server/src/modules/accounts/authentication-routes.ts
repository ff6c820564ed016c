import type { App, AppContext } from '../../context';
import { SCOPES } from '../../db/schema/tokens';
import { getPrincipal } from '../../plugins/authentication';
import { getClientAddress } from '../../plugins/client-address';
import { NO_CONTENT } from '../request-schemas';
import { requestAccountLink } from '../links/account-link-mail';
import { revokeAccessToken } from './access-tokens';
import { issueParentToken, signIn, signUp } from './authentication-service';
import {
  accessTokenSchema,
  credentialsSchema,
  emailBodySchema,
  parentPasswordSchema,
  signUpSchema,
} from './schemas';

export function registerAuthenticationRoutes(app: App, context: AppContext): void {
  app.post(
    '/auth/sign-up',
    {
      config: { access: 'public' },
      schema: { operationId: 'signUp', body: signUpSchema, response: { 200: accessTokenSchema } },
    },
    async (request) => ({
      accessToken: await signUp(context, request.body, getClientAddress(request)),
    }),
  );

  app.post(
    '/auth/sign-in',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'signIn',
        body: credentialsSchema,
        response: { 200: accessTokenSchema },
      },
    },
    async (request) => ({
      accessToken: await signIn(context, request.body, getClientAddress(request)),
    }),
  );

  app.post(
    '/auth/parent-token',
    {
      config: { access: ['account'] },
      schema: {
        operationId: 'createParentToken',
        body: parentPasswordSchema,
        response: { 200: accessTokenSchema },
      },
    },
    async (request) => ({
      accessToken: await issueParentToken(context, getPrincipal(request), request.body.password),
    }),
  );

  app.post(
    '/auth/sign-out',
    {
      config: { access: SCOPES },
      schema: {
        operationId: 'signOut',
        description: 'Revokes the bearer token and every token that was obtained with it.',
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await revokeAccessToken(context.database, getPrincipal(request).tokenId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/password-reset',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'requestPasswordReset',
        description: 'Mails a reset link. The reply is the same when the email has no account.',
        body: emailBodySchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await requestAccountLink(context, {
        purpose: 'reset_password',
        email: request.body.email,
        clientAddress: getClientAddress(request),
      });
      return reply.code(204).send();
    },
  );
}
