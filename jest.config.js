const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' };

/** The native services and the screens run under each platform's preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/platform/native/*.test.ts', '**/*.test.tsx'],
    moduleNameMapper,
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 30_000,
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
