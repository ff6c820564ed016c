import { defineConfig } from 'vitest/config';

/** The fault scenarios wait out real timeouts, and their servers use fixed ports. */
export default defineConfig({
  test: {
    include: ['test/faults/*.scenario.ts'],
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 240_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 200 } },
  },
});
