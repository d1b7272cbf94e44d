const { join } = require('node:path');

const COMPONENTS = join(__dirname, 'src', 'components');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // A component's code runs only when it is first drawn. Metro's inline requires pass over default imports.
      test: (filename = '') => filename.startsWith(COMPONENTS),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
