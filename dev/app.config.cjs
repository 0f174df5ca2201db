const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.join(__dirname, '../client'), { isPublicConfig: true });

// An id of its own, so that it doesn't take the place and the sign-in of the released app.
const id = `${exp.android.package}.dev`;

module.exports = {
  ...exp,
  name: 'Eightcount Dev',
  slug: 'eightcount-dev',
  ios: { ...exp.ios, bundleIdentifier: id },
  android: { ...exp.android, package: id },
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
