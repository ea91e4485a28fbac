import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrency } from '../../../session/store';
import { Button, LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { FieldError } from '../../../ui/forms/Field';
import { Row } from '../../../ui/content/Row';
import { Sheet } from '../../../ui/overlays/Sheet';
import { TextField } from '../../../ui/forms/TextField';
import { useIsLargeText } from '../../../ui/theme';
import { useLivePricing } from '../useLivePricing';
import { useSettingField } from '../useSettingField';
import { PriceVerdict } from './PriceVerdict';
import { SettingRow } from './SettingRow';

function SuggestedPrice({ control }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const live = useLivePricing(control);
  return live ? t('extras.overline', { price: format(live.pricing.price) }) : t('card.invalid');
}

/** A row that opens a sheet with batch size, waste, fee and custom price. */
export function ExtrasSection({ control }) {
  const { t } = useTranslation('products');
  const { symbol } = useCurrency();
  // In large text the link and the verdict follow the fields, which they would otherwise cover.
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  // Registered here and not in the sheet, so that they are validated while it is closed.
  const fields = {
    batchSize: useSettingField(control, 'batchSize'),
    wastePct: useSettingField(control, 'wastePct'),
    feePct: useSettingField(control, 'feePct'),
    customPrice: useSettingField(control, 'customPrice'),
  };
  const { batchSize, wastePct, feePct, customPrice } = fields;
  const entries = Object.entries(fields);
  const summary = entries
    .filter(([, { value }]) => value)
    .map(([name, { value }]) => t(`extras.summary.${name}`, { value }))
    .join(' · ');
  const [invalidName, invalidField] = entries.find(([, { error }]) => error) ?? [];
  const close = () => setIsOpen(false);
  const clearLink = customPrice.value ? (
    <LinkButton title={t('extras.useSuggested')} onPress={() => customPrice.onChangeText('')} />
  ) : null;
  const verdict = <PriceVerdict control={control} />;

  return (
    <View className="gap-2.5">
      <RowGroup>
        <Row
          title={t('extras.title')}
          subtitle={summary || t('extras.hint')}
          subtitleLines={2}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldError
        message={invalidName && `${t(`settings.${invalidName}`)}: ${invalidField.error}`}
      />
      {verdict}
      <Sheet
        visible={isOpen}
        overline={<SuggestedPrice control={control} />}
        title={t('extras.title')}
        footer={
          <>
            {isLargeText ? null : verdict}
            <Button title={t('actions.done')} onPress={close} />
          </>
        }
        onClose={close}
      >
        <RowGroup>
          <SettingRow name="batchSize" {...batchSize} placeholder="1" inputMode="numeric" />
          <SettingRow name="wastePct" {...wastePct} suffix="%" />
          <SettingRow name="feePct" {...feePct} suffix="%" />
        </RowGroup>
        <TextField
          {...customPrice}
          label={t('settings.customPrice')}
          prefix={symbol}
          placeholder={t('extras.optional')}
          inputMode="decimal"
          accessory={isLargeText ? null : clearLink}
        />
        {isLargeText ? clearLink : null}
        {isLargeText ? verdict : null}
      </Sheet>
    </View>
  );
}
