import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { generatedJson } from '../../../scripts/data/generatedFiles.mts';

const FOLDER = new URL('../../src/generated/', import.meta.url);

export const resolveModule = createRequire(import.meta.url).resolve;

export const readJson = <T,>(path: string): T => JSON.parse(readFileSync(path, 'utf8')) as T;

/** Writes `src/generated/<name>.json`, unless it was made from the same data and code. */
export function generateJson(name: string, inputs: (string | URL)[], build: () => unknown): void {
  const file = generatedJson(FOLDER, name, inputs);
  if (!file.isCurrent) {
    file.write(build());
  }
}
