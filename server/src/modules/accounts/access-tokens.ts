import { eq, sql } from 'drizzle-orm';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import { cachePreparedQuery, type QueryExecutor } from '../../db/database';
import { profiles } from '../../db/schema/profiles';
import { accessTokens, type Scope } from '../../db/schema/tokens';
import { ApiError } from '../../errors';
import { generateToken, hashToken } from '../../secrets';
import type { Learner } from '../../tutor/learner';

const LIFETIMES_MS = { parent: 15 * MINUTE_MS, learner: 12 * HOUR_MS };

interface TokenOwner {
  tokenId: string;
  /** The device's account token: this token, or the one that obtained it. */
  accountTokenId: string;
  accountId: string;
}

export type LearnerPrincipal = TokenOwner & Learner & { scope: 'learner'; profileId: string };
export type Principal = (TokenOwner & { scope: 'account' | 'parent' }) | LearnerPrincipal;

type TokenGrant =
  | { scope: 'account'; accountId: string }
  | { scope: 'parent'; accountId: string; accountTokenId: string }
  | { scope: 'learner'; accountId: string; accountTokenId: string; profileId: string };

export async function issueAccessToken(
  executor: QueryExecutor,
  grant: TokenGrant,
  now: Date,
): Promise<string> {
  const accessToken = generateToken();
  const expiresAt =
    grant.scope === 'account' ? null : addMilliseconds(now, LIFETIMES_MS[grant.scope]);
  await executor
    .insert(accessTokens)
    .values({ ...grant, tokenHash: hashToken(accessToken), expiresAt });
  return accessToken;
}

const getTokenQuery = cachePreparedQuery((executor) =>
  executor
    .select({
      token: accessTokens,
      learner: { profileId: profiles.id, grade: profiles.grade, language: profiles.language },
    })
    .from(accessTokens)
    .leftJoin(profiles, eq(profiles.id, accessTokens.profileId))
    .where(eq(accessTokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_access_token'),
);

/** Returns the owner of `accessToken`. Throws unless it is valid and has one of `allowedScopes`. */
export async function authenticateToken(
  { database, clock }: Pick<AppContext, 'database' | 'clock'>,
  accessToken: string,
  allowedScopes: readonly Scope[],
): Promise<Principal> {
  const [row] = await getTokenQuery(database).execute({ tokenHash: hashToken(accessToken) });
  if (!row) throw new ApiError('invalid_token', 'The access token is unknown or revoked');

  const { id, scope, accountId, accountTokenId, expiresAt } = row.token;
  if (!allowedScopes.includes(scope)) {
    throw new ApiError('wrong_scope', `Expected scope ${allowedScopes.join(' or ')}, not ${scope}`);
  }

  const owner = { tokenId: id, accountTokenId: accountTokenId ?? id, accountId };
  const isExpired = expiresAt !== null && expiresAt <= clock.getNow();
  if (scope !== 'learner') {
    if (isExpired) throw new ApiError('parent_token_expired', 'The parent token has expired');
    return { ...owner, scope };
  }
  if (isExpired || !row.learner) {
    throw new ApiError('learner_token_expired', 'The learner token has expired');
  }
  return { ...owner, ...row.learner, scope };
}

/** Revoking an account token also revokes the parent and learner tokens obtained with it. */
export async function revokeAccessToken(executor: QueryExecutor, tokenId: string): Promise<void> {
  await executor.delete(accessTokens).where(eq(accessTokens.id, tokenId));
}
