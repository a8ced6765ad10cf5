// Runs a command with TEST_DATABASE_URL set to a private PostgreSQL, which is removed afterwards.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '../tests/support/postgres';

const [program = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(program, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => child.kill(signal));
  }
  const [exitCode] = await once(child, 'close');
  process.exitCode = exitCode ?? 1;
} finally {
  await postgres.remove();
}
