import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { useProduct } from '../../products/api';
import { isQueryPending, PendingScreen } from '../../sales/components/PendingScreen';
import { useSaleDefaults } from '../../sales/useSaleDefaults';
import { useQuote } from '../api';
import { QuoteDetail } from '../components/QuoteDetail';
import { QuoteEditor } from '../components/QuoteEditor';

/** `/quotes/new` is this route too, so the editor stays mounted when its first save gives an id. */
export function QuoteScreen() {
  const { t } = useTranslation('quotes');
  const { id, productId } = useLocalSearchParams();
  const isNew = id === 'new';
  const today = useToday();
  const quoteQuery = useQuote(id, { enabled: !isNew });
  const newSale = useSaleDefaults({ enabled: isNew });
  const productQuery = useProduct(productId);
  const [linkSheet, setLinkSheet] = useState(null);

  const requiredQueries = [!isNew && quoteQuery, productId && productQuery].filter(Boolean);
  const pendingQuery = newSale.pendingQuery ?? requiredQueries.find(isQueryPending);
  if (pendingQuery)
    return <PendingScreen title={t(isNew ? 'new' : 'quote')} query={pendingQuery} />;
  if (!isNew && quoteQuery.data.status !== 'draft') {
    return (
      <QuoteDetail query={quoteQuery} linkSheet={linkSheet} onLinkSheetChange={setLinkSheet} />
    );
  }

  const quote = quoteQuery.data ?? {
    ...newSale.defaults,
    notes: newSale.atelier.defaultNotes,
    validUntil: addCalendarDays(today, newSale.atelier.defaultValidityDays),
  };
  return (
    <QuoteEditor
      quote={quote}
      query={quoteQuery}
      product={productQuery.data}
      onSent={() => setLinkSheet('send')}
    />
  );
}
