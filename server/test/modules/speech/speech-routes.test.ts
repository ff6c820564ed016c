import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { profiles } from '../../../src/db/schema/profiles';
import { SPEECH_RETENTION_MS } from '../../../src/modules/speech/speech-cache';
import { DANGER_TEXT, FRUSTRATION_TEXT } from '../../support/fake-tutor-engine';
import { buildTestLesson, type TestLesson } from '../../support/lessons';
import { readAllTables } from '../../support/test-database';
import { createWav } from '../../support/wav';

const WAV = createWav(1);

async function getStepAudioPath(lesson: TestLesson): Promise<string> {
  return (await lesson.getSession(await lesson.solveProblem())).steps[0].audioPath;
}

async function requestRange(range: string) {
  const lesson = await buildTestLesson();
  const headers = { authorization: `Bearer ${lesson.learnerToken}`, range };
  return lesson.app.inject({ url: await getStepAudioPath(lesson), headers });
}

describe('step audio', () => {
  test('is served as WAV from a path with a file extension', async () => {
    const lesson = await buildTestLesson();
    const audioPath = await getStepAudioPath(lesson);
    const response = await lesson.get(audioPath);
    expect(audioPath).toMatch(/\.wav$/);
    expect(response.headers).toMatchObject({
      'content-type': 'audio/wav',
      'accept-ranges': 'bytes',
    });
    expect(response.rawPayload.equals(WAV)).toBe(true);
  });

  test("speaks symbols as words, in the session's language after the profile's changes", async () => {
    const lesson = await buildTestLesson({ profile: { language: 'es' } });
    const audioPath = await getStepAudioPath(lesson);
    await lesson.database.update(profiles).set({ language: 'hi' });
    await lesson.get(audioPath);
    expect(lesson.synthesizeSpeech).toHaveBeenCalledWith(
      expect.stringMatching(/más .* igual/),
      'es',
      expect.any(AbortSignal),
    );
  });

  test('is synthesized once for concurrent and later requests', async () => {
    const lesson = await buildTestLesson();
    const audioPath = await getStepAudioPath(lesson);
    await Promise.all([lesson.get(audioPath), lesson.get(audioPath)]);
    await lesson.get(audioPath);
    expect(lesson.synthesizeSpeech).toHaveBeenCalledTimes(1);
  });

  test('can be played by the parent', async () => {
    const lesson = await buildTestLesson();
    const audioPath = await getStepAudioPath(lesson);
    const response = await lesson.sendRequest('GET', audioPath, lesson.family.parentToken);
    expect(response.statusCode).toBe(200);
  });

  test('needs a token', async () => {
    const lesson = await buildTestLesson();
    expect((await lesson.sendRequest('GET', await getStepAudioPath(lesson))).statusCode).toBe(401);
  });

  test('has no path without a synthesizer', async () => {
    expect(await getStepAudioPath(await buildTestLesson({ speechSynthesizer: null }))).toBeNull();
  });

  test('is synthesized again after a failure', async () => {
    const lesson = await buildTestLesson();
    const audioPath = await getStepAudioPath(lesson);
    lesson.synthesizeSpeech.mockRejectedValueOnce(new Error('The endpoint is unavailable'));
    expect((await lesson.get(audioPath)).json().code).toBe('speech_unavailable');
    expect((await lesson.get(audioPath)).statusCode).toBe(200);
  });
});

describe('byte ranges', () => {
  test.each([
    ['bytes=0-1', 0, 1],
    ['bytes=44-', 44, WAV.length - 1],
    ['bytes=-10', WAV.length - 10, WAV.length - 1],
    ['bytes=8-999999', 8, WAV.length - 1],
  ])('%s is served as partial content', async (range, start, end) => {
    const response = await requestRange(range);
    expect(response.statusCode).toBe(206);
    expect(response.headers['content-range']).toBe(`bytes ${start}-${end}/${WAV.length}`);
    expect(response.rawPayload.equals(WAV.subarray(start, end + 1))).toBe(true);
  });

  test('a range past the end is refused', async () => {
    expect((await requestRange('bytes=999999-')).statusCode).toBe(416);
  });

  test('a malformed range is ignored', async () => {
    expect((await requestRange('everything')).statusCode).toBe(200);
  });
});

describe('other audio', () => {
  test('the safety card speaks 988 digit by digit', async () => {
    const lesson = await buildTestLesson();
    const { safetyCard } = (await lesson.post('/problems', { text: DANGER_TEXT })).json();
    await lesson.get(safetyCard.audioPath);
    expect(lesson.synthesizeSpeech.mock.calls[0][0]).toContain('nine eight eight');
  });

  test('encouragement speaks the line that is shown', async () => {
    const lesson = await buildTestLesson();
    const { encouragement } = (await lesson.post('/problems', { text: FRUSTRATION_TEXT })).json();
    await lesson.get(encouragement.audioPath);
    expect(lesson.synthesizeSpeech.mock.calls[0][0]).toBe(encouragement.text);
  });

  test('an explanation speaks the text that is shown', async () => {
    const lesson = await buildTestLesson();
    const url = `/sessions/${await lesson.solveProblem()}/steps/1/explanation`;
    const explanation = (await lesson.post(url)).json();
    await lesson.get(explanation.audioPath);
    expect(lesson.synthesizeSpeech.mock.calls[0][0]).toBe(explanation.text);
  });
});

describe('cached audio', () => {
  async function buildLessonWithClip() {
    const lesson = await buildTestLesson();
    await lesson.get(await getStepAudioPath(lesson));
    expect((await readAllTables()).speech_clips).toHaveLength(1);
    return lesson;
  }

  test('is deleted with the profile', async () => {
    const lesson = await buildLessonWithClip();
    await lesson.database.delete(profiles).where(eq(profiles.id, lesson.profileId));
    expect(await readAllTables()).not.toHaveProperty('speech_clips');
  });

  test('is deleted after its retention period', async () => {
    const lesson = await buildLessonWithClip();
    lesson.clock.advance(SPEECH_RETENTION_MS + 1);
    await lesson.runTask('delete_expired_speech');
    expect(await readAllTables()).not.toHaveProperty('speech_clips');
  });
});
