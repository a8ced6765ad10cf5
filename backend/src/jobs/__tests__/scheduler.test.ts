import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, vi } from 'vitest';
import { createLogger } from '../../observability/logger';
import { createScheduler } from '../scheduler';

const log = createLogger('silent', process.stdout);
const job = (name, everyMs, work = async _signal => {}) => ({ name, everyMs, run: vi.fn(work) });

describe('the scheduler', () => {
  it('runs each job at start, except a disabled one, which can still be run by hand', async () => {
    const [hourly, disabled] = [job('hourly', 3_600_000), job('disabled', 1)];
    const scheduler = createScheduler([hourly, disabled], ['disabled'], log);
    scheduler.start();
    await expect.poll(() => hourly.run.mock.calls.length).toBe(1);
    expect(disabled.run).not.toHaveBeenCalled();
    await scheduler.runOnce('disabled');
    expect(disabled.run).toHaveBeenCalledOnce();
    await scheduler.stop();
  });

  it('repeats a job that fails or overruns, and never overlaps it', async () => {
    let [running, most] = [0, 0];
    const slow = job('slow', 1, async () => {
      most = Math.max(most, ++running);
      await sleep(10);
      running--;
      throw new Error('Out of order');
    });
    const scheduler = createScheduler([slow], [], log);
    scheduler.start();
    await expect(scheduler.runOnce('slow')).rejects.toThrow('Out of order');
    await expect.poll(() => slow.run.mock.calls.length).toBeGreaterThan(4);
    await scheduler.stop();
    expect({ running, most }).toEqual({ running: 0, most: 1 });
  });

  it('tells a running job to stop, and waits for it', async () => {
    let finished = false;
    const long = job('long', 1, async signal => {
      await once(signal, 'abort');
      await sleep(10);
      finished = true;
    });
    const scheduler = createScheduler([long], [], log);
    scheduler.start();
    await expect.poll(() => long.run.mock.calls.length).toBe(1);
    await scheduler.stop();
    expect(finished).toBe(true);
    expect(long.run).toHaveBeenCalledOnce();
  });
});
