// A zone with daylight saving, so that code which confuses local time with UTC fails.
process.env.TZ = 'America/New_York';

const common = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/pinLocale.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@gorhom/bottom-sheet$': '<rootDir>/test/bottomSheetMock.tsx',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
};

// Tests under these directories depend on the platform and run on both phone presets.
const PLATFORM_TESTS =
  '<rootDir>/src/{components,features,hooks,services,state}/**/*.test.{ts,tsx}';
const PORTABLE_TESTS = '<rootDir>/{src/core,src/data,src/domain,scripts,test}/**/*.test.ts';

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: 2,
  projects: [
    { ...common, displayName: 'portable', preset: 'jest-expo/ios', testMatch: [PORTABLE_TESTS] },
    ...['ios', 'android'].map((platform) => ({
      ...common,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [PLATFORM_TESTS],
    })),
  ],
};
