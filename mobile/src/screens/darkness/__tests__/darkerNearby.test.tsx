import { fireEvent, screen, within } from '@testing-library/react-native';
import { RIDGE } from '@testing/fakeForecast';
import { FakeServer, refuse } from '@testing/fakeServer';
import { renderApp } from '@testing/renderApp';

const MUNICH = { ...RIDGE, lat: 48.14, lon: 11.58, estimatedSqm: 17.85 };

test('darker places come from the bundled data, and a refusal to add one is shown', async () => {
  const server = new FakeServer()
    .on('GET /locations', () => [MUNICH])
    .on('POST /locations', () => refuse(409, 'site_limit', 'You can save up to 20 sites'));
  await renderApp({ server, path: `sites/${MUNICH.id}/darker` });
  fireEvent.press(await screen.findByText('120 km'));

  const [first] = await screen.findAllByTestId('darker-place');
  expect(first).toHaveTextContent(/^Winklmoosalm.*Rural sky · 92 km south-east/);
  fireEvent.press(within(first).getByLabelText('Add Winklmoosalm'));
  expect(await within(first).findByText('You can save up to 20 sites')).toBeOnTheScreen();
  expect(server.requestsTo('POST /locations')[0].body).toMatchObject({ name: 'Winklmoosalm' });
});
