import { z } from 'zod';
import type { App, AppContext } from '../context';
import { isDatabaseReachable } from '../db/database';
import { ApiError } from '../errors';

export function registerHealthRoute(app: App, { database }: AppContext): void {
  app.get(
    '/health',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: {
        operationId: 'getHealth',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      if (!(await isDatabaseReachable(database))) {
        throw new ApiError('service_unavailable', 'The database is unreachable');
      }
      return { status: 'ok' as const };
    },
  );
}
