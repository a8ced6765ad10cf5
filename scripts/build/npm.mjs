// The scripts in this folder run before anything is installed, so they use only Node.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs npm in the project's root, and ends this process if it fails. */
export function npm(command) {
  // An `npm install --global` of this package passes its flags down through the environment.
  const env = { ...process.env, npm_config_global: 'false', npm_config_dry_run: 'false' };
  // Progress goes to stderr: `npm pack` prints the tarball's name on stdout.
  const stdio = ['ignore', process.env.npm_lifecycle_event === 'prepare' ? 2 : 1, 2];
  const { status } = spawnSync(`npm ${command}`, { cwd: ROOT, env, stdio, shell: true });
  if (status !== 0) {
    console.error(`npm ${command} failed`);
    process.exit(status ?? 1);
  }
}

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

export function installMissing() {
  const installed = packagesIn('node_modules/.package-lock.json');
  const isMissing = ([path, { version, optional, devOptional }]) =>
    path.includes('node_modules/') &&
    (installed[path] ? installed[path].version !== version : !optional && !devOptional);
  if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
    console.error('Installing dependencies. This takes a few minutes the first time.');
    npm('ci --include=dev --no-audit --no-fund');
  }
}
