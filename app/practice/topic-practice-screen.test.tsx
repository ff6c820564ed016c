import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPracticeProblem,
  DANGER_REPLY,
  NO_SAFETY_CONCERN,
  TOPIC,
} from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { deferReply, stubApi } from '@/test/stub-api';

import { TopicPracticeScreen } from './topic-practice-screen';

const PROBLEM_ROUTE = 'POST /practice-problems/practice-1';

async function renderPractice(handlers: Parameters<typeof stubApi>[0] = {}) {
  const problems = [
    createPracticeProblem(),
    createPracticeProblem({ id: 'practice-2', text: '5x = 10' }),
  ];
  stubApi({ 'POST /practice-problems': () => ({ body: problems.shift() }), ...handlers });
  const rendered = await renderScreen(TopicPracticeScreen, { params: { topicId: TOPIC.id } });
  await screen.findByText('3x = 12');
  return rendered;
}

function createAnswerHandler(grade: string, { isCounted = true, isNewlyMastered = false } = {}) {
  const problem = createPracticeProblem({ isCorrect: grade === 'correct', canOpenSteps: true });
  return {
    [`${PROBLEM_ROUTE}/answers`]: {
      body: {
        ...NO_SAFETY_CONCERN,
        result: { grade, isCounted, isNewlyMastered, problem, pathItem: { state: 'in_progress' } },
      },
    },
  };
}

function submitAnswer(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your answer'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Check my answer' }));
}

it('keeps the steps closed before an attempt', async () => {
  await renderPractice();

  expect(screen.getByRole('button', { name: 'Show me the steps' })).toBeDisabled();
});

it('opens the steps after a wrong answer', async () => {
  const { getCurrentRoute } = await renderPractice({
    ...createAnswerHandler('incorrect'),
    [`${PROBLEM_ROUTE}/steps`]: { body: { sessionId: 'session-1' } },
  });
  submitAnswer('5');
  await screen.findByText(/^Not yet/);
  fireEvent.press(screen.getByRole('button', { name: 'Show me the steps' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Whiteboard', params: { sessionId: 'session-1' } }),
  );
});

it('shows a hint', async () => {
  const hints = [{ text: 'Undo the multiplication.', audioPath: null }];
  await renderPractice({ [`${PROBLEM_ROUTE}/hints`]: { body: createPracticeProblem({ hints }) } });
  fireEvent.press(screen.getByRole('button', { name: 'Hint' }));

  expect(await screen.findByText('Undo the multiplication.')).toBeOnTheScreen();
});

it('stays correct when a slow hint was requested before the answer', async () => {
  const { handler, sendReply } = deferReply({ body: createPracticeProblem() });
  const { queryClient } = await renderPractice({
    ...createAnswerHandler('correct'),
    [`${PROBLEM_ROUTE}/hints`]: handler,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Hint' }));
  submitAnswer('4');
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  sendReply();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(await screen.findByRole('button', { name: 'Next problem' })).toBeOnTheScreen();
});

it('moves to a new problem after a correct answer', async () => {
  await renderPractice(createAnswerHandler('correct'));
  submitAnswer('4');
  fireEvent.press(await screen.findByRole('button', { name: 'Next problem' }));

  expect(await screen.findByText('5x = 10')).toBeOnTheScreen();
});

it('says why a correct answer did not count', async () => {
  await renderPractice(createAnswerHandler('correct', { isCounted: false }));
  submitAnswer('4');

  expect(await screen.findByText(/seen this one before/)).toBeOnTheScreen();
});

it('celebrates mastery', async () => {
  await renderPractice(createAnswerHandler('correct', { isNewlyMastered: true }));
  submitAnswer('4');

  expect(await screen.findByText('Topic mastered!')).toBeOnTheScreen();
});

it('keeps the problem when every query is invalidated', async () => {
  const { queryClient } = await renderPractice();
  await act(() => queryClient.invalidateQueries());
  await act(() => new Promise((resolve) => setTimeout(resolve)));

  expect(screen.getByText('3x = 12')).toBeOnTheScreen();
});

it('shows the safety card for a worrying answer', async () => {
  await renderPractice({
    [`${PROBLEM_ROUTE}/answers`]: { body: { ...DANGER_REPLY, result: null } },
  });
  submitAnswer('message');

  expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
