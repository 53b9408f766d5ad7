const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

module.exports = {
  ...appConfig,
  // Config plugins apply only to native builds, which start from the repository root.
  plugins: [],
  // Route types are generated from the repository root, which holds the routes.
  experiments: {},
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
