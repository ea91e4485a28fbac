import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api/ApiError';
import { formatNumber } from '../../../lib/money';
import { useCurrency } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { SwitchRow } from '../../../ui/forms/SwitchRow';

function describeChanges({ riseCount, fallCount, averageChangePct }, t) {
  const count = riseCount + fallCount;
  if (count === 0) return t('hour.noChange');
  if (riseCount && fallCount) return t('hour.mixed', { riseCount, fallCount });
  if (averageChangePct === null) return t('hour.change', { count });
  const amount = formatNumber(Math.abs(averageChangePct));
  return t(riseCount ? 'hour.rise' : 'hour.fall', { count, amount });
}

function PriceChangeRow({ product }) {
  const { t } = useTranslation('supplies');
  const { format } = useCurrency();
  return (
    <Row
      leading={<Picture url={product.photoUrl} size={40} name={product.name} />}
      title={product.name}
      subtitle={product.customPrice && t('usage.youCharge', { price: format(product.customPrice) })}
      trailing={
        <RowValue
          value={format(product.newPrice)}
          caption={t('cost.was', { cost: format(product.price) })}
        />
      }
    />
  );
}

/** The switch that gives her products the new rates, with the prices that `query` previews. */
export function RatePreview({ query, isApplied, onChange }) {
  const { t } = useTranslation('products');
  if (query.error) {
    return (
      <Notice
        tone="warning"
        message={getErrorMessage(query.error)}
        onPress={() => query.refetch()}
      />
    );
  }
  const preview = query.data;
  if (!preview?.productCount) return null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('hour.apply', { count: preview.productCount })}
          hint={describeChanges(preview, t)}
          value={isApplied}
          onChangeText={onChange}
        />
      </RowGroup>
      {isApplied && preview.items.length > 0 ? (
        <Section title={t('hour.newPrices')}>
          <RowGroup>
            {preview.items.map((product) => (
              <PriceChangeRow key={product.id} product={product} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
