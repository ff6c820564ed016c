import { z } from 'zod';
import type { Localized } from '../learner';
import type { ExplainRequest, Explanation } from '../tutor-engine';
import type { ChatClient } from './chat-client';
import { isRefusal } from './model-error';
import { createExplainPrompt } from './prompts/explain-prompt';
import { assertSpokenText } from './reply-checks';

const MAX_EARLIER_STEP_COUNT = 8;

/** Fixed, so that nothing the model wrote about an unsuitable request reaches the learner. */
const DECLINED_TEXT: Localized = {
  en: "I can only help with this problem. Ask me about any step, and we'll work it out together.",
  es: 'Solo puedo ayudarte con este problema. Pregúntame por cualquier paso y lo resolvemos juntos.',
  zh: '我只能帮你解决这道题。哪一步不明白都可以问我，我们一起来想。',
  hi: 'मैं सिर्फ़ इसी सवाल में मदद कर सकता हूँ। किसी भी चरण के बारे में पूछो, हम मिलकर समझेंगे।',
};

const explanationSchema = z.object({
  outcome: z.enum(['answered', 'declined']),
  text: z.string().max(1500),
});

export async function explainStep(
  client: ChatClient,
  request: ExplainRequest,
  signal: AbortSignal,
): Promise<Explanation> {
  const { problemText, steps, stepIndex, question, language } = request;
  const declined = { text: DECLINED_TEXT[language] };
  const seenSteps = steps
    .slice(Math.max(0, stepIndex - MAX_EARLIER_STEP_COUNT), stepIndex + 1)
    .map(({ narration, boardMarkup }) => ({ narration, board: boardMarkup }));
  try {
    return await client.requestJson(
      {
        schemaName: 'explanation',
        schema: explanationSchema,
        instructions: createExplainPrompt(request),
        input: {
          problem: problemText,
          earlierSteps: seenSteps.slice(0, -1),
          currentStep: seenSteps.at(-1),
          question,
        },
        maxTokenCount: 2000,
        convertReply({ outcome, text }) {
          if (outcome === 'declined') return declined;
          assertSpokenText(text, 'text', language);
          return { text: text.trim() };
        },
      },
      signal,
    );
  } catch (error) {
    if (isRefusal(error)) return declined;
    throw error;
  }
}
