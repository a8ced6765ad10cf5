import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** Tells whether a generated file was made from the same data and code, and writes it if not. */
export function generatedJson(folder: URL, name: string, inputs: (string | URL)[]) {
  const hash = createHash('sha1');
  inputs.forEach(input => hash.update(readFileSync(input)));
  const stamp = hash.digest('hex');
  const [output, stampFile] = [new URL(`${name}.json`, folder), new URL(`${name}.stamp`, folder)];
  return {
    isCurrent:
      existsSync(output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp,
    write(data: unknown): void {
      mkdirSync(folder, { recursive: true });
      // Renamed into place, so that a bundler running alongside never reads half a file.
      const draft = new URL(`${name}.${process.pid}`, folder);
      writeFileSync(draft, JSON.stringify(data));
      renameSync(draft, output);
      writeFileSync(stampFile, stamp);
    },
  };
}
