import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch } from '../../../lib/searchText';
import { Icon } from '../../../ui/content/Icon';
import { PagedList } from '../../../ui/layout/PagedList';
import { Row } from '../../../ui/content/Row';
import { SearchField } from '../../../ui/controls/SearchField';
import { SelectField } from '../../../ui/forms/SelectField';
import { Sheet } from '../../../ui/overlays/Sheet';

/** The options that match `searchText`, with the selected one first. */
function listMatches(options, value, searchText) {
  const matches = options.filter(({ label }) => matchesSearch(label, searchText));
  return [...matches.filter(({ id }) => id === value), ...matches.filter(({ id }) => id !== value)];
}

function OptionList({ query, options, value, onSelect }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <View className="px-4 pb-3">
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('actions.search')}
        />
      </View>
      <PagedList
        query={query}
        items={options && listMatches(options, value, searchText)}
        searchQuery={searchText}
        renderItem={({ id, label }) => (
          <Row
            title={label}
            trailing={id === value ? <Icon icon={Check} color="accent-text" /> : null}
            onPress={() => onSelect(id)}
          />
        )}
      />
    </>
  );
}

/** A form field that picks one of many `options` ({id, label}), which `query` loads. */
export function OptionField({ control, name, label, hint, query, options }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(id) {
    field.onChange(id);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        text={options?.find(({ id }) => id === field.value)?.label ?? field.value}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={label} hasList onClose={() => setIsOpen(false)}>
        <OptionList query={query} options={options} value={field.value} onSelect={selectOption} />
      </Sheet>
    </>
  );
}
