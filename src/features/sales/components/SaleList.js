import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { useAtelier } from '../../atelier/api';
import { ListHeader } from './ListHeader';

/**
 * The header and list of the Quotes or Orders tab. `resource` names its route and its texts.
 * `tabs` is `{statuses, counts, value, onChange}`, and `empty` is `{icon, textKey}`.
 * Other props go to the PagedList.
 */
export function SaleList({
  resource,
  overline,
  search,
  segments,
  tabs,
  headerAction,
  empty,
  ...props
}) {
  const { t } = useTranslation(resource);
  // A new quote or order starts from the atelier, which is not stored on the device.
  useAtelier();
  const openNewSale = () => router.push(`/${resource}/new`);
  const options = tabs.statuses.map((value) => ({
    value,
    label: t(`status.${value}`),
    count: tabs.counts?.[value],
  }));
  return (
    <>
      <ListHeader
        overline={overline}
        title={t(`modules.${resource}`)}
        search={search}
        searchPlaceholder={t('list.search')}
        segments={segments}
        tabs={{ options, value: tabs.value, onChange: tabs.onChange }}
      >
        {headerAction}
        <IconButton icon={Plus} label={t('new')} variant="primary" isWrite onPress={openNewSale} />
      </ListHeader>
      <PagedList
        // Another tab or search starts at its first row.
        key={`${tabs.value} ${search.query}`}
        searchQuery={search.query}
        empty={
          <EmptyState
            icon={empty.icon}
            title={t(`empty.${empty.textKey}.title`)}
            message={t(`empty.${empty.textKey}.message`)}
            action={{ title: t('new'), icon: Plus, isWrite: true, onPress: openNewSale }}
          />
        }
        {...props}
      />
    </>
  );
}
