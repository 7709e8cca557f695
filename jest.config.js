const BABEL_PATTERN = '\\.[jt]sx?$';
const ALIASES = { '^@/(.*)$': '<rootDir>/$1' };

/** Runs tests/ui and tests/services on one platform's code path, with React Compiler enabled. */
function createPlatformProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const caller = { ...preset.transform[BABEL_PATTERN][1].caller, supportsReactCompiler: true };
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/{ui,services}/**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, [BABEL_PATTERN]: ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { ...preset.moduleNameMapper, ...ALIASES },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup-native.ts'],
  };
}

module.exports = {
  // With a cold cache, the first UI test of a worker also transforms the app and React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{lib,stores,config}/**/*.test.ts'],
      moduleNameMapper: ALIASES,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
