import type { z } from 'zod';

import { ConfigError, type modelConfigSchema } from './config';
import type { ModelOptions } from './tutor/model/model-tutor';

/** Returns null when no model is configured. */
export function getModelOptions(config: z.output<typeof modelConfigSchema>): ModelOptions | null {
  if (!config.MODEL_BASE_URL) return null;
  if (!config.MODEL_NAME) {
    throw new ConfigError('Invalid configuration: MODEL_BASE_URL requires MODEL_NAME');
  }
  return {
    baseUrl: config.MODEL_BASE_URL,
    apiKey: config.MODEL_API_KEY,
    modelName: config.MODEL_NAME,
    visionModelName: config.MODEL_VISION_NAME,
  };
}
