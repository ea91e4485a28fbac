import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/ApiError';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Section } from '../../../ui/content/Section';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { useSupplyUsage } from '../api';
import { isSamePurchase, parsePurchase } from '../supplyForm';
import { UsageRow } from './UsageRow';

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
          <UsageRow
            key={product.id}
            product={product}
            {...buildLinkProps('product', product.id, product.name)}
          />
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
