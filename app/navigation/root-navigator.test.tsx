import { act, fireEvent, screen } from '@testing-library/react-native';

import { showSafetyCard } from '@/hooks/use-safety-card';
import { createPageReply } from '@/test/family-fixtures';
import { pressButton } from '@/test/interactions';
import { createPathItem, createSessionSummary, DANGER_CARD } from '@/test/lesson-fixtures';
import { renderWithProviders } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { RootNavigator } from './root-navigator';

jest.mock('expo-image-picker', () => ({ getPendingResultAsync: () => Promise.resolve(null) }));

function stubLearnerData(problemTexts: string[], topicNames: string[]) {
  stubApi({
    'GET /sessions': createPageReply(problemTexts.map((text) => createSessionSummary(text))),
    'GET /path': {
      body: { items: topicNames.map((name) => createPathItem(name)), masteryTarget: 3 },
    },
  });
}

async function renderTab(name: string) {
  stubLearnerData([], []);
  const rendered = await renderWithProviders(<RootNavigator />);
  await openTab(name);
  return rendered;
}

function openTab(name: string) {
  return act(async () => fireEvent.press(screen.getByLabelText(name)));
}

// The tab navigator updates its state from a timer after each change of tab.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['Ask', 'Path', 'History', 'Settings'])(
  'a safety card that arrives late is shown on the %s tab',
  async (tabName) => {
    const { queryClient } = await renderTab(tabName);

    showSafetyCard(queryClient, DANGER_CARD);

    expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
  },
);

test('a safety card that arrives late is shown on a screen above the tabs', async () => {
  const { queryClient } = await renderTab('Path');
  await pressButton('Add topics');

  showSafetyCard(queryClient, DANGER_CARD);

  expect(await screen.findByTestId('safety-card')).toBeOnTheScreen();
});

test.each([
  ['History', '5x = 35'],
  ['Path', 'Ratios'],
])('returning to %s shows what was solved meanwhile', async (tabName, expectedText) => {
  await renderTab(tabName);
  await openTab('Ask');
  stubLearnerData(['5x = 35'], ['Ratios']);

  await openTab(tabName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
