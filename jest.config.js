const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'reanimated-color-picker',
  // Only the sheet's scroll handlers need to be worklets. Other modules break when transformed.
  '@gorhom/bottom-sheet/lib/commonjs/(hooks/useScroll(Handler|Events)|utilities/noop)',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens (`*.test.tsx`) and device adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testRegex: ['\\.test\\.tsx$', 'src/device/.*\\.test\\.ts$'],
    testMatch: null,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/setupPlatformTests.ts'],
  };
}

/** Domain, database and file logic does not depend on the platform and runs once. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testRegex: '\\.test\\.[jt]s$',
  testPathIgnorePatterns: ['/node_modules/', '/src/device/'],
};

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};
