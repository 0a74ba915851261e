const { expo: releaseConfig } = require('../app.json');

// Native settings and config plugins belong to the phone build, which is made from the root project.
const { name, slug, scheme, version, orientation, userInterfaceStyle } = releaseConfig;

module.exports = {
  expo: {
    name,
    slug,
    scheme,
    version,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  },
};
