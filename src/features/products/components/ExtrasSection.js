import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { pushForResult } from '../../../lib/navigation';
import { COMMON_UNITS, formatUnit, PIECE } from '../../../lib/units';
import { useStableCallback } from '../../../lib/useStableCallback';
import { useCurrency } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { Button } from '../../../ui/controls/Button';
import { FieldError } from '../../../ui/forms/Field';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useIsLargeText } from '../../../ui/theme';
import { UnitField } from '../../supplies/components/UnitField';
import { buildSettingValues } from '../productForm';
import { useLivePricing } from '../useLivePricing';
import { useSettingField } from '../useSettingField';
import { OwnPriceFields } from './OwnPriceFields';
import { PriceVerdict } from './PriceVerdict';
import { RoundUpButton } from './RoundUpButton';
import { SettingRow } from './SettingRow';

const BATCH_UNITS = [PIECE, ...COMMON_UNITS.slice(1)];
const RATE_NAMES = ['hourlyRate', 'overheadPct'];

function SuggestedPrice({ control }) {
  const { t } = useTranslation('products');
  const { format } = useCurrency();
  const live = useLivePricing(control);
  return live ? t('extras.overline', { price: format(live.pricing.price) }) : t('card.invalid');
}

/** A row that opens a sheet with the batch, waste, fee and own prices, and the price's verdict. */
export function ExtrasSection({ form }) {
  const { t } = useTranslation('products');
  const { control } = form;
  // In large text the verdict follows the fields, which it would otherwise cover.
  const isLargeText = useIsLargeText();
  const [isOpen, setIsOpen] = useState(false);
  const { field: batchUnit, fieldState: batchUnitState } = useController({
    control,
    name: 'batchUnit',
    rules: { deps: ['batchSize'] },
  });
  // Registered here and not in the sheet, so that they are validated while it is closed.
  const batchFields = {
    batchSize: useSettingField(control, 'batchSize'),
    wastePct: useSettingField(control, 'wastePct'),
  };
  const saleFields = {
    feePct: useSettingField(control, 'feePct'),
    customPrice: useSettingField(control, 'customPrice'),
    wholesalePrice: useSettingField(control, 'wholesalePrice'),
  };
  const isSellable = batchUnit.value === PIECE;
  const hasSaleFields = isSellable || Object.values(saleFields).some(({ error }) => error);
  const unit = isSellable ? undefined : formatUnit(batchUnit.value);
  const context = isSellable ? undefined : 'measured';
  const entries = Object.entries({ ...batchFields, ...(hasSaleFields && saleFields) });
  const summary = entries
    .filter(([, { value }]) => value)
    .map(([name, { value }]) => t(`extras.summary.${name}`, { value, unit, context }))
    .join(' · ');
  const [invalidName, invalidField] = entries.find(([, { error }]) => error) ?? [];
  const close = () => setIsOpen(false);

  function applyRates(defaults) {
    for (const [name, text] of Object.entries(buildSettingValues(defaults, RATE_NAMES))) {
      form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
    }
  }

  const openHourlyRate = useStableCallback(async () => {
    close();
    await waitUntilModalsClosed();
    pushForResult('/products/hourly-rate', applyRates);
  });
  const verdict = <PriceVerdict control={control} onSetRate={openHourlyRate} />;

  return (
    <View className="gap-2.5">
      {verdict}
      {isSellable ? (
        <RoundUpButton control={control} onApply={saleFields.customPrice.onChangeText} />
      ) : null}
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
        message={
          invalidName
            ? `${t(`settings.${invalidName}`, { context })}: ${invalidField.error}`
            : batchUnitState.error?.message
        }
      />
      <Sheet
        visible={isOpen}
        overline={isSellable ? <SuggestedPrice control={control} /> : t('list.component')}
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
          <SettingRow
            name="batchSize"
            context={context}
            {...batchFields.batchSize}
            placeholder="1"
            suffix={unit}
            inputMode={isSellable ? 'numeric' : 'decimal'}
          />
          <SettingRow name="wastePct" {...batchFields.wastePct} suffix="%" />
          {hasSaleFields ? <SettingRow name="feePct" {...saleFields.feePct} suffix="%" /> : null}
        </RowGroup>
        {hasSaleFields ? <OwnPriceFields control={control} {...saleFields} /> : null}
        <UnitField
          label={t('settings.batchUnit')}
          hint={t('hints.batchUnit')}
          error={batchUnitState.error?.message}
          commonUnits={BATCH_UNITS}
          value={batchUnit.value}
          onChange={batchUnit.onChange}
        />
        {isLargeText ? verdict : null}
      </Sheet>
    </View>
  );
}
