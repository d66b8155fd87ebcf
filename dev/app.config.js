const { version } = require('../package.json');

module.exports = {
  name: 'Shoredays',
  slug: 'shoredays-preview',
  scheme: 'shoredays',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
