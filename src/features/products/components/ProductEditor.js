import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../ui/controls/Button';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { FormField } from '../../../ui/forms/FormField';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { PRODUCT_RULES } from '../productForm';
import { useProductEditor } from '../useProductEditor';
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

/** The data of `query` is a stored product, or the pricing defaults for a new one. */
export function ProductEditor({ query }) {
  const { t } = useTranslation('products');
  const editor = useProductEditor(query.data);
  const { form } = editor;
  const [isUploading, setIsUploading] = useState(false);
  const buttonProps = { disabled: isUploading, className: 'flex-1' };
  return (
    <>
      <ProductHeader editor={editor} onUploadingChange={setIsUploading} />
      <EditorNotices editor={editor} query={query} />
      <PriceCard control={form.control} />
      <ProductFields form={form} isNew={!query.data.id} />
      <Footer error={editor.errors.root?.message}>
        <Button
          title={t('form.addToQuote')}
          variant="secondary"
          {...buttonProps}
          {...editor.addToQuoteButton}
        />
        <Button title={t('actions.save')} {...buttonProps} {...editor.saveButton} />
      </Footer>
    </>
  );
}
