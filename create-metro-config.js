const { getDefaultConfig } = require('expo/metro-config');

/** Metro settings shared by the production and dev projects, so that benchmarks measure what ships. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // inlineRequires evaluates a module at first use, which keeps tools and sheets out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
