import { useTranslation } from 'react-i18next';

import { subtractAmounts } from '../../../lib/totals';
import { useCurrency } from '../../../session/store';
import { LinkButton } from '../../../ui/controls/Button';
import { TextField } from '../../../ui/forms/TextField';
import { useIsLargeText } from '../../../ui/theme';
import { useLivePricing } from '../useLivePricing';

/** `customPrice` and `wholesalePrice` are results of `useSettingField`. */
export function OwnPriceFields({ control, customPrice, wholesalePrice }) {
  const { t } = useTranslation('products');
  const { symbol, format } = useCurrency();
  // In large text the link follows the field, which it would otherwise cover.
  const isLargeText = useIsLargeText();
  const { product, pricing } = useLivePricing(control) ?? {};
  const priceProps = { prefix: symbol, placeholder: t('extras.optional'), inputMode: 'decimal' };
  const clearLink = customPrice.value ? (
    <LinkButton title={t('extras.useSuggested')} onPress={() => customPrice.onChangeText('')} />
  ) : null;

  function describeWholesaleProfit() {
    if (!product?.wholesalePrice) return t('wholesale.hint');
    const profit = subtractAmounts(product.wholesalePrice, pricing.cost);
    const amount = format(profit.replace('-', ''));
    return t(Number(profit) < 0 ? 'wholesale.loss' : 'wholesale.profit', { amount });
  }

  return (
    <>
      <TextField
        {...customPrice}
        {...priceProps}
        label={t('settings.customPrice')}
        accessory={isLargeText ? null : clearLink}
      />
      {isLargeText ? clearLink : null}
      <TextField
        {...wholesalePrice}
        {...priceProps}
        label={t('settings.wholesalePrice')}
        hint={describeWholesaleProfit()}
      />
    </>
  );
}
