const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@notifee',
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/mockLibraries.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Selects the Node builds. The browser build of axios needs XMLHttpRequest, which Jest lacks.
  moduleNameMapper: { '^axios$': require.resolve('axios'), '^yaml$': require.resolve('yaml') },
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // Each screen test file loads the whole app. A worker with a larger heap needs more than the
  // 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '500MB',
};
