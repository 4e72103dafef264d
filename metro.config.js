const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/shared/ui/tailwind.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
