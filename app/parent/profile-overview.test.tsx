import { screen } from '@testing-library/react-native';

import type { Dashboard } from '@/hooks/use-dashboard';
import { pressButton } from '@/test/interactions';
import { renderWithProviders } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { ProfileOverview } from './profile-overview';

/** Two weeks of history. Each day has as many solved problems as its index in the week. */
function createDashboard(weekOffset: number): Dashboard {
  const mondayDate = 18 - 7 * weekOffset;
  return {
    solvedCount: 42,
    topicCount: 1,
    masteredCount: 1,
    today: '2027-01-24',
    days: Array.from({ length: 7 }, (_, index) => ({
      date: `2027-01-${mondayDate + index}`,
      solvedCount: index,
    })),
    hasEarlierWeek: weekOffset === 0,
    topics: [
      {
        id: 'speed',
        name: 'Speed',
        subject: 'science',
        solvedCount: 3,
        state: 'mastered',
        practiceCorrect: 3,
      },
    ],
    safetyCardDates: ['2027-01-08', '2026-12-31'],
  };
}

beforeEach(async () => {
  stubApi({
    'GET /profiles/mia/dashboard': ({ query }) => ({
      body: createDashboard(Number(query?.weekOffset)),
    }),
  });
  await renderWithProviders(<ProfileOverview profileId="mia" firstName="Mia" />);
  await screen.findByText('Jan 18 – Jan 24');
});

test('each bar is read with its day and count', () => {
  expect(screen.getByLabelText('Wednesday, January 20: 2')).toBeOnTheScreen();
});

test("the headline totals the week's problems", () => {
  expect(screen.getByRole('heading', { name: 'Mia solved 21 problems' })).toBeOnTheScreen();
});

test('safety cards are shown as dates, with the year when it differs', () => {
  expect(screen.getByText(/^January 8; December 31, 2026\./)).toBeOnTheScreen();
});

test('a mastered topic says so', () => {
  expect(screen.getByLabelText('Speed, 3 lessons, Mastered')).toBeOnTheScreen();
});

test('the chart cannot go past the current week', () => {
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('the chart goes back as far as the first week', async () => {
  await pressButton('Previous week');

  expect(await screen.findByText('Jan 11 – Jan 17')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});
