import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { AmountCard } from '../../../ui/content/Card';
import { ChipTabs } from '../../../ui/controls/Chip';
import { Notice } from '../../../ui/content/Notice';
import { PagedList } from '../../../ui/layout/PagedList';
import { Text } from '../../../ui/content/Text';
import { ImportRow, STATUS_TONES } from './ImportRow';

const STATUSES = Object.keys(STATUS_TONES);
const MAX_LABEL_COUNT = 8;

function formatRowLabels(labels) {
  const distinctLabels = [...new Set(labels)];
  const ellipsis = distinctLabels.length > MAX_LABEL_COUNT ? ['…'] : [];
  return [...distinctLabels.slice(0, MAX_LABEL_COUNT), ...ellipsis].join(', ');
}

function OmissionNotice({
  report: { missingColumns, ignoredColumns, ignoredRows, ignoredSheets },
}) {
  const { t } = useTranslation('supplyImport');
  const sentences = [
    missingColumns.length > 0 && t('missing', { columns: missingColumns.join(', ') }),
    ignoredColumns.length > 0 && t('ignored', { columns: ignoredColumns.join(', ') }),
    ignoredRows.length > 0 && t('ignoredRows', { rows: formatRowLabels(ignoredRows) }),
    ignoredSheets.length > 0 && t('ignoredSheets', { sheets: ignoredSheets.join(', ') }),
  ].filter(Boolean);
  return sentences.length > 0 ? <Notice tone="info" message={sentences.join(' ')} /> : null;
}

/** `query` holds the dry run's report. */
export function ImportPreview({ query, fileName }) {
  const { t } = useTranslation('supplyImport');
  const [filter, setFilter] = useState('all');
  const report = query.data;
  const rows = useMemo(
    () =>
      STATUSES.filter((status) => filter === 'all' || filter === status)
        .flatMap((status) => report.rows.filter((row) => row.status === status))
        .map((row) => ({ ...row, id: `${row.sheetName} ${row.rowNumber}` })),
    [report, filter],
  );
  const options = [
    { value: 'all', label: t('supplies:list.all'), count: report.rows.length },
    ...STATUSES.map((status) => ({
      value: status,
      label: t(`status.${status}`),
      count: report[`${status}Count`],
    })),
  ].filter(({ count }) => count > 0);
  const changeCount = report.newCount + report.updatedCount;

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={(row) => <ImportRow row={row} hasStatus />}
      header={
        <>
          <AmountCard overline={fileName} amount={t('ready', { total: formatNumber(changeCount) })}>
            <Text variant="small" className="text-on-inverse-secondary">
              {report.refusedCount
                ? t('refusedNote', { count: report.refusedCount })
                : t('notSavedYet')}
            </Text>
          </AmountCard>
          <OmissionNotice report={report} />
          <ChipTabs options={options} value={filter} onChange={setFilter} />
        </>
      }
    />
  );
}
