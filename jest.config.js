/** `*.test.tsx` renders the app on a phone preset; `*.test.ts` is a pure module on plain Node. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/phone.ts',
      '<rootDir>/test/setup/drawerWarning.ts',
      '<rootDir>/test/setup/listTimerWarning.ts',
    ],
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|standard-navigation))',
    ],
  };
}

module.exports = {
  // With an empty cache, the first screen test of a worker also compiles React Native.
  testTimeout: 180_000,
  // A worker grows past 1 GB, and freeing that can outlast the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,dev,scripts,plugins}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
