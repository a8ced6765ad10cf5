import { defineConfig } from 'tsdown';
import root from '../package.json' with { type: 'json' };

// All is bundled but the libraries that read files of their own, which the root package installs.
const unbundled = Object.keys(root.dependencies).map(name => new RegExp(`^${name}(/|$)`));

export default defineConfig({
  entry: {
    main: 'src/main.ts',
    embeddedWorker: 'src/db/embedded/embeddedWorker.mjs',
    createFolder: 'src/db/embedded/createFolder.mjs',
  },
  platform: 'node',
  target: 'node20',
  dts: false,
  shims: true,
  logLevel: 'warn',
  external: [...unbundled, 'pg-native', 'bufferutil', 'utf-8-validate'],
  noExternal: id => !unbundled.some(name => name.test(id)),
  inlineOnly: false,
});
