import ImagePlus from 'lucide-react-native/icons/image-plus';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../ui/content/Icon';
import { Picture } from '../ui/content/Picture';
import { ProgressBar } from '../ui/content/ProgressBar';
import { Touchable } from '../ui/controls/Touchable';
import { ActionSheet } from '../ui/overlays/ActionSheet';
import { ImageViewer } from '../ui/overlays/ImageViewer';
import { useStableCallback } from '../lib/useStableCallback';
import { RemovePhotoButton } from './RemovePhotoButton';
import { usePhotoUpload } from './usePhotoUpload';

const TILE_SIZE = 72;
// Leaves room to tap the photo between its two buttons.
const COVER_TILE_SIZE = 96;

function AddPhotoTile({ size, ...props }) {
  const { t } = useTranslation();
  const { progress, sourceActions } = usePhotoUpload(props);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('photo.add')}
        isWrite
        className="items-center justify-center rounded-picture border-2 border-dashed border-stitch px-2"
        style={{ width: size, height: size }}
        onPress={() => progress === null && setIsMenuOpen(true)}
      >
        {progress === null ? (
          <Icon icon={ImagePlus} size={24} color="accent-text" />
        ) : (
          <View className="self-stretch">
            <ProgressBar value={progress} label={t('photo.uploading')} />
          </View>
        )}
      </Touchable>
      <ActionSheet
        visible={isMenuOpen}
        title={t('photo.add')}
        actions={sourceActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}

function CoverButton({ index, onPress }) {
  const { t } = useTranslation();
  const isCover = index === 0;
  return (
    <Touchable
      aria-label={t(isCover ? 'photo.isCover' : 'photo.makeCover', { number: index + 1 })}
      hitSlop={8}
      className="absolute bottom-0.5 left-0.5 h-7 w-7 items-center justify-center rounded-full bg-surface"
      onPress={onPress}
    >
      <Icon
        icon={Star}
        size={15}
        color={isCover ? 'accent-text' : 'foreground'}
        isFilled={isCover}
      />
    </Touchable>
  );
}

/**
 * Thumbnails of `photos` (`{id, url}`) that open in full screen. `onChange` makes them editable.
 * With `hasCover`, a star marks the first photo and moves any other to the front.
 */
export function PhotoGrid({ photos, maxCount, hasCover, onChange, onUploadingChange }) {
  const { t } = useTranslation();
  const [viewer, setViewer] = useState({ visible: false });
  // An upload takes long enough for another photo to be removed meanwhile.
  const addPhotos = useStableCallback((uploads) =>
    onChange([...photos, ...uploads.map(({ id, url }) => ({ id, url }))]),
  );
  const size = hasCover ? COVER_TILE_SIZE : TILE_SIZE;
  const images = photos.map((photo, index) => ({
    ...photo,
    label: t('photo.numbered', { number: index + 1 }),
  }));
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {images.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={photo.label}
            onPress={() => setViewer({ visible: true, initialIndex: index })}
          >
            <Picture url={photo.url} size={size} />
          </Touchable>
          {hasCover ? (
            <CoverButton
              index={index}
              onPress={() =>
                onChange([photos[index], ...photos.filter(({ id }) => id !== photo.id)])
              }
            />
          ) : null}
          {onChange ? (
            <RemovePhotoButton
              index={index}
              onPress={() => onChange(photos.filter(({ id }) => id !== photo.id))}
            />
          ) : null}
        </View>
      ))}
      {onChange && photos.length < maxCount ? (
        <AddPhotoTile
          size={size}
          maxCount={maxCount - photos.length}
          onUploaded={addPhotos}
          onUploadingChange={onUploadingChange}
        />
      ) : null}
      <ImageViewer
        {...viewer}
        images={images}
        onClose={() => setViewer({ ...viewer, visible: false })}
      />
    </View>
  );
}
