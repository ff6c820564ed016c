import { randomInt } from 'node:crypto';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import type { Language } from '../../tutor/learner';
import { classifyByRules } from '../../tutor/safety/classify-by-rules';
import { getEncouragingLine, isCardLevel } from '../../tutor/safety/safety-messages';
import type { SafetyLevel } from '../../tutor/tutor-engine';
import type { LearnerPrincipal } from '../accounts/access-tokens';
import { MAX_TEXT_LENGTH } from '../request-schemas';
import { getAudioPath, type SpeechContext } from '../speech/audio-path';
import type { SpokenText } from '../speech/schemas';
import { TUTOR_TIMEOUT_MS } from '../tutor-call';
import { openSafetyEvent } from './safety-events';
import type { Screening } from './schemas';

const MAX_COMPLAINT_WORD_COUNT = 6;
const ENCOURAGEMENT_INDEX_LIMIT = 100;

/** The phrase rules run on the event loop, so only the two ends of a longer text are classified. */
const MAX_CLASSIFIED_LENGTH = 10_000;

export type ScreeningContext = SpeechContext &
  Pick<AppContext, 'database' | 'clock' | 'logger' | 'rateLimiter' | 'tutorEngine'>;

function removeExcessMiddle(text: string): string {
  if (text.length <= MAX_CLASSIFIED_LENGTH) return text;
  const endLength = MAX_CLASSIFIED_LENGTH / 2;
  return `${text.slice(0, endLength)}\n${text.slice(-endLength)}`;
}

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
  const safetyLevel = await classifyText(context, learner, removeExcessMiddle(text));
  return {
    safetyLevel,
    safetyCard: isCardLevel(safetyLevel)
      ? await openSafetyEvent(context, learner, safetyLevel, sessionId)
      : null,
    encouragement:
      safetyLevel === 'frustration' ? createEncouragement(context, learner.language) : null,
  };
}

/** Screens a request's `text` field, then refuses it if it is too long and needs no card. */
export async function screenMessage(
  context: ScreeningContext,
  learner: LearnerPrincipal,
  text: string,
  sessionId: string | null = null,
): Promise<Screening> {
  const screening = await screenText(context, learner, text, sessionId);
  if (text.length > MAX_TEXT_LENGTH && !screening.safetyCard) {
    const message = `text exceeds ${MAX_TEXT_LENGTH} characters`;
    throw new ApiError('invalid_request', message, { fields: ['text'] });
  }
  return screening;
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
