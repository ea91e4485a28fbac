import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotosSection } from '../../../files/PhotosSection';
import { Button } from '../../../ui/controls/Button';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { FormField } from '../../../ui/forms/FormField';
import { Deferred } from '../../../ui/layout/Deferred';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { useIsLargeText } from '../../../ui/theme';
import { SupplyPickerSheet } from '../../supplies/components/SupplyPickerSheet';
import { useHasNoProducts } from '../api';
import { MAX_PHOTO_COUNT, PRODUCT_RULES } from '../productForm';
import { useIsSellable } from '../useLivePricing';
import { useProductEditor } from '../useProductEditor';
import { ComponentPickerSheet } from './ComponentPickerSheet';
import { ExtrasSection } from './ExtrasSection';
import { LabourSection } from './LabourSection';
import { PriceCard } from './PriceCard';
import { ProductHeader } from './ProductHeader';
import { RecipeLines } from './RecipeLines';

function renderSupplyPicker({ onAdd, ...props }) {
  return (
    <SupplyPickerSheet {...props} onSelect={(supply) => onAdd({ supply, unit: supply.unit })} />
  );
}

// Memoized, so that a change of the form's state does not render every line again.
const ProductFields = memo(function ProductFields({
  form,
  productId,
  isNew,
  hasPriceCard,
  scrollRef,
  onUploadingChange,
}) {
  const { t } = useTranslation('products');
  // A first product has no other to take as a component.
  const isFirstProduct = useHasNoProducts({ enabled: isNew });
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
    <ScreenScroll ref={scrollRef}>
      {hasPriceCard ? <PriceCard control={form.control} /> : null}
      {isNew ? nameField : null}
      <RecipeLines form={form} listName="supplies" renderPicker={renderSupplyPicker} />
      {isFirstProduct ? null : (
        <RecipeLines
          form={form}
          listName="components"
          renderPicker={({ selectedIds, ...props }) => (
            <ComponentPickerSheet {...props} excludedIds={[productId, ...selectedIds]} />
          )}
        />
      )}
      <LabourSection control={form.control} />
      <Deferred>
        <ExtrasSection form={form} />
        {isNew ? null : nameField}
        <FormField
          control={form.control}
          name="description"
          rules={PRODUCT_RULES.description}
          label={t('form.description')}
          placeholder={t('extras.optional')}
          hint={t('form.descriptionHint')}
          multiline
          className="pt-1"
        />
        <PhotosSection
          control={form.control}
          title={t('form.photos')}
          hint={t('form.photosHint', { maxCount: MAX_PHOTO_COUNT })}
          maxCount={MAX_PHOTO_COUNT}
          hasCover
          onUploadingChange={onUploadingChange}
        />
      </Deferred>
    </ScreenScroll>
  );
});

/** The data of `query` is a stored product, or the pricing defaults for a new one. */
export function ProductEditor({ query }) {
  const { t } = useTranslation('products');
  const editor = useProductEditor(query.data);
  const { form } = editor;
  const isSellable = useIsSellable(form.control);
  const [isUploading, setIsUploading] = useState(false);
  const scrollRef = useRef(null);
  // With large text, a pinned card would leave a short phone no room for the form.
  const isPricePinned = !useIsLargeText();
  const buttonProps = { disabled: isUploading, className: 'flex-1' };
  return (
    <>
      <ProductHeader editor={editor} onShowPhotos={() => scrollRef.current.scrollToEnd()} />
      <EditorNotices editor={editor} query={query} />
      {isPricePinned ? <PriceCard control={form.control} className="px-4 pb-1.5" /> : null}
      <ProductFields
        form={form}
        productId={editor.storedId}
        isNew={!query.data.id}
        hasPriceCard={!isPricePinned}
        scrollRef={scrollRef}
        onUploadingChange={setIsUploading}
      />
      <Footer error={editor.errors.root?.message}>
        {isSellable && !editor.isForCaller ? (
          <Button
            title={t('form.addToQuote')}
            variant="secondary"
            {...buttonProps}
            {...editor.addToQuoteButton}
          />
        ) : null}
        <Button title={t('actions.save')} {...buttonProps} {...editor.saveButton} />
      </Footer>
    </>
  );
}
