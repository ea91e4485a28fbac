import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDecimalRules, createTextRules } from '../../../lib/formRules';
import { goBack } from '../../../lib/navigation';
import { formatDecimalInput, parseDecimalInput } from '../../../lib/numberInput';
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
import { buildContactValues, ContactFields } from './ContactFields';
import { TaxFields } from './TaxFields';

const TAX_FIELD_NAMES = {
  pct: 'defaultTaxPct',
  label: 'defaultTaxLabel',
  isIncluded: 'defaultIsTaxIncluded',
  isShippingTaxed: 'defaultIsShippingTaxed',
};

function buildValues(atelier) {
  return {
    logo: atelier.logoId && { id: atelier.logoId, url: atelier.logoUrl },
    name: atelier.name,
    ...buildContactValues(atelier),
    defaultNotes: atelier.defaultNotes ?? '',
    defaultValidityDays: String(atelier.defaultValidityDays),
    defaultTaxPct: Number(atelier.defaultTaxPct) ? formatDecimalInput(atelier.defaultTaxPct) : '',
    defaultTaxLabel: atelier.defaultTaxLabel ?? '',
    defaultIsTaxIncluded: atelier.defaultIsTaxIncluded,
    defaultIsShippingTaxed: atelier.defaultIsShippingTaxed,
  };
}

function buildBody({ logo, defaultValidityDays, defaultTaxPct, ...fields }) {
  return {
    ...fields,
    defaultTaxPct: parseDecimalInput(defaultTaxPct).value ?? '0',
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
        <ContactFields control={control} />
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
            rules={createTextRules({ maxLength: 4000, isOptional: true })}
            label={t('notes')}
            placeholder={t('notesPlaceholder')}
            multiline
          />
        </Section>
        <Section title={t('tax.defaults')}>
          <TaxFields control={control} names={TAX_FIELD_NAMES} />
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
