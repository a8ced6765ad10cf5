import AsyncStorage from '@react-native-async-storage/async-storage';

export const QUERY_KEY_PREFIX = 'query';

export const savedQueryKeys = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(`${QUERY_KEY_PREFIX}-`));

async function saveInPlaceOfQueries(key: string, value: string): Promise<void> {
  await AsyncStorage.multiRemove(await savedQueryKeys());
  await AsyncStorage.setItem(key, value);
}

/**
 * Storage for what only this device knows, such as the session. When the device is full, saved
 * replies make way, since they can be fetched again. If even that fails, the value lasts until the
 * app closes.
 */
export const deviceStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key).catch(() => null),
  setItem: (key: string, value: string) =>
    AsyncStorage.setItem(key, value)
      .catch(() => saveInPlaceOfQueries(key, value))
      .catch(error => console.warn(`Could not save ${key}`, error)),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};
