import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { pullForecast } from '@services/forecast/forecast';
import { startClockAt } from '@testing/clock';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { anEntitlement } from '@testing/fakeServer';
import { press } from '@testing/gestures';
import { closeApp, renderApp, returnToForeground, setOnline } from '@testing/renderApp';

const PERIOD_MS = 30 * DAY_MS;
const FORECAST = `sites/${RIDGE.id}`;

const locks = () => screen.queryAllByLabelText(/is locked/);

/** A server in front of a store, which renews a subscription each period until it is cancelled. */
function serverWithStore() {
  const server = serverWithForecast();
  const store = { paidUntil: 0, renews: false };
  function verify() {
    while (store.renews && store.paidUntil <= Date.now()) {
      store.paidUntil += PERIOD_MS;
    }
    const tier = store.paidUntil > Date.now() ? 'premium' : 'free';
    const expiresAt = toIso(store.paidUntil);
    server.entitlement = { ...anEntitlement(tier), source: 'store', expiresAt };
    return server.entitlement;
  }
  server.on('GET /entitlement', verify).on('POST /entitlement', () => {
    Object.assign(store, { paidUntil: Date.now() + PERIOD_MS, renews: true });
    return verify();
  });
  return { server, store };
}

async function returnAfter(ms) {
  startClockAt(Date.now() + ms);
  await returnToForeground();
}

beforeEach(() => startClockAt('2026-11-11T12:00:00Z'));

test("a store's subscription is bought, renews, outlasts its cancelling, and expires", async () => {
  const { server, store } = serverWithStore();
  await renderApp({ server, path: 'settings/subscription' });
  await press('See what Premium adds');
  await press('Buy');
  expect(await screen.findByText('11 Dec 2026')).toBeOnTheScreen();

  await returnAfter(PERIOD_MS + HOUR_MS);
  expect(await screen.findByText('10 Jan 2027')).toBeOnTheScreen();
  store.renews = false;
  await returnAfter(PERIOD_MS - DAY_MS);
  expect(await screen.findByText('7 days, hour by hour')).toBeOnTheScreen();
  await returnAfter(DAY_MS);
  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  expect(screen.queryByText('Premium is paused')).toBeNull();
});

test('a purchase, and its end, on another device reach an open Forecast and the Paywall', async () => {
  const server = await renderApp({ server: serverWithForecast(), path: FORECAST });
  await waitFor(() => expect(locks()).not.toEqual([]));
  server.entitlement = anEntitlement('premium');
  await act(() => pullForecast(RIDGE.id));
  await waitFor(() => expect(screen.getAllByTestId(/^cell-/).length).toBeGreaterThan(72));
  expect(locks()).toEqual([]);

  server.entitlement = anEntitlement('free');
  await act(async () => navigationRef.navigate('Paywall'));
  expect(await screen.findByRole('button', { name: 'Buy' })).toBeOnTheScreen();
});

test('after 72 hours out of reach, Forecast says why nights are missing', async () => {
  const server = serverWithForecast();
  server.entitlement = anEntitlement('premium');
  await renderApp({ server, path: FORECAST });
  await screen.findAllByTestId(/^cell-/);
  await closeApp();

  startClockAt(Date.now() + 73 * HOUR_MS);
  server.reachable = false;
  await renderApp({ server, path: FORECAST });
  expect(await screen.findByText('Premium is paused')).toBeOnTheScreen();
  await setOnline(server, false);
  server.entitlement = anEntitlement('premium');
  await setOnline(server, true);
  await waitFor(() => expect(screen.queryByText('Premium is paused')).not.toBeOnTheScreen());
});
