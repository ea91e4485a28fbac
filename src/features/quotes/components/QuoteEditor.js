import Coins from 'lucide-react-native/icons/coins';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Notice } from '../../../ui/content/Notice';
import { Button, IconButton } from '../../../ui/controls/Button';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { EditorNotices } from '../../../ui/forms/EditorNotices';
import { formatSaleNumber } from '../../sales/labels';
import { ClientField } from '../../sales/components/ClientField';
import { LinesField } from '../../sales/components/LinesField';
import { useQuoteEditor } from '../useQuoteEditor';
import { DetailsSheet } from './DetailsSheet';
import { DraftPrice } from './DraftPrice';
import { DraftTerms } from './DraftTerms';
import { QuoteMenu } from './QuoteMenu';

export function QuoteEditor({ quote, query, product, onSent }) {
  const { t } = useTranslation('quotes');
  const currency = useCurrency(quote);
  const ownCurrency = useCurrency();
  const isOwnCurrency = currency === ownCurrency;
  const editor = useQuoteEditor(quote, { product: isOwnCurrency ? product : undefined, onSent });
  const [isUploading, setIsUploading] = useState(false);
  const { errors, isDirty, allowLeaving, saveButton, sendButton, shareButton } = editor;
  const { control } = editor.form;
  // These fields cannot take the focus, so their messages would stay out of view.
  const footerError = errors.root ?? errors.clientName ?? errors.validUntil ?? errors.deliveryDate;

  return (
    <Screen>
      <ScreenHeader
        overline={t(quote.id && isDirty ? 'editor.unsaved' : 'status.draft')}
        title={quote.id ? t('title', { number: formatSaleNumber(quote.number) }) : t('new')}
        hasBack
      >
        <IconButton icon={Share} label={t('sharePdf')} disabled={isUploading} {...shareButton} />
        {quote.id ? <QuoteMenu quote={quote} isDirty={isDirty} onDeleted={allowLeaving} /> : null}
      </ScreenHeader>
      <EditorNotices editor={editor} query={query} />
      <ScreenScroll>
        {isOwnCurrency ? null : (
          <Notice
            icon={Coins}
            title={t('editor.otherCurrency', { currency: currency.code })}
            message={t('editor.otherCurrencyHint', { currency: ownCurrency.code })}
          />
        )}
        <ClientField control={control} />
        <LinesField
          control={control}
          currency={currency}
          canBeOptional
          unpricedProduct={isOwnCurrency ? undefined : product}
        />
        <DraftPrice form={editor.form} currency={currency} />
        <DraftTerms control={control} onUploadingChange={setIsUploading} />
      </ScreenScroll>
      <Footer error={footerError?.message}>
        <Button
          title={t('editor.save')}
          variant="secondary"
          className="flex-1"
          disabled={isUploading}
          {...saveButton}
        />
        <Button
          title={t('editor.send')}
          className="flex-1"
          disabled={isUploading}
          {...sendButton}
        />
      </Footer>
      <DetailsSheet request={editor.detailsRequest} />
    </Screen>
  );
}
