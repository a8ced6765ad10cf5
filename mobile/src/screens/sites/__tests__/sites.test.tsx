import { toIso } from '@stargazing/core/time';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { FakeServer, refuse } from '@testing/fakeServer';
import { renderApp } from '@testing/renderApp';

const search = async text =>
  fireEvent.changeText(await screen.findByLabelText('Town or coordinates'), text);
const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => delete Config.GOOGLE_MAPS_API_KEY);

test('the bundled gazetteer puts the city first, however its name is typed', async () => {
  await renderApp({ path: 'add-site' });
  for (const [typed, city] of [
    ['sao paulo', /^São Paulo.*Brazil/],
    ['tromso', /^Tromsø.*Norway/],
    ['SÃO PAULO', /^São Paulo.*Brazil/],
    ['koln', /^Köln.*Germany/],
    ['berlin', /^Berlin.*Germany/],
    ['cologne', /Köln.*Germany/],
  ]) {
    await search(typed);
    await waitFor(() => {
      const [first] = within(screen.getByTestId('search-results')).getAllByRole('button');
      expect(first).toHaveTextContent(city);
    });
  }
});

test("Android draws the outline map unless it has a key, and iOS always uses Apple's", async () => {
  await renderApp({ path: 'add-site' });
  const map = await screen.findByTestId(/^(system|outline)-map$/);
  expect(map.props.testID).toBe(Platform.OS === 'ios' ? 'system-map' : 'outline-map');
});

test("a pin on the phone's own map is saved, and a refusal keeps what was typed", async () => {
  Config.GOOGLE_MAPS_API_KEY = 'key';
  const server = new FakeServer().on('POST /locations', () =>
    refuse(409, 'site_limit', 'You can save up to 20 sites')
  );
  await renderApp({ server, path: 'add-site' });
  const coordinate = { latitude: 47.3, longitude: 11.1 };
  fireEvent.press(await screen.findByTestId('system-map'), { nativeEvent: { coordinate } });
  await press('Next');
  fireEvent.changeText(await screen.findByLabelText('Name'), ' Ridge ');
  await press('Save');

  expect(await screen.findByText('You can save up to 20 sites')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Ridge ');
  expect(server.requestsTo('POST /locations')[0].body).toMatchObject({
    name: 'Ridge',
    lat: 47.3,
    lon: 11.1,
  });
});

test('a summary whose time has passed is worked out again from the forecast', async () => {
  const lapsed = {
    date: '2020-01-01',
    verdict: 'go',
    bestScore: 99,
    bestHour: null,
    window: null,
    reason: { cause: 'nothing' },
    fetchedAt: toIso(0),
    validUntil: toIso(0),
    nights: [],
  };
  const server = serverWithForecast({ cloudTotal: 100 }, { ...RIDGE, tonight: lapsed });
  await renderApp({ server });
  expect(await screen.findByLabelText(/^Ridge\. Tonight: No\. Best score 0/)).toBeOnTheScreen();
});
