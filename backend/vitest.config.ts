import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

const isLong = ({ moduleId }: TestSpecification) => /(lifecycle|growth|slow)\.test/.test(moduleId);

/** Vitest's first run goes by file size, which would leave these to run alone at the end. */
class LongestFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    return (await super.sort(files)).sort((a, b) => Number(isLong(b)) - Number(isLong(a)));
  }
}

export default defineConfig({
  test: {
    globalSetup: ['tests/support/buildServer.mjs'],
    include: ['src/**/__tests__/*.test.ts', 'tests/**/*.test.ts'],
    // Long simulations and killed processes run once, in `npm run test:postgres`.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['tests/**/*.slow.test.ts'],
    sequence: { sequencer: LongestFirst },
    // Each worker holds a database of about 300 MB, and often waits out a lock or a time limit.
    maxWorkers: 3,
    // Every test makes its own server, so files can share the loaded code.
    isolate: false,
    // Optimising the database's WebAssembly costs more than a test's short life gets back.
    execArgv: ['--liftoff-only'],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
