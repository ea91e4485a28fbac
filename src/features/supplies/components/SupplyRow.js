import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../../lib/money';
import { Badge } from '../../../ui/content/Badge';
import { Row, RowValue } from '../../../ui/content/Row';
import { usePurchaseText } from '../usePurchaseText';
import { OnHandText } from './OnHandText';

const MAX_BADGE_PERCENTAGE = 999;

function PriceChangeBadge({ percentage }) {
  const { t } = useTranslation('supplies');
  const isRise = percentage > 0;
  const amount = formatNumber(Math.abs(percentage));
  return (
    <View accessible role="img" aria-label={t(isRise ? 'change.up' : 'change.down', { amount })}>
      <Badge
        label={
          percentage > MAX_BADGE_PERCENTAGE
            ? t('change.above', { amount: MAX_BADGE_PERCENTAGE })
            : t('change.short', { amount })
        }
        tone={isRise ? 'warning' : 'success'}
        icon={isRise ? TrendingUp : TrendingDown}
      />
    </View>
  );
}

export function SupplyRow({ supply, ...props }) {
  const { summary, unitCost, perUnit } = usePurchaseText()(supply);
  return (
    <Row
      title={supply.name}
      titleAccessory={
        supply.priceChangePct ? (
          <PriceChangeBadge percentage={Number(supply.priceChangePct)} />
        ) : null
      }
      subtitle={[summary, supply.category].filter(Boolean).join(' · ')}
      trailing={<RowValue value={unitCost} caption={perUnit} />}
      {...props}
    >
      <OnHandText onHand={supply.onHand} unit={supply.unit} />
    </Row>
  );
}
