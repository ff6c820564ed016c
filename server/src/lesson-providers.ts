import { join } from 'node:path';
import { ConfigError, type Config } from './config';
import type { Logger } from './logger';
import { getModelOptions } from './model-options';
import { createEndpointSynthesizer, createEndpointTranscriber } from './providers/audio-endpoints';
import { createEspeakSynthesizer, isEspeakInstalled } from './providers/espeak-synthesizer';
import { createDiskPhotoStorage, type PhotoStorage } from './providers/photo-storage';
import type { SpeechSynthesizer } from './providers/speech-synthesizer';
import type { Transcriber } from './providers/transcriber';
import type { VideoProvider } from './providers/video-provider';
import { createYouTubeVideoProvider } from './providers/youtube-video-provider';
import { createTutorEngine } from './tutor/engine/create-tutor-engine';
import type { TutorEngine } from './tutor/tutor-engine';

/** A null provider is not configured, and `GET /capabilities` says so. */
export interface LessonProviders {
  tutorEngine: TutorEngine;
  photoStorage: PhotoStorage;
  speechSynthesizer: SpeechSynthesizer | null;
  transcriber: Transcriber | null;
  videoProvider: VideoProvider | null;
}

type EndpointSetting = Extract<keyof Config, `${'SPEECH' | 'TRANSCRIPTION'}_${string}`>;

function getRequiredSetting(config: Config, name: EndpointSetting): string {
  const value = config[name];
  if (value) return value;
  const [prefix] = name.split('_');
  throw new ConfigError(`Invalid configuration: ${prefix}_BASE_URL requires ${name}`);
}

export async function createSpeechSynthesizer(
  config: Config,
  logger: Logger,
): Promise<SpeechSynthesizer | null> {
  if (config.SPEECH_BASE_URL) {
    return createEndpointSynthesizer({
      baseUrl: config.SPEECH_BASE_URL,
      apiKey: config.SPEECH_API_KEY,
      model: getRequiredSetting(config, 'SPEECH_MODEL'),
      voices: {
        en: getRequiredSetting(config, 'SPEECH_VOICE_EN'),
        es: getRequiredSetting(config, 'SPEECH_VOICE_ES'),
        zh: getRequiredSetting(config, 'SPEECH_VOICE_ZH'),
        hi: getRequiredSetting(config, 'SPEECH_VOICE_HI'),
      },
    });
  }
  if (await isEspeakInstalled()) return createEspeakSynthesizer();
  logger.warn(
    'espeak-ng is not on PATH and SPEECH_BASE_URL is not set: lessons have captions only',
  );
  return null;
}

function createTranscriber(config: Config): Transcriber | null {
  if (!config.TRANSCRIPTION_BASE_URL) return null;
  return createEndpointTranscriber({
    baseUrl: config.TRANSCRIPTION_BASE_URL,
    apiKey: config.TRANSCRIPTION_API_KEY,
    model: getRequiredSetting(config, 'TRANSCRIPTION_MODEL'),
  });
}

export async function createLessonProviders(
  config: Config,
  logger: Logger,
): Promise<LessonProviders> {
  const apiKey = config.YOUTUBE_API_KEY;
  return {
    photoStorage: createDiskPhotoStorage(join(config.DATA_DIRECTORY, 'photos')),
    speechSynthesizer: await createSpeechSynthesizer(config, logger),
    transcriber: createTranscriber(config),
    videoProvider: apiKey ? createYouTubeVideoProvider({ apiKey }) : null,
    tutorEngine: await createTutorEngine({ model: getModelOptions(config), logger }),
  };
}
