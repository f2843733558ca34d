const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The language-detection model is bundled as an asset.
config.resolver.assetExts.push('ftz');

module.exports = config;
