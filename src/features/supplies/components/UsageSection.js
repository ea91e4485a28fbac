import { router } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/ApiError';
import { formatQuantity } from '../../../lib/units';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { useSupplyUsage } from '../api';
import { isSamePurchase, parsePurchase } from '../supplyForm';

function UsageRow({ product }) {
  const { t } = useTranslation('supplies');
  const { format } = useCurrency();
  const { price, customPrice } = product;
  const newPrice = product.newPrice ?? price;
  const isMoved = newPrice !== price;
  const isBelowMargin = isMoved && customPrice !== null && Number(customPrice) < Number(newPrice);
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={40} icon={Scissors} />}
      title={product.name}
      subtitle={formatQuantity(product.qty, product.unit)}
      trailing={
        <RowValue
          value={format(newPrice)}
          caption={isMoved ? t('cost.was', { cost: format(price) }) : t('usage.suggested')}
        >
          {isBelowMargin ? (
            <Badge tone="warning" label={t('usage.youCharge', { price: format(customPrice) })} />
          ) : null}
        </RowValue>
      }
      onPress={() => router.push(`/products/${product.id}`)}
    />
  );
}

/** The products that use `supply`, at the purchase that the form holds. */
export function UsageSection({ supply, control }) {
  const { t } = useTranslation('supplies');
  const [unit, purchaseQty, purchasePrice] = useWatch({
    control,
    name: ['unit', 'purchaseQty', 'purchasePrice'],
  });
  const editedPurchase = useMemo(() => {
    const purchase = parsePurchase({ unit, purchaseQty, purchasePrice });
    return purchase && !isSamePurchase(purchase, supply) ? purchase : null;
  }, [unit, purchaseQty, purchasePrice, supply]);
  const usage = useSupplyUsage(supply.id, useDebouncedValue(editedPurchase));

  function renderProducts() {
    if (usage.isPaused && (usage.isPlaceholderData || !usage.data)) {
      return <Notice tone="neutral" message={t('states.offlineMessage')} />;
    }
    if (usage.error) {
      const action = usage.error.isRetryable && (
        <LinkButton title={t('actions.retry')} onPress={() => usage.refetch()} />
      );
      return <Notice tone="warning" message={getErrorMessage(usage.error)} action={action} />;
    }
    if (!usage.data) return <ListSkeleton rowCount={supply.productCount} />;
    return (
      <RowGroup>
        {usage.data.items.map((product) => (
          <UsageRow key={product.id} product={product} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section title={t('usage.title', { count: supply.productCount })}>
      {renderProducts()}
      {usage.hasNextPage ? (
        <LinkButton
          title={t('usage.more')}
          className="self-center"
          onPress={() => usage.fetchNextPage()}
        />
      ) : null}
    </Section>
  );
}
