import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../ui/overlays/Dialog';
import { getErrorMessage } from '../api/ApiError';
import { uploadFile } from './uploads';
import { usePickPhoto } from './usePickPhoto';

/**
 * Picks and uploads a photo, with retry. `onUploaded` gets the stored upload (`{id, url}`).
 * `onUploadingChange` lets a form disable saving during the upload.
 * @returns {{progress: number | null, sourceActions: object[]}} The actions of an ActionSheet.
 */
export function usePhotoUpload({ onUploaded, onUploadingChange }) {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto((file) => uploadPhoto(file));
  const [progress, setProgress] = useState(null);

  function endUpload() {
    setProgress(null);
    onUploadingChange?.(false);
  }

  async function uploadPhoto(file) {
    setProgress(0);
    onUploadingChange?.(true);
    try {
      onUploaded(await uploadFile(file, { onProgress: setProgress }).finally(endUpload));
    } catch (error) {
      const isConfirmed = await confirmAction({
        title: t('photo.failedTitle'),
        message: getErrorMessage(error),
        confirmLabel: t(error.isRetryable ? 'actions.retry' : 'actions.close'),
        cancelLabel: error.isRetryable ? undefined : null,
      });
      if (isConfirmed && error.isRetryable) await uploadPhoto(file);
    }
  }

  async function choosePhoto(source) {
    const file = await pickPhoto(source);
    if (file) await uploadPhoto(file);
  }

  const sourceActions = [
    { icon: Camera, title: t('photo.camera'), onPress: () => choosePhoto('camera') },
    { icon: ImageIcon, title: t('photo.library'), onPress: () => choosePhoto('library') },
  ];
  return { progress, sourceActions };
}
