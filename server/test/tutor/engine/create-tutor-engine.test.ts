import { expect, onTestFinished, test } from 'vitest';
import { createTutorEngine } from '../../../src/tutor/engine/create-tutor-engine';
import { startRecordingServer } from '../../support/recording-server';
import { createCompletion, createSolutionReply, LEARNER, SIGNAL } from '../model/model-server';

test("a model's solution is verified and rendered in a worker thread", async () => {
  const { url } = await startRecordingServer(() =>
    createCompletion(createSolutionReply(['2x = 8', 'x = 4'])),
  );
  const model = { baseUrl: url, modelName: 'text-model' };
  const engine = await createTutorEngine({ model, logger: console, threadCount: 1 });
  onTestFinished(() => engine.close());
  const text = 'Two equal baskets hold eight apples. How many apples are in one basket?';
  const { solution } = await engine.solveProblem({ text, ...LEARNER }, SIGNAL);
  expect(solution.steps).toMatchObject([
    { boardText: '2x = 8', verification: 'unchecked' },
    { boardText: 'x = 4', verification: 'verified', boardSvg: expect.stringContaining('<svg') },
  ]);
}, 120_000);
