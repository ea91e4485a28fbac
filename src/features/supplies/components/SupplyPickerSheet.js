import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import Spool from 'lucide-react-native/icons/spool';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '../../../lib/formRules';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { Button } from '../../../ui/controls/Button';
import { EmptyState } from '../../../ui/content/EmptyState';
import { FieldError } from '../../../ui/forms/Field';
import { PagedList } from '../../../ui/layout/PagedList';
import { SearchField } from '../../../ui/controls/SearchField';
import { createLazyOverlay } from '../../../ui/overlays/lazyOverlay';
import { Sheet } from '../../../ui/overlays/Sheet';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { confirmDiscard } from '../../../ui/forms/useUnsavedChangesGuard';
import { createSupply, useSupplies } from '../api';
import { buildSupplyBody, buildSupplyValues } from '../supplyForm';
import { SupplyFields } from './SupplyFields';
import { SupplyRow } from './SupplyRow';
import { UnitCostCard } from './UnitCostCard';

function SupplySearch({ selectedIds, onSelect, onCreate }) {
  const { t } = useTranslation('supplies');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const supplies = useSupplies({ q: query, category: '', sort: 'name' });
  return (
    <>
      <View className="gap-2 px-5 pb-3">
        <SearchField value={text} onChangeText={setText} placeholder={t('list.search')} />
        <Button
          title={query ? t('picker.createNamed', { name: query }) : t('form.newTitle')}
          icon={Plus}
          variant="secondary"
          isWrite
          className="min-h-11"
          onPress={() => onCreate(text.trim())}
        />
      </View>
      <PagedList
        query={supplies}
        searchQuery={query}
        horizontalInset={20}
        skeleton={<ListSkeleton hasPicture={false} />}
        empty={
          <EmptyState icon={Spool} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        }
        renderItem={(supply) => (
          <SupplyRow
            supply={supply}
            {...(selectedIds.includes(supply.id) && {
              disabled: true,
              subtitle: t('picker.added'),
            })}
            onPress={() => onSelect(supply)}
          />
        )}
      />
    </>
  );
}

/** Chooses a supply, or creates one without leaving the screen. `onSelect` should close it. */
export const SupplyPickerSheet = createLazyOverlay(function SupplyPickerSheet({
  visible,
  selectedIds,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation('supplies');
  const [newId, setNewId] = useState(null);
  const form = useForm({ defaultValues: buildSupplyValues({}) });
  const { isDirty, isSubmitting, errors } = form.formState;

  function startCreating(name) {
    form.reset(buildSupplyValues({ name }));
    setNewId(randomUUID());
  }

  async function stopCreating() {
    if (!isDirty || (await confirmDiscard())) setNewId(null);
  }

  const save = createSubmitHandler(form, async (values) => {
    onSelect(await createSupply({ id: newId, ...buildSupplyBody(values) }));
    setNewId(null);
  });

  if (newId === null) {
    return (
      <Sheet visible={visible} title={t('picker.title')} hasList onClose={onClose}>
        <SupplySearch selectedIds={selectedIds} onSelect={onSelect} onCreate={startCreating} />
      </Sheet>
    );
  }
  const footer = (
    <>
      <FieldError message={errors.root?.message} />
      <Button title={t('picker.save')} isWrite isLoading={isSubmitting} onPress={save} />
    </>
  );
  return (
    <Sheet visible={visible} title={t('form.newTitle')} footer={footer} onClose={stopCreating}>
      <UnitCostCard control={form.control} />
      <SupplyFields form={form} />
    </Sheet>
  );
});
