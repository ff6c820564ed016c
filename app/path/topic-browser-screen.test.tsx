import { screen } from '@testing-library/react-native';

import { wrapAnimationFramesInAct } from '@/test/animation-frames';
import { fillField, pressButton } from '@/test/interactions';
import { createPathItem } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { TopicBrowserScreen } from './topic-browser-screen';

const LIMITS = createPathItem('Limits');
const RATIOS = createPathItem('Ratios');

const READ_HANDLERS = {
  'GET /path': { body: { items: [], masteryTarget: 3 } },
  'GET /topics': {
    body: {
      items: [
        { topic: LIMITS.topic, canPractice: false, isAtGradeLevel: false },
        { topic: RATIOS.topic, canPractice: true, isAtGradeLevel: true },
      ],
    },
  },
};

async function renderBrowser() {
  stubApi(READ_HANDLERS);
  await renderScreen(TopicBrowserScreen);
  await screen.findByText('Limits');
}

beforeAll(wrapAnimationFramesInAct);

test("the topics of the learner's grade come first", async () => {
  await renderBrowser();

  expect(screen.getAllByRole('button', { name: /^Add \w+$/ })[0]).toHaveAccessibleName(
    'Add Ratios',
  );
});

test('a topic with no problems is marked before it is added', async () => {
  await renderBrowser();

  expect(screen.getByText('Math · No practice yet')).toBeOnTheScreen();
});

test('a search hides the other topics and their heading', async () => {
  await renderBrowser();

  fillField('Search topics', 'lim');

  expect(await screen.findByText('Limits')).toBeOnTheScreen();
  expect(screen.queryByText(/Ratios|For your level/)).not.toBeOnTheScreen();
});

test('an added topic is marked as on the path', async () => {
  await renderBrowser();
  const requests = stubApi({
    'POST /path/topics': { body: { items: [LIMITS], masteryTarget: 3 } },
  });

  await pressButton('Add Limits');

  expect(await screen.findByText('On your path')).toBeOnTheScreen();
  expect(requests[0]?.body).toEqual({ topicIds: ['limits'] });
});

test('a failed addition is shown', async () => {
  await renderBrowser();

  await pressButton('Add Limits');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can't reach Chalkstep/);
});
