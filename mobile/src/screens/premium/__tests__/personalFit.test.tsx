import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { act, screen } from '@testing-library/react-native';
import { saveThresholds } from '@services/premium/thresholds';
import { startClockAt } from '@testing/clock';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { anEntitlement } from '@testing/fakeServer';
import { press } from '@testing/gestures';
import { closeApp, renderApp } from '@testing/renderApp';

const path = `sites/${RIDGE.id}/hours/2026-11-11T23:00:00.000Z`;

/** Its own verdicts are about a newer and much cloudier forecast than the one that it serves. */
function premiumServer(weather) {
  const checks = [{ subject: 'cloud', passes: false, value: 90, limit: 20 }];
  const usage = { personalizedUsed: 0, resetsAt: '2026-11-15T23:00:00.000Z' };
  let thresholds = DEFAULT_THRESHOLDS;
  const server = serverWithForecast(weather)
    .on('GET /usage', () => usage)
    .on('GET /thresholds', () => thresholds)
    .on('PUT /thresholds', ({ body }) => (thresholds = body))
    .on('POST /personal-fit', () => {
      usage.personalizedUsed += 1;
      return { ...usage, fit: { fits: false, checks } };
    });
  server.entitlement = anEntitlement('premium');
  return server;
}

beforeEach(() => startClockAt('2026-11-11T20:10:00Z'));

test('a paid hour is judged on the figures shown and the latest thresholds, offline too', async () => {
  const server = await renderApp({ server: premiumServer({ cloudTotal: 10 }), path });
  expect(await screen.findByText(/meets all your thresholds/)).toBeOnTheScreen();
  await act(() => saveThresholds({ ...DEFAULT_THRESHOLDS, maxCloud: 5 }));
  await closeApp();

  server.reachable = false;
  await renderApp({ server, path });
  expect(await screen.findByText(/misses on cloud 10% \(your limit 5%\)/)).toBeOnTheScreen();
  await press('Next hour');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(server.requestsTo('POST /personal-fit')).toHaveLength(1);
});

test('the count stays on stepping back, and a near miss is not worded as a tie', async () => {
  const server = await renderApp({ server: premiumServer({ windSpeed: 6.1 }), path });
  expect(await screen.findByText(/wind \(just over your limit of 22.km\/h\)/)).toBeOnTheScreen();
  await press('Next hour');
  await screen.findByText('2 of 168 used this week');
  await press('Previous hour');
  expect(await screen.findByText('2 of 168 used this week')).toBeOnTheScreen();
  expect(server.requestsTo('POST /personal-fit')).toHaveLength(2);
});
