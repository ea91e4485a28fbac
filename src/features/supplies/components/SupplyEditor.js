import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createSubmitHandler } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { useRecordId } from '../../../lib/useRecordId';
import { Button } from '../../../ui/controls/Button';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { showToast } from '../../../ui/overlays/Toast';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { createSupply, updateSupply } from '../api';
import { buildSupplyBody, buildSupplyValues } from '../supplyForm';
import { DeleteSupplyButton } from './DeleteSupplyButton';
import { PriceHistory } from './PriceHistory';
import { SupplyFields } from './SupplyFields';
import { UnitCostCard } from './UnitCostCard';
import { UsageSection } from './UsageSection';

/** Edits `supply`, or creates one when it is undefined. */
export function SupplyEditor({ supply }) {
  const { t } = useTranslation('supplies');
  const newId = useRecordId();
  const form = useForm({
    values: buildSupplyValues(supply ?? {}),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  function leaveWithToast(message) {
    allowLeaving();
    showToast(message);
    goBack('/pricing?tab=supplies');
  }

  const save = createSubmitHandler(form, async (values) => {
    const body = buildSupplyBody(values);
    await (supply ? updateSupply(supply.id, body) : createSupply({ id: newId, ...body }));
    leaveWithToast(t('form.saved'));
  });

  return (
    <>
      <ScreenHeader
        hasBack
        overline={t('form.overline')}
        title={supply?.name ?? t('form.newTitle')}
      >
        {supply ? (
          <DeleteSupplyButton supply={supply} onDeleted={() => leaveWithToast(t('delete.done'))} />
        ) : null}
      </ScreenHeader>
      <ScreenScroll>
        <UnitCostCard control={form.control} history={supply?.history} />
        <SupplyFields form={form} />
        {supply ? (
          <View className="gap-2.5">
            {supply.productCount > 0 ? (
              <UsageSection supply={supply} control={form.control} />
            ) : null}
            <PriceHistory history={supply.history} />
          </View>
        ) : null}
      </ScreenScroll>
      <Footer error={errors.root?.message}>
        <Button
          title={t('form.save')}
          isWrite
          isLoading={isSubmitting}
          onPress={save}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
