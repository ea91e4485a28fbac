import { useMutation } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttachmentViewer } from '../../../files/Attachment';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { showErrorToast, showToast } from '../../../ui/overlays/Toast';
import { resolveReport, useReports } from '../api';
import { MuteSheet } from './MuteSheet';
import { ReportCard } from './ReportCard';

export function ReportQueue({ header }) {
  const { t } = useTranslation('moderation');
  const query = useReports();
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const [reportToMute, setReportToMute] = useState(null);
  const resolution = useMutation({
    mutationFn: ({ reportId, action }) => resolveReport(reportId, { action }),
    onSuccess: (response, { action }) => showToast(t(`queue.done.${action}`)),
    onError: showErrorToast,
  });
  const pending = resolution.isPending ? resolution.variables : null;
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
            pendingAction={pending?.reportId === report.id ? pending.action : null}
            onResolve={(action) => resolution.mutate({ reportId: report.id, action })}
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
