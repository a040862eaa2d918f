const { paths } = require('./tsconfig.json').compilerOptions;

const aliases = Object.fromEntries(
  Object.entries(paths).map(([alias, [folder]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    folder.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

module.exports = {
  testTimeout: 180_000,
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
    {
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/app/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['<rootDir>/test/nativeModules.js'],
      // React Native's packages ship code that Node cannot run as it is.
      transformIgnorePatterns: [
        '/node_modules/(?!.*(react-native|expo|navigation|flash-list|uuid|zod))',
      ],
      moduleNameMapper: { ...aliases, '^expo-sqlite/kv-store$': '<rootDir>/test/kvStore.ts' },
    },
  ],
};
