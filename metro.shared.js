const { getDefaultConfig } = require('expo/metro-config');

/** The bundler's settings, the same for the production and development entries. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's barcode reader is served by the app itself.
  config.resolver.assetExts.push('wasm');
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
