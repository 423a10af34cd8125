const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On two cores, Metro's default is a single worker.
config.maxWorkers = availableParallelism();

// With inlineRequires, a module is evaluated at its first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
