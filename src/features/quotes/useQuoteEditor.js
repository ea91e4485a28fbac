import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/ApiError';
import { useSearch } from '../../session/search';
import { useToday } from '../../session/store';
import { useEditor } from '../../ui/forms/useEditor';
import { confirmAction } from '../../ui/overlays/Dialog';
import { showToast } from '../../ui/overlays/Toast';
import { buildProductLine } from '../sales/saleForm';
import { markQuoteSent } from './api';
import { findMissingContent, findPastDate, QUOTE_RESOURCE } from './quoteForm';
import { useDetailsRequest } from './useDetailsRequest';
import { useSharePdf } from './useSharePdf';

/** The editor of a draft, with its buttons. `quote` has no `id` until it is first saved. */
export function useQuoteEditor(quote, { product, onSent }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const today = useToday();
  const search = useSearch('quotes');
  const sharePdf = useSharePdf();
  const { request: detailsRequest, requestDetails } = useDetailsRequest();
  const editor = useEditor(QUOTE_RESOURCE, quote, { mode: 'onChange' });
  const { form, getSubmitProps } = editor;

  const addProduct = useEffectEvent(() => {
    const { items, isWholesale } = form.getValues();
    const line = buildProductLine(product, { isOwnCurrency: true, isWholesale });
    form.setValue('items', [...items, line], { shouldDirty: true });
  });
  const productId = product?.id;
  useEffect(() => {
    if (productId) addProduct();
  }, [productId]);

  /** Saves nothing if `invalidField` names a field that the next step would refuse. */
  async function saveDraft(values, invalidField) {
    if (invalidField) {
      const message = t(`editor.invalid.${invalidField}`);
      throw new ApiError({ code: 'invalid', message, fields: { [invalidField]: message } });
    }
    const saved = await editor.save(values);
    if (!quote.id) search.setText('');
    // `router.setParams` targets the focused route, which can be another one after a slow save.
    navigation.setParams({ id: saved.id, productId: undefined });
    return saved;
  }

  async function saveQuote(values) {
    await saveDraft(values);
    showToast(t('editor.saved'));
  }

  async function sendQuote(values) {
    const saved = await saveDraft(
      values,
      findMissingContent(values) ?? findPastDate(values, today),
    );
    if (!(await requestDetails())) return;
    await markQuoteSent(saved.id);
    onSent();
  }

  async function shareQuote(values) {
    const saved = await saveDraft(values, findPastDate(values, today));
    if (!(await requestDetails())) return;
    await sharePdf(saved);
    const isSent = await confirmAction({
      title: t('editor.sharedTitle'),
      message: t('editor.sharedMessage'),
      confirmLabel: t('editor.sharedConfirm'),
      cancelLabel: t('editor.keepDraft'),
    });
    if (!isSent) return;
    await markQuoteSent(saved.id);
    showToast(t('editor.sent'));
  }

  return {
    ...editor,
    detailsRequest,
    saveButton: getSubmitProps('save', saveQuote),
    sendButton: getSubmitProps('send', sendQuote),
    shareButton: getSubmitProps('share', shareQuote),
  };
}
