import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/ApiError';
import { goBack } from '../../lib/navigation';
import { LinkButton } from '../controls/Button';
import { EmptyState } from '../content/EmptyState';
import { Notice } from '../content/Notice';
import { DetailSkeleton } from '../content/Skeleton';

/** What to show for a query that has no data: offline, deleted, failed or loading. */
export function QueryPlaceholder({ query, skeleton = <DetailSkeleton /> }) {
  const { t } = useTranslation();
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error?.code === 'not_found') {
    return (
      <EmptyState
        icon={FileX}
        title={t('states.notFoundTitle')}
        message={t('states.notFoundMessage')}
        action={{ title: t('actions.goBack'), variant: 'secondary', onPress: () => goBack() }}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{
          title: t('actions.retry'),
          isLoading: query.isFetching,
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  return skeleton;
}

/** A failed query's message, with Retry. */
export function QueryErrorNotice({ query, ...props }) {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={
        <LinkButton title={t('actions.retry')} className="-my-3" onPress={() => query.refetch()} />
      }
      {...props}
    />
  );
}

/** Reports a failed refresh above content that stays on screen. */
export function RefreshError({ query, ...props }) {
  return query.data ? <QueryErrorNotice query={query} {...props} /> : null;
}

/** Calls `children(data)` once the query has data. */
export function QueryView({ query, skeleton, children }) {
  if (query.data === undefined || query.error?.code === 'not_found') {
    return (
      <View className="px-4">
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </View>
    );
  }
  return (
    <>
      <RefreshError isPinned query={query} className="mx-4 mb-2.5" />
      {children(query.data)}
    </>
  );
}
