const { PALETTES, RADII, TYPE_SCALE } = require('./src/ui/tokens');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function buildVariables(palette) {
  return mapEntries(palette, ([name, value]) => [`--color-${name}`, value]);
}

module.exports = {
  content: { relative: true, files: ['./src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // On a phone each weight is its own font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([name]) => [name, `var(--color-${name})`]),
    },
    fontFamily: {
      light: 'Inter_300Light',
      normal: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    fontSize: {
      ...mapEntries(TYPE_SCALE, ([name, [size, lineHeight, letterSpacing]]) => [
        name,
        [`${size}px`, { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` }],
      ]),
      // A line height moves the text of a one-line TextInput off centre on iOS.
      input: '16px',
    },
    extend: {
      borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildVariables(PALETTES.dark) },
      }),
  ],
};
