import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { formatQuantity } from '../../../lib/units';
import { useCurrency } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { LinkButton } from '../../../ui/controls/Button';
import { useAction } from '../../../ui/controls/useAction';
import { showToast } from '../../../ui/overlays/Toast';
import { undoPurchase } from '../api';

/** The purchases of `query`, each with Undo. */
export function PurchaseList({ supplyId, query }) {
  const { t } = useTranslation('stock');
  const currency = useCurrency();
  const undoing = useAction(
    async ({ id }) => {
      await undoPurchase(supplyId, id);
      showToast(t('undo.done'));
    },
    {
      getConfirmation: () => ({
        title: t('undo.title'),
        message: t('undo.message'),
        confirmLabel: t('undo.confirm'),
        isDestructive: true,
      }),
    },
  );
  if (!query.data?.items.length) return null;

  const olderButton = <LinkButton title={t('older')} onPress={() => query.fetchNextPage()} />;
  return (
    <Section title={t('purchases')} action={query.hasNextPage ? olderButton : null}>
      <RowGroup>
        {query.data.items.map((purchase) => (
          <Row
            key={purchase.id}
            title={t('supplies:purchase', {
              quantity: formatQuantity(purchase.qty, purchase.unit),
              price: currency.format(purchase.price),
            })}
            subtitle={formatDate(purchase.purchasedOn)}
            trailing={
              <LinkButton title={t('undo.action')} isWrite onPress={() => undoing.run(purchase)} />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
