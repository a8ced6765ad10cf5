import { DEFAULT_THRESHOLDS } from '@stargazing/core/premium';
import { DAY_MS, HOUR_MS, toIso } from '@stargazing/core/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { queryClient } from '@services/queryClient';
import { anEntitlement, aProfile, FakeServer, refuse } from '@testing/fakeServer';
import { press, setValue } from '@testing/gestures';
import { closeApp, currentRoute, renderApp } from '@testing/renderApp';

function serverFor(tier, verifiedAt = Date.now()) {
  const server = new FakeServer();
  let thresholds = DEFAULT_THRESHOLDS;
  server.entitlement = anEntitlement(tier, verifiedAt);
  return server
    .on('GET /usage', () => ({ personalizedUsed: 12, resetsAt: toIso(Date.now() + DAY_MS) }))
    .on('GET /thresholds', () => thresholds)
    .on('PUT /thresholds', ({ body }) => (thresholds = body));
}

const becomesStale = queryKey =>
  waitFor(() => expect(queryClient.getQueryState(queryKey).isInvalidated).toBe(true));

describe('Paywall', () => {
  test('a purchase returns to where it came from, and makes saved forecasts stale', async () => {
    await renderApp({ server: serverFor('free'), path: 'settings' });
    await screen.findByText('Free');
    queryClient.setQueryData(['forecast', 'ridge'], { tier: 'free' });
    await press(/Personal thresholds/);
    expect(await screen.findByText(/Test purchase. Nothing is charged/)).toBeOnTheScreen();
    await press('Buy');
    await waitFor(() => expect(currentRoute().name).toBe('Settings'));
    await becomesStale(['forecast', 'ridge']);
    expect(await screen.findByText('Cloud, moon, wind and darkness')).toBeOnTheScreen();
  });

  test('a refused purchase says why and stays', async () => {
    const refusal = refuse(400, 'receipt_refused', 'That receipt is not valid');
    await renderApp({
      server: serverFor('free').on('POST /entitlement', () => refusal),
      path: 'premium',
    });
    await press('Buy');
    expect(await screen.findByText('That receipt is not valid')).toBeOnTheScreen();
    expect(currentRoute().name).toBe('Paywall');
  });

  test('Restore finds a purchase made elsewhere, and never makes one', async () => {
    const server = await renderApp({ server: serverFor('free'), path: 'premium' });
    await press('Restore');
    expect(await screen.findByText(/no subscription to restore/)).toBeOnTheScreen();
    server.entitlement = anEntitlement('premium');
    await press('Restore');
    await waitFor(() => expect(currentRoute().name).toBe('Locations'));
    expect(server.requestsTo('POST /entitlement')).toEqual([]);
  });

  test('offers no Buy where the server refuses test purchases', async () => {
    const server = serverFor('free');
    server.about.testPurchases = false;
    await renderApp({ server, path: 'premium' });
    await screen.findByText('Premium is not on sale on this server.');
    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });
});

describe('Manage Subscription', () => {
  const path = 'settings/subscription';

  test('shows the allowance and ends a test purchase', async () => {
    await renderApp({ server: serverFor('premium'), path });
    expect(await screen.findByText('12 of 168')).toBeOnTheScreen();
    await press('End test purchase');
    await press('End Premium');
    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  test.each([
    [71, '7 days, hour by hour', /holds for 72 hours/],
    [73, 'Free plan', /paused until you connect/],
  ])('with no check for %i hours, shows "%s"', async (hours, plan, explanation) => {
    const server = await renderApp({
      server: serverFor('premium', Date.now() - hours * HOUR_MS),
      path,
    });
    await screen.findByText(plan);
    await closeApp();
    server.reachable = false;
    await renderApp({ server, path });
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    expect(screen.getByText(plan)).toBeOnTheScreen();
  });
});

describe('Thresholds', () => {
  const path = 'settings/thresholds';

  test('are set in the chosen units', async () => {
    const server = serverFor('premium');
    server.profile = aProfile({ units: 'imperial' });
    await renderApp({ server, path });
    await screen.findByText('13 mph', { includeHiddenElements: true });
    await setValue('Maximum wind', 20);
    await press('Nautical', 'radio');
    await press('Save');
    await screen.findByText('Thresholds saved.');
    expect(server.requestsTo('PUT /thresholds')[0].body).toEqual({
      ...DEFAULT_THRESHOLDS,
      maxWind: 8.94,
      minDarkness: 'nautical',
    });
  });

  test('keep a change that failed to save, and ask before it is lost', async () => {
    const server = await renderApp({ server: serverFor('premium'), path });
    await press('Nautical', 'radio');
    server.reachable = false;
    await press('Save');
    expect(await screen.findByText("Not saved. Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Nautical' })).toBeChecked();

    await act(async () => navigationRef.goBack());
    expect(currentRoute().name).toBe('Thresholds');
    await press('Discard');
    expect(currentRoute().name).toBe('Settings');
  });

  test('are locked for a free account', async () => {
    const server = await renderApp({ server: serverFor('free'), path });
    expect(await screen.findByText('Thresholds are part of Premium')).toBeOnTheScreen();
    expect(server.requestsTo('GET /thresholds')).toEqual([]);
  });
});
