import { and, eq, lt } from 'drizzle-orm';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import { speechClips } from '../../db/schema/speech-clips';
import { ApiError } from '../../errors';
import { hashToken } from '../../secrets';
import type { Language } from '../../tutor/learner';
import { convertToSpokenText } from '../../tutor/speech/spoken-text';
import { createCallDeduplicator } from '../call-deduplicator';

export const SPEECH_RETENTION_MS = DAY_MS;
const SYNTHESIS_TIMEOUT_MS = 20 * SECOND_MS;

type SpeechCacheContext = Pick<AppContext, 'database' | 'clock' | 'logger' | 'speechSynthesizer'>;

export interface Utterance {
  /** The profile whose cache holds the audio. */
  profileId: string;
  text: string;
  language: Language;
}

export interface SpeechCache {
  /** Resolves to the cached WAV audio, synthesizing it first if it is absent. */
  getAudio(utterance: Utterance): Promise<Buffer>;
  deleteExpiredClips(): Promise<void>;
}

export function createSpeechCache(context: SpeechCacheContext): SpeechCache {
  const { database, clock, logger, speechSynthesizer } = context;
  const deduplicateCall = createCallDeduplicator<Buffer>();

  async function synthesizeAudio({ text, language }: Utterance): Promise<Buffer> {
    if (!speechSynthesizer) throw new ApiError('speech_unavailable', 'Speech is not configured');
    try {
      const signal = AbortSignal.timeout(SYNTHESIS_TIMEOUT_MS);
      const spokenText = convertToSpokenText(text, language);
      return await speechSynthesizer.synthesizeSpeech(spokenText, language, signal);
    } catch (error) {
      logger.error({ err: error }, 'Speech synthesis failed');
      throw new ApiError('speech_unavailable', 'Speech synthesis failed');
    }
  }

  async function loadAudio(utterance: Utterance, textHash: string): Promise<Buffer> {
    const { profileId } = utterance;
    const [clip] = await database
      .select({ audio: speechClips.audio })
      .from(speechClips)
      .where(and(eq(speechClips.profileId, profileId), eq(speechClips.textHash, textHash)));
    if (clip) return clip.audio;

    const audio = await synthesizeAudio(utterance);
    const { rowCount } = await database
      .insert(speechClips)
      .values({ profileId, textHash, audio, createdAt: clock.getNow() })
      .onConflictDoNothing();
    // Another process stored its clip first. All byte ranges must come from the same clip.
    return rowCount === 0 ? loadAudio(utterance, textHash) : audio;
  }

  return {
    getAudio(utterance) {
      const textHash = hashToken(`${utterance.language}:${utterance.text}`);
      return deduplicateCall(`${utterance.profileId}:${textHash}`, () =>
        loadAudio(utterance, textHash),
      );
    },

    async deleteExpiredClips() {
      const cutoff = addMilliseconds(clock.getNow(), -SPEECH_RETENTION_MS);
      await database.delete(speechClips).where(lt(speechClips.createdAt, cutoff));
    },
  };
}
