const path = require('node:path');

const palettes = require('./shared/theme/colors.json');

const themeColors = Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]);

module.exports = {
  // Absolute, because the dev entry uses this config from another directory.
  content: ['app', 'modules', 'shared'].map((name) => path.join(__dirname, name, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      ...Object.fromEntries(themeColors),
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
    },
    extend: { borderRadius: { field: '16px', card: '22px', panel: '32px' } },
  },
};
