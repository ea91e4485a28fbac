import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../lib/navigation';
import { useRecordId } from '../../lib/useRecordId';
import { useSearch } from '../../session/search';
import { useAction } from '../../ui/controls/useAction';
import { useEditor } from '../../ui/forms/useEditor';
import { showToast } from '../../ui/overlays/Toast';
import { createProduct, deleteProduct, fetchProduct, updateProduct } from './api';
import { buildProductBody, buildProductValues, MAX_NAME_LENGTH } from './productForm';

/** @type {import('../../ui/forms/useEditor').Resource} */
const PRODUCT_RESOURCE = {
  buildValues: buildProductValues,
  buildBody: buildProductBody,
  fieldGroups: [
    ['hours', 'minutes'],
    ['qty', 'unit'],
  ],
  getLineId: (line) => line.supply.id,
  create: createProduct,
  update: updateProduct,
  fetch: fetchProduct,
};

/** The editor of `source`, a stored product or the pricing defaults, with its buttons. */
export function useProductEditor(source) {
  const { t } = useTranslation('products');
  const copyId = useRecordId();
  const search = useSearch('products');
  const editor = useEditor(PRODUCT_RESOURCE, source, { mode: 'onTouched' });
  const { form, getSubmitProps } = editor;

  function leaveWithToast(message, navigate = () => goBack('/pricing')) {
    editor.allowLeaving();
    showToast(message);
    navigate();
  }

  async function storeProduct(values) {
    const product = await editor.save(values);
    if (!source.id) search.setText('');
    return product;
  }

  async function saveProduct(values) {
    await storeProduct(values);
    leaveWithToast(t('form.saved'));
  }

  async function addToQuote(values) {
    router.push(`/quotes/add-product?productId=${(await storeProduct(values)).id}`);
  }

  function buildCopyName(name) {
    if (name.trim() !== form.formState.defaultValues.name) return name;
    const suffix = t('form.copySuffix');
    return [...name.trim()].slice(0, MAX_NAME_LENGTH - suffix.length).join('') + suffix;
  }

  /** The copy takes the unsaved edits, and the original stays as it is stored. */
  async function duplicateProduct(values) {
    const name = buildCopyName(values.name);
    await createProduct({ ...buildProductBody({ ...values, name }), id: copyId });
    search.setText('');
    leaveWithToast(t('form.duplicated'), () => router.replace(`/products/${copyId}`));
  }

  const deletion = useAction(
    async () => {
      await deleteProduct(editor.storedId);
      leaveWithToast(t('delete.done'));
    },
    {
      getConfirmation: () => ({
        title: t('delete.title', { name: form.getValues('name') }),
        message: t('delete.message'),
        confirmLabel: t('actions.delete'),
        isDestructive: true,
      }),
    },
  );

  return {
    ...editor,
    deletion,
    saveButton: getSubmitProps('save', saveProduct),
    addToQuoteButton: getSubmitProps('addToQuote', addToQuote),
    duplicateButton: getSubmitProps('duplicate', duplicateProduct),
  };
}
