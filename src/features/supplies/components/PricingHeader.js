import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShareSpreadsheet } from '../../../files/useShareSpreadsheet';
import { ActionList } from '../../../ui/overlays/ActionSheet';
import { IconButton } from '../../../ui/controls/Button';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SearchField } from '../../../ui/controls/SearchField';
import { Section } from '../../../ui/content/Section';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { Sheet } from '../../../ui/overlays/Sheet';
import { ToBuyNotice } from './ToBuyNotice';

const RESOURCES = ['products', 'supplies'];

/**
 * Everything above the list of `resource`, which names its API path, its route and its texts.
 * `sort` is `{icons, value, onChange}`, with one icon for each value. `children` are filters.
 */
export function PricingHeader({ resource, search, sort, menuAction, children }) {
  const { t } = useTranslation(resource);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const exporting = useShareSpreadsheet({
    path: `/${resource}/export`,
    title: t('list.exportName'),
  });
  const menuActions = [
    menuAction,
    {
      icon: ShoppingBag,
      title: t('supplies:stock.toBuy'),
      onPress: () => router.push('/supplies/to-buy'),
    },
    { icon: FileDown, title: t('list.export'), isWrite: true, onPress: exporting.run },
  ];
  const sortActions = Object.entries(sort.icons).map(([value, icon]) => ({
    icon,
    title: t(`sort.${value}`),
    isSelected: value === sort.value,
    onPress: () => sort.onChange(value),
  }));

  return (
    <>
      <ScreenHeader overline={t('modules.pricing')} title={t('title')}>
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          isLoading={exporting.isRunning}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton
          icon={Plus}
          label={t('list.add')}
          variant="primary"
          isWrite
          onPress={() => router.push(`/${resource}/new`)}
        />
      </ScreenHeader>
      <View className="gap-3 px-4 pb-3">
        <SegmentedControl
          label={t('modules.pricing')}
          options={RESOURCES.map((value) => ({ value, label: t(`${value}:title`) }))}
          value={resource}
          onChange={(tab) => router.setParams({ tab })}
        />
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={t('list.search')}
        />
        {children}
        <ToBuyNotice />
      </View>
      <Sheet visible={isMenuOpen} title={t('title')} onClose={closeMenu}>
        <ActionList actions={menuActions} onClose={closeMenu} />
        <Section title={t('supplies:sort.title')}>
          <ActionList actions={sortActions} onClose={closeMenu} />
        </Section>
      </Sheet>
    </>
  );
}
