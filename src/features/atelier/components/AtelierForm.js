import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { parseDecimalInput } from '../../../lib/numberInput';
import { Button } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { FormField } from '../../../ui/forms/FormField';
import { PhotoButton } from '../../../files/PhotoButton';
import { Row } from '../../../ui/content/Row';
import { Footer, ScreenScroll } from '../../../ui/layout/Screen';
import { Section } from '../../../ui/content/Section';
import { showToast } from '../../../ui/overlays/Toast';
import { useEditor } from '../../../ui/forms/useEditor';
import { updateAtelier } from '../api';
import { buildPaymentValues, PaymentFields } from './PaymentFields';

const LONG_TEXT_RULES = createTextRules({ maxLength: 4000, isOptional: true });

function buildValues(atelier) {
  return {
    logo: atelier.logoId && { id: atelier.logoId, url: atelier.logoUrl },
    name: atelier.name,
    contact: atelier.contact ?? '',
    paymentInstructions: atelier.paymentInstructions ?? '',
    ...buildPaymentValues(atelier),
    defaultNotes: atelier.defaultNotes ?? '',
    defaultValidityDays: String(atelier.defaultValidityDays),
  };
}

function buildBody({ logo, defaultValidityDays, ...texts }) {
  return {
    ...texts,
    logoId: logo?.id ?? null,
    defaultValidityDays: Number(parseDecimalInput(defaultValidityDays).value),
  };
}

/** @type {import('../../../ui/forms/useEditor').Resource} */
const ATELIER_RESOURCE = { buildValues, buildBody, update: (_, changes) => updateAtelier(changes) };

export function AtelierForm({ atelier }) {
  const { t } = useTranslation('atelier');
  const { form, errors, save, getSubmitProps, allowLeaving } = useEditor(ATELIER_RESOURCE, atelier);
  const { control } = form;
  const { field: logoField } = useController({ control, name: 'logo' });
  const [isUploading, setIsUploading] = useState(false);

  async function saveAtelier(values) {
    await save(values);
    showToast(t('saved'));
    allowLeaving();
    goBack('/settings');
  }

  return (
    <>
      <ScreenScroll className="gap-3">
        <RowGroup>
          <Row
            leading={
              <PhotoButton
                label={t('changeLogo')}
                url={logoField.value?.url}
                size={56}
                onChange={logoField.onChange}
                onUploadingChange={setIsUploading}
              />
            }
            title={t('logo')}
            subtitle={t('logoHint')}
            subtitleLines={2}
          />
        </RowGroup>
        <FormField
          control={control}
          name="name"
          rules={createTextRules({ maxLength: 80 })}
          label={t('name')}
          autoCapitalize="words"
          autoComplete="organization"
        />
        <FormField
          control={control}
          name="contact"
          rules={createTextRules({ maxLength: 200, isOptional: true })}
          label={t('contact')}
          placeholder={t('contactPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={control}
          name="paymentInstructions"
          rules={LONG_TEXT_RULES}
          label={t('paymentInstructions')}
          placeholder={t('paymentPlaceholder')}
          multiline
        />
        <PaymentFields control={control} />
        <Section title={t('defaults')}>
          <FormField
            control={control}
            name="defaultValidityDays"
            rules={createDecimalRules({ decimalPlaces: 0, min: 1, max: 365 })}
            label={t('validity')}
            suffix={t('days')}
            inputMode="numeric"
          />
          <FormField
            control={control}
            name="defaultNotes"
            rules={LONG_TEXT_RULES}
            label={t('notes')}
            placeholder={t('notesPlaceholder')}
            multiline
          />
        </Section>
      </ScreenScroll>
      <Footer error={errors.root?.message}>
        <Button
          title={t('actions.save')}
          disabled={isUploading}
          className="flex-1"
          {...getSubmitProps('save', saveAtelier)}
        />
      </Footer>
    </>
  );
}
