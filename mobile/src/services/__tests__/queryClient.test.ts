import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@stargazing/core/time';
import { waitFor } from '@testing-library/react-native';
import { deviceStorage, savedQueryKeys } from '@services/deviceStorage';
import { pruneSavedQueries, queryClient } from '@services/queryClient';
import { unreachableError } from '@services/requestError';
import { closeApp, connectTo } from '@testing/renderApp';

const offline = () => Promise.reject(unreachableError());
const load = (name, queryFn, more = {}) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn, ...more });

async function saveAndClose(name, value) {
  await load(name, () => value);
  await closeApp();
}

const saveItem = AsyncStorage.setItem.getMockImplementation();

beforeEach(() => connectTo());
afterEach(() => AsyncStorage.setItem.mockImplementation(saveItem));

test('a reply outlives the app, and is read only when it is asked for', async () => {
  await load('ridge', () => 80);
  await saveAndClose('valley', 20);
  AsyncStorage.getItem.mockClear();
  expect(await load('ridge', offline)).toBe(80);
  expect(AsyncStorage.getItem).toHaveBeenCalledTimes(1);
});

test('a saved reply is refreshed as soon as it is read', async () => {
  await saveAndClose('ridge', 80);
  expect(await load('ridge', () => 35, { staleTime: DAY_MS })).toBe(80);
  await waitFor(() => expect(queryClient.getQueryData(['ridge'])).toBe(35));
});

test('data that is set by hand is saved, and removed data is forgotten', async () => {
  queryClient.setQueryData(['ridge'], 80);
  queryClient.setQueryData(['valley'], 20);
  queryClient.removeQueries({ queryKey: ['valley'] });
  await closeApp();
  expect(await load('ridge', offline)).toBe(80);
  await expect(load('valley', offline)).rejects.toThrow("Can't reach the server");
});

test('a query can opt out', async () => {
  await load('secret', () => 1, { meta: { persist: false } });
  await closeApp();
  expect(await savedQueryKeys()).toEqual([]);
});

test.each([
  ['cut short', saved => saved.slice(0, 40)],
  ['of another shape', () => '[1]'],
  ['from another release', saved => JSON.stringify({ ...JSON.parse(saved), buster: '0.0.0/1' })],
])('an entry that is %s is replaced, and harms no other', async (_damage, damage) => {
  await load('valley', () => 20);
  await saveAndClose('ridge', 80);
  const key = (await savedQueryKeys()).find(name => name.includes('ridge'));
  await AsyncStorage.setItem(key, damage(await AsyncStorage.getItem(key)));
  expect(await load('ridge', () => 35)).toBe(35);
  expect(await load('valley', offline)).toBe(20);
});

test('entries older than two weeks are pruned', async () => {
  queryClient.setQueryData(['old'], 1, { updatedAt: Date.now() - 15 * DAY_MS });
  queryClient.setQueryData(['recent'], 2, { updatedAt: Date.now() - 13 * DAY_MS });
  await closeApp();
  await pruneSavedQueries();
  expect(await savedQueryKeys()).toEqual([expect.stringContaining('recent')]);
});

test('on a full device replies still load, and make way for the session', async () => {
  await saveAndClose('ridge', 80);
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if ((await savedQueryKeys()).length > 0) {
      throw new Error('database or disk is full');
    }
    return saveItem(key, value);
  });
  expect(await load('valley', () => 20)).toBe(20);
  await deviceStorage.setItem('outbox', 'Saturn tonight?');
  expect(await AsyncStorage.getItem('outbox')).toBe('Saturn tonight?');
});
