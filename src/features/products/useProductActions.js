import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '../../lib/formRules';
import { goBack } from '../../lib/navigation';
import { useRecordId } from '../../lib/useRecordId';
import { confirmAction } from '../../ui/overlays/Dialog';
import { showErrorToast, showToast } from '../../ui/overlays/Toast';
import { useUnsavedChangesGuard } from '../../ui/forms/useUnsavedChangesGuard';
import { createProduct, deleteProduct, duplicateProduct, updateProduct } from './api';
import { buildProductBody, buildProductValues } from './productForm';

/** What the editor can do with its `form`. `storedId` is undefined for a new product. */
export function useProductActions({ form, storedId, isDirty }) {
  const { t } = useTranslation('products');
  const [newId, copyId] = [useRecordId(), useRecordId()];
  const productId = storedId ?? newId;
  const [isStored, setIsStored] = useState(storedId !== undefined);
  const [pendingAction, setPendingAction] = useState(null);
  const allowLeaving = useUnsavedChangesGuard(isDirty);

  async function storeProduct(values) {
    if (isStored && !isDirty) return;
    const body = buildProductBody(values);
    const product = await (isStored
      ? updateProduct(productId, body)
      : createProduct({ id: productId, ...body }));
    setIsStored(true);
    form.reset(buildProductValues(product));
  }

  /** Return a handler that saves the form, then calls `onSaved`. */
  function createSaveAction(actionName, onSaved) {
    const submit = createSubmitHandler(form, async (values) => {
      await storeProduct(values);
      await onSaved();
    });
    return async () => {
      if (pendingAction) return;
      setPendingAction(actionName);
      await submit();
      setPendingAction(null);
    };
  }

  function leaveWithToast(message, navigate = () => goBack('/pricing')) {
    allowLeaving();
    showToast(message);
    navigate();
  }

  async function remove() {
    const isConfirmed = await confirmAction({
      title: t('delete.title', { name: form.getValues('name') }),
      message: t('delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setPendingAction('menu');
    await deleteProduct(productId).then(() => leaveWithToast(t('delete.done')), showErrorToast);
    setPendingAction(null);
  }

  return {
    isStored,
    pendingAction,
    remove,
    save: createSaveAction('save', () => leaveWithToast(t('form.saved'))),
    addToQuote: createSaveAction('addToQuote', () =>
      router.push(`/quotes/add-product?productId=${productId}`),
    ),
    duplicate: createSaveAction('menu', async () => {
      await duplicateProduct(productId, copyId);
      leaveWithToast(t('form.duplicated'), () => router.replace(`/products/${copyId}`));
    }),
  };
}
