import { TextInput } from 'react-native';

import { mergeClasses, useColors } from '../theme';

/** A bare TextInput in the app's font. Its container draws the border and the focus. */
export function Input({ className, ...props }) {
  const colors = useColors();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accent}
      className={mergeClasses('min-w-0 p-0 font-medium text-input text-foreground', className)}
      {...props}
    />
  );
}
