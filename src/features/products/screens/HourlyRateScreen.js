import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '../../../ui/content/Skeleton';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { usePricingDefaults } from '../api';
import { HourlyRateForm } from '../components/HourlyRateForm';

export function HourlyRateScreen() {
  const { t } = useTranslation('products');
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('modules.pricing')} title={t('hour.title')} />
      <QueryView
        query={usePricingDefaults()}
        skeleton={<ListSkeleton rowCount={4} hasPicture={false} />}
      >
        {(defaults) => <HourlyRateForm defaults={defaults} />}
      </QueryView>
    </Screen>
  );
}
