import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';

// Room for the field's border and its error line.
const INPUT_CLEARANCE = 32;

/** The function that an Input calls with its TextInput's ref when it gains focus. */
export const InputFocusContext = createContext(null);

/** A sheet's content. It scrolls the focused input into view when the keyboard shortens it. */
export function SheetScroll({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: Infinity });

  const trackFocus = useCallback((inputRef) => {
    focusedRef.current = inputRef;
  }, []);

  function revealInput(input) {
    input.measureLayout(contentRef.current, (x, y, width, height) => {
      const minOffset = y + height + INPUT_CLEARANCE - viewportRef.current.height;
      if (minOffset <= viewportRef.current.offset) return;
      scrollRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  function trackLayout({ nativeEvent: { layout } }) {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    const input = focusedRef.current?.current;
    if (hasShrunk && input?.isFocused()) revealInput(input);
  }

  function trackScroll({ nativeEvent: { contentOffset } }) {
    viewportRef.current.offset = contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={trackLayout}
      onScroll={trackScroll}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-5">
        <InputFocusContext value={trackFocus}>{children}</InputFocusContext>
      </View>
    </ScrollView>
  );
}
