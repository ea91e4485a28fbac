import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws on the layout event of an index
 * that it no longer holds, which arrives when the data shrinks while the event is under way.
 */
export function ListCell({ index, onLayout, ...props }) {
  const handlerRef = useRef(null);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = null;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
