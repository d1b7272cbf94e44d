const AREA_SCREENS = /src[\\/]components[\\/][\w-]+[\\/]screens\.ts$/;

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Turns each area's re-exports into getters, so a screen's code runs only when it is first opened.
      test: (filename = '') => AREA_SCREENS.test(filename),
      plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
    },
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
