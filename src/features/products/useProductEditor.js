import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { goBack, useResultListener } from '../../lib/navigation';
import { PIECE } from '../../lib/units';
import { useRecordId } from '../../lib/useRecordId';
import { useSearch } from '../../session/search';
import { useAction } from '../../ui/controls/useAction';
import { useEditor } from '../../ui/forms/useEditor';
import { showToast } from '../../ui/overlays/Toast';
import { createProduct, deleteProduct, fetchProduct, updateProduct } from './api';
import {
  buildProductBody,
  buildProductValues,
  getLineItem,
  MAX_NAME_LENGTH,
  parseProductValues,
  scaleProductValues,
} from './productForm';

/** @type {import('../../ui/forms/useEditor').Resource} */
const PRODUCT_RESOURCE = {
  buildValues: buildProductValues,
  buildBody: buildProductBody,
  fieldGroups: [
    ['hours', 'minutes'],
    ['qty', 'unit'],
    ['batchSize', 'batchUnit'],
  ],
  getLineId: (line) => (getLineItem(line) ?? line).id,
  create: createProduct,
  update: updateProduct,
  fetch: fetchProduct,
};

/** The editor of `source`, a stored product or the pricing defaults, with its buttons. */
export function useProductEditor(source) {
  const { t } = useTranslation('products');
  const copyId = useRecordId();
  const onCreated = useResultListener();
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
    const product = await storeProduct(values);
    leaveWithToast(t('form.saved'));
    if (product.batchUnit === PIECE) onCreated?.(product);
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

  function duplicateScaled(values, percentage) {
    const scaled = scaleProductValues(values, percentage);
    if (!parseProductValues(scaled)) {
      throw new ApiError({ code: 'invalid', message: t('scale.tooLarge') });
    }
    return duplicateProduct(scaled);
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
    isForCaller: Boolean(onCreated),
    saveButton: getSubmitProps('save', saveProduct),
    addToQuoteButton: getSubmitProps('addToQuote', addToQuote),
    duplicateButton: getSubmitProps('duplicate', duplicateProduct),
    duplicateInSize: (percentage) =>
      getSubmitProps('duplicate', (values) => duplicateScaled(values, percentage)).onPress(),
  };
}
