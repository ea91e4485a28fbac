import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../adapters/context';
import { formatSaleNumber } from '../sales/labels';
import { fetchQuoteDocument } from './api';

export function useSharePdf() {
  const { t } = useTranslation('quotes');
  const { sharing } = useAdapters();
  return async function sharePdf({ id, number }) {
    const name = t('fileName', { number: formatSaleNumber(number, '') });
    await sharing.sharePdf({ html: await fetchQuoteDocument(id), name });
  };
}
