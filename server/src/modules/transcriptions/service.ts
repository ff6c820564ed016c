import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import { SECOND_MS } from '../../clock';
import type { AppContext } from '../../context';
import { ApiError } from '../../errors';
import type { Recording } from '../../providers/transcriber';
import type { Language } from '../../tutor/learner';

/** Twice the size of 60 s at the app's 128 kbit/s. */
export const MAX_RECORDING_BYTES = 2 * 1024 * 1024;
const MIN_RECORDING_BYTES = 1024;

/** Transcription models invent text for a recording that is too short to hold a word. */
const MIN_DURATION_SECONDS = 0.4;
/** The app stops recording at 60 s, and the encoder can run slightly past that. */
const MAX_DURATION_SECONDS = 62;

const TRANSCRIPTION_TIMEOUT_MS = 30 * SECOND_MS;
const ACCEPTED_EXTENSIONS = ['m4a', 'mp4', 'webm', 'ogg', 'opus', 'wav', 'mp3', 'flac'];

function throwInvalidRecording(): never {
  const message = `The file is not intact audio of type ${ACCEPTED_EXTENSIONS.join(', ')}`;
  throw new ApiError('recording_invalid', message);
}

async function validateRecording(audio: Buffer): Promise<Recording> {
  const fileType = await fileTypeFromBuffer(audio).catch(throwInvalidRecording);
  if (audio.length < MIN_RECORDING_BYTES) {
    throw new ApiError('recording_too_short', `The file is under ${MIN_RECORDING_BYTES} bytes`);
  }
  if (!fileType || !ACCEPTED_EXTENSIONS.includes(fileType.ext)) throwInvalidRecording();

  // A streamed container declares no duration, and is limited by its size alone.
  const { duration } = await parseBuffer(audio, undefined, { duration: true }).then(
    (metadata) => metadata.format,
    throwInvalidRecording,
  );
  if (duration && duration < MIN_DURATION_SECONDS) {
    throw new ApiError('recording_too_short', `The duration is under ${MIN_DURATION_SECONDS} s`);
  }
  if (duration && duration > MAX_DURATION_SECONDS) {
    throw new ApiError('recording_too_long', `The duration exceeds ${MAX_DURATION_SECONDS} s`);
  }
  return { audio, extension: fileType.ext, mimeType: fileType.mime };
}

/** Returns the text of a recording. Neither the audio nor the text is stored. */
export async function transcribeUpload(
  { transcriber, logger }: Pick<AppContext, 'transcriber' | 'logger'>,
  audio: Buffer,
  language: Language,
): Promise<string> {
  if (!transcriber) {
    throw new ApiError('transcription_unavailable', 'TRANSCRIPTION_BASE_URL is not configured');
  }
  const recording = await validateRecording(audio);
  const transcript = await transcriber
    .transcribeRecording(recording, language, AbortSignal.timeout(TRANSCRIPTION_TIMEOUT_MS))
    .catch((error: unknown) => {
      logger.error({ err: error }, 'Transcription failed');
      throw new ApiError('transcription_failed', 'The transcription endpoint failed');
    });
  if (!/[\p{L}\p{N}]/u.test(transcript)) {
    throw new ApiError('no_speech_detected', 'The transcript has no letter or digit');
  }
  return transcript.trim();
}
