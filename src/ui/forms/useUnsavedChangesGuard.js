import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { i18n } from '../../i18n/i18n';
import { confirmAction } from '../overlays/Dialog';
import { activateTouchShield } from '../overlays/TouchShield';

/** @returns {Promise<boolean>} Whether the member agrees to lose what they typed. */
export function confirmDiscard() {
  return confirmAction({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keep'),
    isDestructive: true,
  });
}

/**
 * Ask before leaving the screen while `isDirty`.
 * @returns {() => void} Call it after a save or deletion, right before navigating away.
 */
export function useUnsavedChangesGuard(isDirty) {
  const navigation = useNavigation();
  const canLeaveRef = useRef(false);
  usePreventRemove(isDirty, async ({ data }) => {
    if (canLeaveRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    canLeaveRef.current = true;
    activateTouchShield();
  };
}
