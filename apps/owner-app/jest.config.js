const expoPreset = require('jest-expo/jest-preset');

// Packages that ship only ES modules, on top of those that Expo's preset already compiles.
const [uncompiled, ...otherPatterns] = expoPreset.transformIgnorePatterns;
const transformIgnorePatterns = [uncompiled.replace('(?!(', '(?!(@shopify/flash-list|'), ...otherPatterns];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testRegex: '\\.test\\.tsx?$',
    testMatch: null,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns,
  })),
};
