import { View } from 'react-native';
import { create } from 'zustand';

// Longer than the double-tap timeouts of Android and iOS, and shorter than a move to another control.
const SHIELD_DURATION_MS = 400;

const useShieldStore = create(() => ({ isActive: false }));
let timer = null;

/**
 * Ignore touches briefly. Call it when a modal or a screen replaces the control just tapped, so that
 * the second tap of a double tap misses the control that takes its position.
 */
export function activateTouchShield() {
  useShieldStore.setState({ isActive: true });
  clearTimeout(timer);
  timer = setTimeout(() => useShieldStore.setState({ isActive: false }), SHIELD_DURATION_MS);
}

/** Covers its parent while the shield is active. Each native window needs its own. */
export function TouchShield() {
  const isActive = useShieldStore((state) => state.isActive);
  return isActive ? <View collapsable={false} className="absolute inset-0" /> : null;
}
