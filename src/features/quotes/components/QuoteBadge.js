import { useTranslation } from 'react-i18next';

import { countDaysBetween, formatDate } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { formatSaleNumber, STATUS_TONES } from '../../sales/labels';

/** The status, or for a sent quote its nearest deadline or whether the client opened it. */
export function QuoteBadge({ quote: { status, validUntil, openedAt, replacedByNumber } }) {
  const { t } = useTranslation('quotes');
  const remainingDays = countDaysBetween(useToday(), validUntil);
  if (replacedByNumber) {
    return <Badge label={t('badge.replaced', { number: formatSaleNumber(replacedByNumber) })} />;
  }
  if (status !== 'sent') return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
  if (remainingDays <= 1) {
    return (
      <Badge label={t(remainingDays === 1 ? 'badge.tomorrow' : 'badge.today')} tone="warning" />
    );
  }
  if (openedAt) return <Badge label={t('badge.seen')} tone="info" />;
  return <Badge label={t('badge.until', { date: formatDate(validUntil, 'shortDayMonth') })} />;
}
