import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionList } from '../../../ui/ActionSheet';
import { IconButton } from '../../../ui/Button';
import { ScreenHeader } from '../../../ui/ScreenHeader';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';

/**
 * The header of both Pricing lists, with a menu of sort orders and `actions`.
 * `sort` is `{options: [{value, title, icon}], value, onChange}`.
 */
export function PricingHeader({ title, addLabel, onAdd, sort, actions, isBusy }) {
  const { t } = useTranslation('supplies');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = () => setIsMenuOpen(false);
  const sortActions = sort.options.map(({ value, ...option }) => ({
    ...option,
    isSelected: value === sort.value,
    onPress: () => sort.onChange(value),
  }));

  return (
    <>
      <ScreenHeader overline={t('modules.pricing')} title={title}>
        <IconButton
          icon={Ellipsis}
          label={t('actions.more')}
          isLoading={isBusy}
          onPress={() => setIsMenuOpen(true)}
        />
        <IconButton icon={Plus} label={addLabel} variant="primary" isWrite onPress={onAdd} />
      </ScreenHeader>
      <Sheet visible={isMenuOpen} title={title} onClose={closeMenu}>
        <ActionList actions={actions} onClose={closeMenu} />
        <Section title={t('sort.title')}>
          <ActionList actions={sortActions} onClose={closeMenu} />
        </Section>
      </Sheet>
    </>
  );
}
