import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createTextRules } from '../../../lib/formRules';
import { useHasModule, useMember } from '../../../session/store';
import { FormField } from '../../../ui/forms/FormField';
import { PhotoButton } from '../../../files/PhotoButton';
import { Text } from '../../../ui/content/Text';
import { updateProfile } from '../api';
import { CardFields } from '../components/CardFields';
import { SettingsForm } from '../components/SettingsForm';

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const member = useMember();
  const hasCommunity = useHasModule('community');
  const form = useForm({
    // The stored member may be days old. A refreshed one replaces the fields that are not edited.
    resetOptions: { keepDirtyValues: true },
    values: {
      displayName: member.displayName,
      email: member.email ?? '',
      craft: member.craft ?? '',
      city: member.city ?? '',
      about: member.about ?? '',
      avatar: { url: member.avatarUrl },
    },
  });
  const { field: avatar } = useController({ control: form.control, name: 'avatar' });
  const [isUploading, setIsUploading] = useState(false);

  function saveProfile({ avatar: newAvatar, ...fields }) {
    // `avatarId` is undefined while the photo is unchanged, and null once it is removed.
    return updateProfile({ ...fields, avatarId: newAvatar?.id });
  }

  return (
    <SettingsForm
      form={form}
      title={t('profile.title')}
      savedMessage={t('profile.saved')}
      isSaveDisabled={isUploading}
      onSave={saveProfile}
    >
      <View className="items-center gap-2 py-2">
        <PhotoButton
          label={t('profile.photo')}
          url={avatar.value.url}
          size={104}
          onChange={(upload) => avatar.onChange({ id: upload?.id ?? null, url: upload?.url })}
          onUploadingChange={setIsUploading}
        />
        <Text variant="small" className="text-center">
          {t('identity', { username: member.username, plan: member.plan.name })}
        </Text>
      </View>
      <FormField
        control={form.control}
        name="displayName"
        rules={createTextRules({ maxLength: 80 })}
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        control={form.control}
        name="email"
        rules={createTextRules({ maxLength: 254, isOptional: true })}
        label={t('profile.email')}
        hint={t('profile.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {hasCommunity ? <CardFields form={form} /> : null}
    </SettingsForm>
  );
}
