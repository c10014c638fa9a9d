const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@noble/hashes',
  '@notifee/react-native',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  roots: ['<rootDir>/src', '<rootDir>/dev'],
};

module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With a cold cache, the first test of each worker also waits for Babel.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/src/{api,chart,realtime,storage,sync,utils}/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
      testMatch: ['**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['<rootDir>/src/(api|chart|realtime|storage|sync|utils)/'],
    },
  ],
};
