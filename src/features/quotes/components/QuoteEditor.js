import Coins from 'lucide-react-native/icons/coins';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '../../../session/store';
import { Notice } from '../../../ui/content/Notice';
import { Button, IconButton } from '../../../ui/controls/Button';
import { Deferred } from '../../../ui/layout/Deferred';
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

// Memoized, because `useForm` renders the editor again on mount and on each change of its state.
const DraftSections = memo(function DraftSections({ form, currency, product, onUploadingChange }) {
  const { t } = useTranslation('quotes');
  const ownCurrency = useCurrency();
  const isOwnCurrency = currency === ownCurrency;
  const { control } = form;
  return (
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
      <DraftPrice form={form} currency={currency} />
      <Deferred>
        <DraftTerms control={control} onUploadingChange={onUploadingChange} />
      </Deferred>
    </ScreenScroll>
  );
});

export function QuoteEditor({ quote, query, product, onSent }) {
  const { t } = useTranslation('quotes');
  const currency = useCurrency(quote);
  const isOwnCurrency = currency === useCurrency();
  const editor = useQuoteEditor(quote, { product: isOwnCurrency ? product : undefined, onSent });
  const [isUploading, setIsUploading] = useState(false);
  const { errors, isDirty, allowLeaving, saveButton, sendButton, shareButton } = editor;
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
      <DraftSections
        form={editor.form}
        currency={currency}
        product={product}
        onUploadingChange={setIsUploading}
      />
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
