import { createModelTutor } from '../../../src/tutor/model/model-tutor';
import { isAnswerKeyRefuted, verifySolution } from '../../../src/tutor/model/verify-reply';
import { startRecordingServer } from '../../support/recording-server';

export const LEARNER = { language: 'en', grade: '7' };
export const SIGNAL = new AbortController().signal;

/** A chat completion whose content is `content`, or its JSON when it is not a string. */
export function createCompletion(content, finishReason = 'stop', messageFields = {}) {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return {
    body: {
      id: 'chatcmpl-1',
      object: 'chat.completion',
      created: 0,
      model: 'text-model',
      choices: [
        {
          index: 0,
          finish_reason: finishReason,
          message: { role: 'assistant', content: text, ...messageFields },
        },
      ],
    },
  };
}

export function createHttpError(status) {
  return { status, body: { error: { message: 'The request was: learner text', type: 'error' } } };
}

/** Starts an endpoint that sends `replies` in order and repeats the last. Null never responds. */
export async function startModelTutor(replies, options = {}) {
  const { url, requests } = await startRecordingServer(
    () => replies[Math.min(requests.length, replies.length) - 1],
  );
  const tutor = createModelTutor({
    baseUrl: `${url}/v1`,
    modelName: 'text-model',
    checks: {
      findTexError: async (tex) =>
        tex.includes('\\unknown') ? 'Undefined control sequence' : null,
      verifySolution: async (solution) => verifySolution(solution),
      isAnswerKeyRefuted: async (answerKey) => isAnswerKeyRefuted(answerKey),
    },
    ...options,
  });
  const getBodies = () => requests.map(({ body }) => JSON.parse(body.toString()));
  return { tutor, requests, getBodies };
}

export function createStepReply(fields = {}) {
  return {
    title: 'Next step',
    narration: 'We do the next step.',
    explanation: 'Here is why.',
    board: '',
    codeLanguage: 'none',
    currentLine: 0,
    traceColumns: [],
    traceRows: [],
    diagram: '',
    ...fields,
  };
}

export function createSolutionReply(boards = ['2x = 8', 'x = 4'], fields = {}) {
  return {
    outcome: 'solved',
    subject: 'math',
    topicIds: ['word-problems'],
    steps: boards.map((board) => createStepReply({ board })),
    answerText: '4 apples',
    answerTex: '',
    answerValues: ['4'],
    ...fields,
  };
}
