import { and, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../clock';
import type { AppContext } from '../../context';
import type { QueryExecutor } from '../../db/database';
import { accounts, type Account } from '../../db/schema/accounts';
import { profiles, type Profile } from '../../db/schema/profiles';
import { linkTokens, type LinkPurpose, type LinkToken } from '../../db/schema/tokens';
import { generateToken, hashToken } from '../../secrets';

export const LINK_TYPES = {
  confirm_profile: { path: '/confirm', lifetimeMs: DAY_MS, messageKey: 'confirmation' },
  reset_password: { path: '/reset-password', lifetimeMs: HOUR_MS, messageKey: 'passwordReset' },
  delete_account: { path: '/delete-account', lifetimeMs: HOUR_MS, messageKey: 'accountDeletion' },
} as const satisfies Record<LinkPurpose, object>;

export interface Link {
  token: LinkToken;
  account: Account;
  profile: Profile | null;
}

function matchUsableTokens(now: Date): SQL | undefined {
  return and(isNull(linkTokens.usedAt), gt(linkTokens.expiresAt, now));
}

/** Expires the account's usable links: all of them, or those with `purpose` and `profileId`. */
export async function expireLinks(
  executor: QueryExecutor,
  {
    accountId,
    purpose,
    profileId,
  }: { accountId: string; purpose?: LinkPurpose; profileId?: string },
  now: Date,
): Promise<void> {
  await executor
    .update(linkTokens)
    .set({ expiresAt: now })
    .where(
      and(
        eq(linkTokens.accountId, accountId),
        purpose && eq(linkTokens.purpose, purpose),
        profileId === undefined ? undefined : eq(linkTokens.profileId, profileId),
        matchUsableTokens(now),
      ),
    );
}

/** Returns the URL of a new link, and expires the earlier links for the same target. */
export async function issueLink(
  { config, clock }: Pick<AppContext, 'config' | 'clock'>,
  executor: QueryExecutor,
  target: { purpose: LinkPurpose; accountId: string; profileId?: string },
): Promise<string> {
  const { path, lifetimeMs } = LINK_TYPES[target.purpose];
  const now = clock.getNow();
  const token = generateToken();
  await expireLinks(executor, target, now);
  await executor.insert(linkTokens).values({
    ...target,
    tokenHash: hashToken(token),
    expiresAt: addMilliseconds(now, lifetimeMs),
  });
  return `${config.PUBLIC_URL}${path}/${token}`;
}

export async function findLink(
  executor: QueryExecutor,
  purpose: LinkPurpose,
  token: string,
): Promise<Link | undefined> {
  const [link] = await executor
    .select({ token: linkTokens, account: accounts, profile: profiles })
    .from(linkTokens)
    .innerJoin(accounts, eq(accounts.id, linkTokens.accountId))
    .leftJoin(profiles, eq(profiles.id, linkTokens.profileId))
    .where(and(eq(linkTokens.tokenHash, hashToken(token)), eq(linkTokens.purpose, purpose)));
  return link;
}

/** Marks the link as used. Returns false when a concurrent request used or replaced it first. */
export async function consumeLink(
  executor: QueryExecutor,
  link: Link,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(linkTokens)
    .set({ usedAt: now })
    .where(and(eq(linkTokens.id, link.token.id), matchUsableTokens(now)));
  return rowCount === 1;
}
