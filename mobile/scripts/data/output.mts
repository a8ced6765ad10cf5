import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../src/generated', import.meta.url));

export const resolveModule = createRequire(import.meta.url).resolve;

export const readJson = <T,>(path: string): T => JSON.parse(readFileSync(path, 'utf8')) as T;

/** Writes `src/generated/<name>.json`, unless it was made from the same data and code. */
export function generateJson(name: string, inputs: (string | URL)[], build: () => unknown): void {
  const hash = createHash('sha1');
  inputs.forEach(input => hash.update(readFileSync(input)));
  const stamp = hash.digest('hex');
  const [output, stampFile] = [join(FOLDER, `${name}.json`), join(FOLDER, `${name}.stamp`)];
  if (existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) {
    return;
  }
  mkdirSync(dirname(output), { recursive: true });
  // Renamed into place, so that a bundler running alongside never reads half a file.
  const draft = `${output}.${process.pid}`;
  writeFileSync(draft, JSON.stringify(build()));
  renameSync(draft, output);
  writeFileSync(stampFile, stamp);
}
