import { defineConfig } from 'vitest/config';

/** These test pure functions, so their files can share one load of the solver, which takes seconds. */
const PURE_TESTS = 'test/tutor/{input,math,practice,safety,solver,speech,verifier}/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'pure', include: [PURE_TESTS], isolate: false } },
      {
        extends: true,
        test: { name: 'isolated', include: ['test/**/*.test.ts'], exclude: [PURE_TESTS] },
      },
    ],
  },
});
