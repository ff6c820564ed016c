import { eq } from 'drizzle-orm';
import { addMilliseconds, getSecondsUntil, MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import type { Profile } from '../../db/schema/profiles';
import { accessTokens } from '../../db/schema/tokens';
import { ApiError } from '../../errors';
import { hashSecret, verifySecret } from '../../secrets';
import { issueAccessToken, type Principal } from '../accounts/access-tokens';
import { lockProfile, setProfileFields, type ProfileKey } from './profile-store';

const MAX_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 5 * MINUTE_MS;

type Context = Pick<AppContext, 'database' | 'clock'>;

function createLockedError(lockedUntil: Date, now: Date): ApiError {
  return new ApiError('profile_locked', `The profile locks after ${MAX_ATTEMPT_COUNT} wrong PINs`, {
    retryAfterSeconds: getSecondsUntil(lockedUntil, now),
  });
}

/** Returns the error instead of throwing it, so that the transaction commits the new count. */
async function recordWrongPin(
  transaction: Transaction,
  key: ProfileKey,
  failedPinCount: number,
  now: Date,
): Promise<ApiError> {
  if (failedPinCount < MAX_ATTEMPT_COUNT) {
    await setProfileFields(transaction, key, { failedPinCount });
    return new ApiError('wrong_pin', 'The PIN is wrong', {
      remainingAttemptCount: MAX_ATTEMPT_COUNT - failedPinCount,
    });
  }
  const lockedUntil = addMilliseconds(now, LOCK_DURATION_MS);
  await setProfileFields(transaction, key, { failedPinCount: 0, lockedUntil });
  return createLockedError(lockedUntil, now);
}

/** The row lock is held while the PIN is checked, so concurrent guesses are counted one by one. */
export async function unlockProfile(
  { database, clock }: Context,
  { accountId, accountTokenId }: Principal,
  profileId: string,
  pin: string,
): Promise<{ accessToken: string; profile: Profile }> {
  const key = { accountId, profileId };
  const result = await database.transaction(async (transaction) => {
    const profile = await lockProfile(transaction, key);
    const now = clock.getNow();
    if (profile.status !== 'active') {
      throw new ApiError('profile_pending', 'The profile awaits the parent’s confirmation');
    }
    if (profile.lockedUntil && profile.lockedUntil > now) {
      throw createLockedError(profile.lockedUntil, now);
    }
    if (!(await verifySecret(profile.pinHash, pin))) {
      return recordWrongPin(transaction, key, profile.failedPinCount + 1, now);
    }
    const grant = { ...key, accountTokenId, scope: 'learner' } as const;
    return {
      accessToken: await issueAccessToken(transaction, grant, now),
      profile: await setProfileFields(transaction, key, { failedPinCount: 0, lockedUntil: null }),
    };
  });
  if (result instanceof ApiError) throw result;
  return result;
}

/** Sets the PIN, clears the lock and expires the profile's learner tokens. */
export async function resetPin(
  { database, clock }: Context,
  key: ProfileKey,
  pin: string,
): Promise<void> {
  const pinHash = await hashSecret(pin);
  await database.transaction(async (transaction) => {
    await setProfileFields(transaction, key, { pinHash, failedPinCount: 0, lockedUntil: null });
    await transaction
      .update(accessTokens)
      .set({ expiresAt: clock.getNow() })
      .where(eq(accessTokens.profileId, key.profileId));
  });
}
