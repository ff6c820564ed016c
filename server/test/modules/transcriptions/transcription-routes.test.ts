import { readdir } from 'node:fs/promises';
import { expect, test, vi } from 'vitest';
import type { Transcriber } from '../../../src/providers/transcriber';
import { buildTestLesson, createBlankImage } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';
import { createWav } from '../../support/wav';

const TRANSCRIPT = 'dos más dos';

async function buildVoiceLesson() {
  const transcribeRecording = vi.fn<Transcriber['transcribeRecording']>(
    async () => ` ${TRANSCRIPT}\n`,
  );
  const lesson = await buildTestLesson({
    transcriber: { transcribeRecording },
    profile: { language: 'es' },
  });
  const uploadRecording = async (audio = createWav(2)) =>
    (await lesson.uploadFile('/transcriptions', audio)).json();
  return { ...lesson, transcribeRecording, uploadRecording };
}

test('returns the transcript of a 60 s recording', async () => {
  const { uploadRecording } = await buildVoiceLesson();
  expect(await uploadRecording(createWav(60))).toEqual({ text: TRANSCRIPT });
});

test('returns a long transcript whole, so that its end is classified too', async () => {
  const { uploadRecording, transcribeRecording } = await buildVoiceLesson();
  const text = 'a'.repeat(2001);
  transcribeRecording.mockResolvedValueOnce(text);
  expect(await uploadRecording()).toEqual({ text });
});

test("passes the detected file type and the learner's language", async () => {
  const { uploadRecording, transcribeRecording } = await buildVoiceLesson();
  await uploadRecording();
  const [{ extension }, language] = transcribeRecording.mock.calls[0];
  expect([extension, language]).toEqual(['wav', 'es']);
});

test('keeps neither the audio nor the transcript', async () => {
  const { uploadRecording, context, logLines } = await buildVoiceLesson();
  await uploadRecording();
  expect(await readdir(context.config.DATA_DIRECTORY)).toEqual([]);
  expect(JSON.stringify([await readAllTables(), logLines])).not.toContain(TRANSCRIPT);
});

test.each([
  ['an empty file', Buffer.alloc(0), 'recording_too_short'],
  ['0.2 s', createWav(0.2), 'recording_too_short'],
  ['65 s', createWav(65), 'recording_too_long'],
  ['3 MB', createWav(200), 'recording_too_long'],
  ['text', Buffer.from('hello '.repeat(500)), 'recording_invalid'],
  ['an image', await createBlankImage(900, 900).jpeg().toBuffer(), 'recording_invalid'],
])('refuses %s without calling the endpoint', async (_description, audio, expectedCode) => {
  const { uploadRecording, transcribeRecording } = await buildVoiceLesson();
  expect((await uploadRecording(audio)).code).toBe(expectedCode);
  expect(transcribeRecording).not.toHaveBeenCalled();
});

test('reports a transcript without words', async () => {
  const { uploadRecording, transcribeRecording } = await buildVoiceLesson();
  transcribeRecording.mockResolvedValueOnce(' ... ');
  expect((await uploadRecording()).code).toBe('no_speech_detected');
});

test('reports a failing endpoint', async () => {
  const { uploadRecording, transcribeRecording } = await buildVoiceLesson();
  transcribeRecording.mockRejectedValueOnce(new Error('Status 500'));
  expect((await uploadRecording()).code).toBe('transcription_failed');
});

test('reports a server without transcription', async () => {
  const lesson = await buildTestLesson();
  const response = await lesson.uploadFile('/transcriptions', createWav(2));
  expect(response.json().code).toBe('transcription_unavailable');
});
