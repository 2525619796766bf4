const path = require('node:path');

const webpack = require('webpack');

const {createMapStaticEntries} = require('./mapStaticEntries');

const rootDirectory = path.resolve(__dirname, '..');

const babelLoader = {
  loader: 'babel-loader',
  options: {
    configFile: false,
    babelrc: false,
    sourceType: 'unambiguous',
    presets: [
      [
        'module:@react-native/babel-preset',
        {disableImportExportTransform: true, enableBabelRuntime: false},
      ],
      'nativewind/babel',
    ],
    plugins: [['module-resolver', {cwd: rootDirectory, alias: {'@': './src'}}]],
  },
};

const untranspiledPackages =
  /node_modules[\\/](react-native-(css-interop|root-toast|root-siblings|reanimated|worklets|gesture-handler|zoom-toolkit|keyboard-controller)|@gorhom)[\\/]/;

module.exports = (_environment, {mode = 'development'}) => ({
  mode,
  context: rootDirectory,
  entry: './dev/index.tsx',
  devtool: false,
  stats: 'errors-warnings',
  infrastructureLogging: {level: 'warn'},
  cache: {type: 'filesystem', buildDependencies: {config: [__filename]}},
  output: {path: path.join(rootDirectory, 'out/preview'), publicPath: '/'},
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    // Libraries ship their browser implementations as .web files.
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
  },
  module: {
    rules: [
      {test: /\.m?js$/, resolve: {fullySpecified: false}},
      {
        test: /\.[jt]sx?$/,
        include: [
          path.join(rootDirectory, 'App.tsx'),
          path.join(rootDirectory, 'src'),
          __dirname,
          untranspiledPackages,
        ],
        use: babelLoader,
      },
      {
        test: /\.svg$/,
        issuer: /\.tsx?$/,
        use: {loader: '@svgr/webpack', options: {native: true, svgo: false}},
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
      {test: /\.(png|jpe?g|[ot]tf)$/, type: 'asset/resource'},
    ],
  },
  plugins: [
    new webpack.DefinePlugin({
      __DEV__: JSON.stringify(mode === 'development'),
      API_URL: JSON.stringify(`http://localhost:${process.env.PORT}`),
    }),
  ],
  devServer: {
    host: 'localhost',
    port: process.env.PREVIEW_PORT,
    static: [path.join(__dirname, 'public'), ...createMapStaticEntries()],
    client: {overlay: false},
    compress: false,
  },
});
