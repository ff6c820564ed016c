import { describe, expect, it } from 'vitest';
import { diagramSchema } from '../../../src/tutor/diagrams/diagram-schema';
import { DIAGRAM_EXAMPLES } from '../../../src/tutor/model/prompts/diagram-examples';
import {
  LEARNER,
  SIGNAL,
  createCompletion,
  createSolutionReply,
  createStepReply,
  startModelTutor,
} from './model-server';

const REQUEST = { ...LEARNER, text: 'Two bags hold 8 apples. How many are in one?' };

async function solveWith(reply, request = REQUEST) {
  const { tutor } = await startModelTutor([createCompletion(reply)]);
  return tutor.solveProblem(request, SIGNAL);
}

function createOneStepReply(stepFields) {
  return createSolutionReply([], { steps: [createStepReply(stepFields)] });
}

async function solveOneStep(stepFields) {
  return (await solveWith(createOneStepReply(stepFields))).solution.steps[0];
}

it('marks derived steps and leaves the translation and the answer unchecked', async () => {
  const { solution } = await solveWith(createSolutionReply(undefined, { answerTex: 'x = 4' }));
  expect(solution).toMatchObject({
    source: 'model',
    steps: [
      { boardMarkup: '2x = 8', boardText: '2x = 8', verification: 'unchecked' },
      { boardMarkup: 'x = 4', boardText: 'x = 4', verification: 'verified' },
    ],
    answer: { values: ['4'], text: '4 apples', markup: 'x = 4', verification: 'unchecked' },
  });
});

it('checks the first step against a problem that is one line of math', async () => {
  const { solution } = await solveWith(createSolutionReply(['x = 4']), {
    ...LEARNER,
    text: '2x=8',
  });
  expect(solution.steps[0].verification).toBe('verified');
});

it.each(['declined', 'unsupported'])('returns the outcome %s', async (outcome) => {
  const reply = createSolutionReply([], { outcome, subject: '', topicIds: [], answerText: '' });
  expect(await solveWith(reply)).toEqual({ status: outcome });
});

it("treats the endpoint's refusal as declined", async () => {
  const { tutor } = await startModelTutor([createCompletion('', 'stop', { refusal: 'No.' })]);
  expect(await tutor.solveProblem(REQUEST, SIGNAL)).toEqual({ status: 'declined' });
});

it('names the grade and the language in the prompt', async () => {
  const { tutor, getBodies } = await startModelTutor([createCompletion(createSolutionReply())]);
  await tutor.solveProblem({ ...REQUEST, grade: '2', language: 'es' }, SIGNAL);
  expect(getBodies()[0].messages[0].content).toMatch(/in grade 2[^]*in Spanish/);
});

describe.each([
  ['equality_chain', createSolutionReply(['x = 8 \\div 2 = 4']), 'step 1 has more than one "="'],
  ['refuted_step', createSolutionReply(['2x = 8', 'x = 5']), 'step 2, x = 5, is false'],
  ['refuted_step', createSolutionReply(undefined, { answerTex: 'x = 5' }), 'answerTex, x = 5'],
  ['invalid_tex', createSolutionReply(['\\unknown']), 'Undefined control sequence'],
  ['invalid_tex', createSolutionReply(['2 \times 3']), 'backslash twice'],
  ['invalid_tex', createSolutionReply(['2 + 2 \\phantom{+ 1} = 5']), 'invisible'],
  ['invalid_tex', createSolutionReply(['2^10 = 1024']), 'braces'],
  ['invalid_text', createOneStepReply({ narration: 'Take \\frac{1}{2}.' }), 'plain text'],
  ['schema_mismatch', createSolutionReply([]), 'needs steps'],
])('fault %s (%#)', (fault, reply, feedback) => {
  it('is sent back to the model with its reason', async () => {
    const replies = [reply, createSolutionReply()].map((content) => createCompletion(content));
    const { tutor, getBodies } = await startModelTutor(replies);
    expect((await tutor.solveProblem(REQUEST, SIGNAL)).status).toBe('solved');
    expect(getBodies()[1].messages.at(-1).content).toContain(feedback);
  });

  it('fails the solve when it is repeated', async () => {
    const { tutor, requests } = await startModelTutor([createCompletion(reply)]);
    await expect(tutor.solveProblem(REQUEST, SIGNAL)).rejects.toMatchObject({ fault });
    expect(requests).toHaveLength(2);
  });
});

