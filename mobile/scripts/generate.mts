import { mkdir, readdir } from 'node:fs/promises';

const generators = new URL('generators/', import.meta.url);

await mkdir(new URL('../src/generated/', import.meta.url), { recursive: true });

// Each generator works as it is imported, and skips itself when its output is current.
for (const file of (await readdir(generators)).filter(name => name.endsWith('.mts')).sort()) {
  await import(new URL(file, generators).href);
}
