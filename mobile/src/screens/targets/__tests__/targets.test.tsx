import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@services/account/session';
import { NO_STARS, useStarredTargets } from '@store/starredTargets';
import { startClockAt } from '@testing/clock';
import { RIDGE, serverWithForecast } from '@testing/fakeForecast';
import { refuse } from '@testing/fakeServer';
import { renderApp } from '@testing/renderApp';

const AFTERNOON = Date.parse('2027-01-06T14:00:00Z');
const TARGETS = `sites/${RIDGE.id}/targets`;

beforeEach(() => startClockAt(AFTERNOON));
afterEach(() => useStarredTargets.setState(NO_STARS));

const search = async text =>
  fireEvent.changeText(await screen.findByLabelText('Search targets'), text);

test('a target is found by number, starred, and forgotten on signing out', async () => {
  await renderApp({ server: serverWithForecast(), path: TARGETS });
  await search('ngc 1976');
  expect(
    await screen.findByLabelText(/^M42 Orion Nebula, at most 32 degrees high/)
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByLabelText(/^Star /)).toHaveLength(1));

  fireEvent.press(screen.getByLabelText('Star M42'));
  expect(screen.getByLabelText('Star M42')).toBeChecked();
  await waitFor(async () => expect(await AsyncStorage.getItem('starred-targets')).toContain('M42'));

  await act(() => endSession('signedOut'));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('starred-targets')).not.toContain('M42')
  );
});

test("with no forecast the sky is still listed, and someone else's stars are not shown", async () => {
  useStarredTargets.setState({ profileId: 'the last person', ids: ['M8'] });
  const server = serverWithForecast().on('GET /forecast', () =>
    refuse(503, 'provider_down', 'No weather')
  );
  await renderApp({ server, path: TARGETS });
  expect(await screen.findByText(/There is no cloud forecast/)).toBeOnTheScreen();
  await search('lagoon');
  expect(await screen.findByText(/^Out of season\. Returns in /)).toBeOnTheScreen();
  expect(screen.getByLabelText('Star M8')).not.toBeChecked();
});
