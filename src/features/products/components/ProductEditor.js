import { memo, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { FormField } from '../../../ui/forms/FormField';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { buildProductValues, PRODUCT_RULES } from '../productForm';
import { useProductActions } from '../useProductActions';
import { ExtrasSection } from './ExtrasSection';
import { LabourSection } from './LabourSection';
import { PriceCard } from './PriceCard';
import { ProductHeader } from './ProductHeader';
import { SupplyLines } from './SupplyLines';

// Memoized, so that a change of the form's state does not render every line again.
const ProductFields = memo(function ProductFields({ form, isNew }) {
  const { t } = useTranslation('products');
  const nameField = (
    <FormField
      control={form.control}
      name="name"
      rules={PRODUCT_RULES.name}
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      enterKeyHint="done"
      className="pt-2"
    />
  );
  return (
    <ScreenScroll>
      {isNew ? nameField : null}
      <SupplyLines form={form} />
      <LabourSection control={form.control} />
      <ExtrasSection control={form.control} />
      {isNew ? null : nameField}
    </ScreenScroll>
  );
});

/** `source` is a stored product, or the pricing defaults for a new one. */
export function ProductEditor({ source }) {
  const { t } = useTranslation('products');
  const form = useForm({ defaultValues: buildProductValues(source), mode: 'onTouched' });
  const { isDirty, errors } = form.formState;
  const [isUploading, setIsUploading] = useState(false);
  const actions = useProductActions({ form, storedId: source.id, isDirty });

  // The cached product is drawn first; a newer one replaces it unless the member has typed.
  const showLatest = useEffectEvent((latest) => {
    const values = buildProductValues(latest);
    const isOutdated = JSON.stringify(values) !== JSON.stringify(form.formState.defaultValues);
    if (isOutdated && !isDirty && actions.isStored === Boolean(latest.id)) form.reset(values);
  });
  useEffect(() => showLatest(source), [source]);

  return (
    <>
      <ProductHeader control={form.control} actions={actions} onUploadingChange={setIsUploading} />
      <PriceCard control={form.control} />
      <ProductFields form={form} isNew={!source.id} />
      <Footer error={errors.root?.message}>
        <Button
          title={t('form.addToQuote')}
          variant="secondary"
          isWrite
          disabled={isUploading}
          isLoading={actions.pendingAction === 'addToQuote'}
          onPress={actions.addToQuote}
          className="flex-1"
        />
        <Button
          title={t('actions.save')}
          isWrite
          disabled={isUploading}
          isLoading={actions.pendingAction === 'save'}
          onPress={actions.save}
          className="flex-1"
        />
      </Footer>
    </>
  );
}
