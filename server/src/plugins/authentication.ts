import type { FastifyRequest } from 'fastify';
import type { App, AppContext } from '../context';
import type { Scope } from '../db/schema/tokens';
import { ApiError } from '../errors';
import {
  authenticateToken,
  type LearnerPrincipal,
  type Principal,
} from '../modules/accounts/access-tokens';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. The server does not start while a route lacks it. */
    access?: 'public' | readonly Scope[];
  }
  interface FastifyRequest {
    principal: Principal | null;
  }
}

export function registerAuthentication(app: App, context: AppContext): void {
  app.decorateRequest('principal', null);

  app.addHook('onRoute', (route) => {
    if (!route.config?.access) {
      throw new Error(`Route ${route.method} ${route.url} does not declare config.access`);
    }
  });

  app.addHook('onRequest', async (request) => {
    const { access = [] } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (!accessToken) throw new ApiError('invalid_token', 'The bearer token is missing');
    request.principal = await authenticateToken(context, accessToken, access);
  });
}

export function getPrincipal(request: Pick<FastifyRequest, 'principal'>): Principal {
  if (!request.principal) throw new Error('A public route has no principal');
  return request.principal;
}

export function getLearnerPrincipal(request: Pick<FastifyRequest, 'principal'>): LearnerPrincipal {
  const principal = getPrincipal(request);
  if (principal.scope !== 'learner') {
    throw new Error(`Expected a learner principal, received scope ${principal.scope}`);
  }
  return principal;
}
