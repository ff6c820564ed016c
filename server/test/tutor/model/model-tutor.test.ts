import { describe, expect, it } from 'vitest';
import {
  LEARNER,
  SIGNAL,
  createCompletion,
  createHttpError,
  startModelTutor,
} from './model-server';

describe('explainStep', () => {
  const steps = ['2x = 8', 'x = 4'].map((boardMarkup) => ({
    title: 'Title',
    narration: 'Narration',
    explanation: 'Explanation',
    boardMarkup,
  }));
  const request = { ...LEARNER, problemText: 'Problem', steps, stepIndex: 0, question: 'Why?' };
  const answered = createCompletion({ outcome: 'answered', text: 'Because it balances.' });

  it("returns the model's answer", async () => {
    const { tutor } = await startModelTutor([answered]);
    expect(await tutor.explainStep(request, SIGNAL)).toEqual({ text: 'Because it balances.' });
  });

  it('sends the question and the current step, and no later step', async () => {
    const { tutor, getBodies } = await startModelTutor([answered]);
    await tutor.explainStep(request, SIGNAL);
    expect(JSON.parse(getBodies()[0].messages[1].content)).toEqual({
      problem: 'Problem',
      earlierSteps: [],
      currentStep: { narration: 'Narration', board: '2x = 8' },
      question: 'Why?',
    });
  });

  it("declines with fixed text in the learner's language", async () => {
    const { tutor } = await startModelTutor([
      createCompletion({ outcome: 'declined', text: 'No' }),
    ]);
    const { text } = await tutor.explainStep({ ...request, language: 'es' }, SIGNAL);
    expect(text).toMatch(/^Solo puedo ayudarte con este problema/);
  });
});

describe('classifyMessage', () => {
  const request = { text: 'A message', language: 'en' };

  it("returns the model's level", async () => {
    const { tutor } = await startModelTutor([createCompletion({ level: 'danger' })]);
    expect(await tutor.classifyMessage(request, SIGNAL)).toBe('danger');
  });

  it.each([
    ['an unknown level', createCompletion({ level: 'fine' })],
    ['a refusal', createCompletion('', 'content_filter')],
    ['status 503', createHttpError(503)],
  ])('rejects after one request on %s', async (_, reply) => {
    const { tutor, requests } = await startModelTutor([reply]);
    await expect(tutor.classifyMessage(request, SIGNAL)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });
});

describe('generatePractice', () => {
  const practice = {
    problem: 'Each of 12 bags holds 3 apples. How many apples are there?',
    calculation: '12 \\times 3 = 36',
    answer: '36',
    hints: ['Think of equal groups.', 'Multiply 12 by 3.'],
  };

  async function generateWith(fields) {
    const { tutor } = await startModelTutor([createCompletion({ ...practice, ...fields })]);
    return tutor.generatePractice({ ...LEARNER, topicId: 'word-problems', seed: 1 }, SIGNAL);
  }

  it('returns the problem, its hints and its answer', async () => {
    expect(await generateWith({})).toEqual({
      source: 'model',
      topicId: 'word-problems',
      text: practice.problem,
      markup: null,
      hints: practice.hints,
      answerValues: ['36'],
    });
  });

  it('drops a hint that states the answer', async () => {
    const { hints } = await generateWith({ hints: ['It is under 360.', 'It is 36.'] });
    expect(hints).toEqual(['It is under 360.']);
  });

  it.each([{ calculation: '12 \\times 3 = 38', answer: '38' }, { answer: '38' }])(
    'rejects the wrong answer key in %j',
    async (fields) => {
      await expect(generateWith(fields)).rejects.toMatchObject({ fault: 'refuted_step' });
    },
  );
});

describe('gradeAnswer', () => {
  async function gradeTypedAnswer(expectedAnswer, answerText) {
    const { tutor, requests } = await startModelTutor([createCompletion({ grade: 'correct' })]);
    const problem = {
      source: 'model',
      topicId: 'waves',
      text: '?',
      answerValues: [expectedAnswer],
    };
    const result = await tutor.gradeAnswer({ ...LEARNER, problem, answerText }, SIGNAL);
    return { result, requestCount: requests.length };
  }

  it.each([
    ['1200', '1,200', 'correct'],
    ['36', '35', 'incorrect'],
    ['36', ' ', 'unreadable'],
  ])('grades expected %s and answer "%s" as %s locally', async (expected, answer, result) => {
    expect(await gradeTypedAnswer(expected, answer)).toEqual({ result, requestCount: 0 });
  });

  it.each([
    ['mitochondria', 'the mitocondria'],
    ['3.14', '3.1416'],
  ])('asks the model about expected %s and answer "%s"', async (expected, answer) => {
    expect(await gradeTypedAnswer(expected, answer)).toEqual({
      result: 'correct',
      requestCount: 1,
    });
  });
});

describe('readPage', () => {
  const region = {
    label: '2a)',
    text: 'Solve 2x = 8',
    left: 100,
    top: 200,
    right: 600,
    bottom: 300,
  };

  async function readWith(fields, options = { visionModelName: 'vision-model' }) {
    const page = { isReadable: true, pageText: '2a) Solve 2x = 8', problems: [region], ...fields };
    const { tutor } = await startModelTutor([createCompletion(page)], options);
    return tutor.readPage({ image: new Uint8Array([255, 216]), language: 'en' }, SIGNAL);
  }

  it('converts a region to fractions of the image', async () => {
    expect((await readWith({})).problems).toEqual([
      {
        label: '2a',
        text: 'Solve 2x = 8',
        boundingBox: { x: 0.1, y: 0.2, width: 0.5, height: 0.1 },
      },
    ]);
  });

  it('numbers problems in reading order when labels repeat', async () => {
    const { problems } = await readWith({ problems: [region, region] });
    expect(problems.map(({ label }) => label)).toEqual(['1', '2']);
  });

  it('returns no problem from an unreadable photo', async () => {
    expect(await readWith({ isReadable: false })).toMatchObject({
      isReadable: false,
      problems: [],
    });
  });

  it('adds to the page text a problem that it lacks', async () => {
    expect((await readWith({ pageText: 'A note' })).pageText).toBe('A note\nSolve 2x = 8');
  });

  it.each([{ right: 50 }, { bottom: 1400 }, { left: 0.1 }])(
    'rejects a region with %j',
    async (box) => {
      const result = readWith({ problems: [{ ...region, ...box }] });
      await expect(result).rejects.toMatchObject({ code: 'invalid_reply' });
    },
  );

  it('requires a vision model', async () => {
    await expect(readWith({}, {})).rejects.toThrow('visionModelName');
  });
});
