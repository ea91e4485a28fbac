import { useState } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDecimalRules, createTextRules, QUANTITY_LIMITS } from '../../../lib/formRules';
import { useToday } from '../../../session/store';
import { RowGroup } from '../../../ui/content/Card';
import { Row } from '../../../ui/content/Row';
import { LinkButton } from '../../../ui/controls/Button';
import { Chip } from '../../../ui/controls/Chip';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl';
import { FormField } from '../../../ui/forms/FormField';
import { useIsLargeText } from '../../../ui/theme';
import { DateRow } from '../../sales/components/DateRow';
import { buildMeasurementRow, LENGTH_UNITS, MAX_MEASUREMENT_COUNT } from '../measurementForm';

const foldLabel = (label) => label.trim().toLowerCase();

function MeasurementRow({ control, index, unit, isAdded }) {
  const { t } = useTranslation('clients');
  const isLargeText = useIsLargeText();
  const label = useWatch({ control, name: `measurements.${index}.label` });

  function validateLabel(text, { measurements }) {
    const filledRows = measurements.filter(({ value }) => value.trim());
    if (!filledRows.includes(measurements[index])) return true;
    const isRepeated =
      filledRows.filter((row) => foldLabel(row.label) === foldLabel(text)).length > 1;
    if (isRepeated && text.trim()) return t('measurements.repeated');
    return createTextRules({ maxLength: 40 }).validate(text);
  }

  return (
    <View className={isLargeText ? 'gap-1' : 'flex-row gap-2.5'}>
      <FormField
        control={control}
        name={`measurements.${index}.label`}
        rules={{ validate: validateLabel }}
        aria-label={t('measurements.label', { number: index + 1 })}
        placeholder={t('measurements.labelPlaceholder')}
        autoFocus={isAdded && !label}
        className={!isLargeText && 'flex-[3]'}
      />
      <FormField
        control={control}
        name={`measurements.${index}.value`}
        rules={createDecimalRules({ ...QUANTITY_LIMITS, isOptional: true })}
        aria-label={label || t('measurements.value', { number: index + 1 })}
        suffix={t(`measurements.units.${unit}`)}
        inputMode="decimal"
        className={!isLargeText && 'flex-[2]'}
      />
    </View>
  );
}

/** `knownLabels` that the set lacks are offered as chips. */
export function MeasurementFields({ control, knownLabels }) {
  const { t } = useTranslation('clients');
  const today = useToday();
  const { field: unit } = useController({ control, name: 'unit' });
  const { fields, append } = useFieldArray({ control, name: 'measurements' });
  const [initialCount] = useState(fields.length);
  const usedLabels = useWatch({ control, name: 'measurements' }).map(({ label }) =>
    foldLabel(label),
  );
  const offeredLabels = knownLabels.filter((label) => !usedLabels.includes(foldLabel(label)));
  const addRow = (label) => append(buildMeasurementRow(label), { shouldFocus: false });
  return (
    <>
      <RowGroup>
        <FormField
          as={DateRow}
          control={control}
          name="measuredOn"
          label={t('measurements.date')}
          maximumDate={today}
        />
        <Row
          title={t('measurements.unit')}
          trailing={
            <SegmentedControl
              label={t('measurements.unit')}
              options={LENGTH_UNITS.map((value) => ({
                value,
                label: t(`measurements.units.${value}`),
              }))}
              value={unit.value}
              className="w-40 p-0.5"
              onChange={unit.onChange}
            />
          }
        />
      </RowGroup>
      {fields.map(({ id }, index) => (
        <MeasurementRow
          key={id}
          control={control}
          index={index}
          unit={unit.value}
          isAdded={index >= initialCount}
        />
      ))}
      {fields.length < MAX_MEASUREMENT_COUNT ? (
        <View className="flex-row flex-wrap items-center gap-2">
          <LinkButton title={t('measurements.addRow')} onPress={() => addRow()} />
          {offeredLabels.map((label) => (
            <Chip key={label} label={label} onPress={() => addRow(label)} />
          ))}
        </View>
      ) : null}
    </>
  );
}
