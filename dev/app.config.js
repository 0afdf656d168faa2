const { name, slug, orientation, userInterfaceStyle, platforms } = require('../app.json').expo;

// Expo Go and the browser use none of the native settings, icons or config plugins.
module.exports = {
  name,
  slug,
  orientation,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { lang: 'pt-BR', favicon: '../assets/images/icon.png' },
};
