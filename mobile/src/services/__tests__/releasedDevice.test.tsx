// The stores come from running the first release: see scripts/makeReleasedDevices.mts.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { alertHistoryQuery } from '@services/alerts/alertHistory';
import { rulesQuery } from '@services/alerts/alertRules';
import { blockedPeopleQuery } from '@services/chat/blocks';
import { historyQuery } from '@services/chat/history';
import { reviewQueueQuery } from '@services/chat/moderation';
import { roomsQuery } from '@services/chat/rooms';
import { forecastQuery } from '@services/forecast/forecast';
import { entitlementQuery } from '@services/premium/entitlement';
import { thresholdsQuery } from '@services/premium/thresholds';
import { usageQuery } from '@services/premium/usage';
import { queryClient } from '@services/queryClient';
import { serverInfoQuery } from '@services/serverInfo';
import { locationsQuery } from '@services/sites/locations';
import { useOutbox } from '@store/outbox';
import { usePreferences } from '@store/preferences';
import { useSession } from '@store/session';
import { startClockAt } from '@testing/clock';
import { FakeServer } from '@testing/fakeServer';
import { connectTo, renderApp } from '@testing/renderApp';

const file = readFileSync(require.resolve('../../../testing/released/devices.json.gz'));
const devices = JSON.parse(gunzipSync(file).toString());

/** Puts a store on the device, which is offline, so that nothing can come from elsewhere. */
async function updateFrom({ savedAt, entries }) {
  startClockAt(savedAt);
  await AsyncStorage.multiSet(entries);
  for (const store of [useSession, usePreferences, useOutbox]) {
    await store.persist.rehydrate();
  }
  const server = new FakeServer();
  server.reachable = false;
  return connectTo(server, { signedIn: false });
}

describe.each(['free', 'premium'])("a %s person's device, as the first release left it", tier => {
  const device = devices[tier];
  const stored = key => JSON.parse(Object.fromEntries(device.entries)[key]).state;

  test('keeps the session, the preferences and the outbox', async () => {
    await updateFrom(device);
    expect(useSession.getState()).toMatchObject(stored('session'));
    expect(useSession.getState().unsentChoices).toEqual({ units: 'imperial' });
    expect(usePreferences.getState()).toMatchObject({
      detailLevel: 'photographer',
      onboarded: true,
    });
    expect(useOutbox.getState()).toMatchObject({
      unsent: [{ text: 'Saturn tonight?' }],
      drafts: { general: 'Half a thought' },
    });
  });

  test('keeps every saved reply whole', async () => {
    await updateFrom(device);
    const queries = [
      ...[serverInfoQuery, entitlementQuery, locationsQuery, forecastQuery(device.siteId)],
      ...[rulesQuery, alertHistoryQuery],
      ...[roomsQuery, historyQuery('general'), blockedPeopleQuery, reviewQueueQuery],
      ...(tier === 'premium' ? [thresholdsQuery, usageQuery] : []),
    ];
    for (const query of queries) {
      const { data } = stored(`query-${JSON.stringify(query.queryKey)}`);
      const restored = await queryClient.fetchQuery(query).catch(() => 'lost');
      expect({ [query.queryKey]: restored }).toMatchObject({ [query.queryKey]: data });
    }
  });

  test('draws the saved forecast, with a figure or a dash in every place', async () => {
    const server = await updateFrom(device);
    await renderApp({ server, path: `sites/${device.siteId}` });
    fireEvent.press(await screen.findByTestId(`cell-${device.darkHour}`));
    await screen.findByTestId('hour-summary');
    if (tier === 'premium') {
      await screen.findByText(/(meets all|misses on)/);
    }
    expect(screen.queryAllByText(/NaN|undefined/, { includeHiddenElements: true })).toEqual([]);
  });
});
