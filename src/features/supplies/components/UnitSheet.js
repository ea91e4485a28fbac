import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatUnit, UNITS_BY_DIMENSION } from '../../../lib/units';
import { Section } from '../../../ui/content/Section';
import { Chip } from '../../../ui/controls/Chip';
import { Sheet } from '../../../ui/overlays/Sheet';

export function UnitChips({ units, value, onSelect, children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {units.map((unit) => (
        <Chip
          key={unit}
          role="radio"
          aria-checked={unit === value}
          label={formatUnit(unit)}
          isSelected={unit === value}
          className="min-w-11 justify-center"
          onPress={() => onSelect(unit)}
        />
      ))}
      {children}
    </View>
  );
}

/** Chooses one of all units, by dimension. */
export function UnitSheet({ visible, value, onSelect, onClose }) {
  const { t } = useTranslation('supplies');

  function selectUnit(unit) {
    onSelect(unit);
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('form.unit')} onClose={onClose}>
      {Object.entries(UNITS_BY_DIMENSION).map(([dimension, units]) => (
        <Section key={dimension} title={t(`dimensions.${dimension}`)}>
          <UnitChips units={units} value={value} onSelect={selectUnit} />
        </Section>
      ))}
    </Sheet>
  );
}
