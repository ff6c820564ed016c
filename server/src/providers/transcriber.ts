import type { Language } from '../tutor/learner';

export interface Recording {
  audio: Buffer;
  /** Without a dot. Endpoints select a decoder by the file name. */
  extension: string;
  mimeType: string;
}

export interface Transcriber {
  transcribeRecording(
    recording: Recording,
    language: Language,
    signal: AbortSignal,
  ): Promise<string>;
}
