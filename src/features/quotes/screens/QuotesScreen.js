import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSearch } from '../../../session/search';
import { useCurrency } from '../../../session/store';
import { IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { ListHeader } from '../../sales/components/ListHeader';
import { useQuotes } from '../api';
import { QuoteRow } from '../components/QuoteRow';
import { WaitingCard } from '../components/WaitingCard';

const TABS = ['draft', 'sent', 'accepted', 'rejected', 'expired'];

function openNewQuote() {
  router.push('/quotes/new');
}

export function QuotesScreen() {
  const { t } = useTranslation('quotes');
  const currency = useCurrency();
  const search = useSearch('quotes');
  const [status, setStatus] = useState('draft');
  const { list, counts } = useQuotes(search.query ? { q: search.query } : { status });
  const hasWaitingCard = status === 'sent' && !search.query && counts?.sent > 0;

  function getOverline() {
    if (!counts) return t('list.overline');
    const count = counts.draft + counts.sent;
    if (count === 0) return t('list.nothingOpen');
    return t('list.open', { count, total: currency.format(counts.openTotal) });
  }

  return (
    <Screen>
      <ListHeader
        overline={getOverline()}
        title={t('modules.quotes')}
        search={search}
        searchPlaceholder={t('list.search')}
        tabs={{
          options: TABS.map((value) => ({
            value,
            label: t(`status.${value}`),
            count: counts?.[value],
          })),
          value: status,
          onChange: setStatus,
        }}
      >
        <IconButton icon={Plus} label={t('new')} variant="primary" isWrite onPress={openNewQuote} />
      </ListHeader>
      <PagedList
        query={list}
        renderItem={(quote) => (
          <QuoteRow quote={quote} onPress={() => router.push(`/quotes/${quote.id}`)} />
        )}
        searchQuery={search.query}
        header={hasWaitingCard && <WaitingCard counts={counts} />}
        empty={
          <EmptyState
            icon={FileText}
            title={t(`empty.${status}.title`)}
            message={t(`empty.${status}.message`)}
            action={{ title: t('new'), icon: Plus, isWrite: true, onPress: openNewQuote }}
          />
        }
      />
    </Screen>
  );
}
