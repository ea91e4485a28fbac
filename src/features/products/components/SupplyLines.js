import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OTHER_LENGTH_UNITS } from '../../../lib/units';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { LinkButton } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { IconCircle } from '../../../ui/content/Icon';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { Row } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { SupplyPickerSheet } from '../../supplies/components/SupplyPickerSheet';
import { MAX_SUPPLY_COUNT, switchLineUnit } from '../productForm';
import { useIsBatch } from '../useLivePricing';
import { SupplyLine } from './SupplyLine';

export function SupplyLines({ form }) {
  const { t } = useTranslation('products');
  const { control } = form;
  const { fields, append, update, remove } = useFieldArray({ control, name: 'supplies' });
  const isBatch = useIsBatch(control);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuIndex, setMenuIndex] = useState(null);
  const menuLine = fields[menuIndex];
  const otherUnit = OTHER_LENGTH_UNITS[menuLine?.unit];
  const isFull = fields.length >= MAX_SUPPLY_COUNT;
  const openPicker = () => setIsPickerOpen(true);

  async function addLine(supply) {
    if (fields.some((line) => line.supply.id === supply.id)) return;
    append({ supply, unit: supply.unit, qty: '' }, { shouldFocus: false });
    setIsPickerOpen(false);
    await waitUntilModalsClosed();
    form.setFocus(`supplies.${fields.length}.qty`);
  }

  return (
    <Section
      title={t('lines.title', { context: isBatch ? 'batch' : undefined })}
      action={
        <LinkButton
          title={t(isFull ? 'lines.full' : 'lines.add', { limit: MAX_SUPPLY_COUNT })}
          disabled={isFull}
          onPress={openPicker}
        />
      }
    >
      <RowGroup>
        {fields.map(({ supply, unit }, index) => (
          <SupplyLine
            key={supply.id}
            control={control}
            index={index}
            supply={supply}
            unit={unit}
            onOpenMenu={setMenuIndex}
          />
        ))}
        {fields.length === 0 ? (
          <Row
            leading={<IconCircle icon={Plus} tone="accent" />}
            title={t('lines.emptyTitle')}
            subtitle={t('lines.emptyMessage')}
            onPress={openPicker}
          />
        ) : null}
      </RowGroup>
      <SupplyPickerSheet
        visible={isPickerOpen}
        selectedIds={fields.map(({ supply }) => supply.id)}
        onSelect={addLine}
        onClose={() => setIsPickerOpen(false)}
      />
      <ActionSheet
        visible={menuIndex !== null}
        title={menuLine?.supply.name}
        onClose={() => setMenuIndex(null)}
        actions={[
          otherUnit && {
            icon: Ruler,
            title: t(`lines.measureIn.${otherUnit}`),
            onPress: () =>
              update(menuIndex, switchLineUnit(form.getValues(`supplies.${menuIndex}`))),
          },
          {
            icon: Trash2,
            title: t('lines.remove'),
            isDestructive: true,
            onPress: () => remove(menuIndex),
          },
        ]}
      />
    </Section>
  );
}
