import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { createPathItem } from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { PathScreen } from './path-screen';

const MASTERED_ITEM = createPathItem('Fractions', { state: 'mastered', practiceCorrect: 3 });
const ITEMS = [
  MASTERED_ITEM,
  createPathItem('Cells', { canPractice: false }),
  createPathItem('Ratios', { state: 'in_progress', practiceCorrect: 2 }),
  createPathItem('Limits'),
];

function renderPath(items = ITEMS) {
  stubApi({ 'GET /path': { body: { items, masteryTarget: 3 } } });
  return renderScreen(PathScreen);
}

test('the heading counts the mastered topics', async () => {
  await renderPath();

  expect(await screen.findByText('1 of 4 topics mastered')).toBeOnTheScreen();
  expect(screen.getByText('25%', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('Practice is offered on the first unmastered topic that has problems', async () => {
  await renderPath();

  expect(await screen.findByRole('button', { name: 'Practice' })).toHaveAccessibleName(
    'Ratios. In progress · 2 of 3 correct',
  );
});

test('a topic opens Practice', async () => {
  const { getCurrentRoute } = await renderPath();

  await pressButton(/^Limits/);

  expect(getCurrentRoute()).toEqual({ name: 'Practice', params: { topicId: 'limits' } });
});

test('a topic with no problems says why it does not open', async () => {
  const { getCurrentRoute } = await renderPath();

  await pressButton(/^Cells/);

  expect(screen.getByText(/can’t make up problems for this topic/)).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Current');
});

test('offline, a topic says that practice needs internet', async () => {
  await renderPath();
  await screen.findByText('Limits');
  setOnline(false);

  await pressButton(/^Limits/);

  expect(screen.getByText(/needs internet to make a new problem/)).toBeOnTheScreen();
});

test('a failed refresh shows Retry above the saved path', async () => {
  const { queryClient } = await renderPath();
  await screen.findByText('Limits');
  stubApi({});

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Limits')).toBeOnTheScreen();
});

test('a fully mastered path suggests a new topic', async () => {
  await renderPath([MASTERED_ITEM]);

  expect(await screen.findByText('You mastered every topic!')).toBeOnTheScreen();
});

test('an empty path leads to the catalog', async () => {
  const { getCurrentRoute } = await renderPath([]);

  await pressButton('Add topics');

  expect(getCurrentRoute()?.name).toBe('TopicBrowser');
});
