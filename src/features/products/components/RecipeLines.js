import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatUnit } from '../../../lib/units';
import { RowGroup } from '../../../ui/content/Card';
import { Row, RowIcon } from '../../../ui/content/Row';
import { Section } from '../../../ui/content/Section';
import { LinkButton } from '../../../ui/controls/Button';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { waitUntilModalsClosed } from '../../../ui/overlays/modalStack';
import { getLineItem, listUnitChoices, MAX_LINE_COUNTS } from '../productForm';
import { useIsBatch } from '../useLivePricing';
import { RecipeLine } from './RecipeLine';

function LineMenu({ line, onChange, onRemove, onClose }) {
  const { t } = useTranslation('products');
  const unitActions = (line ? listUnitChoices(line) : []).map((choice) => ({
    icon: Ruler,
    title: t(`lines.measureIn.${choice.unit}`),
    subtitle: choice.qty && `${choice.qty} ${formatUnit(choice.unit)}`,
    onPress: () => onChange(choice),
  }));
  return (
    <ActionSheet
      visible={Boolean(line)}
      title={line && getLineItem(line).name}
      onClose={onClose}
      actions={[
        ...unitActions,
        { icon: Trash2, title: t('lines.remove'), isDestructive: true, onPress: onRemove },
      ]}
    />
  );
}

/**
 * The section that edits `listName`, which is `supplies` or `components`. `renderPicker` gets
 * `{visible, selectedIds, onAdd, onClose}`, where `onAdd` takes a line without its quantity.
 */
export function RecipeLines({ form, listName, renderPicker }) {
  const { t } = useTranslation('products');
  const { control } = form;
  const { fields, append, update, remove } = useFieldArray({ control, name: listName });
  const isBatch = useIsBatch(control);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [menuIndex, setMenuIndex] = useState(null);
  const [addedLine, setAddedLine] = useState(null);
  const selectedIds = fields.map((line) => getLineItem(line).id);
  const limit = MAX_LINE_COUNTS[listName];
  const isFull = fields.length >= limit;
  const openPicker = () => setIsPickerOpen(true);

  // In an effect, because a line that is added after a request is not committed at once.
  useEffect(() => {
    if (addedLine) waitUntilModalsClosed().then(() => form.setFocus(addedLine.fieldName));
  }, [addedLine, form]);

  function addLine(line) {
    const lines = form.getValues(listName);
    if (lines.some((other) => getLineItem(other).id === getLineItem(line).id)) return;
    setAddedLine({ fieldName: `${listName}.${lines.length}.qty` });
    append({ ...line, qty: '' }, { shouldFocus: false });
    setIsPickerOpen(false);
  }

  return (
    <Section
      title={t(`${listName}.title`, { context: isBatch ? 'batch' : undefined })}
      action={
        <LinkButton
          title={isFull ? t('lines.full', { limit }) : t(`${listName}.add`)}
          disabled={isFull}
          onPress={openPicker}
        />
      }
    >
      {fields.length > 0 || listName === 'supplies' ? (
        <RowGroup>
          {fields.map((line, index) => (
            <RecipeLine
              key={selectedIds[index]}
              control={control}
              listName={listName}
              index={index}
              line={line}
              onOpenMenu={setMenuIndex}
            />
          ))}
          {fields.length === 0 ? (
            <Row
              leading={<RowIcon icon={Plus} tone="accent" />}
              title={t('supplies.emptyTitle')}
              subtitle={t('supplies.emptyMessage')}
              onPress={openPicker}
            />
          ) : null}
        </RowGroup>
      ) : null}
      {renderPicker({
        visible: isPickerOpen,
        selectedIds,
        onAdd: addLine,
        onClose: () => setIsPickerOpen(false),
      })}
      <LineMenu
        line={menuIndex === null ? null : form.getValues(`${listName}.${menuIndex}`)}
        onChange={(line) => update(menuIndex, line)}
        onRemove={() => remove(menuIndex)}
        onClose={() => setMenuIndex(null)}
      />
    </Section>
  );
}
