import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Logger } from '../observability/logger';

export interface Job {
  /** In lower case, as `DISABLED_JOBS` names it. */
  name: string;
  everyMs: number;
  /** Every backend runs it, so shared work is claimed in the database. `signal` marks shutdown. */
  run(signal: AbortSignal): Promise<unknown>;
}

export interface Scheduler {
  start(): void;
  /** Runs a job now, even a disabled one, after any run in progress. Rejects if the job does. */
  runOnce(name: string): Promise<void>;
  stop(): Promise<void>;
}

export function createScheduler(jobs: Job[], disabled: string[], log: Logger): Scheduler {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const queues = new Map(jobs.map(job => [job, pLimit(1)]));

  async function runAfterLastRun(job: Job) {
    await queues.get(job)?.(async () => {
      if (!signal.aborted) {
        await job.run(signal);
      }
    });
  }

  async function repeat(job: Job) {
    while (!signal.aborted) {
      const interval = sleep(job.everyMs, undefined, { signal: AbortSignal.any([signal]) });
      await Promise.allSettled([
        interval,
        runAfterLastRun(job).catch(err => {
          if (!signal.aborted) {
            log.error({ err, job: job.name }, 'A job failed, and will run again');
          }
        }),
      ]);
    }
  }

  return {
    start() {
      const enabled = jobs.filter(job => !disabled.includes('all') && !disabled.includes(job.name));
      enabled.forEach(repeat);
    },
    async runOnce(name) {
      const job = jobs.find(candidate => candidate.name === name);
      if (!job) {
        throw new Error(`There is no job named ${name}`);
      }
      await runAfterLastRun(job);
    },
    async stop() {
      shutdown.abort();
      // These do nothing now but wait for the runs under way.
      await Promise.all(jobs.map(runAfterLastRun));
    },
  };
}
