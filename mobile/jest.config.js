const shipsUncompiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@notifee|@shopify|lucide-react-native|d3-|internmap|nanoid|p-limit|yocto-queue';

// SWC is many times quicker, so Babel is left with what needs its plugins: the swipe's worklets.
const needsBabel = '(ReanimatedSwipeable|SwipeToDelete)\\.tsx$';

const swc = (platform, parser) => [
  '@swc/jest',
  {
    jsc: {
      parser,
      transform: {
        react: { runtime: 'automatic' },
        // As in the phones' bundles, a field that is only declared does not hide an inherited one.
        useDefineForClassFields: false,
        optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
      },
    },
  },
];

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babel, ...assets } = preset.transform;
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/testing'],
    testMatch: [`**/__tests__/**/*.test?(.${platform}).ts?(x)`],
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      [needsBabel]: babel,
      '\\.ts$': swc(platform, { syntax: 'typescript' }),
      '\\.tsx$': swc(platform, { syntax: 'typescript', tsx: true }),
      '\\.m?js$': swc(platform, { syntax: 'flow', jsx: true, enums: true, components: true }),
      ...assets,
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
