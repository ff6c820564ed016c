import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

/** Runs the command, and with it the real engine and its worker thread. */
function runTutor(operation, lines) {
  const { status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/tutor.ts', operation],
    {
      input: lines.join('\n'),
      encoding: 'utf8',
      env: { ...process.env, MODEL_BASE_URL: '' },
    },
  );
  return {
    status,
    outputs: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

describe('tutor command', () => {
  it('answers each solve line in order, and continues after a bad line', () => {
    const { outputs } = runTutor('solve', [
      '{"text": "2(x+3)=14", "grade": 7}',
      'not JSON',
      '{"language": "en"}',
      '{"text": "1/0"}',
      '{"text": "Why is the sky blue?"}',
    ]);

    expect(outputs).toMatchObject([
      { status: 'solved', answer: { values: ['4'] }, solveDurationMs: expect.any(Number) },
      { status: 'error' },
      { status: 'error', error: expect.stringContaining('text') },
      { status: 'invalid', reason: 'division_by_zero' },
      { status: 'unsupported' },
    ]);
  });

  it('classifies a message', () => {
    expect(runTutor('classify', ['{"text": "I give up"}']).outputs).toEqual([
      { safetyLevel: 'frustration' },
    ]);
  });

  it('reports an image that does not exist', () => {
    expect(runTutor('detect', ['{"imagePath": "absent.jpg"}']).outputs).toEqual([
      { status: 'error', error: expect.stringContaining('absent.jpg') },
    ]);
  });

  it('exits with status 2 for an unknown operation', () => {
    expect(runTutor('guess', []).status).toBe(2);
  });
});
