import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../src/clock';
import { FOLLOW_UP_TASK_NAME } from '../../../src/modules/profiles/confirmation-service';
import { NEW_CHILD, setUpFamily } from '../../support/families';
import { getLatestLinkPath, getPageHeading, submitForm } from '../../support/links';
import { readAllTables } from '../../support/test-database';

async function addChild(setup) {
  const { sendRequest, accountToken, parentToken } = setup;
  const profile = (await sendRequest('POST', '/profiles', parentToken, NEW_CHILD)).json();
  return {
    ...setup,
    profile,
    resendMail: () => sendRequest('POST', `/profiles/${profile.id}/confirmation-mail`, parentToken),
    getStatus: async () =>
      (await sendRequest('GET', '/profiles', accountToken)).json().items[0].status,
  };
}

async function setUpPendingChild() {
  const setup = await addChild(await setUpFamily());
  return { ...setup, linkPath: getLatestLinkPath(setup) };
}

describe('confirmation mail', () => {
  it('goes to the parent and says what is collected', async () => {
    const { mailer, email } = await setUpPendingChild();
    expect(mailer.sentMails).toMatchObject([
      {
        to: email,
        subject: 'Confirm Mia’s Chalkstep profile',
        text: expect.stringContaining('We collect'),
      },
    ]);
  });

  it.each([
    ['es', 'Confirma el perfil de Mia'],
    ['zh', '确认Mia的档案'],
    ['hi', 'Mia की प्रोफ़ाइल की पुष्टि करें'],
  ])('leads to a page in the account’s language, %s', async (language, expectedHeading) => {
    const setup = await setUpFamily();
    await setup.sendRequest('PATCH', '/account', setup.parentToken, { language });
    await addChild(setup);
    expect(getPageHeading(await setup.sendRequest('GET', getLatestLinkPath(setup)))).toBe(
      expectedHeading,
    );
  });

  it('holds a token that is stored only as a hash', async () => {
    const { linkPath } = await setUpPendingChild();
    expect(JSON.stringify(await readAllTables())).not.toContain(linkPath.split('/').at(-1));
  });

  it('leaves the profile pending, with no cooldown, when SMTP refuses', async () => {
    const setup = await setUpFamily();
    setup.mailer.refusedRecipients.add(setup.email);
    expect((await addChild(setup)).profile).toMatchObject({
      status: 'pending_confirmation',
      confirmationMailStatus: 'failed',
      resendCooldownSeconds: 0,
    });
  });
});

describe('confirmation link', () => {
  it.each(['GET', 'HEAD'] as const)('changes nothing on %s', async (method) => {
    const { sendRequest, linkPath, getStatus } = await setUpPendingChild();
    expect((await sendRequest(method, linkPath)).statusCode).toBe(200);
    expect(await getStatus()).toBe('pending_confirmation');
  });

  it('activates the profile on POST', async () => {
    const { testApp, linkPath, getStatus } = await setUpPendingChild();
    expect(getPageHeading(await submitForm(testApp, linkPath))).toBe('Profile confirmed');
    expect(await getStatus()).toBe('active');
  });

  it('shows "already used" when opened again', async () => {
    const { testApp, sendRequest, linkPath } = await setUpPendingChild();
    await submitForm(testApp, linkPath);
    expect(getPageHeading(await sendRequest('GET', linkPath))).toBe('Link already used');
  });

  it('works once under concurrent submissions', async () => {
    const { testApp, linkPath } = await setUpPendingChild();
    const responses = await Promise.all([1, 2, 3].map(() => submitForm(testApp, linkPath)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 410, 410]);
  });

  it('expires after 24 hours', async () => {
    const { testApp, clock, linkPath, getStatus } = await setUpPendingChild();
    clock.advance(DAY_MS);
    expect(getPageHeading(await submitForm(testApp, linkPath))).toBe('Link expired');
    expect(await getStatus()).toBe('pending_confirmation');
  });

  it('shows "not found" for a truncated token', async () => {
    const { sendRequest, linkPath } = await setUpPendingChild();
    expect(getPageHeading(await sendRequest('GET', linkPath.slice(0, -1)))).toBe('Link not found');
  });
});

describe('resending', () => {
  it('is refused during the 60 s cooldown', async () => {
    const { clock, resendMail } = await setUpPendingChild();
    clock.advance(45_000);
    expect((await resendMail()).json()).toMatchObject({
      code: 'resend_cooldown',
      retryAfterSeconds: 15,
    });
  });

  it('replaces the older link', async () => {
    const { testApp, clock, resendMail, linkPath } = await setUpPendingChild();
    clock.advance(MINUTE_MS);
    await resendMail();
    expect(getPageHeading(await submitForm(testApp, linkPath))).toBe('Link expired');
    expect(getPageHeading(await submitForm(testApp, getLatestLinkPath(testApp)))).toBe(
      'Profile confirmed',
    );
  });

  it('sends one mail for concurrent requests', async () => {
    const { clock, resendMail, mailer } = await setUpPendingChild();
    clock.advance(MINUTE_MS);
    await Promise.all([resendMail(), resendMail(), resendMail()]);
    expect(mailer.sentMails).toHaveLength(2);
  });

  it('reports mail_failed when SMTP refuses', async () => {
    const { clock, resendMail, mailer, email } = await setUpPendingChild();
    clock.advance(MINUTE_MS);
    mailer.refusedRecipients.add(email);
    expect((await resendMail()).json().code).toBe('mail_failed');
  });

  it('is refused for an active profile', async () => {
    const { testApp, linkPath, resendMail } = await setUpPendingChild();
    await submitForm(testApp, linkPath);
    expect((await resendMail()).json().code).toBe('profile_already_active');
  });
});

describe('consent follow-up', () => {
  it('is scheduled for a day after the confirmation', async () => {
    const { testApp, database, clock, linkPath } = await setUpPendingChild();
    await submitForm(testApp, linkPath);
    const { rows } = await database.$client.query(
      'select run_at from graphile_worker.jobs where task_identifier = $1',
      [FOLLOW_UP_TASK_NAME],
    );
    expect(rows).toEqual([{ run_at: new Date(clock.getNow().getTime() + DAY_MS) }]);
  });

  it('says how to withdraw consent', async () => {
    const { runTask, profile, mailer } = await setUpPendingChild();
    await runTask(FOLLOW_UP_TASK_NAME, { profileId: profile.id });
    expect(mailer.sentMails.at(-1)?.text).toContain('withdraw your consent');
  });
});
