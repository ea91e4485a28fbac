import { Text as NativeText, StyleSheet } from 'react-native';

import { mergeClasses } from '../theme';
import { TYPE_SCALE } from '../tokens';

const VARIANTS = {
  amount: { size: 'text-amount', classes: 'font-bold' },
  display: { size: 'text-display', classes: 'font-bold' },
  title: { size: 'text-title', classes: 'font-bold' },
  heading: { size: 'text-heading', classes: 'font-bold' },
  strong: { size: 'text-strong', classes: 'font-semibold' },
  body: { size: 'text-body', classes: 'font-normal' },
  label: { size: 'text-small', classes: 'font-semibold' },
  small: { size: 'text-small', classes: 'font-medium text-secondary' },
  caption: { size: 'text-caption', classes: 'font-medium text-secondary' },
  overline: { size: 'text-overline', classes: 'font-bold uppercase text-accent-text' },
};

// Larger type grows less, so that a long word still fits a narrow screen.
const MAX_FONT_SCALES = { amount: 1.3, display: 1.3, title: 1.3, heading: 1.6 };
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };
// Inter's own line height, as a multiple of the font size.
const NATURAL_LINE_HEIGHT = 1.21;

/**
 * `sizeClass` with margins in place of its line height. On iOS, layout can round the frame to just
 * under a fixed line height, and `adjustsFontSizeToFit` then shrinks the text to 4 points.
 */
function buildShrinkableStyle(sizeClass) {
  const [fontSize, lineHeight, letterSpacing] = TYPE_SCALE[sizeClass.replace('text-', '')];
  const marginVertical = (lineHeight - fontSize * NATURAL_LINE_HEIGHT) / 2;
  return { fontSize, letterSpacing, marginVertical, includeFontPadding: false };
}

/** Colour and weight are classes: `<Text variant="small" className="text-danger font-bold">`. */
export function Text({ variant = 'body', isTabular = false, className, style, ...props }) {
  const { size, classes } = VARIANTS[variant];
  const isShrinkable = props.adjustsFontSizeToFit;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      className={mergeClasses('text-foreground', !isShrinkable && size, classes, className)}
      style={StyleSheet.flatten([
        isShrinkable && buildShrinkableStyle(size),
        isTabular && TABULAR_STYLE,
        style,
      ])}
      {...props}
    />
  );
}
