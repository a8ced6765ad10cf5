import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../../src/config';
import { httpClient, printedCode, signIn, type SignInOptions } from './client';
import { TEST_ENV } from './server';

const BACKEND = fileURLToPath(new URL('../..', import.meta.url));
// Tests run the database unoptimised, and so do their servers. Benchmarks do not.
const WASM_FLAGS = process.execArgv.filter(flag => flag === '--liftoff-only');

const builtServer = (...flags: string[]) => [
  process.execPath,
  ...WASM_FLAGS,
  ...flags,
  'dist/main.mjs',
];

/** The server's command, with its clock starting at `time`. */
export function commandAt(time: number) {
  const shift = `const real = Date.now, gap = ${time} - real(); Date.now = () => real() + gap;`;
  return builtServer('--import', `data:text/javascript,${encodeURIComponent(shift)}`);
}

interface LaunchOptions {
  command?: string[];
  args?: string[];
  cwd?: string;
}

/** Runs the built server on the real clock, with only the given settings. */
export function launchBackend(env: Environment, options: LaunchOptions = {}) {
  const { command: [program = '', ...rest] = builtServer(), args = [], cwd = BACKEND } = options;
  const child = spawn(program, [...rest, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...TEST_ENV, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const exited = once(child, 'close').then(([exitCode]): number | null => exitCode);

  /** Waits until `read` finds what it looks for in the output. */
  async function printed(read: (text: string) => string | undefined): Promise<string> {
    for (;;) {
      const found = read(output);
      if (found !== undefined) {
        return found;
      }
      if (
        await Promise.race([once(child.stdout, 'data').then(() => false), exited.then(() => true)])
      ) {
        throw new Error(`The server exited:\n${output}`);
      }
    }
  }

  function end(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }

  return {
    pid: child.pid,
    output: () => output,
    printed,
    /** Resolves with the exit code. */
    exited,
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
  };
}

/** A backend in a process of its own, ready to serve. Give it a test database's `env`. */
export async function spawnBackend(env: Environment, options?: LaunchOptions) {
  const launched = launchBackend(env, options);
  const url = await launched.printed(text => /is at (\S+)\/app\//.exec(text)?.[1]);
  const used = new Map<string, number>();
  async function codeFor(email: string) {
    const code = await launched.printed(text => printedCode(text.slice(used.get(email)), email));
    used.set(email, launched.output().length);
    return code;
  }
  return {
    ...launched,
    ...httpClient({ url }),
    url,
    codeFor,
    signIn: (details?: SignInOptions) => signIn({ url, codeFor }, details),
  };
}
