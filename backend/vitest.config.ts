import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: ['../core/scripts/generateLights.mts'],
    include: ['src/**/__tests__/*.test.ts', 'tests/**/*.test.ts'],
    // Long simulations and killed processes run once, in `npm run test:postgres`.
    exclude: process.env.TEST_DATABASE_URL ? [] : ['tests/**/*.slow.test.ts'],
    // Each worker holds a database of about 300 MB.
    maxWorkers: 2,
    // Every test makes its own server, so files can share the loaded code.
    isolate: false,
    // Optimising the database's WebAssembly costs more than a test's short life gets back.
    execArgv: ['--liftoff-only'],
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
