import Camera from 'lucide-react-native/icons/camera';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet } from '../ui/overlays/ActionSheet';
import { Picture } from '../ui/content/Picture';
import { ProgressBar } from '../ui/content/ProgressBar';
import { Touchable } from '../ui/controls/Touchable';
import { usePhotoUpload } from './usePhotoUpload';

/**
 * A round photo that can be replaced from the camera or the library, with progress and retry.
 * `onChange` gets the stored upload (`{id, url}`), or null when the photo is removed.
 * `onUploadingChange` lets a form disable saving during the upload.
 */
export function PhotoButton({ label, url, size = 44, onChange, onUploadingChange }) {
  const { t } = useTranslation();
  const { progress, sourceActions } = usePhotoUpload({
    onUploaded: ([upload]) => onChange(upload),
    onUploadingChange,
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={label}
        isWrite
        onPress={() => progress === null && setIsMenuOpen(true)}
      >
        <Picture url={url} size={size} icon={Camera} className="rounded-full bg-muted" />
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
          ...sourceActions,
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
