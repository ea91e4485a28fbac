import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';

import { useAdapters } from '../../adapters/context';
import { RowGroup } from '../content/Card';
import { Icon, IconCircle } from '../content/Icon';
import { Row } from '../content/Row';
import { showErrorToast } from '../overlays/Toast';

/** A card of one row that opens `url` in the system browser. */
export function ExternalLinkCard({ url, icon, tone, title, subtitle }) {
  const { system } = useAdapters();
  return (
    <RowGroup>
      <Row
        role="link"
        leading={<IconCircle icon={icon} tone={tone} />}
        title={title}
        subtitle={subtitle}
        trailing={<Icon icon={ArrowUpRight} size={20} color="secondary" />}
        onPress={() => system.openUrl(url).catch(showErrorToast)}
      />
    </RowGroup>
  );
}
