import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { addCalendarDays } from '../../../lib/dates';
import { useToday } from '../../../session/store';
import { useAtelier } from '../../atelier/api';
import { useProduct } from '../../products/api';
import { isQueryPending, PendingScreen } from '../../sales/components/PendingScreen';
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
  const atelierQuery = useAtelier({ enabled: isNew });
  const productQuery = useProduct(productId);

  const requiredQueries = [isNew ? atelierQuery : quoteQuery, ...(productId ? [productQuery] : [])];
  const pendingQuery = requiredQueries.find(isQueryPending);
  if (pendingQuery)
    return <PendingScreen title={t(isNew ? 'new' : 'quote')} query={pendingQuery} />;
  if (!isNew && quoteQuery.data.status !== 'draft') return <QuoteDetail query={quoteQuery} />;

  const quote = quoteQuery.data ?? {
    notes: atelierQuery.data.defaultNotes,
    validUntil: addCalendarDays(today, atelierQuery.data.defaultValidityDays),
  };
  return <QuoteEditor quote={quote} query={quoteQuery} product={productQuery.data} />;
}
