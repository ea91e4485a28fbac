import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOptimisticValue } from '../../../api/optimistic';
import { formatRecentTime } from '../../../lib/dates';
import { Avatar } from '../../../ui/content/Avatar';
import { Badge } from '../../../ui/content/Badge';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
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
        <View className="items-end gap-1 self-start">
          <Text variant="caption">{formatRecentTime(request.createdAt)}</Text>
          {isNew ? <Badge tone="solid" label={t('requests.newBadge')} /> : null}
          {request.quoteId ? <Badge tone="success" label={t('requests.quotedBadge')} /> : null}
        </View>
      }
      {...buildLinkProps('quoteRequest', request.id, request.clientName)}
    />
  );
}
