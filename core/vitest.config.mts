import { defineConfig } from 'vitest/config';

// Core keeps no state, so files can share the loaded code. The limit allows for a busy machine.
export default defineConfig({ test: { isolate: false, testTimeout: 90_000 } });
