module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod is published with `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [['module-resolver', {cwd: __dirname, alias: {'@': './src'}}]],
    },
  ],
};
