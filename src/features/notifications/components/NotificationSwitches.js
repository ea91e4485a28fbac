import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useOptimisticValues } from '../../../api/optimistic';
import { queryKeys } from '../../../api/queryKeys';
import { useAdapters } from '../../../adapters/context';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { QueryPlaceholder } from '../../../ui/layout/QueryView';
import { Row, RowIcon } from '../../../ui/content/Row';
import { ListSkeleton } from '../../../ui/content/Skeleton';
import { Switch } from '../../../ui/controls/Switch';
import { Text } from '../../../ui/content/Text';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { useNotificationPreferences, updatePreference } from '../api';
import { CATEGORY_ICONS, SWITCHABLE_CATEGORIES } from '../categories';

/** The query refetches whenever the app returns to the foreground, as from the system settings. */
function useDevicePermission() {
  const { push } = useAdapters();
  return useQuery({
    queryKey: queryKeys.devicePermission,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  });
}

export function NotificationSwitches() {
  const { t } = useTranslation('notifications');
  const { push, system } = useAdapters();
  const preferences = useNotificationPreferences();
  const getValue = useOptimisticValues('preference');
  const { data: permission = 'granted', refetch: refetchPermission } = useDevicePermission();

  async function allowNotifications() {
    if (permission === 'denied') await system.openSettings();
    else await push.requestPermission();
    refetchPermission();
  }

  if (!preferences.data) {
    return (
      <QueryPlaceholder
        query={preferences}
        skeleton={<ListSkeleton rowCount={SWITCHABLE_CATEGORIES.length} hasPicture={false} />}
      />
    );
  }
  return (
    <>
      {permission === 'granted' ? null : (
        <Notice
          tone="warning"
          icon={BellOff}
          title={t('permission.title')}
          message={t(`permission.${permission}`)}
          onPress={allowNotifications}
        />
      )}
      <RowGroup>
        {SWITCHABLE_CATEGORIES.map((category) => (
          <Row
            key={category}
            leading={<RowIcon icon={CATEGORY_ICONS[category]} size={34} />}
            title={t(`categories.${category}`)}
            trailing={
              <Switch
                label={t(`categories.${category}`)}
                value={getValue(category, preferences.data[category])}
                isWrite
                disabled={permission !== 'granted' && category !== 'mail'}
                onChange={(value) => updatePreference(category, value).catch(showErrorToast)}
              />
            }
          />
        ))}
      </RowGroup>
      <Text variant="small" className="px-1">
        {t('limit')}
      </Text>
    </>
  );
}
