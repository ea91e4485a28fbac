import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createTextRules } from '../../../lib/formRules';
import { SectionHeader } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { FormField } from '../../../ui/forms/FormField';

const LINE_RULES = createTextRules({ maxLength: 60, isOptional: true });
const ABOUT_RULES = createTextRules({ maxLength: 300, isOptional: true });

/** The profile's fields that other members see on her card. */
export function CardFields({ form }) {
  const { t } = useTranslation('settings');
  const getLineProps = (nextName) => ({
    control: form.control,
    rules: LINE_RULES,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });
  return (
    <>
      <View>
        <SectionHeader title={t('card.title')} />
        <Text variant="small" className="px-1">
          {t('card.hint')}
        </Text>
      </View>
      <FormField
        {...getLineProps('city')}
        name="craft"
        label={t('card.craft')}
        placeholder={t('card.craftPlaceholder')}
      />
      <FormField
        {...getLineProps('about')}
        name="city"
        label={t('card.city')}
        autoCapitalize="words"
        textContentType="addressCity"
      />
      <FormField
        control={form.control}
        name="about"
        rules={ABOUT_RULES}
        label={t('card.about')}
        multiline
      />
    </>
  );
}
