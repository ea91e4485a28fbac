import { useTranslation } from 'react-i18next';

import { PhotosSection } from '../../../files/PhotosSection';

const MAX_PHOTO_COUNT = 6;

export function DraftPhotos(props) {
  const { t } = useTranslation('quotes');
  return (
    <PhotosSection
      title={t('photos.title')}
      hint={t('photos.hint', { maxCount: MAX_PHOTO_COUNT })}
      maxCount={MAX_PHOTO_COUNT}
      {...props}
    />
  );
}
