const shipsUncompiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@notifee|@shopify|lucide-react-native|d3-|internmap|nanoid|p-limit|yocto-queue';

// Babel is left with the app, React Native's Flow, Expo's settings and the swipe's worklets.
const needsNoBabel =
  '/(core/src|node_modules/(react-native-(reanimated|svg|screens)|@react-navigation|lucide-react-native|d3-[a-z]+))/.+\\.m?[jt]sx?$';

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: [`**/__tests__/**/*.test?(.${platform}).ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [needsNoBabel]: '<rootDir>/testing/transformWithEsbuild.js',
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${shipsUncompiled})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // The compiled copy wrongly reports that only some of its callbacks are worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...preset.moduleNameMapper,
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/testing/eachTest.ts'],
  };
}

// The first test also compiles the whole app, while the other checks run beside it.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 };
