const { getConfig } = require('expo/config');
const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, '../../apps/mobile');
const { name, slug, scheme, orientation, userInterfaceStyle } = getConfig(APP_DIRECTORY).exp;

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
