import { expect, test } from 'vitest';
import { createFakeTranscriber } from '../../../dev/fake-transcriber';
import { buildTestApp } from '../../support/test-app';

test('reports which optional providers are configured', async () => {
  const { sendRequest } = await buildTestApp({ transcriber: createFakeTranscriber() });
  expect((await sendRequest('GET', '/capabilities')).json()).toEqual({
    model: false,
    vision: false,
    speech: false,
    transcription: true,
    videos: false,
  });
});
