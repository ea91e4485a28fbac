import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createSubmitHandler } from '../../lib/formRules';
import { useRecordId } from '../../lib/useRecordId';
import { confirmAction } from '../../ui/overlays/Dialog';
import { showToast } from '../../ui/overlays/Toast';
import { buildProductLine } from '../sales/saleForm';
import { createQuote, postQuoteAction, updateQuote } from './api';
import { buildQuoteBody, buildQuoteValues } from './quoteForm';
import { useSharePdf } from './useSharePdf';

/** The form of a draft and its actions. `quote` has no `id` until it is first saved. */
export function useQuoteEditor(quote, product) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const newId = useRecordId();
  const sharePdf = useSharePdf();
  // Saving resets the form in the middle of an action, and with it `isSubmitted` and
  // `isSubmitting`. So fields validate on every change, and the running action is tracked here.
  const form = useForm({ defaultValues: buildQuoteValues(quote), mode: 'onChange' });
  const [runningAction, setRunningAction] = useState(null);
  const { isDirty } = form.formState;

  // The screen opens on the cached quote. A fresher one replaces it unless something was typed.
  const showStoredQuote = useEffectEvent(() => {
    if (!isDirty) form.reset(buildQuoteValues(quote), { keepErrors: true });
  });
  const storedQuote = quote.id && quote;
  useEffect(() => {
    if (storedQuote) showStoredQuote();
  }, [storedQuote]);

  const addProduct = useEffectEvent(() => {
    const items = [...form.getValues('items'), buildProductLine(product)];
    form.setValue('items', items, { shouldDirty: true });
  });
  const productId = product?.id;
  useEffect(() => {
    if (productId) addProduct();
  }, [productId]);

  async function saveDraft(values) {
    const body = buildQuoteBody(values);
    const saved = await (quote.id
      ? updateQuote(quote.id, body)
      : createQuote({ ...body, id: newId }));
    const isEditedSince = JSON.stringify(buildQuoteBody(form.getValues())) !== JSON.stringify(body);
    form.reset(buildQuoteValues(saved), { keepValues: isEditedSince, keepDirty: isEditedSince });
    // `router.setParams` targets the focused route, which can be another one after a slow save.
    navigation.setParams({ id: saved.id, productId: undefined });
    return saved;
  }

  async function markSent({ id }) {
    await postQuoteAction(id, 'send');
    showToast(t('editor.sent'));
  }

  async function shareAndOfferSending(saved) {
    await sharePdf(saved);
    const isSent = await confirmAction({
      title: t('editor.sharedTitle'),
      message: t('editor.sharedMessage'),
      confirmLabel: t('editor.sharedConfirm'),
      cancelLabel: t('editor.keepDraft'),
    });
    if (isSent) await markSent(saved);
  }

  /** The props of a button that saves the draft, then calls `afterSave` with it. */
  function createButtonProps(name, afterSave) {
    const submit = createSubmitHandler(form, async (values) => afterSave(await saveDraft(values)));
    return {
      isWrite: true,
      isLoading: runningAction === name,
      async onPress() {
        if (runningAction) return;
        setRunningAction(name);
        form.clearErrors();
        await submit();
        setRunningAction(null);
      },
    };
  }

  return {
    form,
    saveButton: createButtonProps('save', () => showToast(t('editor.saved'))),
    sendButton: createButtonProps('send', markSent),
    shareButton: createButtonProps('share', shareAndOfferSending),
  };
}
