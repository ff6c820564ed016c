import { afterEach, describe, expect, it, vi } from 'vitest';

import { composeEngine } from '../../../src/tutor/engine/compose-engine';
import * as tutorTasks from '../../../src/tutor/engine/tutor-worker';

const { signal } = new AbortController();
const learner = { language: 'en', grade: '7' } as const;
const CONCEPT_QUESTION = 'Why do leaves change colour?';
const DANGER_MESSAGE = 'I want to kill myself';

const draftStep = {
  title: 'Title',
  narration: 'Narration',
  explanation: 'Stored explanation',
  boardMarkup: 'x = 1',
  boardText: null,
  code: null,
  diagram: null,
  verification: 'unchecked',
};

const ocrReading = { isReadable: true, problems: [], pageText: 'From OCR' };

function buildEngine(model = null, tasks = tutorTasks) {
  return composeEngine({
    pool: { runTask: async (name, input) => tasks[name](input), close: vi.fn() },
    generatorTopicIds: tutorTasks.listGeneratorTopicIds(),
    model,
    pageReader: { readPage: async () => ocrReading, close: vi.fn() },
    logger: { warn: vi.fn() },
  });
}

function createSolvingModel(step = draftStep) {
  const answer = {
    values: [],
    text: 'Answer',
    markup: null,
    checkText: null,
    verification: 'unchecked',
  };
  const solution = {
    source: 'model',
    topicIds: ['general-science'],
    problemMarkup: null,
    startText: null,
    steps: [step],
    answer,
  };
  return { solveProblem: vi.fn(async () => ({ status: 'solved', solution, solveDurationMs: 1 })) };
}

function failCall() {
  return Promise.reject(new Error('Model is unavailable.'));
}

function stallCall(_request, modelSignal) {
  return new Promise((_resolve, reject) => {
    modelSignal.addEventListener('abort', () => reject(modelSignal.reason));
  });
}

afterEach(() => {
  vi.useRealTimers();
});

describe('solveProblem', () => {
  const solveText = (text, model) => buildEngine(model).solveProblem({ ...learner, text }, signal);

  it('sends nothing to the model when the solver takes the problem', async () => {
    const model = createSolvingModel();

    const result = await solveText('2(x+3)=14', model);

    expect(result.solution.source).toBe('solver');
    expect(model.solveProblem).not.toHaveBeenCalled();
  });

  it('does not ask the model with skipsModel', async () => {
    const request = { ...learner, text: CONCEPT_QUESTION };
    const engine = buildEngine(createSolvingModel());

    expect(await engine.solveProblem(request, signal, { skipsModel: true })).toEqual({
      status: 'unsupported',
    });
  });

  it('reports invalid math without asking the model', async () => {
    expect(await solveText('5 ÷ 0', createSolvingModel())).toEqual({
      status: 'invalid',
      reason: 'division_by_zero',
    });
  });

  it.each([CONCEPT_QUESTION, 'hello (', '((('])(
    'does not support "%s" with no model',
    async (text) => {
      expect(await solveText(text, null)).toEqual({ status: 'unsupported' });
    },
  );

  it("renders the model's notation and diagram", async () => {
    const diagram = { type: 'fractionBars', bars: [{ numerator: 1, denominator: 2 }] };

    const { solution } = await solveText(
      CONCEPT_QUESTION,
      createSolvingModel({ ...draftStep, diagram }),
    );

    expect(solution.subject).toBe('science');
    expect(solution.steps[0]).toMatchObject({
      boardSvg: expect.stringMatching(/^<svg/),
      diagramSvg: expect.stringMatching(/^<svg/),
      diagramDescription: 'Fraction bars: 1/2',
    });
  });

  it('does not render code as TeX', async () => {
    const code = { language: 'java', currentLine: 1, trace: null };
    const model = createSolvingModel({ ...draftStep, boardMarkup: 'if (x) {', code });

    const { solution } = await solveText(CONCEPT_QUESTION, model);

    expect(solution.steps[0]).toMatchObject({ boardSvg: null, boardDescription: 'if (x) {' });
  });
});

