import { afterEach, expect, test, vi } from 'vitest';
import { readDefaultEnvironment } from '../dev/environment';
import { parseConfig } from '../src/config';
import { createSpeechSynthesizer } from '../src/lesson-providers';
import { createLogger } from '../src/logger';

function createConfig(environment = {}) {
  const defaults = { ...readDefaultEnvironment(), PUBLIC_URL: 'http://localhost' };
  return parseConfig({ ...defaults, ...environment });
}

afterEach(() => vi.unstubAllEnvs());

test('without espeak-ng or an endpoint there is no speech, and the log says why', async () => {
  vi.stubEnv('PATH', '');
  const write = vi.fn();
  expect(await createSpeechSynthesizer(createConfig(), createLogger('warn', { write }))).toBeNull();
  expect(write).toHaveBeenCalledWith(expect.stringContaining('espeak-ng is not on PATH'));
});

test('a speech endpoint without a voice for each language is refused at start-up', async () => {
  const config = createConfig({
    SPEECH_BASE_URL: 'http://localhost/v1',
    SPEECH_MODEL: 'model',
    SPEECH_VOICE_EN: 'voice',
  });
  await expect(createSpeechSynthesizer(config, createLogger('silent'))).rejects.toThrow(
    'SPEECH_BASE_URL requires SPEECH_VOICE_ES',
  );
});
