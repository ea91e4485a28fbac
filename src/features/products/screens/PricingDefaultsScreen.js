import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';

import { goBack } from '../../../lib/navigation';
import { useCurrency } from '../../../session/store';
import { Button } from '../../../ui/controls/Button';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { QueryView } from '../../../ui/layout/QueryView';
import { Footer, Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { Text } from '../../../ui/content/Text';
import { showToast } from '../../../ui/overlays/Toast';
import { useEditor } from '../../../ui/forms/useEditor';
import { updatePricingDefaults, usePricingDefaults } from '../api';
import { SettingRow } from '../components/SettingRow';
import { buildSettingValues, DEFAULT_NAMES, parseSettings } from '../productForm';
import { useSettingField } from '../useSettingField';

/** @type {import('../../../ui/forms/useEditor').Resource} */
const DEFAULTS_RESOURCE = {
  buildValues: (defaults) => buildSettingValues(defaults, DEFAULT_NAMES),
  buildBody: (values) => parseSettings(values, DEFAULT_NAMES),
  update: (_, changes) => updatePricingDefaults(changes),
};

function DefaultRow({ control, name }) {
  const { symbol } = useCurrency();
  const affix = name === 'hourlyRate' ? { prefix: symbol } : { suffix: '%' };
  return <SettingRow name={name} {...useSettingField(control, name)} {...affix} />;
}

function DefaultsForm({ defaults }) {
  const { t } = useTranslation('products');
  const { form, errors, save, getSubmitProps, allowLeaving } = useEditor(
    DEFAULTS_RESOURCE,
    defaults,
  );

  async function saveDefaults(values) {
    await save(values);
    allowLeaving();
    showToast(t('defaults.saved'));
    goBack('/settings');
  }

  return (
    <>
      <ScreenScroll>
        <Text className="px-1 pb-1 text-secondary">{t('defaults.intro')}</Text>
        <RowGroup>
          {DEFAULT_NAMES.map((name) => (
            <DefaultRow key={name} control={form.control} name={name} />
          ))}
        </RowGroup>
        <Notice
          icon={Calculator}
          title={t('hour.open')}
          message={t('hour.openHint')}
          onPress={() => router.push('/products/hourly-rate')}
        />
      </ScreenScroll>
      <Footer error={errors.root?.message}>
        <Button
          title={t('defaults.save')}
          {...getSubmitProps('save', saveDefaults)}
          className="flex-1"
        />
      </Footer>
    </>
  );
}

export function PricingDefaultsScreen() {
  const { t } = useTranslation('products');
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('defaults.overline')} title={t('defaults.title')} />
      <QueryView
        query={usePricingDefaults()}
        skeleton={<ListSkeleton rowCount={4} hasPicture={false} />}
      >
        {(defaults) => <DefaultsForm defaults={defaults} />}
      </QueryView>
    </Screen>
  );
}
