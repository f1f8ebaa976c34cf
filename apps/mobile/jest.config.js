/** Prefixes of the dependencies that ship ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@fortawesome/react-native-fontawesome',
  '@gorhom',
  '@lobehub',
  '@shopify/flash-list',
  'kdbush',
  'react-error-boundary',
  'standard-navigation',
  'supercluster',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      // The entry point that Metro uses.
      '^@gorhom/bottom-sheet$': require.resolve('@gorhom/bottom-sheet/src/index.ts'),
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    modulePathIgnorePatterns: ['<rootDir>/android/', '<rootDir>/ios/'],
  };
}

module.exports = {
  // With a cold cache, a file's first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.{js,ts,tsx}']),
    // Components and platform adapters run again as Android; other logic has no platform branch.
    createProject('android', ['**/*.test.tsx', '**/src/platform/*.test.ts']),
  ],
};
