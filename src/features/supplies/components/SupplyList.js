import { router } from 'expo-router';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import { useTranslation } from 'react-i18next';

import { useStoredChoice } from '../../../session/search';
import { LinkButton } from '../../../ui/controls/Button';
import { ChipTabs } from '../../../ui/controls/Chip';
import { EmptyState } from '../../../ui/content/EmptyState';
import { buildLinkProps } from '../../../ui/controls/recordLinks';
import { PagedList } from '../../../ui/layout/PagedList';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { useCategories, useSupplies } from '../api';
import { useSupplyFilters } from '../useSupplyFilters';
import { PricingHeader } from './PricingHeader';
import { SupplyRow } from './SupplyRow';

const SORT_ICONS = { name: ArrowDownAZ, updated: Clock };

const openNewSupply = () => router.push('/supplies/new');
const openImport = () => router.push('/supplies/import');

function CategoryChips({ categories, value, onChange }) {
  const { t } = useTranslation('supplies');
  if (!categories?.items.length) return null;
  const options = [
    { value: '', label: t('list.all'), count: categories.supplyCount },
    ...categories.items.map(({ name, supplyCount }) => ({
      value: name,
      label: name,
      count: supplyCount,
    })),
  ];
  return <ChipTabs options={options} value={value} onChange={onChange} />;
}

function NoSupplies() {
  const { t } = useTranslation('supplies');
  return (
    <EmptyState
      icon={Spool}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{ title: t('list.addFirst'), icon: Plus, isWrite: true, onPress: openNewSupply }}
    >
      <LinkButton title={t('import.open')} isWrite onPress={openImport} />
    </EmptyState>
  );
}

/** The Supplies segment of the Pricing tab. */
export function SupplyList() {
  const { t } = useTranslation('supplies');
  const { search, category: chosenCategory, setCategory } = useSupplyFilters();
  const [sort, setSort] = useStoredChoice('supplies:sort', 'name');
  const categories = useCategories();
  // The chosen category no longer exists once its last supply is deleted.
  const category = categories.data?.items.some(({ name }) => name === chosenCategory)
    ? chosenCategory
    : '';
  const supplies = useSupplies({ q: search.query, category, sort });

  return (
    <>
      <PricingHeader
        resource="supplies"
        search={search}
        sort={{ icons: SORT_ICONS, value: sort, onChange: setSort }}
        menuAction={{ icon: FileUp, title: t('import.open'), isWrite: true, onPress: openImport }}
      >
        <CategoryChips categories={categories.data} value={category} onChange={setCategory} />
      </PricingHeader>
      <PagedList
        key={`${sort} ${category} ${search.query}`}
        query={{
          ...supplies,
          refetch: () => Promise.all([supplies.refetch(), categories.refetch()]),
        }}
        searchQuery={search.query}
        filterLabel={category}
        skeleton={<ListSkeleton hasPicture={false} />}
        empty={<NoSupplies />}
        renderItem={(supply) => (
          <SupplyRow supply={supply} {...buildLinkProps('supply', supply.id, supply.name)} />
        )}
      />
    </>
  );
}
