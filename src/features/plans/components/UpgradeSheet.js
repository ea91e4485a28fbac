import { useTranslation } from 'react-i18next';

import { openWebPage } from '../../../lib/navigation';
import { closeUpgradeNotice, useUpgradeNoticeStore } from '../../../session/modules';
import { Sheet } from '../../../ui/overlays/Sheet';
import { ACTION_KEY, UpgradeNotice } from './UpgradeNotice';

export function UpgradeSheet() {
  const { t } = useTranslation('plans');
  const module = useUpgradeNoticeStore((state) => state.module);

  function openMembershipPage() {
    closeUpgradeNotice();
    openWebPage('/membership');
  }

  return (
    <Sheet visible={module !== null} label={t(ACTION_KEY)} onClose={closeUpgradeNotice}>
      <UpgradeNotice module={module} onUpgrade={openMembershipPage} onClose={closeUpgradeNotice} />
    </Sheet>
  );
}
