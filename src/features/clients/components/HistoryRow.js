import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useCurrency } from '../../../session/store';
import { Badge } from '../../../ui/content/Badge';
import { Picture } from '../../../ui/content/Picture';
import { Row, RowValue } from '../../../ui/content/Row';
import { MODULES } from '../../../session/modules';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { formatSaleNumber, STATUS_TONES, summarizeLines } from '../../sales/labels';

export function HistoryRow({ entry, clientName }) {
  const { t } = useTranslation('clients');
  const currency = useCurrency(entry);
  const resource = `${entry.kind}s`;
  const name = t(`history.${entry.kind}`, { number: formatSaleNumber(entry.number) });
  return (
    <Row
      leading={<Picture url={entry.photoUrl} icon={MODULES[resource].icon} size={44} />}
      title={entry.itemCount > 0 ? summarizeLines(entry) : t('quotes:list.noItems')}
      subtitle={`${name}\n${formatDate(entry.createdAt)}`}
      subtitleLines={2}
      trailing={
        <RowValue value={currency.format(entry.total)}>
          <Badge
            label={t(`${resource}:status.${entry.status}`)}
            tone={STATUS_TONES[entry.status]}
          />
        </RowValue>
      }
      {...buildLinkProps(entry.kind, entry.id, clientName)}
    />
  );
}
