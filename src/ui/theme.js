import { clsx } from 'clsx';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { extendTailwindMerge } from 'tailwind-merge';

import { PALETTES, RADII, TYPE_SCALE } from './tokens';

const LARGE_FONT_SCALE = 1.4;
const NARROW_WINDOW_WIDTH = 360;

const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII) },
    classGroups: { 'font-size': [{ text: [...Object.keys(TYPE_SCALE), 'input'] }] },
  },
});

/** Join class names; a later one overrides an earlier one for the same property. */
export function mergeClasses(...classNames) {
  return mergeTailwindClasses(clsx(classNames));
}

/** The current palette, by token name, for props that take a colour instead of a class. */
export function useColors() {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Whether the phone's text size is so large that side-by-side content should stack. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useIsNarrowWindow() {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}

/** A soft background with the text and icon colour that is readable on it. */
export const TONES = {
  neutral: { background: 'bg-muted', text: 'text-secondary', color: 'foreground' },
  accent: { background: 'bg-accent-soft', text: 'text-accent-text', color: 'accent-text' },
  solid: { background: 'bg-accent', text: 'text-on-accent', color: 'on-accent' },
  success: { background: 'bg-success-soft', text: 'text-success', color: 'success' },
  warning: { background: 'bg-warning-soft', text: 'text-warning', color: 'warning' },
  info: { background: 'bg-info-soft', text: 'text-info', color: 'info' },
  danger: { background: 'bg-danger-soft', text: 'text-danger', color: 'danger' },
};
