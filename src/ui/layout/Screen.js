import { createContext, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldError } from '../forms/Field';
import { OfflineBanner } from './OfflineBanner';
import { mergeClasses } from '../theme';
import { useRefreshControl } from './useRefreshControl';

// A footer with its error line, and a gap, stay between the keyboard and the focused field.
const KEYBOARD_CLEARANCE = 124;
const CONTENT_END_GAP = 16;

/** The height of the overlay at the bottom of the screen, such as the tab bar. */
export const BottomOverlayContext = createContext(0);

/** The padding that keeps the end of scrolling content above the home bar and the tab bar. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom, use(BottomOverlayContext)) + CONTENT_END_GAP;
}

/** The root of every screen. Children: a ScreenHeader, the content, and optionally a Footer. */
export function Screen({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** Scrolling content with the page inset. It keeps the focused field above the keyboard. */
export function ScreenScroll({ onRefresh, className, children, ...props }) {
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      {...props}
    >
      <View className={mergeClasses('gap-2.5 px-4', className)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** A screen's actions, in a row that stays above the keyboard. Give each button `flex-1`. */
export function Footer({ error, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: Math.max(bottom - 12, 0) }}>
      <View
        className="gap-2.5 border-t border-muted bg-background px-4 pt-3"
        style={{ paddingBottom: Math.max(bottom, 12) }}
      >
        <FieldError message={error} />
        <View className="flex-row gap-2">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
