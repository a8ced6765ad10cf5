import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@stargazing/core/time';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { deviceStorage, savedQueryKeys } from '@services/device/deviceStorage';
import { forgetQuery, pruneSavedQueries, queryClient } from '@services/queryClient';
import { unreachableError } from '@services/requestError';
import { closeApp, connectTo } from '@testing/renderApp';

const offline = () => Promise.reject(unreachableError());
const load = (name, queryFn, more = {}) =>
  queryClient.fetchQuery({ queryKey: [name], queryFn, meta: { savedAs: z.number() }, ...more });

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
  await Promise.all([load('ridge', () => 1), load('valley', () => 2)]);
  queryClient.setQueryData(['ridge'], 80);
  queryClient.setQueryData(['valley'], 20);
  forgetQuery(['valley']);
  await closeApp();
  expect(await load('ridge', offline)).toBe(80);
  await expect(load('valley', offline)).rejects.toThrow("Can't reach the server");
});

test('a query with no schema is not saved', async () => {
  await load('secret', () => 1, { meta: {} });
  await closeApp();
  expect(await savedQueryKeys()).toEqual([]);
});

test.each([
  ['cut short', saved => saved.slice(0, 40)],
  ['of another shape', () => '[1]'],
  ['at odds with its schema', saved => saved.replace('"data":80', '"data":"high"')],
  ['from another release', saved => JSON.stringify({ ...JSON.parse(saved), buster: '0.0.0/1' })],
])('an entry that is %s is replaced, and harms no other', async (_damage, damage) => {
  await load('valley', () => 20);
  await saveAndClose('ridge', 80);
  const key = (await savedQueryKeys()).find(name => name.includes('ridge'));
  await AsyncStorage.setItem(key, damage(await AsyncStorage.getItem(key)));
  expect(await load('ridge', () => 35)).toBe(35);
  expect(await load('valley', offline)).toBe(20);
});

test('a field that is newer than the saved reply takes its default', async () => {
  const before = z.object({ score: z.number() });
  await load('ridge', () => ({ score: 80 }), { meta: { savedAs: before } });
  await closeApp();
  const after = before.extend({ smoke: z.number().nullable().default(null) });
  const restored = await load('ridge', offline, { meta: { savedAs: after } });
  expect(restored).toEqual({ score: 80, smoke: null });
});

test('entries older than two weeks are pruned', async () => {
  await Promise.all([load('old', () => 0), load('recent', () => 0)]);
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
