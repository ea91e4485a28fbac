import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../../files/PhotoGrid';
import { formatDate } from '../../../lib/dates';
import { useCurrency } from '../../../session/store';
import { AmountCard, Card, RowGroup } from '../../../ui/content/Card';
import { RefreshError } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { formatSaleNumber } from '../../sales/labels';
import { ClientCard } from '../../sales/components/ClientCard';
import { LineRow } from '../../sales/components/LineRow';
import { hasBreakdown, TotalsCard } from '../../sales/components/TotalsCard';
import { calculateProfit, isProductLine } from '../../sales/profit';
import { ClientLinkSheet } from './ClientLinkSheet';
import { QuoteBadge } from './QuoteBadge';
import { QuoteFooter } from './QuoteFooter';
import { QuoteMenu } from './QuoteMenu';
import { QuoteShortcuts } from './QuoteShortcuts';
import { SentTerms } from './SentTerms';

/** A quote in any status but draft. It is read-only. `linkSheet` is null, 'send' or 'link'. */
export function QuoteDetail({ query, linkSheet, onLinkSheetChange }) {
  const { t } = useTranslation('quotes');
  const quote = query.data;
  const currency = useCurrency(quote);
  const profit = calculateProfit(quote, currency);
  return (
    <Screen>
      <ScreenHeader
        overline={t('detail.sentOn', { date: formatDate(quote.sentAt, 'dayMonth') })}
        title={t('title', { number: formatSaleNumber(quote.number) })}
        hasBack
      >
        <QuoteMenu quote={quote} />
      </ScreenHeader>
      <ScreenScroll onRefresh={query.refetch}>
        <RefreshError query={query} />
        <AmountCard
          overline={t(quote.isWholesale ? 'detail.wholesaleTotal' : 'sales:total')}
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
        <QuoteShortcuts quote={quote} onOpenLink={() => onLinkSheetChange('link')} />
        <ClientCard sale={quote} />
        <Section title={t('sales:lines.title')}>
          <RowGroup>
            {quote.items.map((line) => (
              <LineRow key={line.id} line={line} currency={currency} />
            ))}
          </RowGroup>
          {hasBreakdown(quote) ? <TotalsCard totals={quote} currency={currency} /> : null}
        </Section>
        <SentTerms quote={quote} currency={currency} />
        {quote.photos.length > 0 ? (
          <Section title={t('photos.title')}>
            <Card>
              <PhotoGrid photos={quote.photos} />
            </Card>
          </Section>
        ) : null}
      </ScreenScroll>
      <QuoteFooter quote={quote} currency={currency} />
      <ClientLinkSheet
        quote={quote}
        visible={linkSheet !== null}
        isJustSent={linkSheet === 'send'}
        onClose={() => onLinkSheetChange(null)}
      />
    </Screen>
  );
}
