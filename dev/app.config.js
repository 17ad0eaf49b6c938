const path = require('node:path');

const productionConfig = require('../app.config');

// Asset paths in the production config are relative to the repository root.
const config = JSON.parse(JSON.stringify(productionConfig), (_key, value) =>
  typeof value === 'string' && value.startsWith('./assets/') ? path.posix.join('..', value) : value,
);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { bundler: 'metro', output: 'single', favicon: path.resolve(__dirname, config.icon) },
};
