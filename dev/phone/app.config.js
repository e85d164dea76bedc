const path = require('node:path');

const { getConfig } = require('expo/config');

// The development build is made from the repository root. This project only serves its JavaScript.
const { exp } = getConfig(path.join(__dirname, '../..'), { skipPlugins: true });
const { name, slug, scheme, version, orientation, userInterfaceStyle } = exp;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android'],
};
