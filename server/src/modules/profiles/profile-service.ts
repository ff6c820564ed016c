import type { z } from 'zod';
import { getSecondsUntil } from '../../clock';
import type { AppContext } from '../../context';
import { getOnlyRow } from '../../db/database';
import { profiles, type Profile } from '../../db/schema/profiles';
import { ApiError } from '../../errors';
import { hashSecret } from '../../secrets';
import type { Principal } from '../accounts/access-tokens';
import { lockAccount } from '../accounts/account-store';
import { getResendCooldownSeconds, sendConfirmationIfPossible } from './confirmation-service';
import { getProfile, listProfiles, setProfileFields } from './profile-store';
import {
  MAX_PROFILE_COUNT,
  type newProfileSchema,
  type profileSchema,
  type profileUpdateSchema,
} from './schemas';

export function describeProfile(profile: Profile, now: Date): z.infer<typeof profileSchema> {
  const { id, firstName, grade, language, kind, status, createdAt } = profile;
  const mailStatus = profile.confirmationSentAt ? 'sent' : 'failed';
  return {
    id,
    firstName,
    grade,
    language,
    kind,
    status,
    createdAt,
    lockedForSeconds: getSecondsUntil(profile.lockedUntil, now),
    confirmationMailStatus: status === 'active' ? null : mailStatus,
    resendCooldownSeconds: status === 'active' ? 0 : getResendCooldownSeconds(profile, now),
  };
}

/** A self profile skips parental confirmation, so it must not have a school grade. */
function assertGradeAllowed({ kind, grade }: Pick<Profile, 'kind' | 'grade'>): void {
  if (kind === 'self' && grade !== 'college' && grade !== 'adult') {
    throw new ApiError('invalid_self_grade', 'A self profile needs grade college or adult');
  }
}

export async function createProfile(
  context: AppContext,
  accountId: string,
  { pin, ...fields }: z.infer<typeof newProfileSchema>,
): Promise<Profile> {
  const { database, clock } = context;
  assertGradeAllowed(fields);
  const isSelf = fields.kind === 'self';
  const pinHash = await hashSecret(pin);

  const profile = await database.transaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const existingProfiles = await listProfiles(transaction, accountId);
    if (existingProfiles.length >= MAX_PROFILE_COUNT) {
      throw new ApiError('profile_limit_reached', `The limit is ${MAX_PROFILE_COUNT} profiles`);
    }
    if (isSelf && existingProfiles.some(({ kind }) => kind === 'self')) {
      throw new ApiError('self_profile_exists', 'The account already has a self profile');
    }
    const status = isSelf ? 'active' : 'pending_confirmation';
    return transaction
      .insert(profiles)
      .values({ ...fields, accountId, pinHash, status, createdAt: clock.getNow() })
      .returning()
      .then(getOnlyRow);
  });
  if (isSelf) return profile;

  const key = { accountId, profileId: profile.id };
  await sendConfirmationIfPossible(context, key);
  return getProfile(database, key);
}

/** A parent may edit any of the account's profiles; a learner only its own language. */
export async function updateProfile(
  { database }: Pick<AppContext, 'database'>,
  principal: Principal,
  profileId: string,
  changes: z.infer<typeof profileUpdateSchema>,
): Promise<Profile> {
  const changedFields = Object.keys(changes);
  if (principal.scope === 'learner') {
    if (principal.profileId !== profileId) {
      throw new ApiError('not_found', 'The learner token belongs to another profile');
    }
    if (changedFields.some((field) => field !== 'language')) {
      throw new ApiError('wrong_scope', 'A learner token can change only language');
    }
  }
  const key = { accountId: principal.accountId, profileId };
  const profile = await getProfile(database, key);
  assertGradeAllowed({ ...profile, ...changes });
  return changedFields.length === 0 ? profile : setProfileFields(database, key, changes);
}