it('rejects English narration for a Hindi learner', async () => {
  const result = solveWith(createSolutionReply(), { ...REQUEST, language: 'hi' });
  await expect(result).rejects.toMatchObject({ fault: 'invalid_text' });
});

it.each(['\\ce{^14C}', 'e^- + p', '25\\%'])('accepts the board %s', async (board) => {
  expect((await solveOneStep({ board })).boardMarkup).toBe(board);
});

it('removes dollar signs around a board', async () => {
  expect((await solveOneStep({ board: '$$2x = 8$$' })).boardMarkup).toBe('2x = 8');
});

it.each([
  [['made-up', 'waves', 'waves'], ['waves']],
  [['made-up'], ['general-science']],
])('turns topics %j into %j', async (topicIds, expected) => {
  const { solution } = await solveWith(createSolutionReply([''], { subject: 'science', topicIds }));
  expect(solution.topicIds).toEqual(expected);
});

describe('diagrams', () => {
  const diagram = { type: 'fractionBars', bars: [{ numerator: 1, denominator: 2 }] };

  it.each([JSON.stringify(diagram), diagram])('keeps the valid diagram %j', async (value) => {
    expect((await solveOneStep({ diagram: value })).diagram).toEqual(diagram);
  });

  it.each(['<svg></svg>', '{"type":"fractionBars","bars":[]}', null])('drops %j', async (value) => {
    expect((await solveOneStep({ diagram: value })).diagram).toBeNull();
  });

  it.each(DIAGRAM_EXAMPLES)("accepts the prompt's $type example", (example) => {
    expect(diagramSchema.safeParse(example).success).toBe(true);
  });
});

describe('code steps', () => {
  const codeStep = {
    board: 'a = b = 0\nwhile a == b:\n    a += 1',
    codeLanguage: 'python',
    currentLine: 3,
    traceColumns: ['a', 'b'],
    traceRows: [['1', '0']],
  };

  it('keeps the source, the current line and the trace, unchecked', async () => {
    expect(await solveOneStep(codeStep)).toMatchObject({
      boardMarkup: codeStep.board,
      code: {
        language: 'python',
        currentLine: 3,
        trace: { columns: ['a', 'b'], rows: [['1', '0']] },
      },
      verification: 'unchecked',
    });
  });

  it('drops a current line past the end', async () => {
    expect((await solveOneStep({ ...codeStep, currentLine: 4 })).code.currentLine).toBeNull();
  });

  it('drops a trace with a short row', async () => {
    expect((await solveOneStep({ ...codeStep, traceRows: [['1']] })).code.trace).toBeNull();
  });
});

describe('a problem with an image', () => {
  const request = { ...REQUEST, image: new Uint8Array([255, 216, 255]) };
  const replies = [createCompletion(createSolutionReply())];

  it('goes to the vision model as a data URL', async () => {
    const { tutor, getBodies } = await startModelTutor(replies, {
      visionModelName: 'vision-model',
    });
    await tutor.solveProblem(request, SIGNAL);
    const [{ model, messages }] = getBodies();
    expect(model).toBe('vision-model');
    expect(messages[1].content[1].image_url.url).toBe('data:image/jpeg;base64,/9j/');
  });

  it('goes without the image when there is no vision model', async () => {
    const { tutor, requests } = await startModelTutor(replies);
    await tutor.solveProblem(request, SIGNAL);
    expect(requests[0].body.toString()).not.toContain('base64');
  });
});
