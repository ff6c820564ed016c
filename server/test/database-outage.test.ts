import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DANGER_TEXT, PROBLEM_TEXT } from './support/fake-tutor-engine';
import { setUpFamilyWithLearner } from './support/families';
import { buildTestLesson, WAIT_OPTIONS } from './support/lessons';
import { testDatabaseUrl } from './support/test-database';

/** Forwards to the test database. While interrupted it drops connections, as a restart does. */
async function startDatabaseProxy() {
  const url = new URL(testDatabaseUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const clients = new Set<Socket>();
  let isInterrupted = false;
  const server = createServer((client) => {
    if (isInterrupted) return client.destroy();
    const upstream = connect(upstreamAddress);
    clients.add(client);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
      source.pipe(destination);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    interrupt() {
      isInterrupted = true;
      for (const client of clients) client.destroy();
    },
    resume() {
      isInterrupted = false;
    },
  };
}

async function setUpOutage() {
  const proxy = await startDatabaseProxy();
  const setup = await setUpFamilyWithLearner({ environment: { DATABASE_URL: proxy.url } });
  proxy.interrupt();
  return { ...setup, proxy };
}

describe('a database outage', () => {
  it('fails the health check', async () => {
    const { sendRequest } = await setUpOutage();
    expect((await sendRequest('GET', '/health')).statusCode).toBe(503);
  });

  it('does not sign the device out', async () => {
    const { sendRequest, accountToken } = await setUpOutage();
    expect((await sendRequest('GET', '/profiles', accountToken)).json().code).toBe(
      'internal_error',
    );
  });

  it('does not lose a solve that ends during it', async () => {
    const proxy = await startDatabaseProxy();
    const lesson = await buildTestLesson({ environment: { DATABASE_URL: proxy.url } });
    const releaseSolve = lesson.holdNextSolve();
    const sessionId = await lesson.submitProblem();
    await vi.waitFor(
      () => expect(lesson.tutorEngine.solveProblem).toHaveBeenCalled(),
      WAIT_OPTIONS,
    );

    proxy.interrupt();
    releaseSolve();
    await vi.waitFor(() => expect(lesson.logLines.join('')).toContain('Job failed'), WAIT_OPTIONS);
    proxy.resume();

    await expect
      .poll(() => lesson.getSession(sessionId), WAIT_OPTIONS)
      .toMatchObject({ status: 'done' });
  });

  it('does not hide the card of a message that is being classified', async () => {
    const proxy = await startDatabaseProxy();
    const lesson = await buildTestLesson({
      environment: { DATABASE_URL: proxy.url },
      runsJobs: false,
    });
    lesson.tutorEngine.classifyMessage.mockImplementationOnce(async () => {
      proxy.interrupt();
      return 'danger';
    });

    const response = await lesson.post('/problems', { text: DANGER_TEXT });

    expect(response.json()).toMatchObject({ safetyCard: { level: 'danger' } });
  });

  it('returns the connection of a transaction that could not begin', async () => {
    const proxy = await startDatabaseProxy();
    const { database } = await setUpFamilyWithLearner({
      environment: { DATABASE_URL: proxy.url },
      runsJobs: false,
    });
    proxy.interrupt();

    await expect(database.transaction(async () => undefined)).rejects.toThrow();

    await expect.poll(() => database.$client.totalCount, WAIT_OPTIONS).toBe(0);
  });

  it('is followed by working requests and jobs', async () => {
    const { sendRequest, proxy, learnerToken, logLines } = await setUpOutage();
    await vi.waitFor(() => expect(logLines.join('')).toContain('Failed to acquire job'), {
      timeout: 20_000,
    });
    proxy.resume();
    const { sessionId } = (
      await sendRequest('POST', '/problems', learnerToken, { text: PROBLEM_TEXT })
    ).json();
    await vi.waitFor(
      async () =>
        expect(
          (await sendRequest('GET', `/sessions/${sessionId}`, learnerToken)).json().status,
        ).toBe('done'),
      { timeout: 20_000 },
    );
  });
});
