import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../ui/content/Card';
import { ChoiceRow } from './ChoiceRow';

const MEANINGS = ['name', 'unit', 'quantity', 'pricePaid', 'unitPrice', 'category', 'onHand', null];

/** A sheet's `columns`, each with its samples and its meaning. Empty columns are hidden. */
export function ColumnList({ columns, onChange }) {
  const { t } = useTranslation('supplyImport');
  const options = MEANINGS.map((value) => ({
    value,
    label: t(`meanings.${value ?? 'none'}`),
    hint: t(`meaningHints.${value}`, { defaultValue: '' }),
  }));
  return (
    <RowGroup>
      {columns.map(({ heading, samples, meaning }, index) =>
        meaning || samples.length > 0 ? (
          <ChoiceRow
            key={index}
            title={heading}
            subtitle={samples.join(' · ')}
            options={options}
            value={meaning}
            onChange={(value) => onChange(index, value)}
          />
        ) : null,
      )}
    </RowGroup>
  );
}
