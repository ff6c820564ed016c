import OpenAI from 'openai';

/** A client for one of the operator's endpoints. Without `apiKey`, requests have no Authorization. */
export function createOpenAiClient({
  baseUrl,
  apiKey,
}: {
  baseUrl: string;
  apiKey?: string;
}): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // The package requires a key, and reads OPENAI_* variables for every option left undefined.
    apiKey: apiKey ?? 'unused',
    defaultHeaders: apiKey ? {} : { Authorization: null },
    organization: null,
    project: null,
    logLevel: 'off',
    // Its own retry delay ignores the abort signal.
    maxRetries: 0,
  });
}
