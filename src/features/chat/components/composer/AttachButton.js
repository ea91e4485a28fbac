import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../../adapters/context';
import { checkFile } from '../../../../files/uploads';
import { ActionSheet } from '../../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../../ui/controls/Button';
import { usePickPhotos } from '../../../../files/usePickPhotos';
import { MAX_ALBUM_SIZE } from '../../messageRows';

/**
 * Adds photos to the photos among `files`, or replaces `files` by one other file.
 * `onError` gets the refusal of a file that is too large or executable.
 */
export function AttachButton({ files, onChange, onError }) {
  const { t } = useTranslation('chat');
  const { pickers } = useAdapters();
  const pickPhotos = usePickPhotos((photo) => attachFiles(() => [photo]));
  const [isOpen, setIsOpen] = useState(false);

  const photos = files.filter(({ isDocument }) => !isDocument);

  async function attachFiles(pickFiles) {
    try {
      const pickedFiles = (await pickFiles()).filter(Boolean);
      if (pickedFiles.length === 0) return;
      pickedFiles.forEach(checkFile);
      onChange(pickedFiles[0].isDocument ? pickedFiles : [...photos, ...pickedFiles]);
    } catch (error) {
      onError(error);
    }
  }

  return (
    <>
      <IconButton
        isWrite
        icon={Plus}
        label={t('composer.attach')}
        disabled={photos.length === MAX_ALBUM_SIZE}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('composer.attach')}
        onClose={() => setIsOpen(false)}
        actions={[
          {
            title: t('photo.camera'),
            icon: Camera,
            onPress: () => attachFiles(() => pickPhotos('camera')),
          },
          {
            title: t('photo.library'),
            icon: ImageIcon,
            onPress: () => attachFiles(() => pickPhotos('library', MAX_ALBUM_SIZE - photos.length)),
          },
          {
            title: t('composer.chooseVideo'),
            icon: Video,
            onPress: () => attachFiles(async () => [await pickers.pickVideo()]),
          },
          {
            title: t('composer.chooseFile'),
            subtitle: t('composer.fileHint'),
            subtitleLines: 2,
            icon: FileText,
            onPress: () => attachFiles(async () => [await pickers.pickDocument()]),
          },
        ]}
      />
    </>
  );
}
