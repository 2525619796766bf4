const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const {assetExts, sourceExts, blockList} = defaultConfig.resolver;

const createDirectoryPattern = name =>
  new RegExp(`^${path.join(__dirname, name, path.sep).replace(/\W/g, '\\$&')}`);

const config = mergeConfig(defaultConfig, {
  transformer: {
    babelTransformerPath: require.resolve(
      'react-native-svg-transformer/react-native',
    ),
  },
  resolver: {
    assetExts: assetExts.filter(extension => extension !== 'svg'),
    sourceExts: [...sourceExts, 'svg'],
    blockList: [
      blockList,
      ...['server', 'dev', 'out'].map(createDirectoryPattern),
    ].flat(),
  },
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
