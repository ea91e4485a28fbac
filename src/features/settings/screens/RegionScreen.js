import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '../../../api/ApiError';
import { getCurrency } from '../../../lib/money';
import { parseDecimalInput } from '../../../lib/numberInput';
import { useCurrency, useMember } from '../../../session/store';
import { Notice } from '../../../ui/content/Notice';
import { changeCurrency, updateProfile, useConversionSample, useRegions } from '../api';
import { ConversionFields } from '../components/ConversionFields';
import { OptionField } from '../components/OptionField';
import { SettingsForm } from '../components/SettingsForm';

export function RegionScreen() {
  const { t } = useTranslation('settings');
  const { timeZone } = useMember();
  // The currency that her rate starts from, even if another device changes it meanwhile.
  const [source] = useState(useCurrency());
  const form = useForm({
    resetOptions: { keepDirtyValues: true },
    values: { currency: source.code, timeZone, conversion: '', rate: '' },
  });
  const regions = useRegions();
  const sampleQuery = useConversionSample();
  const sample = sampleQuery.data?.sample;
  const code = useWatch({ control: form.control, name: 'currency' });
  const isChanged = code !== source.code;
  const decimals = regions.data?.currencies.find((currency) => currency.code === code)?.decimals;

  async function saveRegion({ currency, conversion, rate, ...profile }) {
    if (profile.timeZone) await updateProfile(profile);
    if (!currency) return;
    try {
      await changeCurrency({
        fromCurrency: source.code,
        toCurrency: currency,
        rate: conversion === 'convert' ? parseDecimalInput(rate).value : '1',
      });
    } catch (error) {
      if (error.code !== 'stale') throw error;
      throw new ApiError({ code: 'stale', message: t('conversion.stale') });
    }
  }

  return (
    <SettingsForm
      form={form}
      title={t('region.title')}
      savedMessage={t('region.saved')}
      isSaveDisabled={isChanged && !sampleQuery.data}
      onSave={saveRegion}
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
      {isChanged && sample ? (
        <ConversionFields
          control={form.control}
          sample={sample}
          source={source}
          target={getCurrency({ currency: code, currencyDecimals: decimals })}
        />
      ) : null}
      {isChanged && sampleQuery.error ? (
        <Notice
          tone="warning"
          message={getErrorMessage(sampleQuery.error)}
          onPress={() => sampleQuery.refetch()}
        />
      ) : null}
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
