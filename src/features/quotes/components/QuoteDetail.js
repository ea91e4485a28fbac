import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../lib/dates';
import { useCurrency } from '../../../session/store';
import { AmountCard, RowGroup } from '../../../ui/content/Card';
import { RefreshError } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { formatQuoteNumber } from '../../sales/labels';
import { LineRow } from '../../sales/components/LineRow';
import { TotalsCard } from '../../sales/components/TotalsCard';
import { calculateProfit, isProductLine } from '../profit';
import { QuoteBadge } from './QuoteBadge';
import { QuoteFooter } from './QuoteFooter';
import { QuoteMenu } from './QuoteMenu';
import { QuoteShortcuts } from './QuoteShortcuts';
import { SentTerms } from './SentTerms';

/** A quote in any status but draft. It is read-only. */
export function QuoteDetail({ query }) {
  const { t } = useTranslation('quotes');
  const quote = query.data;
  const currency = useCurrency(quote);
  const profit = calculateProfit(quote, currency);
  return (
    <Screen>
      <ScreenHeader
        overline={t('detail.sentOn', { date: formatDate(quote.sentAt, 'dayMonth') })}
        title={t('title', { number: formatQuoteNumber(quote.number) })}
        hasBack
      >
        <QuoteMenu quote={quote} />
      </ScreenHeader>
      <ScreenScroll onRefresh={query.refetch}>
        <RefreshError query={query} />
        <AmountCard
          overline={quote.clientName}
          amount={currency.format(quote.total)}
          badge={<QuoteBadge quote={quote} />}
        >
          {profit ? (
            <Text variant="small" className="text-on-inverse-secondary">
              {t(
                quote.items.every(isProductLine) ? 'profit.private' : 'profit.privateWithFreeText',
                { amount: currency.format(profit) },
              )}
            </Text>
          ) : null}
        </AmountCard>
        <QuoteShortcuts quote={quote} />
        <Section title={t('sales:lines.title')}>
          <RowGroup>
            {quote.items.map((line) => (
              <LineRow key={line.id} line={line} currency={currency} />
            ))}
          </RowGroup>
          {Number(quote.discount) > 0 ? <TotalsCard totals={quote} currency={currency} /> : null}
        </Section>
        <SentTerms quote={quote} currency={currency} />
      </ScreenScroll>
      <QuoteFooter quote={quote} currency={currency} />
    </Screen>
  );
}
