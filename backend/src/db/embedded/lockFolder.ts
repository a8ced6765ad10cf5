import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { CLOCK_SKEW_MS } from '../../clock';
import { StartupError } from '../../errors';

const LOCK_STALE_MS = 6000;

/** A running server dates its lock every second. A power cut can leave the clock behind that date. */
async function dropLockFromTheFuture(lockfilePath: string) {
  const left = await stat(lockfilePath).catch(() => undefined);
  if (left && left.mtimeMs > Date.now() + CLOCK_SKEW_MS) {
    await rm(lockfilePath, { recursive: true });
  }
}

/** Two processes on one folder lose committed rows. A killed one's lock is waited out. */
export async function lockFolder(dataDir: string) {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const lockfilePath = join(dataDir, 'in-use.lock');
    await dropLockFromTheFuture(lockfilePath);
    return await lock(dataDir, {
      lockfilePath,
      stale: LOCK_STALE_MS,
      update: 1000,
      retries: { retries: LOCK_STALE_MS / 500 + 4, factor: 1, minTimeout: 500 },
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'ELOCKED'
        ? `The data folder ${dataDir} is in use by another server. Stop it, or set DATA_DIR`
        : `DATA_DIR ${dataDir} cannot be used: ${message}`
    );
  }
}
