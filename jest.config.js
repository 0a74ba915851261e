const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/dev/.state', '<rootDir>/.ci', '<rootDir>/functions/dist'];

/** Packages that ship only untranspiled or ES module code. */
const APP_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify',
  'firebase',
  '@firebase',
  'react-error-boundary',
];
const SERVER_MODULE_PACKAGES = ['thumbhash'];

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.[jt]s$': '@swc/jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${SERVER_MODULE_PACKAGES.join('|')})`,
      '/functions/generated/',
    ],
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{app,components,hooks,stores,services,config,lib}/**/__tests__/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpAppTests.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${APP_MODULE_PACKAGES.join('|')})`],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    createNodeProject('node', ['<rootDir>/{domain,functions,dev,benchmarks}/**/__tests__/*.test.ts']),
    createNodeProject('bench', ['<rootDir>/benchmarks/**/__tests__/*.bench.ts']),
    createNodeProject('rules', ['<rootDir>/__tests__/rules/*.test.ts']),
    createNodeProject('functions', ['<rootDir>/__tests__/functions/*.test.ts']),
    createNodeProject('adapters', ['<rootDir>/__tests__/adapters/*.test.ts']),
  ],
};
