const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.transformer.babelTransformerPath =
  require.resolve('react-native-svg-transformer/expo');
config.resolver.assetExts = config.resolver.assetExts.filter(
  extension => extension !== 'svg',
);
config.resolver.sourceExts.push('svg');

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would make `h-16` 56 dp on a phone.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
