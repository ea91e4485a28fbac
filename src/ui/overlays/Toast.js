import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useAdapters } from '../../adapters/context';
import { getErrorMessage } from '../../api/ApiError';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;
// Clears the tab bar and a footer.
const BOTTOM_OFFSET = 84;

const useToastStore = create(() => ({ toast: null }));
let hideTimer = null;

function presentToast(toast, durationMs) {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  clearTimeout(hideTimer);
  hideTimer = setTimeout(() => useToastStore.setState({ toast: null }), durationMs);
}

/** Confirm a finished action. */
export function showToast(message) {
  presentToast({ message, isError: false }, SUCCESS_DURATION_MS);
}

/** Report a failed action that has no form to show its error in. */
export function showErrorToast(error) {
  presentToast({ message: getErrorMessage(error), isError: true }, ERROR_DURATION_MS);
}

/** Play a light haptic with each success toast. The app's root calls this once. */
export function useToastHaptics() {
  const { system } = useAdapters();
  useEffect(
    () => useToastStore.subscribe(({ toast }) => toast?.isError === false && system.playHaptic()),
    [system],
  );
}

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute left-4 right-4 items-center"
      style={{ bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }}
    >
      <View
        role="status"
        className="max-w-full flex-row items-center gap-2.5 rounded-card border-2 border-background bg-foreground px-4 py-3"
      >
        <Icon icon={toast.isError ? CircleAlert : CircleCheck} size={18} color="background" />
        <Text className="shrink font-semibold text-background">{toast.message}</Text>
      </View>
    </View>
  );
}
