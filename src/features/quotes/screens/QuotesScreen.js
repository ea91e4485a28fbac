import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useCurrency } from '../../../session/store';
import { IconButton } from '../../../ui/controls/Button';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { Screen } from '../../../ui/layout/Screen';
import { prefetchSaleList, useSaleCounts } from '../../sales/api';
import { SaleList } from '../../sales/components/SaleList';
import { useQuotes } from '../api';
import { QuoteRow } from '../components/QuoteRow';
import { WaitingCard } from '../components/WaitingCard';

const TABS = ['draft', 'sent', 'accepted', 'rejected', 'expired'];

export function QuotesScreen() {
  const { t } = useTranslation('quotes');
  const currency = useCurrency();
  const search = useSearch('quotes');
  const [chosenStatus, setStatus] = useState(null);
  const { data: tabCounts } = useSaleCounts('quotes');
  const status = chosenStatus ?? TABS.find((tab) => tabCounts?.[tab] > 0) ?? 'draft';
  const { list, counts } = useQuotes(search.query ? { q: search.query } : { status });
  const hasWaitingCard = status === 'sent' && !search.query && counts?.sent > 0;
  // Without drafts the screen opens on Sent, whose request would otherwise wait for the counts.
  useEffect(() => prefetchSaleList('quotes', { status: 'sent' }), []);

  function getOverline() {
    if (!counts) return t('list.overline');
    const count = counts.draft + counts.sent;
    if (count === 0) return t('list.nothingOpen');
    return t('list.open', { count, total: currency.format(counts.openTotal) });
  }

  return (
    <Screen>
      <SaleList
        resource="quotes"
        overline={getOverline()}
        search={search}
        tabs={{ statuses: TABS, counts, value: status, onChange: setStatus }}
        headerAction={
          <IconButton
            icon={UsersRound}
            label={t('clients:title')}
            onPress={() => router.push('/clients')}
          />
        }
        query={list}
        renderItem={(quote) => (
          <QuoteRow quote={quote} {...buildLinkProps('quote', quote.id, quote.clientName)} />
        )}
        header={hasWaitingCard && <WaitingCard counts={counts} />}
        empty={{ icon: FileText, textKey: status }}
      />
    </Screen>
  );
}
