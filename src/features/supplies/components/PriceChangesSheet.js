import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { Text } from '../../../ui/content/Text';
import { Button } from '../../../ui/controls/Button';
import { DoubleTapGuard } from '../../../ui/controls/DoubleTapGuard';
import { Sheet } from '../../../ui/overlays/Sheet';
import { UsageRow } from './UsageRow';

/** The `products` whose suggested price a saved purchase changed. It is closed without any. */
export function PriceChangesSheet({ products, onClose }) {
  const { t } = useTranslation('supplies');
  return (
    <Sheet
      visible={products.length > 0}
      overline={t('form.saved')}
      title={t('changes.title')}
      footer={
        <DoubleTapGuard>
          <Button title={t('actions.done')} onPress={onClose} />
        </DoubleTapGuard>
      }
      onClose={onClose}
    >
      <Text className="px-1 text-secondary">{t('changes.message')}</Text>
      <RowGroup>
        {products.map((product) => (
          <UsageRow key={product.id} product={product} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
