const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'jotai',
  'arktype',
  '@formatjs',
  'lucide-react-native',
];

module.exports = {
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/*/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '<rootDir>/test/support/mockNativeModules.js',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
