import { useTranslation } from 'react-i18next';

import { formatUnit, listUnits } from '../../../lib/units';
import { RowGroup } from '../../../ui/content/Card';
import { ChoiceRow } from './ChoiceRow';

const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1257',
  'macintosh',
  'cp932',
];

/** The unit for rows that name none and, for a text file, its encoding. */
export function FileOptions({ mapping, isText, onChange }) {
  const { t } = useTranslation('supplyImport');
  return (
    <RowGroup>
      <ChoiceRow
        title={t('unit.title')}
        subtitle={t('unit.hint')}
        options={[
          { value: null, label: t('unit.none') },
          ...listUnits().map((value) => ({ value, label: formatUnit(value) })),
        ]}
        value={mapping.unit ?? null}
        onChange={(unit) => onChange({ unit })}
      />
      {isText ? (
        <ChoiceRow
          title={t('encoding.title')}
          subtitle={t('encoding.hint')}
          options={[null, ...ENCODINGS].map((value) => ({
            value,
            label: t(`encodings.${value ?? 'automatic'}`),
          }))}
          value={mapping.encoding ?? null}
          onChange={(encoding) => onChange({ encoding })}
        />
      ) : null}
    </RowGroup>
  );
}
