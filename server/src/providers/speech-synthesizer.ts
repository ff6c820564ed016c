import type { Language } from '../tutor/learner';

export interface SpeechSynthesizer {
  /** Resolves to a complete WAV file. `text` already has its math symbols converted to words. */
  synthesizeSpeech(text: string, language: Language, signal: AbortSignal): Promise<Buffer>;
}
