import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { installMissing, npm, ROOT } from './npm.mjs';

const NOT_SOURCE = /^(\..*|node_modules|dist|generated|ios|android|__tests__|tests|benches)$/;
const COMPRESSIBLE = /\.(html|js|css|json|txt|tsv|svg|wasm|ttf|otf)$/;

function filesIn(path, skips = () => false) {
  if (!statSync(path).isDirectory()) {
    return [path];
  }
  const names = readdirSync(path).filter(name => !skips(name));
  return names.sort().flatMap(name => filesIn(join(path, name), skips));
}

function fingerprintOf(sources) {
  const hash = createHash('sha256');
  for (const source of [...sources, 'core', 'scripts/build', 'scripts/data', 'package-lock.json']) {
    for (const file of filesIn(join(ROOT, source), name => NOT_SOURCE.test(name))) {
      hash.update(file.slice(ROOT.length)).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

/** The server sends these in place of the originals. */
async function precompress(folder) {
  // Qualities 10 and 11 take twenty times as long, for a tenth less.
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  const files = filesIn(folder).filter(file => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async file => {
      const bytes = readFileSync(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    })
  );
}

const SERVER = {
  name: 'server',
  sources: ['backend'],
  output: 'backend/dist',
  build: () => npm('run --silent build --workspace backend'),
};

const APP = {
  name: 'app',
  sources: ['mobile'],
  output: 'mobile/dist/web',
  async build(output) {
    npm('run --silent build:web --workspace mobile');
    await precompress(output);
  },
};

async function buildTarget(target, { force = false } = {}) {
  const output = join(ROOT, target.output);
  const stamp = join(output, '.built-from');
  const fingerprint = fingerprintOf(target.sources);
  if (force || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
    console.error(`Building the ${target.name}`);
    rmSync(stamp, { force: true });
    await target.build(output);
    writeFileSync(stamp, fingerprint);
  }
}

export const buildServer = () => buildTarget(SERVER);

/** Installs what is missing, and builds what has changed since it was last built. */
export async function build(options) {
  installMissing();
  await buildTarget(SERVER, options);
  await buildTarget(APP, options);
}
