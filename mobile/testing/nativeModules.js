/* eslint-env jest */

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-config', () => ({ API_URL: 'https://stargazing.test' }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.mock(
  '@react-native-community/geolocation',
  () => require('./fakeGeolocation').fakeGeolocation
);

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(async () => true),
}));

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion = jest.fn();
    animateCamera = jest.fn();
    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});

// Skia's drawing parts become host elements of the same name, whose props a test can read.
jest.mock('@shopify/react-native-skia', () => {
  const helpers = { __esModule: true, vec: (x, y) => ({ x, y }), useFont: () => null };
  return new Proxy(helpers, { get: (known, name) => known[name] ?? `Skia${String(name)}` });
});

// React Native looks up each of its exports at every use, which is slow through Jest's `require`.
const reactNative = require('react-native');
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (get) {
    let found;
    Reflect.defineProperty(reactNative, name, { get: () => (found ??= get()) });
  }
}
