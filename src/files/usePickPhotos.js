import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters/context';
import { savePickerPathname, useRecoveredPhoto } from './photoRecovery';
import { usePermissionErrorHandler } from './usePermissionErrorHandler';

/**
 * `onRecover` gets the photo instead of the returned function when the app restarted meanwhile.
 * @returns {(source: 'camera' | 'library', maxCount?: number) => Promise<object[]>} Shows its own
 *   errors. The camera gives one photo at most.
 */
export function usePickPhotos(onRecover) {
  const { t } = useTranslation();
  const { pickers } = useAdapters();
  const pathname = usePathname();
  const handleError = usePermissionErrorHandler({
    title: t('photo.cameraDeniedTitle'),
    message: t('photo.cameraDeniedMessage'),
  });
  useRecoveredPhoto(pathname, onRecover);

  return async function pickPhotos(source, maxCount = 1) {
    try {
      await savePickerPathname(pathname);
      if (source === 'library' && maxCount > 1) return await pickers.pickPhotos(maxCount);
      return [await pickers.pickPhoto(source)].filter(Boolean);
    } catch (error) {
      await handleError(error);
      return [];
    }
  };
}
