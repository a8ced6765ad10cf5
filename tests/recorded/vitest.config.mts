import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig } from 'vitest/config';

const recordings = process.env.RECORDINGS_DIR;
if (!recordings || !existsSync(recordings)) {
  throw new Error('Set RECORDINGS_DIR to the folder of recorded weather replies and sky tables');
}

export default defineConfig({
  root: import.meta.dirname,
  test: {
    include: ['**/*.test.{ts,mts}'],
    env: { RECORDINGS_DIR: resolve(recordings) },
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
