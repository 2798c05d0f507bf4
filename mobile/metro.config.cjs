const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. Expo's import transform adds a getter to every export, which enlarges the bundle.
// With inline requires a module is evaluated at its first use, so none may rely on being evaluated at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
