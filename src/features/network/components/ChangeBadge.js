import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { Badge } from '../../../ui/content/Badge';
import { calculateChange } from '../reportRules';

export function ChangeBadge({ total, previousTotal }) {
  const { t } = useTranslation('network');
  const { direction, percent } = calculateChange(total, previousTotal);
  if (direction === 0) return total ? <Badge label={t('reports.unchanged')} /> : null;
  return (
    <Badge
      tone={direction > 0 ? 'success' : 'warning'}
      icon={direction > 0 ? TrendingUp : TrendingDown}
      label={
        percent === null
          ? t('reports.fromZero')
          : t('reports.percent', { percent: formatNumber(percent) })
      }
    />
  );
}
