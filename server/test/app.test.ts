import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { buildApp } from '../src/app';
import { enqueueJob } from '../src/jobs/enqueue-job';
import { NEW_CHILD, PASSWORD, setUpFamily } from './support/families';
import { getLatestLinkPath, submitForm } from './support/links';
import { buildTestApp } from './support/test-app';

describe('app', () => {
  it('reports health while the database is reachable', async () => {
    const { sendRequest } = await buildTestApp();
    expect((await sendRequest('GET', '/health')).json()).toEqual({ status: 'ok' });
  });

  it.each(['/profiles', '/account/export', '/privacy'])('forbids caching %s', async (path) => {
    const { sendRequest, parentToken } = await setUpFamily();
    expect((await sendRequest('GET', path, parentToken)).headers['cache-control']).toBe('no-store');
  });

  it('refuses a route that does not declare its access', async () => {
    const { context } = await buildTestApp();
    const { app } = await buildApp(context);
    expect(() => app.get('/forgotten', () => 'private')).toThrow('does not declare config.access');
  });
});

describe('error responses', () => {
  const json = { 'content-type': 'application/json' };

  it.each([
    ['an unknown path', { url: '/missing' }, 'not_found'],
    ['a malformed URL', { url: '/legal/%zz' }, 'invalid_request'],
    [
      'malformed JSON',
      { method: 'POST', url: '/auth/sign-in', headers: json, payload: '{' },
      'invalid_request',
    ],
    ['a missing body', { method: 'POST', url: '/auth/sign-in' }, 'invalid_request'],
    [
      'an oversized body',
      { method: 'POST', url: '/auth/sign-in', headers: json, payload: ' '.repeat(2 ** 21) },
      'payload_too_large',
    ],
    [
      'an unknown media type',
      {
        method: 'POST',
        url: '/auth/sign-in',
        headers: { 'content-type': 'text/xml' },
        payload: '<a/>',
      },
      'unsupported_media_type',
    ],
  ] as const)('have a code for %s', async (_name, request, expectedCode) => {
    const { app } = await buildTestApp({ runsJobs: false });
    expect((await app.inject(request)).json().code).toBe(expectedCode);
  });
});

describe('logs', () => {
  it('hold no token, password, PIN, name or email', async () => {
    const { testApp, sendRequest, logLines, email, accountToken, parentToken } =
      await setUpFamily();
    await sendRequest('POST', '/auth/parent-token', accountToken, { password: PASSWORD });
    await sendRequest('POST', '/profiles', parentToken, { ...NEW_CHILD, firstName: 'Wilhelmina' });
    const linkPath = getLatestLinkPath(testApp);
    await submitForm(testApp, linkPath);
    await sendRequest('GET', `${linkPath}/unknown-route`);

    const log = logLines.join('');
    expect(log).toContain('/confirm/:token');
    for (const secret of [
      accountToken,
      parentToken,
      PASSWORD,
      'pin',
      'Wilhelmina',
      email,
      linkPath,
    ]) {
      expect(log).not.toContain(secret);
    }
  });

  it('name a failed query’s SQLSTATE but not its parameters', async () => {
    const { context, database, logLines, waitForJobs } = await buildTestApp({ runsJobs: false });
    context.jobRunner.addTask('fail', z.unknown(), async () => {
      await database.execute(sql`select ${'learner text\n    at home'}::integer`);
    });
    await context.jobRunner.start();
    await enqueueJob(database, 'fail', {}, { maxAttempts: 1 });
    await waitForJobs();
    expect(logLines.join('')).toContain('22P02');
    expect(logLines.join('')).not.toMatch(/learner text|at home/);
  });
});
