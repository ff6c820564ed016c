/** Importing this module gives the file a private PostgreSQL cluster. */
import { afterAll, onTestFinished } from 'vitest';
import { createApiClient, readSessionEvents, type ApiClient } from '../../dev/api-client';
import { addLearner, createFamily } from '../../dev/insert-family';
import { BASE_PORT, createServerStorage, startServerProcess } from '../../dev/server-process';
import type { Environment } from '../../src/config';
import { startRecordingServer } from '../support/recording-server';
import { createCompletion, createSolutionReply } from '../tutor/model/model-server';
import { startPrivatePostgresql } from './private-postgresql';

export const SOLVER_TEXT = '2(x + 3) = 14';
export const MODEL_TEXT = 'Two equal bags hold 8 apples between them. How many are in each bag?';

export const postgresql = await startPrivatePostgresql(BASE_PORT + 9);
afterAll(() => postgresql.remove());

/** Creates a database with one free family, on which the test starts production servers. */
export async function createDeployment(environment: Environment = {}) {
  const storage = await createServerStorage(postgresql.databaseUrl);
  onTestFinished(() => storage.remove());
  const family = await createFamily(storage);
  const { profileId, learnerToken } = await addLearner(storage, family);

  async function startDeployedServer(portOffset = 0) {
    const server = await startServerProcess(storage, { port: BASE_PORT + portOffset, environment });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return {
      ...server,
      account: createApiClient(server.url, family.accountToken),
      parent: createApiClient(server.url, family.parentToken),
      learner: createApiClient(server.url, learnerToken),
    };
  }

  const startServerPair = () => Promise.all([startDeployedServer(0), startDeployedServer(1)]);
  return { ...storage, ...family, profileId, startDeployedServer, startServerPair };
}

/** Starts a model endpoint that answers no request until `resume` is called. */
export async function startStalledModel() {
  let resume: () => void;
  const resumption = new Promise<void>((resolve) => (resume = resolve));
  const { url, requests } = await startRecordingServer(async () => {
    await resumption;
    return createCompletion(createSolutionReply());
  });
  return {
    environment: { MODEL_BASE_URL: `${url}/v1`, MODEL_NAME: 'stalled-model' },
    resume: () => resume(),
    /** Safety checks also reach the model, but only a solve's schema has `answerValues`. */
    countSolveRequests: () => requests.filter(({ body }) => body.includes('answerValues')).length,
  };
}

/** Opens a socket, and resolves to the session and the step indexes that it receives. */
export async function readLesson(learner: ApiClient, sessionId: string) {
  const socket = await learner.openSocket(sessionId);
  onTestFinished(() => socket.terminate());
  const stepIndexes = [];
  for await (const event of readSessionEvents(socket)) {
    if (event.type === 'step') stepIndexes.push(event.step.index);
    if (event.type === 'done') return { ...event.session, stepIndexes };
  }
}

export async function getRemainingSolveCount(learner: ApiClient) {
  return (await learner.requestJson('GET', '/quota')).remainingCount;
}
