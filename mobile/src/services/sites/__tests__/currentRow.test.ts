import { waitFor } from '@testing-library/react-native';
import { savedQueryKeys } from '@services/device/deviceStorage';
import { trackRecordQuery } from '@services/forecast/trackRecord';
import { queryClient } from '@services/queryClient';
import { FakeServer } from '@testing/fakeServer';
import { closeApp, connectTo } from '@testing/renderApp';
import { forgetPosition } from '../currentRow';

test('forgetting the position leaves no saved track record to say where the device was', async () => {
  await connectTo(new FakeServer().on('DELETE /locations/current', () => {}));
  const atHome = { id: 'current-row', isCurrent: true, lat: 51.48, lon: -3.18 };
  const onHoliday = { ...atHome, lat: 28.76, lon: -17.89 };
  const ridge = { id: 'ridge', lat: 51.88, lon: -3.44 };
  for (const site of [atHome, onHoliday, ridge]) {
    await queryClient.fetchQuery({ ...trackRecordQuery(site), queryFn: () => ({}) });
  }
  await closeApp();
  expect(await savedQueryKeys()).toHaveLength(3);

  await forgetPosition(onHoliday);
  await waitFor(async () =>
    expect(await savedQueryKeys()).toEqual([expect.stringContaining('ridge')])
  );
});
