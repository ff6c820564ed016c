import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { App, AppContext } from '../src/context';
import { profiles } from '../src/db/schema/profiles';
import { accessTokens, linkTokens } from '../src/db/schema/tokens';
import { ApiError } from '../src/errors';
import { findAccountByEmail } from '../src/modules/accounts/account-store';
import { emailBodySchema } from '../src/modules/accounts/schemas';
import type { FakeMailer } from './fake-mailer';

const config = { access: 'public' } as const;

function subtractSeconds(column: AnyPgColumn, seconds: number): SQL {
  return sql`${column} - make_interval(secs => ${seconds})`;
}

/** Routes for end-to-end tests. Each affects one account, so that tests can run in parallel. */
export function registerTestControlRoutes(
  app: App,
  { database, clock }: AppContext,
  mailer: FakeMailer,
): void {
  async function getAccountId(email: string): Promise<string> {
    const account = await findAccountByEmail(database, email);
    if (!account) throw new ApiError('not_found', 'No account has this email');
    return account.id;
  }

  app.post(
    '/dev/age-confirmations',
    { config, schema: { body: emailBodySchema.extend({ seconds: z.int().positive() }) } },
    async ({ body: { email, seconds } }, reply) => {
      const accountId = await getAccountId(email);
      await database
        .update(linkTokens)
        .set({ expiresAt: subtractSeconds(linkTokens.expiresAt, seconds) })
        .where(eq(linkTokens.accountId, accountId));
      await database
        .update(profiles)
        .set({ confirmationSentAt: subtractSeconds(profiles.confirmationSentAt, seconds) })
        .where(eq(profiles.accountId, accountId));
      return reply.code(204).send();
    },
  );

  app.post(
    '/dev/expire-tokens',
    { config, schema: { body: emailBodySchema } },
    async ({ body: { email } }, reply) => {
      const accountId = await getAccountId(email);
      await database
        .update(accessTokens)
        .set({ expiresAt: clock.getNow() })
        .where(and(eq(accessTokens.accountId, accountId), isNotNull(accessTokens.expiresAt)));
      return reply.code(204).send();
    },
  );

  app.post(
    '/dev/refuse-mail',
    { config, schema: { body: emailBodySchema.extend({ isRefusing: z.boolean() }) } },
    ({ body: { email, isRefusing } }, reply) => {
      if (isRefusing) mailer.refusedRecipients.add(email);
      else mailer.refusedRecipients.delete(email);
      return reply.code(204).send();
    },
  );
}
