// Checks all that can be checked of the iOS and Android builds without either SDK.
// Usage: npm run check:native -w mobile [-- projects linking codegen bundles]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './native/androidProject.mts';
import { checkBundle } from './native/bundle.mts';
import { checkIosProject } from './native/iosProject.mts';
import { checkAutolinking, checkCodegen } from './native/linking.mts';
import { type Platform, PLATFORMS } from './native/workspace.mts';

/** Resolves to a line on what it saw, and throws on a fault. It writes only under `scratch`. */
type Check = (platform: Platform, scratch: string) => Promise<string> | string;

const checks: Record<string, Check> = {
  projects: platform => (platform === 'ios' ? checkIosProject() : checkAndroidProject()),
  linking: checkAutolinking,
  codegen: checkCodegen,
  bundles: checkBundle,
};

const wanted = process.argv.slice(2);
const unknown = wanted.find(name => !Object.hasOwn(checks, name));
if (unknown) {
  console.error(`There is no check "${unknown}". Choose from: ${Object.keys(checks).join(', ')}.`);
  process.exit(2);
}

for (const [name, check] of Object.entries(checks)) {
  if (wanted.length > 0 && !wanted.includes(name)) {
    continue;
  }
  for (const platform of PLATFORMS) {
    const scratch = mkdtempSync(join(tmpdir(), 'stargazing-native-'));
    try {
      console.log(`ok    ${name} (${platform}): ${await check(platform, scratch)}`);
    } catch (error) {
      console.error(`FAIL  ${name} (${platform}): ${(error as Error).message}`);
      process.exitCode = 1;
    } finally {
      rmSync(scratch, { recursive: true, force: true });
    }
  }
}
