import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowValue } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { usePurchaseText } from '../usePurchaseText';

export function PriceHistory({ history }) {
  const { t } = useTranslation('supplies');
  const describePurchase = usePurchaseText();
  return (
    <Section title={t('history')}>
      <RowGroup>
        {history.map((entry) => {
          const { summary, unitCost, perUnit } = describePurchase(entry);
          return (
            <Row
              key={entry.createdAt}
              title={formatDate(entry.createdAt)}
              subtitle={summary}
              trailing={<RowValue value={unitCost} caption={perUnit} />}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
