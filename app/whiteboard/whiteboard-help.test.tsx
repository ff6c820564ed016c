import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getPlayedPaths } from '@/test/fake-audio';
import { fillField, pressButton } from '@/test/interactions';
import { createSession, NO_SAFETY_CONCERN } from '@/test/lesson-fixtures';
import { deferReply, listRequestBodies } from '@/test/stub-api';
import { askQuestion, renderWhiteboard, STEP_ROUTE } from '@/test/whiteboard';

it('captions and speaks the reply to a question', async () => {
  const reply = { text: 'Because both sides stay equal.', audioPath: '/reply.wav' };
  await renderWhiteboard(createSession(), {
    [`${STEP_ROUTE}/questions`]: { body: { ...NO_SAFETY_CONCERN, reply } },
  });
  await askQuestion('Why?');

  expect(await screen.findByText(reply.text)).toBeOnTheScreen();
  await waitFor(() => expect(getPlayedPaths()).toContain('/reply.wav'));
});

it('keeps a question that could not be sent', async () => {
  await renderWhiteboard(createSession());
  await askQuestion('Why?');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask Pip about this step')).toHaveDisplayValue('Why?');
});

it('shows the stored explanation when the server is unreachable', async () => {
  await renderWhiteboard(createSession());
  await pressButton('Explain this step more');

  expect(await screen.findByText('Stored explanation 1')).toBeOnTheScreen();
});

it("says whether the learner's own line follows", async () => {
  await renderWhiteboard(createSession(), {
    'POST /sessions/session-1/line-checks': {
      body: { ...NO_SAFETY_CONCERN, verdict: 'does_not_follow' },
    },
  });
  await pressButton('Let me try');
  fireEvent.changeText(screen.getByLabelText('Your next line'), '2x = 20');
  await pressButton('Check');

  expect(await screen.findByText(/^Not quite/)).toBeOnTheScreen();
});

it('reports a step with the chosen reason', async () => {
  const { requests } = await renderWhiteboard(createSession(), {
    [`${STEP_ROUTE}/report`]: { status: 204 },
  });
  await pressButton('Report this step');
  await pressButton('It looks wrong');

  await screen.findByText(/Your report was sent/);
  expect(listRequestBodies(requests, `${STEP_ROUTE}/report`)).toEqual([{ reason: 'incorrect' }]);
});

it('keeps an unsent question on the next step', async () => {
  await renderWhiteboard(createSession());
  fillField('Ask Pip about this step', 'Why?');

  await pressButton('Next step');

  expect(screen.getByLabelText('Ask Pip about this step')).toHaveDisplayValue('Why?');
});

it('clears a question whose reply arrives on the next step', async () => {
  const { handler, sendReply } = deferReply({ body: { ...NO_SAFETY_CONCERN, reply: null } });
  await renderWhiteboard(createSession(), { [`${STEP_ROUTE}/questions`]: handler });
  await askQuestion('Why?');
  await pressButton('Next step');

  sendReply();

  await waitFor(() =>
    expect(screen.getByLabelText('Ask Pip about this step')).toHaveDisplayValue(''),
  );
});

it('keeps a second question that is typed while the first is answered', async () => {
  const reply = { text: 'Because both sides stay equal.', audioPath: null };
  const { handler, sendReply } = deferReply({ body: { ...NO_SAFETY_CONCERN, reply } });
  await renderWhiteboard(createSession(), { [`${STEP_ROUTE}/questions`]: handler });
  await askQuestion('Why?');
  fillField('Ask Pip about this step', 'And then?');

  sendReply();

  await screen.findByText(reply.text);
  expect(screen.getByLabelText('Ask Pip about this step')).toHaveDisplayValue('And then?');
});
