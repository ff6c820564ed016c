import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  createEndpointSynthesizer,
  createEndpointTranscriber,
} from '../../src/providers/audio-endpoints';
import { startRecordingServer } from '../support/recording-server';
import { createWav } from '../support/wav';

const SIGNAL = new AbortController().signal;
const VOICES = { en: 'voice-en', es: 'voice-es', zh: 'voice-zh', hi: 'voice-hi' };
const RECORDING = { audio: createWav(1), extension: 'wav', mimeType: 'audio/wav' };

async function startEndpoint(body: unknown) {
  const { url, requests } = await startRecordingServer(() => ({ body }));
  const endpoint = { baseUrl: `${url}/v1`, apiKey: 'key', model: 'model', voices: VOICES };
  return { endpoint, requests };
}

describe('speech endpoint', () => {
  test("requests WAV audio in the language's voice", async () => {
    const { endpoint, requests } = await startEndpoint(createWav(1));
    await createEndpointSynthesizer(endpoint).synthesizeSpeech('Hola', 'es', SIGNAL);
    expect(requests[0]?.url.pathname).toBe('/v1/audio/speech');
    expect(JSON.parse(String(requests[0]?.body))).toEqual({
      model: 'model',
      voice: 'voice-es',
      input: 'Hola',
      response_format: 'wav',
    });
  });

  test('sends no credential that the operator did not configure for it', async () => {
    vi.stubEnv('OPENAI_ORG_ID', 'another-service');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { endpoint, requests } = await startEndpoint(createWav(1));
    const synthesizer = createEndpointSynthesizer({ ...endpoint, apiKey: undefined });
    await synthesizer.synthesizeSpeech('Hi', 'en', SIGNAL);
    expect(Object.keys(requests[0].headers).join()).not.toMatch(
      /authorization|openai-organization/,
    );
  });

  test('replaces the placeholder sizes of streamed audio', async () => {
    const { endpoint } = await startEndpoint(createWav(1).fill(0xff, 4, 8).fill(0xff, 40, 44));
    const audio = await createEndpointSynthesizer(endpoint).synthesizeSpeech('Hi', 'en', SIGNAL);
    expect(audio.equals(createWav(1))).toBe(true);
  });

  test('rejects a reply that is not WAV audio', async () => {
    const { endpoint } = await startEndpoint({ detail: 'no such voice' });
    await expect(
      createEndpointSynthesizer(endpoint).synthesizeSpeech('Hi', 'en', SIGNAL),
    ).rejects.toThrow('is not a WAV file');
  });
});

describe('transcription endpoint', () => {
  test('uploads the recording with its extension and language', async () => {
    const { endpoint, requests } = await startEndpoint({ text: 'dos más dos' });
    await createEndpointTranscriber(endpoint).transcribeRecording(RECORDING, 'es', SIGNAL);
    const headers = { 'content-type': String(requests[0]?.headers['content-type']) };
    const form = await new Response(requests[0]?.body, { headers }).formData();
    expect(Object.fromEntries(form)).toMatchObject({
      model: 'model',
      language: 'es',
      file: { name: 'recording.wav', size: RECORDING.audio.length },
    });
  });

  test('returns the transcript', async () => {
    const { endpoint } = await startEndpoint({ text: 'dos más dos' });
    const transcriber = createEndpointTranscriber(endpoint);
    expect(await transcriber.transcribeRecording(RECORDING, 'es', SIGNAL)).toBe('dos más dos');
  });

  test('rejects a reply without a transcript', async () => {
    const { endpoint } = await startEndpoint({ segments: [] });
    const transcriber = createEndpointTranscriber(endpoint);
    await expect(transcriber.transcribeRecording(RECORDING, 'es', SIGNAL)).rejects.toThrow('text');
  });
});
