import { Platform } from 'react-native';
import Config from 'react-native-config';

// The Android emulator reaches the computer that it runs on at 10.0.2.2.
const developmentAddress = `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8080`;

const address = Config.API_URL?.trim() || (__DEV__ ? developmentAddress : '');

if (!/^https?:\/\/\S+$/.test(address)) {
  throw new Error(
    "Set API_URL in mobile/.env to the server's address, such as https://example.org"
  );
}

export const SERVER_ADDRESS = address.replace(/\/+$/, '');
