import { randomInt } from 'node:crypto';
import type { AppContext } from '../../context';
import type { Language } from '../../tutor/learner';
import { classifyByRules } from '../../tutor/safety/classify-by-rules';
import { getEncouragingLine, isCardLevel } from '../../tutor/safety/safety-messages';
import type { SafetyLevel } from '../../tutor/tutor-engine';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { getAudioPath, type SpeechContext } from '../speech/audio-path';
import type { SpokenText } from '../speech/schemas';
import { TUTOR_TIMEOUT_MS } from '../tutor-call';
import { openSafetyEvent } from './safety-events';
import type { Screening } from './schemas';

const MAX_COMPLAINT_WORD_COUNT = 6;
const ENCOURAGEMENT_INDEX_LIMIT = 100;

export type ScreeningContext = SpeechContext &
  Pick<AppContext, 'database' | 'clock' | 'logger' | 'rateLimiter' | 'tutorEngine'>;

/** Never rejects: past the model's rate limit, or if the engine fails, the phrase rules decide. */
async function classifyText(
  { tutorEngine, rateLimiter, logger }: ScreeningContext,
  { profileId, language }: LearnerPrincipal,
  text: string,
): Promise<SafetyLevel> {
  try {
    if (tutorEngine.capabilities.model) await rateLimiter.consume('modelClassification', profileId);
    const signal = AbortSignal.timeout(TUTOR_TIMEOUT_MS);
    return await tutorEngine.classifyMessage({ text, language }, signal);
  } catch (error) {
    logger.warn({ err: error }, 'Message classified by the phrase rules alone');
    return classifyByRules(text);
  }
}

function createEncouragement(context: SpeechContext, language: Language): SpokenText {
  const index = randomInt(ENCOURAGEMENT_INDEX_LIMIT);
  return {
    text: getEncouragingLine(language, index),
    audioPath: getAudioPath(context, `/encouragements/${language}/${index}`),
  };
}

/**
 * Classifies a learner's text and records a SafetyEvent if it needs a card. Call it before the rate
 * limit and the quota, so that neither can hide the card.
 */
export async function screenText(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  text: string,
  sessionId: string | null = null,
): Promise<Screening> {
  const safetyLevel = await classifyText(context, learner, text);
  return {
    safetyLevel,
    safetyCard: isCardLevel(safetyLevel)
      ? await openSafetyEvent(context, learner, safetyLevel, sessionId)
      : null,
    encouragement:
      safetyLevel === 'frustration' ? createEncouragement(context, learner.language) : null,
  };
}

function countWords(text: string): number {
  const segments = new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text);
  return [...segments].filter((segment) => segment.isWordLike).length;
}

/**
 * False when `screening` is the whole response: a safety card, or encouragement for a short
 * complaint with no number and no question in it, such as "I give up".
 */
export function needsTutorResponse(screening: Screening, text: string): boolean {
  if (screening.safetyCard) return false;
  if (!screening.encouragement) return true;
  return /[\p{N}?？¿=]/u.test(text) || countWords(text) > MAX_COMPLAINT_WORD_COUNT;
}
