const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const nativewindOptions = require('./scripts/nativewindOptions');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first rows wait only for their own code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Metro bakes the rates address into cached modules: a demo's must never reach a release.
config.cacheVersion = `app:${process.env.EXPO_PUBLIC_RATES_URL ?? ''}`;

config.resolver.assetExts.push('woff2');

module.exports = withNativeWind(config, nativewindOptions);
