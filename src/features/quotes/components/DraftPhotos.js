import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../../files/PhotoGrid';
import { Card } from '../../../ui/content/Card';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';

const MAX_PHOTO_COUNT = 6;

export function DraftPhotos({ control, onUploadingChange }) {
  const { t } = useTranslation('quotes');
  const { field } = useController({ control, name: 'photos' });
  return (
    <Section title={t('photos.title')}>
      <Card className="gap-3">
        <PhotoGrid
          photos={field.value}
          maxCount={MAX_PHOTO_COUNT}
          onChange={field.onChange}
          onUploadingChange={onUploadingChange}
        />
        <Text variant="small">{t('photos.hint', { maxCount: MAX_PHOTO_COUNT })}</Text>
      </Card>
    </Section>
  );
}
