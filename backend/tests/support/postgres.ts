import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_ROOT = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map(version => join(DEBIAN_ROOT, version, 'bin')),
  ];
  return folders.find(folder => existsSync(join(folder, 'initdb')));
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A private PostgreSQL on a free port, from the programs installed on this machine. */
export async function startPostgres() {
  const programs = findPrograms();
  if (!programs) {
    throw new Error('This needs PostgreSQL. Install it, or put the folder of initdb on PATH');
  }
  const folder = mkdtempSync(join(tmpdir(), 'stargazing-postgres-'));
  const user = unprivilegedUser();
  if (user) {
    chownSync(folder, user.uid, user.gid);
  }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c fsync=off -c max_connections=200`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', settings);
  const halt = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '--wait', '-m', mode);
  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `'immediate'` is a crash, from which `start` has to recover. */
    halt,
    start,
    async remove() {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) {
        await halt('immediate');
      }
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
