import { Dimensions } from 'react-native';

/** Report `globalThis.fontScale` as the phone's text size. react-native-web always reports 1. */
export function overrideFontScale() {
  const { fontScale = 1 } = globalThis;
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
