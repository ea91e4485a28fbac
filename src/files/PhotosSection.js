import { useController } from 'react-hook-form';

import { Card } from '../ui/content/Card';
import { Section } from '../ui/content/Section';
import { Text } from '../ui/content/Text';
import { PhotoGrid } from './PhotoGrid';

/** Edits the `photos` of a form. It also takes the props of PhotoGrid. */
export function PhotosSection({ control, title, hint, ...props }) {
  const { field } = useController({ control, name: 'photos' });
  return (
    <Section title={title}>
      <Card className="gap-3">
        <PhotoGrid photos={field.value} onChange={field.onChange} {...props} />
        <Text variant="small">{hint}</Text>
      </Card>
    </Section>
  );
}
