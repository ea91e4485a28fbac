import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';

import { useHasModule } from '../../../session/store';
import { Row, RowIcon } from '../../../ui/content/Row';

export function RequestsLink({ newCount }) {
  const { t } = useTranslation('network');
  const hintKey = useHasModule('quotes') ? 'requests.convertHint' : 'requests.readHint';
  return (
    <Row
      leading={
        <RowIcon icon={Inbox} size={44} iconSize={20} tone={newCount ? 'accent' : 'neutral'} />
      }
      title={t('requests.new', { count: newCount })}
      subtitle={t(newCount ? hintKey : 'requests.noneNew')}
      hasChevron
      onPress={() => router.push('/network/requests')}
    />
  );
}
