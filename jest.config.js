const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'd3-',
];

/** Tests in `.test.tsx` render components, so they run once under each platform preset. */
function createProject(displayName, platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'test', 'dev', 'bench', 'scripts'].map((directory) => `<rootDir>/${directory}`),
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro bundles this library's source, whose gesture callbacks Babel turns into worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    transform: { ...transform, '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 180_000,
  // Each screen test file loads the whole app, so a worker that has grown is restarted.
  workerIdleMemoryLimit: '1.5GB',
  projects: [
    createProject('ios', 'ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', 'android', ['**/*.test.tsx']),
  ],
};
