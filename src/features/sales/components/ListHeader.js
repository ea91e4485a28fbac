import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../ui/controls/Button';
import { ChipTabs } from '../../../ui/controls/Chip';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { SearchField } from '../../../ui/controls/SearchField';

/**
 * A list's title, the `segments` control of its screen, and `tabs`. A search covers every tab, so
 * its field takes their place.
 */
export function ListHeader({
  overline,
  title,
  search,
  searchPlaceholder,
  segments,
  tabs,
  children,
}) {
  const { t } = useTranslation('sales');
  const [isOpened, setIsOpened] = useState(false);
  const isSearching = isOpened || search.text !== '';

  function toggleSearch() {
    search.setText('');
    setIsOpened(!isSearching);
  }

  return (
    <>
      <ScreenHeader overline={overline} title={title}>
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'closeSearch' : 'actions.search')}
          onPress={toggleSearch}
        />
        {children}
      </ScreenHeader>
      <View className="gap-3 px-4 pb-3">
        {segments}
        {isSearching ? (
          <SearchField
            value={search.text}
            placeholder={searchPlaceholder}
            autoFocus={isOpened}
            onFocus={() => setIsOpened(true)}
            onChangeText={search.setText}
          />
        ) : (
          <ChipTabs {...tabs} />
        )}
      </View>
    </>
  );
}
