import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Localized } from '../tutor/learner';
import type { SpeechSynthesizer } from './speech-synthesizer';
import { setWavSizes } from './wav-header';

const runProgram = promisify(execFile);

const PROGRAM = 'espeak-ng';
const WORDS_PER_MINUTE = 150;
const MAX_AUDIO_BYTES = 32 * 1024 * 1024;

// The plain `cmn` voice reads tone numbers aloud in English.
const VOICES: Localized = { en: 'en-us', es: 'es-419', zh: 'cmn-latn-pinyin', hi: 'hi' };

/** espeak-ng reads `[[...]]` as phoneme codes, and control characters as embedded commands. */
function removeEspeakSyntax(text: string): string {
  return text.replace(/[\p{Cc}[\]]/gu, ' ');
}

export async function isEspeakInstalled(): Promise<boolean> {
  try {
    await runProgram(PROGRAM, ['--version']);
    return true;
  } catch {
    return false;
  }
}

export function createEspeakSynthesizer(): SpeechSynthesizer {
  return {
    async synthesizeSpeech(text, language, signal) {
      const execution = runProgram(
        PROGRAM,
        ['-v', VOICES[language], '-s', String(WORDS_PER_MINUTE), '-b', '1', '--stdin', '--stdout'],
        { encoding: 'buffer', maxBuffer: MAX_AUDIO_BYTES, signal },
      );
      // A write fails only if the process has exited, which `execution` reports.
      execution.child.stdin?.on('error', () => undefined).end(`${removeEspeakSyntax(text)}\n`);
      return setWavSizes((await execution).stdout);
    },
  };
}
