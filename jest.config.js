// jest-expo stubs expo/fetch; this keeps Node's fetch, so that tests can call a local server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// Packages that are published as ES modules or with JSX.
const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'immer',
  'marked',
  'react-redux',
];

// These match the list above but are published as plain CommonJS, apart from their codegen specs.
const compiledPackages = ['gesture-handler', 'keyboard-controller', 'screens', 'svg'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    `/node_modules/react-native-(${compiledPackages.join('|')})/lib/commonjs/.*\\.js$`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // userEvent waits in real time, so the default of one idle core is not needed.
  maxWorkers: '100%',
  // The first render in a file transforms React Native's modules, which is slow on a cold cache.
  testTimeout: 60_000,
};
