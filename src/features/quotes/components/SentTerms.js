import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { formatNumber } from '../../../lib/money';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowValue } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';

export function SentTerms({ quote, currency }) {
  const { t } = useTranslation('quotes');
  const answerer = quote.isAnsweredByClient ? 'ByClient' : 'ByMember';
  const dates = [
    ['terms.delivery', quote.deliveryDate],
    ['terms.validUntil', quote.validUntil],
    ['detail.opened', quote.openedAt],
    [`detail.${quote.status}${answerer}`, quote.answeredAt],
  ].filter(([, date]) => date);
  const texts = [
    ['sales:notes', quote.notes],
    ['sales:privateNote', quote.privateNote],
  ].filter(([, text]) => text);

  return (
    <Section title={t('terms.title')}>
      <RowGroup>
        {quote.deposit ? (
          <Row
            title={t('terms.deposit')}
            trailing={
              <RowValue
                value={currency.format(quote.deposit)}
                caption={`${formatNumber(quote.depositPct)}%`}
              />
            }
          />
        ) : null}
        {dates.map(([key, date]) => (
          <Row key={key} title={t(key)} trailing={<RowValue value={formatDate(date)} />} />
        ))}
        {texts.map(([key, text]) => (
          <Row key={key} title={t(key)} subtitle={text} subtitleLines={0} />
        ))}
      </RowGroup>
    </Section>
  );
}
