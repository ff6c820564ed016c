import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '@/test/interactions';
import { NO_SAFETY_CONCERN } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { stubApi } from '@/test/stub-api';

import { EditProblemScreen } from './edit-problem-screen';

async function renderEditedProblem() {
  stubApi({ 'POST /problems': { body: { ...NO_SAFETY_CONCERN, sessionId: 'session-2' } } });
  const rendered = await renderScreen(EditProblemScreen, { params: { text: '2x = 8' } });
  fillField('Your problem', '2x = 9');
  return rendered;
}

it('asks before going back from edited text', async () => {
  await renderEditedProblem();

  await pressButton('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

it('opens the whiteboard for the edited text without asking', async () => {
  const { getCurrentRoute } = await renderEditedProblem();

  await pressButton('Solve');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Whiteboard'));
});
