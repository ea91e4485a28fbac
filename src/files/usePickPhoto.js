import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { savePickerPathname, useRecoveredPhoto } from './photoRecovery';
import { usePermissionErrorHandler } from './usePermissionErrorHandler';

/**
 * `onRecover` gets the photo instead of the returned function when the app restarted meanwhile.
 * @returns {(source: 'camera' | 'library') => Promise<object | null>} Shows its own errors.
 */
export function usePickPhoto(onRecover) {
  const { t } = useTranslation();
  const { pickers } = useAdapters();
  const pathname = usePathname();
  const handleError = usePermissionErrorHandler({
    title: t('photo.cameraDeniedTitle'),
    message: t('photo.cameraDeniedMessage'),
  });
  useRecoveredPhoto(pathname, onRecover);

  return async function pickPhoto(source) {
    try {
      await savePickerPathname(pathname);
      return await pickers.pickPhoto(source);
    } catch (error) {
      await handleError(error);
      return null;
    }
  };
}
