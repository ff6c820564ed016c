import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { accounts } from '../../db/schema/accounts';
import { enqueueJob } from '../../jobs/enqueue-job';
import { MESSAGES } from '../../locales';
import { renderMail } from '../../web/render-mail';
import { findAccountByEmail } from '../accounts/account-store';
import { issueLink, LINK_TYPES } from './link-tokens';

const TASK_NAME = 'send_account_link';

const payloadSchema = z.object({
  accountId: z.uuid(),
  purpose: z.enum(['reset_password', 'delete_account']),
});

interface LinkRequest {
  purpose: z.infer<typeof payloadSchema>['purpose'];
  email: string;
  clientAddress: string;
}

/** Queues a link mail if `email` has an account. The caller's reply is the same either way. */
export async function requestAccountLink(
  { database, rateLimiter }: Pick<AppContext, 'database' | 'rateLimiter'>,
  { purpose, email, clientAddress }: LinkRequest,
): Promise<void> {
  await rateLimiter.consume('mailByAddress', clientAddress);
  await rateLimiter.consume('mailByRecipient', email);
  const account = await findAccountByEmail(database, email);
  if (account) {
    await enqueueJob(database, TASK_NAME, { accountId: account.id, purpose }, { maxAttempts: 8 });
  }
}

export function registerAccountLinkTask(context: AppContext): void {
  const { config, database, mailer, jobRunner } = context;
  jobRunner.addTask(TASK_NAME, payloadSchema, async ({ accountId, purpose }) => {
    const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
    if (!account) return;
    const url = await issueLink(context, database, { purpose, accountId });
    const text = MESSAGES[account.language][LINK_TYPES[purpose].messageKey].mail;
    await mailer.sendMail(renderMail(config, account, text, url));
  });
}
