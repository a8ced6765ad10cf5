import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import '@navigation/launchLink';
import { navigationRef, openForecast } from '@navigation/navigationRef';
import { currentRoute, renderApp } from '@testing/renderApp';

const locationId = '0b000000-0000-4000-8000-000000000001';

const goBack = () => act(async () => navigationRef.goBack());

test('a link to a forecast leaves Locations under it', async () => {
  await renderApp({ path: `sites/${locationId}?night=2026-03-07` });
  expect(currentRoute()).toMatchObject({
    name: 'Forecast',
    params: { locationId, night: '2026-03-07' },
  });
  await goBack();
  expect(currentRoute().name).toBe('Locations');
});

test('a notification tapped before the app has started opens its forecast', async () => {
  openForecast({ locationId });
  await renderApp();
  expect(currentRoute()).toMatchObject({ name: 'Forecast', params: { locationId } });
  await goBack();
  expect(currentRoute().name).toBe('Locations');
});

test('a bad link says so and offers a way on', async () => {
  await renderApp({ path: 'no/such/place' });
  expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Go to Locations' }));
  expect(currentRoute().name).toBe('Locations');
});

test.each(['settings', 'premium'])('the header of %s has the look of the app', async path => {
  await renderApp({ path });
  const header = screen
    .UNSAFE_getAllByType('RNSScreenStackHeaderConfig')
    .find(({ props }) => props.title.toLowerCase() === path);
  expect(header.props).toMatchObject({
    titleFontFamily: 'Inter-Bold',
    titleFontSize: 18,
  });
});

if (Platform.OS === 'ios') {
  // It listens from when it is imported.
  const [[, hearLink]] = Linking.addEventListener.mock.calls;

  test('a link is followed although a background wake had already started the script', async () => {
    hearLink({ url: 'stargazing://settings' });
    await renderApp();
    expect(currentRoute().name).toBe('Settings');
  });
}
