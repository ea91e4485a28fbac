import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../../ui/controls/Button';
import { PostRow } from '../../news/components/PostRow';
import { listUpNextEntries } from '../../orders/components/UpNextRows';
import { HomeSection } from './HomeSection';

function EventRow({ item }) {
  return <PostRow post={item} />;
}

export function UpNext({ home: { orders, news } }) {
  const { t } = useTranslation('home');
  const orderEntries = orders ? listUpNextEntries(orders) : [];
  const entries = [
    ...orderEntries,
    ...news.events.map((item) => ({ item, date: item.localStart, Entry: EventRow })),
  ].sort((first, second) => first.date.localeCompare(second.date));
  if (entries.length === 0) return null;
  return (
    <HomeSection
      title={t('upNext')}
      action={
        orderEntries.length > 0 ? (
          <LinkButton title={t('allOrders')} onPress={() => router.navigate('/orders')} />
        ) : null
      }
    >
      {entries.map(({ Entry, item, date }) => (
        <Entry key={item.id} item={item} date={date} />
      ))}
    </HomeSection>
  );
}
