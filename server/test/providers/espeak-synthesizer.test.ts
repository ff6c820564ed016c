import { parseBuffer } from 'music-metadata';
import { afterEach, expect, test, vi } from 'vitest';
import { createEspeakSynthesizer, isEspeakInstalled } from '../../src/providers/espeak-synthesizer';
import type { Language } from '../../src/tutor/learner';

function synthesizeSpeech(text: string, language: Language = 'en') {
  return createEspeakSynthesizer().synthesizeSpeech(text, language, new AbortController().signal);
}

afterEach(() => vi.unstubAllEnvs());

test.each<[Language, string]>([
  ['en', 'Take six away from both sides.'],
  ['es', 'Restamos seis en los dos lados.'],
  ['zh', '两边同时减去六。'],
  ['hi', 'दोनों तरफ़ से छह घटाते हैं।'],
])('speaks a sentence in %s', async (language, text) => {
  const { format } = await parseBuffer(await synthesizeSpeech(text, language));
  expect(format.duration).toBeGreaterThan(1);
  expect(format.duration).toBeLessThan(6);
});

test('declares the real size of the audio', async () => {
  const wav = await synthesizeSpeech('Hello');
  expect([wav.readUInt32LE(4), wav.readUInt32LE(40)]).toEqual([wav.length - 8, wav.length - 44]);
});

test('speaks text that looks like an option', async () => {
  const { format } = await parseBuffer(await synthesizeSpeech('--version'));
  expect(format.duration).toBeGreaterThan(0.3);
});

test('speaks double brackets as text, not as phoneme codes', async () => {
  const audio = await synthesizeSpeech('[[one two]]');
  expect(audio.equals(await synthesizeSpeech('  one two  '))).toBe(true);
});

test('reports that the program is not on PATH', async () => {
  vi.stubEnv('PATH', '');
  expect(await isEspeakInstalled()).toBe(false);
});
