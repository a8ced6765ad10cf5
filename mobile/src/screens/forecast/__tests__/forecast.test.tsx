import { HOUR_MS } from '@stargazing/core/time';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openForecast } from '@navigation/navigationRef';
import { setPreferences } from '@store/preferences';
import { startClockAt } from '@testing/clock';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { anEntitlement, refuse } from '@testing/fakeServer';
import { closeApp, currentRoute, renderApp } from '@testing/renderApp';

const EVENING = Date.parse('2026-11-11T20:10:00Z');
const FORECAST = `sites/${RIDGE.id}`;
const MIDNIGHT = `${FORECAST}/hours/2026-11-11T23:00:00.000Z`;
const hidden = { includeHiddenElements: true };

beforeEach(() => startClockAt(EVENING));

test('a free forecast leads with the verdict, and a locked night opens the Paywall', async () => {
  await renderApp({ server: serverWithForecast(), path: FORECAST });
  expect(await screen.findByText(/Clear and dark\./)).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^cell-/)).toHaveLength(24);
  expect(
    screen.getByLabelText(
      'Wednesday night, 21:00–00:00, now, average score 100, good, best window.'
    )
  ).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Saturday night is locked. See Premium.'));
  await waitFor(() => expect(currentRoute().name).toBe('Paywall'));
});

test('pulling down asks the server to fetch again', async () => {
  const server = await renderApp({ server: serverWithForecast(), path: FORECAST });
  await screen.findByTestId('verdict');
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await waitFor(() =>
    expect(server.requestsTo('GET /forecast').map(({ query }) => query.refresh)).toContain(true)
  );
});

test('a link to a night opens that night, with its strip', async () => {
  await renderApp({ server: serverWithForecast(), path: `${FORECAST}?night=2026-11-13` });
  expect(within(await screen.findByTestId('verdict')).getByText('Friday night')).toBeOnTheScreen();
  expect(await screen.findByTestId('strip-2026-11-13T20:00:00.000Z')).toBeOnTheScreen();
  expect(screen.queryByTestId('strip-2026-11-11T20:00:00.000Z')).toBeNull();

  // The same alert, tapped again after another night was picked.
  fireEvent.press(screen.getByTestId('night-2026-11-12'));
  await screen.findByText('Thursday night');
  act(() => openForecast({ locationId: RIDGE.id, night: '2026-11-13' }));
  await screen.findByText('Friday night');
});

test('a refresh that the weather service did not answer says so', async () => {
  const server = serverWithForecast({}, RIDGE, { refreshProblem: 'provider-failing' });
  await renderApp({ server, path: FORECAST });
  expect(await screen.findByText(/weather service is not answering/)).toBeOnTheScreen();
});

test('a saved forecast moves on to the next night, and is marked Stale', async () => {
  const server = await renderApp({ server: serverWithForecast(), path: FORECAST });
  await screen.findByTestId('verdict');
  await closeApp();

  startClockAt(Date.now() + 14 * HOUR_MS);
  server.reachable = false;
  await renderApp({ server, path: FORECAST });
  expect(await screen.findByText('Stale')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^cell-/)).toHaveLength(16);
  expect(screen.getByTestId('night-2026-11-12')).toHaveAccessibleName(/^Tonight: Go/);
  // The third night is still theirs: it needs a connection, not Premium.
  expect(screen.getByTestId('unsaved-night')).toHaveAccessibleName(/^Saturday.*Connect to load/);
  expect(screen.getAllByTestId('locked-night')).toHaveLength(4);
});

test('a failed first load names the cause', async () => {
  const server = serverWithForecast().on('GET /forecast', () =>
    refuse(503, 'forecast_unavailable', 'The weather service is not answering')
  );
  await renderApp({ server, path: FORECAST });
  expect(await screen.findByText('The weather service is not answering')).toBeOnTheScreen();
});

test('the moon is drawn lit on the left when it waxes in the south', async () => {
  const south = { ...RIDGE, lat: -44 };
  await renderApp({ server: serverWithForecast({}, south), path: FORECAST });
  const header = within(await screen.findByTestId('sun-and-moon'));
  expect(header.getByText(/Waxing crescent/)).toBeOnTheScreen();
  expect(header.getByTestId('moon-lit-left', hidden)).toBeTruthy();
});

test('an estimate without its inputs reads Unknown', async () => {
  await renderApp({ server: serverWithForecast({ dewPoint: null }), path: MIDNIGHT });
  await screen.findByTestId('metric-seeing');
  for (const term of ['seeing', 'dew']) {
    expect(within(screen.getByTestId(`metric-${term}`)).getByText('Unknown')).toBeOnTheScreen();
  }
  expect(screen.getByText(/No data on dew, so not counted/)).toBeOnTheScreen();
});

test("the phone's chart loads Skia directly, and a touch picks the cell under it", async () => {
  setPreferences({ detailLevel: 'photographer' });
  await renderApp({ server: serverWithForecast(), path: MIDNIGHT });
  const chart = await screen.findByTestId('night-chart');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await waitFor(() => expect(screen.UNSAFE_getAllByType('SkiaRect')).toHaveLength(5));

  fireEvent(chart, 'responderRelease', { nativeEvent: { locationX: 110 } });
  await waitFor(() => expect(currentRoute().params.start).toBe('2026-11-11T20:00:00.000Z'));
});

test('Personal fit names what misses, and is not asked for by day', async () => {
  const checks = [{ subject: 'cloud', passes: false, value: 35, limit: 20 }];
  const usage = { personalizedUsed: 3, resetsAt: '2026-11-15T23:00:00.000Z' };
  const server = serverWithForecast({ cloudTotal: 35 })
    .on('GET /usage', () => usage)
    .on('POST /personal-fit', () => ({ ...usage, fit: { fits: false, checks } }));
  server.entitlement = anEntitlement('premium');
  await renderApp({ server, path: `${FORECAST}/hours/2026-11-12T15:00:00.000Z` });
  await screen.findByTestId('hour-summary');
  expect(server.requestsTo('POST /personal-fit')).toEqual([]);

  fireEvent.press(screen.getByLabelText('Next hour'));
  expect(await screen.findByText(/misses on cloud 35% \(your limit 20%\)/)).toBeOnTheScreen();
  expect(screen.getByText('3 of 168 used this week')).toBeOnTheScreen();
});
