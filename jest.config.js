const PLATFORMS = ['ios', 'android'];

module.exports = {
  // The first render on a cold transform cache takes several seconds.
  testTimeout: 60_000,
  projects: PLATFORMS.map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/server/'],
    modulePathIgnorePatterns: ['<rootDir>/server/'],
  })),
};
