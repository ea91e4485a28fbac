import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { SwitchRow } from '../../../ui/forms/SwitchRow';
import { confirmAction } from '../../../ui/overlays/Dialog';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { fetchProduct } from '../../products/api';
import { getProductPrice } from '../saleForm';

/** The price of each product on `lines`, by its id. A product that was deleted has none. */
async function fetchPrices(lines, isWholesale) {
  const productIds = [...new Set(lines.map((line) => line.productId).filter(Boolean))];
  const products = await Promise.all(
    productIds.map((id) =>
      fetchProduct(id).catch((error) =>
        error.code === 'not_found' ? null : Promise.reject(error),
      ),
    ),
  );
  return new Map(
    products.filter(Boolean).map((product) => [product.id, getProductPrice(product, isWholesale)]),
  );
}

/** Switching `isWholesale` offers to reprice the product lines whose price would change. */
export function WholesaleRow({ form, currency }) {
  const { t } = useTranslation('sales');
  const isOwnCurrency = currency === useCurrency();
  const { field } = useController({ control: form.control, name: 'isWholesale' });

  async function offerRepricing(isWholesale) {
    const prices = await fetchPrices(form.getValues('items'), isWholesale);
    const repriceLine = (line) => ({
      ...line,
      unitPrice: prices.get(line.productId) ?? line.unitPrice,
    });
    const count = form
      .getValues('items')
      .filter((line) => Number(repriceLine(line).unitPrice) !== Number(line.unitPrice)).length;
    // The switch can have moved again while the prices loaded.
    if (count === 0 || form.getValues('isWholesale') !== isWholesale) return;
    const isConfirmed = await confirmAction({
      title: t(isWholesale ? 'wholesale.repriceTitle' : 'wholesale.revertTitle'),
      message: t('wholesale.repriceMessage', { count }),
      confirmLabel: t('wholesale.reprice'),
      cancelLabel: t('wholesale.keep'),
    });
    if (isConfirmed) {
      form.setValue('items', form.getValues('items').map(repriceLine), { shouldDirty: true });
    }
  }

  function toggleWholesale(isWholesale) {
    field.onChange(isWholesale);
    if (isOwnCurrency) offerRepricing(isWholesale).catch(showErrorToast);
  }

  return (
    <SwitchRow
      label={t('wholesale.label')}
      hint={t('wholesale.hint')}
      value={field.value}
      onChangeText={toggleWholesale}
    />
  );
}
