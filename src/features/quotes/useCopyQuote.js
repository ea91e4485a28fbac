import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateQueries } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { showToast } from '../../ui/overlays/Toast';
import { useAction } from '../../ui/controls/useAction';
import { postQuoteAction } from './api';

/** `run('duplicate' | 'revise')` copies `quote` into a new draft and opens that. */
export function useCopyQuote(quote) {
  const { t } = useTranslation('quotes');
  // It changes only after a success, so a retry makes no second draft.
  const [draftId, setDraftId] = useState(() => randomUUID());

  function getConfirmation(action) {
    if (action !== 'revise') return null;
    return {
      title: t('revise.title'),
      message: t('revise.message'),
      confirmLabel: t('revise.confirm'),
    };
  }

  return useAction(
    async (action) => {
      const draft = await postQuoteAction(quote.id, action, { id: draftId });
      setDraftId(randomUUID());
      invalidateQueries(queryKeys.quotes.all);
      showToast(t('copied'));
      router.push(`/quotes/${draft.id}`);
    },
    { getConfirmation },
  );
}
