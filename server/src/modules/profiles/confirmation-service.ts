import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds, DAY_MS, getSecondsUntil, MINUTE_MS } from '../../clock';
import type { AppContext } from '../../context';
import type { Transaction } from '../../db/database';
import { accounts } from '../../db/schema/accounts';
import { profiles, type Profile } from '../../db/schema/profiles';
import { ApiError } from '../../errors';
import { enqueueJob } from '../../jobs/enqueue-job';
import { MESSAGES } from '../../locales';
import { getPageUrl } from '../../web/page-url';
import { renderMail } from '../../web/render-mail';
import { getAccount } from '../accounts/account-store';
import { issueLink, LINK_TYPES } from '../links/link-tokens';
import { getProfile, lockProfile, setProfileFields, type ProfileKey } from './profile-store';

const MAIL_COOLDOWN_MS = MINUTE_MS;
const FOLLOW_UP_DELAY_MS = DAY_MS;
export const FOLLOW_UP_TASK_NAME = 'send_consent_follow_up';

export function getResendCooldownSeconds({ confirmationSentAt }: Profile, now: Date): number {
  return getSecondsUntil(
    confirmationSentAt && addMilliseconds(confirmationSentAt, MAIL_COOLDOWN_MS),
    now,
  );
}

function assertMailAllowed(profile: Profile, now: Date): void {
  if (profile.status === 'active') {
    throw new ApiError('profile_already_active', 'The profile needs no confirmation');
  }
  const retryAfterSeconds = getResendCooldownSeconds(profile, now);
  if (retryAfterSeconds > 0) {
    throw new ApiError('resend_cooldown', `The cooldown is ${MAIL_COOLDOWN_MS} ms`, {
      retryAfterSeconds,
    });
  }
}

/** Mails a new link and invalidates older ones. A refused mail starts no cooldown. */
export async function sendConfirmation(context: AppContext, key: ProfileKey): Promise<Profile> {
  const { config, database, clock, mailer, rateLimiter, logger } = context;
  const now = clock.getNow();
  assertMailAllowed(await getProfile(database, key), now);
  await rateLimiter.consume('mailByAccount', key.accountId);

  const { profile, account, url } = await database.transaction(async (transaction) => {
    // Checked again under the row lock, so that concurrent requests send one mail.
    assertMailAllowed(await lockProfile(transaction, key), now);
    return {
      profile: await setProfileFields(transaction, key, { confirmationSentAt: now }),
      account: await getAccount(transaction, key.accountId),
      url: await issueLink(context, transaction, { ...key, purpose: 'confirm_profile' }),
    };
  });

  const text = MESSAGES[account.language].confirmation.mail(profile.firstName);
  try {
    await mailer.sendMail(renderMail(config, account, text, url));
  } catch (error) {
    logger.warn({ err: error }, 'Confirmation mail failed');
    await setProfileFields(database, key, { confirmationSentAt: null });
    throw new ApiError('mail_failed', 'The mail server did not accept the confirmation mail');
  }
  return profile;
}

/** For callers whose own change is already saved. The profile reports an unsent mail. */
export async function sendConfirmationIfPossible(
  context: AppContext,
  key: ProfileKey,
): Promise<void> {
  await sendConfirmation(context, key).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
}

/** Activates the profile and schedules the mail that says how to withdraw consent. */
export async function confirmProfile(
  transaction: Transaction,
  key: ProfileKey,
  now: Date,
): Promise<void> {
  await setProfileFields(transaction, key, { status: 'active', confirmedAt: now });
  await enqueueJob(
    transaction,
    FOLLOW_UP_TASK_NAME,
    { profileId: key.profileId },
    { runAt: addMilliseconds(now, FOLLOW_UP_DELAY_MS), jobKey: getFollowUpJobKey(key.profileId) },
  );
}

export function getFollowUpJobKey(profileId: string): string {
  return `${FOLLOW_UP_TASK_NAME}:${profileId}`;
}

export function registerFollowUpTask({ config, database, mailer, jobRunner }: AppContext): void {
  jobRunner.addTask(
    FOLLOW_UP_TASK_NAME,
    z.object({ profileId: z.uuid() }),
    async ({ profileId }) => {
      const [row] = await database
        .select({ firstName: profiles.firstName, account: accounts })
        .from(profiles)
        .innerJoin(accounts, eq(accounts.id, profiles.accountId))
        .where(eq(profiles.id, profileId));
      if (!row) return;
      const { language } = row.account;
      const text = MESSAGES[language].confirmation.followUpMail(row.firstName);
      const deletionUrl = getPageUrl(config, LINK_TYPES.delete_account.path, language);
      await mailer.sendMail(renderMail(config, row.account, text, deletionUrl));
    },
  );
}
