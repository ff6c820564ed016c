import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ });
const positiveInteger = z.coerce.number().int().positive();
const commaSeparatedList = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()));

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: positiveInteger.min(5).default(20),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

const configSchema = databaseConfigSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/+$/, '')),
  TRUSTED_PROXIES: commaSeparatedList.optional(),
  DATA_DIRECTORY: z.string(),
  JOB_CONCURRENCY: positiveInteger.default(16),

  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  SUPPORT_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),

  MODEL_BASE_URL: httpUrl.optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_VISION_NAME: z.string().optional(),
  SPEECH_BASE_URL: httpUrl.optional(),
  SPEECH_API_KEY: z.string().optional(),
  SPEECH_MODEL: z.string().optional(),
  SPEECH_VOICE_EN: z.string().optional(),
  SPEECH_VOICE_ES: z.string().optional(),
  SPEECH_VOICE_ZH: z.string().optional(),
  SPEECH_VOICE_HI: z.string().optional(),
  TRANSCRIPTION_BASE_URL: httpUrl.optional(),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRANSCRIPTION_MODEL: z.string().optional(),
  YOUTUBE_API_KEY: z.string().optional(),
  YOUTUBE_DAILY_SEARCH_LIMIT: positiveInteger.default(100),

  SUBSCRIPTION_PRODUCT_IDS: commaSeparatedList.default(['chalkstep.monthly', 'chalkstep.yearly']),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_APP_ID: positiveInteger.optional(),
  APPLE_ISSUER_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY_PATH: z.string().optional(),
  APPLE_ROOT_CERTIFICATE_PATHS: commaSeparatedList.optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_KEY_PATH: z.string().optional(),
  GOOGLE_PLAY_PUSH_EMAIL: z.email().optional(),
});

/** The settings that the `tutor` command needs. */
export const modelConfigSchema = configSchema.pick({
  MODEL_BASE_URL: true,
  MODEL_API_KEY: true,
  MODEL_NAME: true,
  MODEL_VISION_NAME: true,
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** An operator's mistake. The message is safe to print: it names settings, never their values. */
export class ConfigError extends Error {}

/** Validates `environment` against `schema`. A blank variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    throw new ConfigError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}
