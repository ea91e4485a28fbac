import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COMMON_UNITS } from '../../../lib/units';
import { Chip } from '../../../ui/controls/Chip';
import { Field } from '../../../ui/forms/Field';
import { UnitChips, UnitSheet } from './UnitSheet';

/** The `commonUnits` at one tap, and every other unit in a sheet. */
export function UnitField({ commonUnits = COMMON_UNITS, value, onChange, ...fieldProps }) {
  const { t } = useTranslation('supplies');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <UnitChips units={[...new Set([...commonUnits, value])]} value={value} onSelect={onChange}>
        <Chip label={t('form.otherUnit')} onPress={() => setIsOpen(true)} />
      </UnitChips>
      <UnitSheet
        visible={isOpen}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
