const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo.*',
  'toastify-react-native',
  'react-error-boundary',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
  'polylabel',
  'tinyqueue',
  'flatqueue',
  'robust-predicates',
  'd3-.*',
  'internmap',
];

const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@assets/(.*)$': '<rootDir>/assets/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

const inNode = (displayName, testMatch) => ({
  ...shared,
  displayName,
  testMatch,
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
});

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // Metro resolves this to its source, which the worklets plugin needs. Jest takes the CommonJS build.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  testMatch: ['<rootDir>/**/*.phone.test.ts?(x)'],
});

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  projects: [
    inNode('logic', ['<rootDir>/**/*.test.ts', '!**/*.phone.test.ts', '!**/test/recorded/**']),
    inNode('recorded', ['<rootDir>/test/recorded/*.test.ts']),
    onPhone('ios'),
    onPhone('android'),
  ],
};
