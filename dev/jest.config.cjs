const { availableParallelism } = require('node:os');

function project(platform, folders) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test.{ts,tsx}`),
    testEnvironment: '<rootDir>/tests/support/environment.cjs',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/eachTest.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|nativewind))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
      // Already compiled.
      '/node_modules/react-native-(svg|screens|gesture-handler)/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  projects: [project('ios', ['acceptance', 'screens']), project('android', ['acceptance'])],
  globalSetup: '<rootDir>/tests/support/startServers.cjs',
  globalTeardown: '<rootDir>/tests/support/stopServers.cjs',
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
};
