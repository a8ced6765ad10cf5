import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const mobileRoot = fileURLToPath(new URL('../..', import.meta.url));
export const mobileRequire = createRequire(join(mobileRoot, 'package.json'));

export const configPlugins: typeof import('expo/config-plugins') =
  mobileRequire('expo/config-plugins');

export const readJson = <Shape,>(path: string): Shape => JSON.parse(readFileSync(path, 'utf8'));

export const appConfig = readJson<{
  expo: {
    version: string;
    scheme: string;
    ios: { bundleIdentifier: string };
    android: { package: string };
  };
}>(join(mobileRoot, 'app.json')).expo;

export const fontFolder = join(mobileRoot, 'assets/fonts');
export const fontFiles = readdirSync(fontFolder).filter(file => file.endsWith('.ttf'));

/** Unlike `require.resolve`, this also finds a package that does not export its package.json. */
export function packageFolder(name: string): string {
  const folder = mobileRequire.resolve
    .paths(name)
    ?.map(path => join(path, name))
    .find(existsSync);
  if (!folder) {
    throw new Error(`${name} is not installed`);
  }
  return folder;
}

export const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(file => join(folder, file));

/** Runs a program in mobile/ and returns its output, with its temporary files kept in `scratch`. */
export function run(program: string, args: string[], scratch: string): string {
  const result = spawnSync(program, args, {
    cwd: mobileRoot,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: scratch },
  });
  if (result.status !== 0) {
    const output = result.error?.message ?? (result.stdout + result.stderr).slice(-4000);
    throw new Error(`${[program, ...args].join(' ')} failed\n${output}`);
  }
  return result.stdout;
}

export const runNode = (script: string, args: string[], scratch: string) =>
  run(process.execPath, [script, ...args], scratch);

export function refuseAny(fault: string, offenders: string[]): void {
  if (offenders.length > 0) {
    throw new Error(`${fault}: ${offenders.join(', ')}`);
  }
}

export async function requireWellFormed(xmlFiles: string[]): Promise<void> {
  for (const path of xmlFiles) {
    await configPlugins.XML.readXMLAsync({ path }).catch((error: Error) => {
      throw new Error(`${path} does not parse: ${error.message}`);
    });
  }
}

/** Each key states a rule, and its value says whether the project keeps it. */
export function requireAll(rules: Record<string, boolean>): void {
  refuseAny(
    'expected',
    Object.keys(rules).filter(rule => !rules[rule])
  );
}
