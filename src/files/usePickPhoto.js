import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { PermissionDeniedError } from '../adapters/errors';
import { confirmAction } from '../ui/overlays/Dialog';
import { showErrorToast } from '../ui/overlays/Toast';

/** @returns {(source: 'camera' | 'library') => Promise<object | null>} Explains its own failures. */
export function usePickPhoto() {
  const { t } = useTranslation();
  const { pickers, system } = useAdapters();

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
      return await pickers.pickPhoto(source);
    } catch (error) {
      if (error instanceof PermissionDeniedError) await offerSettings();
      else showErrorToast(error);
      return null;
    }
  };
}
