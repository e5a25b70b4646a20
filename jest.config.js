const { UNBUNDLED_PACKAGES } = require('./scripts/unbundledPackages');

const moduleNameMapper = {
  // As in the bundle, so that a screen which needs one fails here.
  [`^(${UNBUNDLED_PACKAGES.join('|')})$`]: '<rootDir>/tests/support/empty.js',
  '\\.css$': '<rootDir>/tests/support/empty.js',
  '^@/(.*)$': '<rootDir>/$1',
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/core/**/*.test.ts'],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/tests/native/**/*.test.{ts,tsx}'],
      moduleNameMapper,
      setupFiles: ['<rootDir>/tests/support/nativeSetup.js'],
      transform: { '\\.(txt|mp3|wav)$': 'jest-expo/src/preset/assetFileTransformer.js' },
    },
  ],
};
