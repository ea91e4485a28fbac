import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../ui/content/Badge';
import { Row, RowValue } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { OnHandText } from '../components/OnHandText';
import { isSamePurchase } from '../supplyForm';
import { usePurchaseText } from '../usePurchaseText';

// In display order.
export const STATUS_TONES = {
  refused: 'danger',
  updated: 'info',
  new: 'success',
  unchanged: 'neutral',
};

function PreviousValues({ previous, current }) {
  const { t } = useTranslation('supplyImport');
  const { summary, unitCost, perUnit } = usePurchaseText()(previous);
  return (
    <>
      {isSamePurchase(previous, current) ? null : (
        <Text variant="caption">{t('previousPurchase', { summary, unitCost, perUnit })}</Text>
      )}
      {previous.category === current.category ? null : (
        <Text variant="caption">
          {previous.category
            ? t('previousCategory', { category: previous.category })
            : t('noPreviousCategory')}
        </Text>
      )}
    </>
  );
}

/** An `ImportRow` of the API. A refused row always shows its status. */
export function ImportRow({ row: { name, status, reason, current, previous }, hasStatus = false }) {
  const { t } = useTranslation('supplyImport');
  const describePurchase = usePurchaseText();
  const title = name || t('noName');
  const badge = <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
  if (!current) return <Row title={title} subtitle={reason} subtitleLines={0} trailing={badge} />;
  const { summary, unitCost, perUnit } = describePurchase(current);
  return (
    <Row
      title={title}
      titleAccessory={hasStatus ? <View>{badge}</View> : null}
      subtitle={[summary, current.category].filter(Boolean).join(' · ')}
      subtitleLines={0}
      trailing={<RowValue value={unitCost} caption={perUnit} />}
    >
      <OnHandText onHand={current.onHand} unit={current.unit} />
      {previous ? <PreviousValues previous={previous} current={current} /> : null}
    </Row>
  );
}
