const path = require('node:path');
const { expo } = require('../app.json');

// Paths resolve from dev/, and the dev server needs none of the native build settings.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: '../assets/icon.png',
  platforms: [...expo.platforms, 'web'],
  // Expo resolves a relative favicon path from the working directory instead.
  web: { favicon: path.join(__dirname, 'favicon.png') },
};
