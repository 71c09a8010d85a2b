const platform = (name) => ({
  displayName: name,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: name, platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/screens/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/fakeHardware.tsx'],
  // Its React Native build is of no use to tests, which draw barcodes in Node.
  moduleNameMapper: { '^bwip-js$': require.resolve('bwip-js') },
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  // The rest are published as ES modules, or with Flow or JSX in them.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|react-navigation|flash-list|redux|immer|uuid))',
  ],
});

module.exports = {
  projects: [platform('ios'), platform('android')],
  globalSetup: '<rootDir>/__tests__/support/serverForJest.cjs',
  testTimeout: 120_000,
  maxWorkers: '50%',
};
