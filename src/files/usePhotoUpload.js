import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../ui/overlays/Dialog';
import { getErrorMessage } from '../api/ApiError';
import { uploadFile } from './uploads';
import { usePickPhotos } from './usePickPhotos';

/**
 * Picks up to `maxCount` photos and uploads them in turn, with retry. `onUploaded` gets the stored
 * uploads (`{id, url}`). `onUploadingChange` lets a form disable saving meanwhile.
 * @returns {{progress: number | null, sourceActions: object[]}} The actions of an ActionSheet.
 */
export function usePhotoUpload({ maxCount = 1, onUploaded, onUploadingChange }) {
  const { t } = useTranslation();
  const pickPhotos = usePickPhotos((file) => uploadPhotos([file]));
  const [progress, setProgress] = useState(null);

  /** @returns {Promise<object | null>} The upload, or null if it failed and she did not retry. */
  async function uploadPhoto(file, onProgress) {
    try {
      return await uploadFile(file, { onProgress });
    } catch (error) {
      const isConfirmed = await confirmAction({
        title: t('photo.failedTitle'),
        message: getErrorMessage(error),
        confirmLabel: t(error.isRetryable ? 'actions.retry' : 'actions.close'),
        cancelLabel: error.isRetryable ? undefined : null,
      });
      return isConfirmed && error.isRetryable ? uploadPhoto(file, onProgress) : null;
    }
  }

  /** Stops at the first photo that fails, and keeps the earlier ones. */
  async function uploadPhotos(files) {
    setProgress(0);
    onUploadingChange?.(true);
    const uploads = [];
    const showProgress = (fraction) => setProgress((uploads.length + fraction) / files.length);
    for (const file of files) {
      const upload = await uploadPhoto(file, showProgress);
      if (!upload) break;
      uploads.push(upload);
    }
    setProgress(null);
    onUploadingChange?.(false);
    if (uploads.length > 0) onUploaded(uploads);
  }

  async function choosePhotos(source) {
    const files = await pickPhotos(source, maxCount);
    if (files.length > 0) await uploadPhotos(files);
  }

  const sourceActions = [
    { icon: Camera, title: t('photo.camera'), onPress: () => choosePhotos('camera') },
    { icon: ImageIcon, title: t('photo.library'), onPress: () => choosePhotos('library') },
  ];
  return { progress, sourceActions };
}
