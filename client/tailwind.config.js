const path = require('node:path');
const palette = require('./src/theme/palette.json');

// ThemeRoot sets these variables, so that one class serves light and dark.
const colors = Object.fromEntries(Object.keys(palette).map((token) => [token, `var(--${token})`]));

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    // On a phone, NativeWind's own shadows are 35% black, which draws a hard line under each card.
    extend: { boxShadow: { sm: '0px 1px 2px rgba(0, 0, 0, 0.08)', lg: '0px 4px 10px rgba(0, 0, 0, 0.2)' } },
  },
};
