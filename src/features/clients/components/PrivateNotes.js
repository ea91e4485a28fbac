import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../../files/PhotoGrid';
import { Card, RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';

export function PrivateNotes({ client: { notes, photos }, onEdit }) {
  const { t } = useTranslation('clients');
  return (
    <Section title={t('private.title')}>
      {notes || photos.length > 0 ? (
        <Card className="gap-3">
          {notes ? <Text selectable>{notes}</Text> : null}
          {photos.length > 0 ? <PhotoGrid photos={photos} /> : null}
        </Card>
      ) : (
        <RowGroup>
          <Row
            leading={<RowIcon icon={NotebookPen} tone="accent" />}
            title={t('private.add')}
            subtitle={t('private.hint')}
            subtitleLines={2}
            hasChevron
            onPress={onEdit}
          />
        </RowGroup>
      )}
    </Section>
  );
}
