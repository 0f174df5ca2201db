const path = require('node:path');
const palette = require('./src/theme/palette.json');

// ThemeRoot sets these variables, so that one class serves light and dark.
const colors = Object.fromEntries(Object.keys(palette).map((token) => [token, `var(--${token})`]));

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
