// CommonJS, because tailwind.config.js and app.config.js read this file too.

/** Each token's light and dark value. */
const COLOR_TOKENS = {
  background: ['#F7F3EE', '#161114'],
  surface: ['#FFFFFF', '#241C21'],
  muted: ['#EEE7DF', '#33292F'],
  raised: ['#FFFFFF', '#33292F'],
  selected: ['#FFFFFF', '#54434D'],
  foreground: ['#2B1B24', '#F7F1EE'],
  secondary: ['#695B60', '#B9ABB1'],
  border: ['#938689', '#7D6F76'],
  stitch: ['#C9BFBD', '#51454B'],
  accent: ['#FF8F6B', '#FF8F6B'],
  'on-accent': ['#2B1B24', '#2B1B24'],
  'accent-soft': ['#FFE5DA', '#43271F'],
  'accent-text': ['#A23A14', '#FFAD91'],
  inverse: ['#2B1B24', '#40303A'],
  'inverse-muted': ['#4C3E46', '#5C4C56'],
  'on-inverse': ['#F7F3EE', '#F7F3EE'],
  'on-inverse-secondary': ['#CDBFC4', '#CDBFC4'],
  success: ['#1E6B45', '#8FD9AE'],
  'success-soft': ['#E1F1E7', '#18321F'],
  warning: ['#7A5200', '#F2CC72'],
  'warning-soft': ['#FCEFC9', '#3A2E10'],
  info: ['#35509A', '#AFC2FA'],
  'info-soft': ['#E5EAF8', '#212A47'],
  danger: ['#B3203A', '#FF9FAE'],
  'danger-soft': ['#FDE6E9', '#431A22'],
  'cost-material': ['#FF8F6B', '#FF8F6B'],
  'cost-labour': ['#F2CC72', '#F2CC72'],
  'cost-overhead': ['#AFC2FA', '#AFC2FA'],
  'cost-profit': ['#8FD9AE', '#8FD9AE'],
  'cost-fee': ['#CDBFC4', '#CDBFC4'],
  scrim: ['#2B1B2473', '#000000A6'],
  media: ['#000000', '#000000'],
};

function buildPalette(index) {
  return Object.fromEntries(
    Object.entries(COLOR_TOKENS).map(([name, values]) => [name, values[index]]),
  );
}

/** Font size, line height and letter spacing, in points. */
const TYPE_SCALE = {
  amount: [40, 44, -1.6],
  display: [32, 37, -1.2],
  title: [27, 32, -0.9],
  heading: [20, 25, -0.6],
  strong: [16, 21, -0.3],
  body: [15, 21, 0],
  small: [13, 18, 0],
  caption: [12, 16, 0],
  overline: [11, 16, 1.2],
};

module.exports = {
  PALETTES: { light: buildPalette(0), dark: buildPalette(1) },
  TYPE_SCALE,
  RADII: { card: 24, sheet: 28, picture: 16, field: 14, bubble: 18, corner: 6 },
  ANIMATION_DURATION_MS: 200,
};
