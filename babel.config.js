// Metro's inline requires leave default imports eager, so every screen and its
// libraries would be evaluated at start-up. Jest stays eager, which keeps module
// loading out of a test's timeout.
const lazyScreenOptions = {
  lazyImportExportTransform: source => source.includes('/screens/'),
};

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      api.env('test') ? undefined : lazyScreenOptions,
    ],
    'nativewind/babel',
  ],
  // zod is published with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [['module-resolver', {cwd: __dirname, alias: {'@': './src'}}]],
    },
  ],
});
