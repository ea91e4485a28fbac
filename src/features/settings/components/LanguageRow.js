import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '../../../i18n/i18n';
import { useAction } from '../../../ui/controls/useAction';
import { ActionSheet } from '../../../ui/overlays/ActionSheet';
import { updateProfile } from '../api';
import { SettingsRow } from './SettingsRow';

export function LanguageRow() {
  const { t, i18n } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const languageChange = useAction((language) => updateProfile({ language }));

  return (
    <>
      <SettingsRow
        icon={Languages}
        title={t('language.title')}
        subtitle={t('languageName')}
        isLoading={languageChange.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('language.title')}
        overline={t('language.hint')}
        onClose={() => setIsOpen(false)}
        actions={LANGUAGES.map((language) => ({
          title: t('languageName', { lng: language }),
          isSelected: language === i18n.language,
          isWrite: true,
          onPress: () => languageChange.run(language),
        }))}
      />
    </>
  );
}
