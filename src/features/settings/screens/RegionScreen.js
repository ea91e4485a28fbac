import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../../session/store';
import { updateProfile, useRegions } from '../api';
import { OptionField } from '../components/OptionField';
import { SettingsForm } from '../components/SettingsForm';

export function RegionScreen() {
  const { t } = useTranslation('settings');
  const { currency, timeZone } = useMember();
  const form = useForm({ defaultValues: { currency, timeZone } });
  const regions = useRegions();

  return (
    <SettingsForm
      form={form}
      title={t('region.title')}
      savedMessage={t('region.saved')}
      onSave={updateProfile}
    >
      <OptionField
        control={form.control}
        name="currency"
        label={t('region.currency')}
        hint={t('region.currencyHint')}
        query={regions}
        options={regions.data?.currencies.map(({ code, name }) => ({
          id: code,
          label: `${code} · ${name}`,
        }))}
      />
      <OptionField
        control={form.control}
        name="timeZone"
        label={t('region.timeZone')}
        hint={t('region.timeZoneHint')}
        query={regions}
        options={regions.data?.timeZones.map((id) => ({ id, label: id.replace(/_/g, ' ') }))}
      />
    </SettingsForm>
  );
}
