import { Text as NativeText } from 'react-native';

import { mergeClasses } from '../theme';

const VARIANT_CLASSES = {
  amount: 'text-amount font-bold',
  display: 'text-display font-bold',
  title: 'text-title font-bold',
  heading: 'text-heading font-bold',
  strong: 'text-strong font-semibold',
  body: 'text-body font-normal',
  label: 'text-small font-semibold',
  small: 'text-small font-medium text-secondary',
  caption: 'text-caption font-medium text-secondary',
  overline: 'text-overline font-bold uppercase text-accent-text',
};

const LARGE_VARIANTS = new Set(['amount', 'display', 'title']);
const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** Colour and weight are classes: `<Text variant="small" className="text-danger font-bold">`. */
export function Text({ variant = 'body', isTabular = false, className, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.3 : 2}
      className={mergeClasses('text-foreground', VARIANT_CLASSES[variant], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
