const { spacing } = require('tailwindcss/defaultTheme');
const { PALETTES } = require('./constants/palette');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

module.exports = {
  content: ['./{app,components,providers}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset gives placeholders this grey.
      gray: { 400: 'var(--muted)' },
      ...mapValues(PALETTES.light, (_, role) => `var(--${role})`),
    },
    // In points, so that a larger text size grows the text alone, as it does on phones.
    spacing: mapValues(spacing, (size) => size.replace(/(.+)rem/, (_, rem) => `${rem * 16}px`)),
    borderRadius: {
      none: '0',
      sm: '6px',
      md: '8px',
      lg: '12px',
      xl: '16px',
      '2xl': '24px',
      full: '9999px',
    },
    extend: { maxWidth: { page: '640px', dialog: '420px' } },
  },
};
