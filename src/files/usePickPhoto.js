import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { PermissionDeniedError } from '../adapters/errors';
import { confirmAction } from '../ui/overlays/Dialog';
import { showErrorToast } from '../ui/overlays/Toast';
import { savePickerPathname, useRecoveredPhoto } from './photoRecovery';

/**
 * `onRecover` gets the photo instead of the returned function when the app restarted meanwhile.
 * @returns {(source: 'camera' | 'library') => Promise<object | null>} Shows its own errors.
 */
export function usePickPhoto(onRecover) {
  const { t } = useTranslation();
  const { pickers, system } = useAdapters();
  const pathname = usePathname();
  useRecoveredPhoto(pathname, onRecover);

  async function offerSettings() {
    const shouldOpen = await confirmAction({
      title: t('photo.cameraDeniedTitle'),
      message: t('photo.cameraDeniedMessage'),
      confirmLabel: t('actions.openSettings'),
    });
    if (shouldOpen) system.openSettings();
  }

  return async function pickPhoto(source) {
    try {
      await savePickerPathname(pathname);
      return await pickers.pickPhoto(source);
    } catch (error) {
      if (error instanceof PermissionDeniedError) await offerSettings();
      else showErrorToast(error);
      return null;
    }
  };
}
