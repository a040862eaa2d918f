const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

/** The phone's code, resolved and compiled for one platform. */
const screensOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testEnvironment: '<rootDir>/test/native/environment.mjs',
  testMatch: ['<rootDir>/{app,test}/**/*.test.tsx', `<rootDir>/test/**/*.test.${platform}.tsx`],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/native/setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./test/native/babel.config.js'),
        caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes' },
      },
    ],
  },
  // React Native's packages ship code that Node cannot run as it is.
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|expo|navigation|flash-list|tanstack|uuid|zod))',
    // These parts of them are CommonJS already, and compiling is most of a first run's time.
    '/node_modules/(@testing-library/|.*(\\.cjs|/commonjs/.*\\.js)$)',
  ],
  moduleNameMapper: aliases,
});

module.exports = {
  testTimeout: 180_000,
  testSequencer: './test/longestFirst.js',
  // Each launch in a journey loads the app afresh, and Node is slow to free the last one.
  workerIdleMemoryLimit: '800MB',
  projects: [
    {
      // Rules, services and the server. They run as ES modules, which better-auth requires.
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{app,core,server,test}/**/*.test.ts'],
      extensionsToTreatAsEsm: ['.ts'],
      moduleNameMapper: aliases,
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
      },
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
