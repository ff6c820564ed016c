import { screen } from '@testing-library/react-native';

import { SESSION_LISTS_QUERY_KEY } from '@/hooks/use-sessions';
import { pressButton } from '@/test/interactions';
import { createSession, createSessionEvents } from '@/test/lesson-fixtures';
import { stubApi } from '@/test/stub-api';
import { renderWhiteboard, SESSION_ROUTE, SOLVING_SESSION } from '@/test/whiteboard';

it('shows the steps that arrive on the socket', async () => {
  const { sockets } = await renderWhiteboard(SOLVING_SESSION);
  sockets[0]?.emitEvents(...createSessionEvents(createSession()));

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

it('catches up over REST when the socket drops', async () => {
  const { sockets } = await renderWhiteboard(SOLVING_SESSION);
  stubApi({
    [SESSION_ROUTE]: { body: createSession() },
    'POST /sessions/session-1/end': { status: 204 },
  });
  sockets[0]?.emitClose();

  expect(await screen.findByText('Step 1 of 3', {}, { timeout: 3000 })).toBeOnTheScreen();
});

it('retries after a timeout', async () => {
  let session = createSession({
    status: 'failed',
    failureCode: 'timeout',
    canRetry: true,
    steps: [],
  });
  await renderWhiteboard(session, {
    [SESSION_ROUTE]: () => ({ body: session }),
    'POST /sessions/session-1/retry': () => {
      session = createSession();
      return { body: SOLVING_SESSION };
    },
  });
  await pressButton('Retry');

  expect(await screen.findByText('Step 1 of 3')).toBeOnTheScreen();
});

it('names the cause of an invalid problem', async () => {
  await renderWhiteboard(
    createSession({ status: 'failed', failureCode: 'division_by_zero', steps: [] }),
  );

  expect(screen.getByText(/divides by zero/)).toBeOnTheScreen();
});

it('offers examples for an unsupported problem', async () => {
  const { getCurrentRoute } = await renderWhiteboard(
    createSession({ status: 'failed', failureCode: 'unsupported', steps: [] }),
  );
  await pressButton('¾ + ⅙');

  expect(getCurrentRoute()).toMatchObject({ name: 'EditProblem', params: { text: '¾ + ⅙' } });
});

it('invalidates History when a retry goes from failed straight to done', async () => {
  const { queryClient, sockets } = await renderWhiteboard(
    createSession({ status: 'failed', failureCode: 'timeout', canRetry: true, steps: [] }),
  );
  queryClient.setQueryData(SESSION_LISTS_QUERY_KEY, []);

  sockets[0]?.emitEvents(...createSessionEvents(createSession()));

  await screen.findByText('Step 1 of 3');
  expect(queryClient.getQueryState(SESSION_LISTS_QUERY_KEY)?.isInvalidated).toBe(true);
});
