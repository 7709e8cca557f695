const { expo } = require('../app.json');

// Plugins and icons are omitted because their paths would resolve against dev/.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  extra: { router: { sitemap: false }, supportsRTL: false },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
