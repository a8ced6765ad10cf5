import { act, screen, waitFor } from '@testing-library/react-native';
import { openInTabs } from '@navigation/navigationRef';
import { askAndReadPosition, askForPosition, readPosition } from '@services/position/position';
import { RIDGE } from '@testing/fakeForecast';
import { phonePosition } from '@testing/fakeGeolocation';
import { FakeServer } from '@testing/fakeServer';
import { press } from '@testing/gestures';
import { closeApp, renderApp, returnToForeground } from '@testing/renderApp';

const HILL = { latitude: 47.123456, longitude: 11.654321, accuracy: 8 };
const MAST = { latitude: 47.2, longitude: 11.7, accuracy: 4000 };
const CURRENT = { ...RIDGE, id: RIDGE.id.replace(/1$/, '2'), name: 'Current location' };

function serverWithSites() {
  let sites = [RIDGE];
  return new FakeServer()
    .on('GET /locations', () => sites)
    .on('DELETE /locations/current', () => void (sites = [RIDGE]))
    .on('PUT /locations/current', ({ body }) => {
      sites = [{ ...CURRENT, ...body, isCurrent: true }, RIDGE];
      return sites[0];
    });
}

async function launchWithAccess() {
  Object.assign(phonePosition, { answer: 'precise', satelliteFix: HILL, networkFix: HILL });
  await askForPosition();
  const server = await renderApp({ server: serverWithSites() });
  await screen.findByText('Current location');
  return server;
}

const rowGoes = () =>
  waitFor(() => expect(screen.queryByText('Current location')).not.toBeOnTheScreen());

test("the Current row is hidden and shown by the system's settings, and never deleted", async () => {
  const server = await launchWithAccess();
  expect(server.requestsTo('PUT /locations/current')[0].body).toEqual({ lat: 47.123, lon: 11.654 });

  phonePosition.permission = 'denied';
  await returnToForeground();
  await rowGoes();
  phonePosition.permission = 'precise';
  await returnToForeground();
  await screen.findByText('Current location');
  expect(server.requestsTo('DELETE /locations/current')).toEqual([]);
  expect(phonePosition.prompts).toBe(1);
});

test('access given only once is offered again when it has lapsed', async () => {
  const server = await launchWithAccess();
  await closeApp();
  phonePosition.permission = 'undetermined';
  await renderApp({ server });
  await screen.findByText('Show the sky where I am');
  expect(phonePosition.prompts).toBe(1);
  await press('Show the sky where I am');
  await screen.findByText('Current location');
  expect(phonePosition.prompts).toBe(2);
});

test('a forgotten position stays forgotten until the person asks for it again', async () => {
  const server = await launchWithAccess();
  await act(async () => openInTabs({ screen: 'SettingsTab' }));
  await press(/Forget my position/);
  await press('Forget position');
  await waitFor(() => expect(screen.queryByText('Forget my position')).not.toBeOnTheScreen());
  await closeApp();

  await renderApp({ server });
  await screen.findByText('Show the sky where I am');
  await act(askAndReadPosition);
  await returnToForeground();
  expect(server.requestsTo('PUT /locations/current')).toHaveLength(1);
  await press('Show the sky where I am');
  await screen.findByText('Current location');
});

test.each([
  ['out of reach of any network', 'precise', { satelliteFix: HILL }, HILL],
  ['near one distant mast', 'precise', { satelliteFix: HILL, networkFix: MAST }, HILL],
  ['indoors', 'precise', { networkFix: MAST }, MAST],
  ['with only approximate access', 'approximate', { networkFix: MAST }, MAST],
])('a phone %s finds the best position there is', async (_where, answer, fixes, best) => {
  Object.assign(phonePosition, { answer, ...fixes });
  const expected = { lat: best.latitude, lon: best.longitude };
  expect(await askAndReadPosition()).toEqual(expected);
  expect(await readPosition('quick')).toEqual(expected);
});

test('a refusal, and a phone with no fix, each say what to do', async () => {
  await expect(askAndReadPosition()).rejects.toThrow('Location access is off');
  await expect(askAndReadPosition()).rejects.toThrow('Location access is off');
  phonePosition.permission = 'precise';
  await expect(askAndReadPosition()).rejects.toThrow("Can't find your position");
});
