const { dirname } = require('node:path');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // As with Metro's `inlineRequires`, a module of the app does not run until it is first used.
      exclude: [dirname(require.resolve('../standIn.ts')), /\.test\./],
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
