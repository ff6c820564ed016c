import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { emitAppState } from '@/test/app-state';
import {
  fakeRecorder,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from '@/test/fake-audio';
import { fillField, pressButton } from '@/test/interactions';
import { NO_SAFETY_CONCERN } from '@/test/lesson-fixtures';
import { renderScreen } from '@/test/render-app';
import { deferReply, listRequestBodies, stubApi } from '@/test/stub-api';
import { advanceTime, recordFor, toggleRecording } from '@/test/voice';

import { AskScreen } from './ask-screen';

async function renderAsk({ hasTranscription = true } = {}) {
  const deleteLocalFile = jest.fn();
  const requests = stubApi({
    'GET /capabilities': { body: { transcription: hasTranscription } },
    'POST /transcriptions': { body: { text: 'two x equals eight' } },
    'POST /problems': { body: { ...NO_SAFETY_CONCERN, sessionId: 'session-1' } },
  });
  await renderScreen(AskScreen, { services: { deleteLocalFile } });
  await advanceTime(0);
  const getPostRequests = () => requests.filter(({ route }) => route.startsWith('POST'));
  return { getPostRequests, deleteLocalFile };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('submits the transcript as a spoken problem', async () => {
  const { getPostRequests } = await renderAsk();
  await recordFor(2000);

  await waitFor(() =>
    expect(getPostRequests()[1]?.body).toEqual({
      text: 'two x equals eight',
      inputKind: 'voice',
      requestId: expect.any(String),
    }),
  );
});

it('deletes the recording after its upload', async () => {
  const { deleteLocalFile } = await renderAsk();
  await recordFor(2000);

  await waitFor(() => expect(deleteLocalFile).toHaveBeenCalledWith(fakeRecorder.uri));
});

it('leaves recording mode with the silent switch still ignored', async () => {
  await renderAsk();
  await recordFor(2000);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

it('gives a hint and sends nothing after a short recording', async () => {
  const { getPostRequests } = await renderAsk();
  await recordFor(200);

  expect(screen.getByText(/Keep holding/)).toBeOnTheScreen();
  expect(getPostRequests()).toEqual([]);
});

it('stops and sends by 60 seconds', async () => {
  const { getPostRequests } = await renderAsk();
  await toggleRecording();
  await advanceTime(60_000);

  await waitFor(() => expect(getPostRequests()[0]?.route).toBe('POST /transcriptions'));
});

it('discards the recording after a slide to the left', async () => {
  const { getPostRequests, deleteLocalFile } = await renderAsk();
  await toggleRecording();
  await advanceTime(2000);
  act(() =>
    fireGestureHandler(getByGestureTestId('hold-to-talk'), [
      { state: State.END, translationX: -120 },
    ]),
  );
  await advanceTime(0);

  expect(deleteLocalFile).toHaveBeenCalled();
  expect(getPostRequests()).toEqual([]);
});

it('discards the recording when the app goes to the background', async () => {
  const { getPostRequests } = await renderAsk();
  await toggleRecording();
  await advanceTime(2000);
  emitAppState('background');
  await advanceTime(0);

  expect(fakeRecorder.stop).toHaveBeenCalled();
  expect(getPostRequests()).toEqual([]);
});

it('deletes the recording when its screen closes', async () => {
  const { deleteLocalFile } = await renderAsk();
  await toggleRecording();
  screen.unmount();

  expect(deleteLocalFile).toHaveBeenCalledWith(fakeRecorder.uri);
});

it('leaves the recording mode when the recorder fails', async () => {
  await renderAsk();
  fakeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('The microphone is busy.'));
  await toggleRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

it('does not record when the press ends during the permission prompt', async () => {
  await renderAsk();
  act(() => fireGestureHandler(getByGestureTestId('hold-to-talk'), [{ translationX: 0 }]));
  await advanceTime(0);

  expect(requestRecordingPermissionsAsync).toHaveBeenCalled();
  expect(fakeRecorder.record).not.toHaveBeenCalled();
});

it('links to Settings when the microphone is denied', async () => {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderAsk();
  await toggleRecording();

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('explains a server with no transcription, without asking for the microphone', async () => {
  await renderAsk({ hasTranscription: false });
  await toggleRecording();

  expect(screen.getByText(/isn’t set up here yet/)).toBeOnTheScreen();
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

describe('with a typed problem that is still being sent', () => {
  async function renderWithSlowServer() {
    const transcription = deferReply({ body: { text: 'spoken words' } });
    const requests = stubApi({
      'GET /capabilities': { body: { transcription: true } },
      'POST /transcriptions': transcription.handler,
      'POST /problems': deferReply({ body: { ...NO_SAFETY_CONCERN, sessionId: null } }).handler,
    });
    await renderScreen(AskScreen);
    await advanceTime(0);
    return { requests, sendTranscript: transcription.sendReply };
  }

  async function submitTypedProblem() {
    fillField('Your problem', '2x = 8');
    await pressButton('Solve');
    await advanceTime(0);
  }

  it('does not start a recording', async () => {
    await renderWithSlowServer();

    await submitTypedProblem();

    expect(screen.getByRole('button', { name: 'Start recording' })).toBeDisabled();
  });

  it('still submits an earlier recording', async () => {
    const { requests, sendTranscript } = await renderWithSlowServer();
    await recordFor(2000);
    await submitTypedProblem();

    sendTranscript();
    await advanceTime(0);

    expect(listRequestBodies(requests, 'POST /problems')).toMatchObject([
      { text: '2x = 8' },
      { text: 'spoken words' },
    ]);
  });
});
