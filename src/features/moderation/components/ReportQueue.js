import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttachmentViewer } from '../../../files/useAttachmentViewer';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { useAction } from '../../../ui/controls/useAction';
import { showToast } from '../../../ui/overlays/Toast';
import { resolveReport, useReports } from '../api';
import { MuteSheet } from './MuteSheet';
import { ReportCard } from './ReportCard';

export function ReportQueue({ header }) {
  const { t } = useTranslation('moderation');
  const query = useReports();
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const [reportToMute, setReportToMute] = useState(null);

  async function submitResolution({ report, action }) {
    await resolveReport(report.id, { action });
    showToast(t(`queue.done.${action === 'dismiss' && report.actionTaken ? 'close' : action}`));
  }

  const removalConfirmation = {
    title: t('queue.removeTitle'),
    message: t('queue.removeMessage'),
    confirmLabel: t('queue.removeConfirm'),
    isDestructive: true,
  };
  const resolution = useAction(submitResolution, {
    getConfirmation: ({ action }) => (action === 'remove' ? removalConfirmation : null),
  });
  const pending = resolution.runningArgument;
  return (
    <>
      <PagedList
        query={query}
        header={header}
        renderItem={(report) => (
          <ReportCard
            report={report}
            downloadingId={downloadingId}
            onOpenAttachment={openAttachment}
            pendingAction={pending?.report.id === report.id ? pending.action : null}
            onResolve={(action) => resolution.run({ report, action })}
            onMute={() => setReportToMute(report)}
          />
        )}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('queue.emptyTitle')}
            message={t('queue.emptyMessage')}
          />
        }
      />
      <MuteSheet
        member={reportToMute?.reportedMember}
        report={reportToMute}
        onClose={() => setReportToMute(null)}
      />
      {viewer}
    </>
  );
}
