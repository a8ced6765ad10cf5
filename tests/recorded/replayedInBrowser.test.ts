import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@stargazing/core/time';
import { afterAll, expect, test } from 'vitest';
import { providersAt } from '../../backend/tests/support';
import { signInOnScreen, stageForFile } from '../acceptance/support';
import { hourly, specifiedScore } from './berlinRecording';

// The replay server comes with the recordings. It moves their first day to today, and repeats them.
const today = Math.floor(Date.now() / DAY_MS) * DAY_MS;
const script = join(process.env.RECORDINGS_DIR, '../tools/replay-providers.mjs');
const replay = spawn(process.execPath, [script, '0'], { stdio: ['ignore', 'pipe', 'inherit'] });
afterAll(() => void replay.kill());
const [url] = String(await once(replay.stdout, 'data')).match(/http:\S+/);

const stage = stageForFile({ env: providersAt(url), start: Date.now() });

test("a new person adds Berlin and sees the formula's scores on the recorded reply", async () => {
  const device = await stage.open();
  const { page, button, field, text } = device;
  await button('Skip').click();
  await button('Allow location access').waitFor();
  await button('Skip').click();
  await signInOnScreen(stage, device, ' Ana@Example.org ', 'Ana');
  await button('Add').click();
  await field('Town or coordinates').fill('berlin');
  await page.getByTestId('search-results').getByRole('button').first().click();
  await button('Next').click();
  await button('Save').click();
  await button(/^Berlin .*\d+ best/).click();
  await page.getByTestId('locked-night').first().click();
  await button('Buy').click();
  await text('Tonight').waitFor();

  const cells = page.locator('[data-testid^="cell-"]');
  await expect.poll(() => cells.count()).toBe(168);
  const shown = await cells.evaluateAll(all =>
    all.map(cell => ({
      time: Date.parse(cell.dataset.testid.slice('cell-'.length)),
      score: Number(cell.textContent),
    }))
  );
  const errors = shown.map(({ time, score }) => {
    const row = ((time - today) / HOUR_MS + hourly.time.length) % hourly.time.length;
    return Math.abs(score - specifiedScore(row, new Date(time)));
  });
  expect(shown.filter(({ score }) => score > 0).length).toBeGreaterThan(10);
  // On any date, the sun or moon may stand within rounding of an edge for one hour.
  expect(errors.filter(error => error > 1).length).toBeLessThanOrEqual(1);
}, 240_000);