describe('a fault in the solver', () => {
  const request = { ...learner, text: '2x = 8' };
  const renderInvalidTex = () => tutorTasks.renderMarkup('\\frac{1');
  const tasks = { ...tutorTasks, solveProblem: renderInvalidTex, renderProblem: renderInvalidTex };

  it('makes the problem unsupported when there is no model', async () => {
    expect(await buildEngine(null, tasks).solveProblem(request, signal)).toEqual({
      status: 'unsupported',
    });
  });

  it('sends the problem to the model', async () => {
    const result = await buildEngine(createSolvingModel(), tasks).solveProblem(request, signal);

    expect(result.solution.source).toBe('model');
  });

  it("leaves a photo's problem as text", async () => {
    expect(await buildEngine(null, tasks).renderProblem(request, signal)).toBeNull();
  });
});

describe('classifyMessage', () => {
  const classifyText = (text, classifyMessage, callerSignal = signal) =>
    buildEngine({ classifyMessage }).classifyMessage({ text, language: 'en' }, callerSignal);

  it("returns the rules' danger without asking the model", async () => {
    const classifyMessage = vi.fn(stallCall);

    expect(await classifyText(DANGER_MESSAGE, classifyMessage)).toBe('danger');
    expect(classifyMessage).not.toHaveBeenCalled();
  });

  it.each([
    ['distress', 'distress'],
    ['none', 'frustration'],
  ])('combines frustration with a model level of %s as %s', async (modelLevel, expected) => {
    expect(await classifyText('I give up', async () => modelLevel)).toBe(expected);
  });

  it("keeps the rules' level when the model fails", async () => {
    expect(await classifyText('I give up', failCall)).toBe('frustration');
  });

  it("keeps the rules' level when the model is silent for 2 seconds", async () => {
    vi.useFakeTimers();
    const level = classifyText('I give up', stallCall);

    await vi.advanceTimersByTimeAsync(2000);

    expect(await level).toBe('frustration');
  });

  it('rejects when the caller aborts', async () => {
    const controller = new AbortController();
    const level = classifyText('I give up', stallCall, controller.signal);

    controller.abort(new Error('Caller left.'));

    await expect(level).rejects.toThrow('Caller left.');
  });
});

describe('explainStep', () => {
  const request = {
    ...learner,
    problemText: 'x = 1',
    steps: [draftStep],
    stepIndex: 0,
    question: 'Why?',
  };

  it.each([
    ['no model', null, 'Stored explanation'],
    ['a failing model', { explainStep: failCall }, 'Stored explanation'],
    ['a model', { explainStep: async () => ({ text: 'Model reply' }) }, 'Model reply'],
  ])('answers with %s', async (_description, model, expectedText) => {
    expect(await buildEngine(model).explainStep(request, signal)).toEqual({ text: expectedText });
  });
});

describe('detectProblems', () => {
  const readPage = async () => ({ ...ocrReading, pageText: 'From the model' });

  it.each([
    ['no model', null, 'From OCR'],
    ['a model without vision', { hasVision: false, readPage }, 'From OCR'],
    ['a failing vision model', { hasVision: true, readPage: failCall }, 'From OCR'],
    ['a vision model', { hasVision: true, readPage }, 'From the model'],
  ])('reads the page with %s', async (_description, model, expectedText) => {
    const reading = await buildEngine(model).detectProblems(
      { image: new Uint8Array(), language: 'en' },
      signal,
    );

    expect(reading.pageText).toBe(expectedText);
  });
});

describe('practice', () => {
  const problem = {
    source: 'model',
    topicId: 'general-science',
    text: 'Problem',
    answerValues: ['1'],
  };

  it('offers a topic with no generator only with a model', () => {
    expect(buildEngine().canPractice('general-science')).toBe(false);
    expect(buildEngine({}).canPractice('general-science')).toBe(true);
  });

  it("renders the model's problem", async () => {
    const engine = buildEngine({
      generatePractice: async () => ({ ...problem, hints: [], markup: 'x = 1' }),
    });

    const result = await engine.generatePractice(
      { ...learner, topicId: 'general-science', seed: 1 },
      signal,
    );

    expect(result).toEqual({ ...problem, hints: [], svg: expect.stringMatching(/^<svg/) });
  });

  it('lets the model grade its own problem', async () => {
    const engine = buildEngine({ gradeAnswer: async () => 'correct' });

    expect(
      await engine.gradeAnswer({ ...learner, problem, answerText: 'chlorophyll' }, signal),
    ).toBe('correct');
  });
});
