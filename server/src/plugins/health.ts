import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { App, AppContext } from '../context';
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
      await database.execute(sql`select 1`).catch(() => {
        throw new ApiError('service_unavailable', 'The database is unreachable');
      });
      return { status: 'ok' as const };
    },
  );
}
