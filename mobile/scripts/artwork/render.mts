import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { iconFiles } from './icons.mts';
import { paintMilkyWay } from './milkyWay.mts';
import { paintRidge } from './ridge.mts';
import { paintTrails } from './trails.mts';

const mobileRoot = fileURLToPath(new URL('../..', import.meta.url));

const files = {
  'assets/backgrounds/milky-way.jpg': await paintMilkyWay().toJpeg(78),
  'assets/backgrounds/ridge.jpg': await paintRidge().toJpeg(88),
  'assets/backgrounds/trails.jpg': await paintTrails().toJpeg(78),
  ...(await iconFiles()),
};

for (const [path, content] of Object.entries(files)) {
  const target = join(mobileRoot, path);
  await mkdir(dirname(target), { recursive: true });
  await writeFile(target, content);
  console.log(`${String(Math.ceil(content.length / 1000)).padStart(5)} KB  ${path}`);
}
