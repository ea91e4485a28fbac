import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/content/EmptyState';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { useIsModerator } from '../api';
import { ModerationLog } from '../components/ModerationLog';
import { ReportQueue } from '../components/ReportQueue';

const TAB_COMPONENTS = { queue: ReportQueue, log: ModerationLog };

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const isModerator = useIsModerator();
  const [tab, setTab] = useState('queue');
  const TabContent = TAB_COMPONENTS[tab];
  const options = Object.keys(TAB_COMPONENTS).map((value) => ({ value, label: t(`${value}.tab`) }));
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.community')} title={t('title')} />
      {isModerator ? (
        <TabContent header={<SegmentedControl options={options} value={tab} onChange={setTab} />} />
      ) : (
        <EmptyState
          icon={ShieldCheck}
          title={t('forbidden.title')}
          message={t('forbidden.message')}
        />
      )}
    </Screen>
  );
}
