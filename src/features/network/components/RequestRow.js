import { useTranslation } from 'react-i18next';

import { useOptimisticValue } from '../../../api/optimistic';
import { formatRecentTime } from '../../../lib/dates';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { Row, RowTime } from '../../../ui/content/Row';
import { buildLinkProps } from '../../../ui/controls/recordLinks';

export function RequestRow({ request }) {
  const { t } = useTranslation('network');
  const isNew = useOptimisticValue('newRequest', request.id, request.isNew);
  return (
    <Row
      leading={<Avatar name={request.clientName} />}
      title={request.clientName}
      titleLines={1}
      subtitle={[request.productName, request.message].filter(Boolean).join(' · ')}
      subtitleLines={2}
      trailing={
        <RowTime time={formatRecentTime(request.createdAt)}>
          {isNew ? <Badge tone="solid" label={t('requests.newBadge')} /> : null}
          {request.quoteId ? <Badge tone="success" label={t('requests.quotedBadge')} /> : null}
        </RowTime>
      }
      {...buildLinkProps('quoteRequest', request.id, request.clientName)}
    />
  );
}
