const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

/** The native services and the screens run under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/platform/native/*.test.ts', '**/*.test.tsx'],
    // The build of uuid that React Native resolves is an ES module, which Jest does not load.
    moduleNameMapper: { ...moduleNameMapper, '^uuid$': require.resolve('uuid') },
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/dev/testing/native-mocks.js'],
  };
}

module.exports = {
  // The first test that renders a route also compiles every screen.
  testTimeout: 120_000,
  // The default leaves one core unused, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts', '!**/platform/native/**'],
      moduleNameMapper,
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
