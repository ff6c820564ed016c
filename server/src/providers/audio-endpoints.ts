import { toFile } from 'openai';
import { z } from 'zod';
import type { Localized } from '../tutor/learner';
import { createOpenAiClient } from '../tutor/model/openai-client';
import type { SpeechSynthesizer } from './speech-synthesizer';
import type { Transcriber } from './transcriber';
import { setWavSizes } from './wav-header';

/** The operator's server for the OpenAI-compatible audio protocol. */
export interface AudioEndpoint {
  baseUrl: string;
  apiKey: string | undefined;
  model: string;
}

export interface SpeechEndpoint extends AudioEndpoint {
  voices: Localized;
}

const transcriptionSchema = z.object({ text: z.string() });

export function createEndpointSynthesizer(endpoint: SpeechEndpoint): SpeechSynthesizer {
  const client = createOpenAiClient(endpoint);
  return {
    async synthesizeSpeech(text, language, signal) {
      const response = await client.audio.speech.create(
        {
          model: endpoint.model,
          voice: endpoint.voices[language],
          input: text,
          response_format: 'wav',
        },
        { signal },
      );
      return setWavSizes(Buffer.from(await response.arrayBuffer()));
    },
  };
}

export function createEndpointTranscriber(endpoint: AudioEndpoint): Transcriber {
  const client = createOpenAiClient(endpoint);
  return {
    async transcribeRecording({ audio, extension, mimeType }, language, signal) {
      const file = await toFile(audio, `recording.${extension}`, { type: mimeType });
      const response = await client.audio.transcriptions.create(
        { model: endpoint.model, file, language, response_format: 'json' },
        { signal },
      );
      return transcriptionSchema.parse(response).text;
    },
  };
}
