const path = require('node:path');

const colors = require('./constants/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components', 'constants', 'contexts'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}')
  ),
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // A phone has no style reset, and selects a weight by font family: `font-bold` names a family.
  corePlugins: { preflight: false, fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(colors.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`])
      ),
    },
    fontFamily: {
      normal: ['Inter_400Regular'],
      medium: ['Inter_500Medium'],
      semibold: ['Inter_600SemiBold'],
      bold: ['Inter_700Bold'],
    },
  },
};
