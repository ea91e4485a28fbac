import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAttachmentViewer } from '../../../ui/Attachment';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { useReports } from '../api';
import { MuteSheet } from './MuteSheet';
import { ReportCard } from './ReportCard';

export function ReportQueue({ header }) {
  const { t } = useTranslation('moderation');
  const query = useReports();
  const { openAttachment, viewer, downloadingId } = useAttachmentViewer();
  const [reportToMute, setReportToMute] = useState(null);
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
        reportId={reportToMute?.id}
        onClose={() => setReportToMute(null)}
      />
      {viewer}
    </>
  );
}
