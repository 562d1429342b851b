const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];

module.exports = withNativewind(config, {
  disableTypeScriptGeneration: true,
  globalClassNamePolyfill: false
});
