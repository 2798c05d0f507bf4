const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../../mobile/metro.config.cjs');

const config = getDefaultConfig(__dirname);

// Modules are then evaluated in the same order as in production.
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

module.exports = config;
