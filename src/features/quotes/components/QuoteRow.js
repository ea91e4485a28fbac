import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Avatar } from '../../../ui/content/Avatar';
import { IconCircle } from '../../../ui/content/Icon';
import { Row, RowValue } from '../../../ui/content/Row';
import { useIsNarrowWindow } from '../../../ui/theme';
import { formatSaleNumber, summarizeLines } from '../../sales/labels';
import { QuoteBadge } from './QuoteBadge';

export function QuoteRow({ quote, ...props }) {
  const { t } = useTranslation('quotes');
  const currency = useCurrency(quote);
  const { clientName } = quote;
  const isNarrow = useIsNarrowWindow();
  const avatar = clientName ? (
    <Avatar name={clientName} />
  ) : (
    <IconCircle icon={FileText} size={44} />
  );
  return (
    <Row
      leading={isNarrow ? null : avatar}
      title={clientName || t('list.noClient')}
      subtitle={`${formatSaleNumber(quote.number)} · ${summarizeLines(quote) ?? t('list.noItems')}`}
      subtitleLines={2}
      trailing={
        <RowValue value={currency.format(quote.total)}>
          <QuoteBadge quote={quote} />
        </RowValue>
      }
      {...props}
    />
  );
}
