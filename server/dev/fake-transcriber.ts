import type { Transcriber } from '../src/providers/transcriber';

export interface FakeTranscriber extends Transcriber {
  /** The text returned for every recording. */
  transcript: string;
}

export function createFakeTranscriber(): FakeTranscriber {
  const transcriber: FakeTranscriber = {
    transcript: 'two x plus three equals eleven',
    transcribeRecording: async () => transcriber.transcript,
  };
  return transcriber;
}
