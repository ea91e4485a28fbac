import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../api/ApiError';
import { uploadFile } from './uploads';
import { ActionSheet } from '../ui/overlays/ActionSheet';
import { confirmAction } from '../ui/overlays/Dialog';
import { Picture } from '../ui/content/Picture';
import { ProgressBar } from '../ui/content/ProgressBar';
import { Touchable } from '../ui/controls/Touchable';
import { usePickPhoto } from './usePickPhoto';

/**
 * A round photo that can be replaced from the camera or the library, with progress and retry.
 * `onChange` gets the stored upload (`{id, url}`), or null when the photo is removed.
 * `onUploadingChange` lets a form disable saving during the upload.
 */
export function PhotoButton({ label, url, size = 44, onChange, onUploadingChange }) {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto((file) => uploadPhoto(file));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [progress, setProgress] = useState(null);

  function endUpload() {
    setProgress(null);
    onUploadingChange?.(false);
  }

  async function uploadPhoto(file) {
    setProgress(0);
    onUploadingChange?.(true);
    try {
      onChange(await uploadFile(file, { onProgress: setProgress }).finally(endUpload));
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

  return (
    <>
      <Touchable
        aria-label={label}
        isWrite
        onPress={() => progress === null && setIsMenuOpen(true)}
      >
        <Picture url={url} size={size} icon={Camera} className="rounded-full bg-surface" />
        {progress === null ? null : (
          <View className="absolute inset-0 justify-center rounded-full bg-scrim px-2">
            <ProgressBar value={progress} label={t('photo.uploading')} />
          </View>
        )}
      </Touchable>
      <ActionSheet
        visible={isMenuOpen}
        title={t('photo.title')}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { icon: Camera, title: t('photo.camera'), onPress: () => choosePhoto('camera') },
          { icon: ImageIcon, title: t('photo.library'), onPress: () => choosePhoto('library') },
          url && {
            icon: Trash2,
            title: t('photo.remove'),
            isDestructive: true,
            onPress: () => onChange(null),
          },
        ]}
      />
    </>
  );
}
