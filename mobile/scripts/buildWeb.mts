import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const { resolve } = createRequire(import.meta.url);
const inApp = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

execFileSync(
  process.execPath,
  [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', 'dist/web'],
  {
    cwd: inApp('.'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  }
);

await cp(resolve('canvaskit-wasm/bin/full/canvaskit.wasm'), inApp('dist/web/canvaskit.wasm'));
await cp(inApp('assets/fonts'), inApp('dist/web/fonts'), { recursive: true });
