import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scaling from 'lucide-react-native/icons/scaling';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../ui/controls/Button';
import { Picture } from '../../../ui/content/Picture';
import { Touchable } from '../../../ui/controls/Touchable';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ScaleSheet } from './ScaleSheet';

export function ProductHeader({ editor, onShowPhotos }) {
  const { t } = useTranslation('products');
  const {
    form: { control },
    deletion,
    duplicateButton,
  } = editor;
  const name = useWatch({ control, name: 'name' }).trim();
  const [cover] = useWatch({ control, name: 'photos' });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isScaling, setIsScaling] = useState(false);
  return (
    <ScreenHeader hasBack overline={t('form.overline')} title={name || t('form.newTitle')}>
      <Touchable aria-label={t('form.photos')} onPress={onShowPhotos}>
        <Picture url={cover?.url} size={44} icon={Camera} className="rounded-full bg-surface" />
      </Touchable>
      {editor.storedId ? (
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          isLoading={duplicateButton.isLoading || deletion.isRunning}
          onPress={() => setIsMenuOpen(true)}
        />
      ) : null}
      <ActionSheet
        visible={isMenuOpen}
        title={name}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            icon: Boxes,
            title: t('supplies:stock.title'),
            onPress: () => router.push(`/products/stock/${editor.storedId}`),
          },
          {
            icon: Copy,
            title: t('form.duplicate'),
            isWrite: true,
            onPress: duplicateButton.onPress,
          },
          {
            icon: Scaling,
            title: t('scale.title'),
            isWrite: true,
            onPress: () => setIsScaling(true),
          },
          {
            icon: Trash2,
            title: t('delete.label'),
            isWrite: true,
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
      <ScaleSheet
        visible={isScaling}
        onSubmit={editor.duplicateInSize}
        onClose={() => setIsScaling(false)}
      />
    </ScreenHeader>
  );
}
