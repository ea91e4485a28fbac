import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../../adapters/context';
import { checkFile } from '../../../../files/uploads';
import { ActionSheet } from '../../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../../ui/controls/Button';
import { usePickPhoto } from '../../../../files/usePickPhoto';

/** Picks a photo or a file. `onError` gets the refusal of one that is too large or executable. */
export function AttachButton({ onPick, onError }) {
  const { t } = useTranslation('chat');
  const { pickers } = useAdapters();
  const pickPhoto = usePickPhoto((photo) => attachFile(() => photo));
  const [isOpen, setIsOpen] = useState(false);

  async function attachFile(pickFile) {
    try {
      const file = await pickFile();
      if (!file) return;
      checkFile(file);
      onPick(file);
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
            onPress: () => attachFile(() => pickPhoto('camera')),
          },
          {
            title: t('photo.library'),
            icon: ImageIcon,
            onPress: () => attachFile(() => pickPhoto('library')),
          },
          {
            title: t('composer.chooseFile'),
            subtitle: t('composer.fileHint'),
            subtitleLines: 2,
            icon: FileText,
            onPress: () => attachFile(() => pickers.pickDocument()),
          },
        ]}
      />
    </>
  );
}
