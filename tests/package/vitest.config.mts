import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: import.meta.dirname,
  // Installing from git installs every dependency and builds the app.
  test: { testTimeout: 20 * 60_000, hookTimeout: 5 * 60_000 },
});
