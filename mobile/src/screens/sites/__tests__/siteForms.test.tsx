import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '@navigation/navigationRef';
import { RIDGE } from '@testing/fakeForecast';
import { FakeServer, refuse } from '@testing/fakeServer';
import { press, type } from '@testing/gestures';
import { currentRoute, renderApp } from '@testing/renderApp';

// These tests type coordinates, and the real gazetteer takes seconds to load.
jest.mock('@hooks/common/useBundledData', () => ({
  ...jest.requireActual('@hooks/common/useBundledData'),
  useGazetteer: () => ({ data: null }),
}));

const goBack = () => act(async () => navigationRef.goBack());
const reachesLocations = () => waitFor(() => expect(currentRoute().name).toBe('Locations'));

function serverWith(sites) {
  const gone = refuse(404, 'not_found', 'That location was not found');
  return new FakeServer()
    .on('GET /locations', () => sites)
    .on('PATCH /locations/:id', ({ body }) => (sites[0] ? Object.assign(sites[0], body) : gone))
    .on('POST /locations', ({ body }) => {
      const first = sites.find(site => site.clientId === body.clientId);
      return first ?? sites[sites.push({ ...RIDGE, ...body }) - 1];
    });
}

async function openDetailsStep(server) {
  await renderApp({ server, path: 'add-site' });
  await type('Town or coordinates', '47.3, 11.1');
  const search = screen.getByLabelText('Town or coordinates');
  await act(async () => search.props.onSubmitEditing());
  await press('Next');
}

test('a Save whose reply was lost makes one site, with what was typed last', async () => {
  const sites = [];
  const server = serverWith(sites);
  await openDetailsStep(server);
  await type('Name', 'Rigde');
  server.losesReplies = true;
  await press('Save');
  await screen.findByText("Can't reach the server");
  server.losesReplies = false;
  await type('Name', 'Ridge');
  await press('Save');
  await reachesLocations();
  expect(sites).toMatchObject([{ name: 'Ridge', lat: 47.3 }]);
});

test('Back goes from the details to the map, and asks only if something was typed', async () => {
  await openDetailsStep(serverWith([]));
  await type('Horizon note', 'Trees');
  await goBack();
  await screen.findByLabelText('Town or coordinates');
  await goBack();
  await press('Keep editing');

  await press('Next');
  expect(screen.getByLabelText('Horizon note')).toHaveDisplayValue('Trees');
  await type('Horizon note', '');
  await goBack();
  await goBack();
  await reachesLocations();
});

describe('Edit Location, while another device', () => {
  const path = `sites/${RIDGE.id}/edit`;

  test('renames the site, sends only what was changed here', async () => {
    const sites = [{ ...RIDGE }];
    await renderApp({ server: serverWith(sites), path });
    await type('Horizon note', 'Trees');
    sites[0].name = 'Summit';
    await press('Save');
    await reachesLocations();
    expect(sites).toMatchObject([{ name: 'Summit', horizonNote: 'Trees' }]);
  });

  test('deletes the site, says so and drops it from the list', async () => {
    const sites = [{ ...RIDGE }];
    await renderApp({ server: serverWith(sites), path });
    await type('Horizon note', 'Trees');
    sites.pop();
    await press('Save');
    await screen.findByText('That location was not found');
    await screen.findByText('Add your first observing site', { includeHiddenElements: true });
    expect(screen.getByLabelText('Horizon note')).toHaveDisplayValue('Trees');
  });
});
