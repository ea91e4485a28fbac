import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../../lib/money';
import { Badge } from '../../../ui/content/Badge';
import { AmountCard } from '../../../ui/content/Card';
import { ChipTabs } from '../../../ui/controls/Chip';
import { Notice } from '../../../ui/content/Notice';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { Text } from '../../../ui/content/Text';
import { isSamePurchase } from '../supplyForm';
import { usePurchaseText } from '../usePurchaseText';

// In display order.
const STATUS_TONES = { refused: 'danger', updated: 'info', new: 'success', unchanged: 'neutral' };
const STATUSES = Object.keys(STATUS_TONES);

function ImportRow({ row: { name, status, reason, current, previous } }) {
  const { t } = useTranslation('supplies');
  const describePurchase = usePurchaseText();
  const summary =
    current && [describePurchase(current).summary, current.category].filter(Boolean).join(' · ');
  return (
    <Row
      title={name || t('import.noName')}
      subtitle={reason ?? summary}
      subtitleLines={0}
      trailing={<Badge label={t(`import.status.${status}`)} tone={STATUS_TONES[status]} />}
    >
      {previous && !isSamePurchase(previous, current) ? (
        <Text variant="caption">{t('cost.was', { cost: describePurchase(previous).summary })}</Text>
      ) : null}
    </Row>
  );
}

function ColumnNotice({ report: { missingColumns, ignoredColumns } }) {
  const { t } = useTranslation('supplies');
  const sentences = [
    missingColumns.length > 0 && t('import.missing', { columns: missingColumns.join(', ') }),
    ignoredColumns.length > 0 && t('import.ignored', { columns: ignoredColumns.join(', ') }),
  ].filter(Boolean);
  return sentences.length > 0 ? <Notice tone="info" message={sentences.join(' ')} /> : null;
}

/** `query` holds the dry run's report. */
export function ImportPreview({ query, fileName }) {
  const { t } = useTranslation('supplies');
  const [filter, setFilter] = useState('all');
  const report = query.data;
  const rows = useMemo(
    () =>
      STATUSES.filter((status) => filter === 'all' || filter === status)
        .flatMap((status) => report.rows.filter((row) => row.status === status))
        .map((row) => ({ ...row, id: String(row.rowNumber) })),
    [report, filter],
  );
  const options = [
    { value: 'all', label: t('list.all'), count: report.rows.length },
    ...STATUSES.map((status) => ({
      value: status,
      label: t(`import.status.${status}`),
      count: report[`${status}Count`],
    })),
  ].filter(({ count }) => count > 0);
  const changeCount = report.newCount + report.updatedCount;

  return (
    <PagedList
      query={query}
      items={rows}
      renderItem={(row) => <ImportRow row={row} />}
      header={
        <>
          <AmountCard
            overline={fileName}
            amount={t('import.ready', { total: formatNumber(changeCount) })}
          >
            <Text variant="small" className="text-on-inverse-secondary">
              {report.refusedCount
                ? t('import.refusedNote', { count: report.refusedCount })
                : t('import.notSavedYet')}
            </Text>
          </AmountCard>
          <ColumnNotice report={report} />
          <ChipTabs options={options} value={filter} onChange={setFilter} />
        </>
      }
    />
  );
}
