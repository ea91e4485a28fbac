import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';

import { ModalContext } from '../overlays/BaseModal';
import { InputFocusContext } from '../overlays/SheetScroll';
import { mergeClasses, useColors } from '../theme';

const IS_ANDROID = Platform.OS === 'android';
const WINDOW_FOCUS_DELAY_MS = 200;
// Android paints the selection in the given colour, where iOS makes it translucent.
const SELECTION_ALPHA = IS_ANDROID ? '66' : '';

/**
 * Android opens no keyboard for a modal's input until the modal's window has focus, which follows
 * its `onShow` with no event of its own.
 * @returns {boolean} The `autoFocus` to pass to the TextInput.
 */
function useAutoFocus(inputRef, autoFocus) {
  const modal = use(ModalContext);
  const [isDeferred] = useState(Boolean(IS_ANDROID && autoFocus && modal));
  const shouldFocus = isDeferred && modal.isShown;
  useEffect(() => {
    if (!shouldFocus) return undefined;
    const timer = setTimeout(() => inputRef.current.focus(), WINDOW_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRef, shouldFocus]);
  return autoFocus && !isDeferred;
}

/** A bare TextInput in the app's font. Its container draws the border and the focus. */
export function Input({ ref, autoFocus, selectTextOnFocus, onFocus, className, ...props }) {
  const colors = useColors();
  const reportFocus = use(InputFocusContext);
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  const nativeAutoFocus = useAutoFocus(inputRef, autoFocus);

  function handleFocus(event) {
    // Android's own `selectTextOnFocus` selects at the next layout, which can follow a keystroke.
    if (IS_ANDROID && selectTextOnFocus) inputRef.current.setSelection(0, props.value?.length ?? 0);
    reportFocus?.(inputRef);
    onFocus?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      autoFocus={nativeAutoFocus}
      selectTextOnFocus={selectTextOnFocus && !IS_ANDROID}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent + SELECTION_ALPHA}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      className={mergeClasses('min-w-0 p-0 font-medium text-input text-foreground', className)}
      onFocus={handleFocus}
      {...props}
    />
  );
}
