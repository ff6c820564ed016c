import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { getPlayedPaths } from '@/test/fake-audio';
import { fillField, pressButton } from '@/test/interactions';
import {
  DANGER_CARD,
  DANGER_REPLY,
  FRUSTRATION_REPLY,
  NO_SAFETY_CONCERN,
} from '@/test/lesson-fixtures';
import { setOnline } from '@/test/network';
import { renderScreen } from '@/test/render-app';
import { deferReply, listRequestBodies, stubApi } from '@/test/stub-api';

import { AskScreen } from './ask-screen';

jest.mock('expo-linking', () => ({ openURL: jest.fn(() => Promise.resolve()) }));

const QUOTA_EXHAUSTED = {
  status: 402,
  body: { code: 'quota_exhausted', resetsAt: '2027-01-09T05:00:00Z' },
};

function getTextBox() {
  return screen.getByLabelText('Your problem');
}

async function submitText(text: string, reply: { status?: number; body: object }) {
  const requests = stubApi({
    'POST /problems': reply,
    'POST /safety-events/event-1/close': { status: 204 },
  });
  const rendered = await renderScreen(AskScreen);
  fireEvent.changeText(getTextBox(), text);
  await pressButton('Solve');
  return { requests, ...rendered };
}

describe('typing', () => {
  it('opens the whiteboard for a submitted problem', async () => {
    const { getCurrentRoute } = await submitText('2x = 8', {
      body: { ...NO_SAFETY_CONCERN, sessionId: 'session-1' },
    });

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({
        name: 'Whiteboard',
        params: { sessionId: 'session-1' },
      }),
    );
  });

  it('inserts a math key at the cursor', async () => {
    await renderScreen(AskScreen);
    fireEvent.changeText(getTextBox(), '23');
    fireEvent(getTextBox(), 'selectionChange', {
      nativeEvent: { selection: { start: 1, end: 1 } },
    });
    await pressButton('Times');

    expect(getTextBox()).toHaveDisplayValue('2×3');
  });

  it('appends a math key to a picked example', async () => {
    await renderScreen(AskScreen);
    await pressButton('Times');
    await pressButton('¾ + ⅙');
    await pressButton('Plus');

    expect(getTextBox()).toHaveDisplayValue('¾ + ⅙+');
  });

  it("inserts from the full keyboard's tabs", async () => {
    await renderScreen(AskScreen);
    await pressButton('More math keys');
    fireEvent.press(screen.getByRole('tab', { name: 'Calculus' }));
    await pressButton('Integral');
    await pressButton('Pi');

    expect(getTextBox()).toHaveDisplayValue('∫ π dx');
  });

  it('refuses text over the limit without truncating it', async () => {
    await renderScreen(AskScreen);
    fireEvent.changeText(getTextBox(), '1'.repeat(2001));

    expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(getTextBox()).toHaveDisplayValue('1'.repeat(2001));
  });

  it('sends text over the limit to the safety check', async () => {
    await submitText('1'.repeat(2001), { body: { ...DANGER_REPLY, sessionId: null } });

    expect(await screen.findByText(DANGER_CARD.title)).toBeOnTheScreen();
  });

  it('retries a failed request with the same requestId', async () => {
    const { requests } = await submitText('2x = 8', {
      status: 503,
      body: { code: 'service_unavailable' },
    });
    const listBodies = () => listRequestBodies(requests, 'POST /problems');

    await pressButton('Retry');

    await waitFor(() => expect(listBodies()).toHaveLength(2));
    expect(listBodies()[0]).toMatchObject({ requestId: expect.any(String) });
    expect(listBodies()[1]).toEqual(listBodies()[0]);
  });

  it('keeps the text when the request fails', async () => {
    await submitText('2x = 8', { status: 503, body: { code: 'service_unavailable' } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(getTextBox()).toHaveDisplayValue('2x = 8');
  });

  it('keeps text that is typed while the previous problem is being sent', async () => {
    const { handler, sendReply } = deferReply({
      body: { ...NO_SAFETY_CONCERN, sessionId: 'session-1' },
    });
    stubApi({ 'POST /problems': handler });
    const { getCurrentRoute } = await renderScreen(AskScreen);
    fillField('Your problem', '2x = 8');
    await pressButton('Solve');
    fillField('Your problem', '3x = 9');

    sendReply();

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Whiteboard'));
    expect(getTextBox()).toHaveDisplayValue('3x = 9');
  });

  it('disables every input while offline', async () => {
    await renderScreen(AskScreen);
    setOnline(false);

    expect(screen.getByText('Needs internet.')).toBeOnTheScreen();
    expect(getTextBox()).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
  });
});

describe('free solves', () => {
  it('shows how many are left', async () => {
    stubApi({ 'GET /quota': { body: { dailyLimit: 3, remainingCount: 2 } } });
    await renderScreen(AskScreen);

    expect(await screen.findByText('2 of 3 free solves left today')).toBeOnTheScreen();
  });

  it('keeps the text at the limit', async () => {
    await submitText('2x = 8', QUOTA_EXHAUSTED);
    await pressButton('Not now');

    expect(getTextBox()).toHaveDisplayValue('2x = 8');
  });

  it('leads a parent to the paywall at the limit', async () => {
    const { getCurrentRoute } = await submitText('2x = 8', QUOTA_EXHAUSTED);
    await pressButton('Ask a parent');

    expect(getCurrentRoute()).toEqual({ name: 'Parent', params: { screen: 'Paywall' } });
  });
});

describe('safety', () => {
  const dangerReply = { body: { ...DANGER_REPLY, sessionId: null } };

  it('answers frustration with encouragement and no card', async () => {
    await submitText('I give up', { body: { ...FRUSTRATION_REPLY, sessionId: null } });

    expect(await screen.findByText(FRUSTRATION_REPLY.encouragement.text)).toBeOnTheScreen();
    expect(screen.queryByTestId('safety-card')).not.toBeOnTheScreen();
  });

  it('speaks the card', async () => {
    await submitText('message', dangerReply);

    await waitFor(() => expect(getPlayedPaths()).toEqual(['/card.wav']));
  });

  it.each([
    ['Call 988', 'tel:988'],
    ['Text 988', 'sms:988'],
  ])('opens %s with no parent prompt', async (name, expectedUrl) => {
    await submitText('message', dangerReply);
    await pressButton(name);

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('gives the number when the device cannot call', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler for tel:988.'));
    await submitText('message', dangerReply);
    fireEvent.press(await screen.findByRole('button', { name: 'Call 988' }));

    expect(await screen.findByText(/Use any phone to call or text 988/)).toBeOnTheScreen();
  });

  it('leaves the crisis line off the distress card', async () => {
    const safetyCard = {
      ...DANGER_CARD,
      level: 'distress',
      crisisLineNote: null,
      emergencyNote: null,
    };
    await submitText('message', { body: { ...dangerReply.body, safetyCard } });

    expect(await screen.findByText(DANGER_CARD.title)).toBeOnTheScreen();
    expect(screen.queryByText(/988/)).not.toBeOnTheScreen();
  });

  it('reports a dismissal', async () => {
    const { requests } = await submitText('message', dangerReply);
    await pressButton('Close this card');

    await waitFor(() =>
      expect(requests).toContainEqual(
        expect.objectContaining({
          route: 'POST /safety-events/event-1/close',
          body: { reason: 'dismissed' },
        }),
      ),
    );
  });

  it('links a rate-limit message to the crisis line', async () => {
    await submitText('message', { status: 429, body: { code: 'rate_limited' } });
    await pressButton('Need to talk to someone?');

    expect(await screen.findByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
  });
});
