const config = require('../app.config');

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: config.icon },
};
