import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionList } from '../../../ui/overlays/ActionSheet';
import { SelectField } from '../../../ui/forms/SelectField';
import { Sheet } from '../../../ui/overlays/Sheet';
import { TextField } from '../../../ui/forms/TextField';
import { useCategories } from '../api';
import { MAX_NAME_LENGTH } from '../supplyForm';

const MAX_SUGGESTION_COUNT = 30;

function CategoryChooser({ value, onChange, onClose }) {
  const { t } = useTranslation('supplies');
  const [text, setText] = useState('');
  const typedName = text.trim();
  const ownNames = useCategories().data?.items.map(({ name }) => name) ?? [];
  const names = ownNames.length ? ownNames : t('category.starters').split(', ');
  const typedKey = typedName.toLowerCase();
  const matches = names.filter((name) => name.toLowerCase().includes(typedKey));
  const isNewName = typedName !== '' && !names.some((name) => name.toLowerCase() === typedKey);

  function submitTypedName() {
    if (typedName) onChange(typedName);
    onClose();
  }

  return (
    <>
      <TextField
        label={t('category.find')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
        onSubmitEditing={submitTypedName}
      />
      <ActionList
        onClose={onClose}
        actions={[
          isNewName && {
            icon: Plus,
            title: t('category.create', { name: typedName }),
            onPress: () => onChange(typedName),
          },
          ...matches.slice(0, MAX_SUGGESTION_COUNT).map((name) => ({
            icon: Tag,
            title: name,
            isSelected: name === value,
            onPress: () => onChange(name),
          })),
          value &&
            !typedName && { icon: X, title: t('category.none'), onPress: () => onChange('') },
        ]}
      />
    </>
  );
}

export function CategoryField({ control }) {
  const { t } = useTranslation('supplies');
  const { field, fieldState } = useController({ control, name: 'category' });
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <SelectField
        label={t('category.label')}
        text={field.value}
        placeholder={t('category.optional')}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={t('category.label')} onClose={close}>
        <CategoryChooser value={field.value} onChange={field.onChange} onClose={close} />
      </Sheet>
    </>
  );
}
