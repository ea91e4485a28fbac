import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/context';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { openWebPage } from '../../../lib/navigation';
import { RowGroup } from '../../../ui/content/Card';
import { IconButton } from '../../../ui/controls/Button';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../ui/content/Skeleton';
import { showErrorToast } from '../../../ui/overlays/Toast';
import { useShowcase } from '../api';
import { PublishPrompt } from '../components/PublishPrompt';
import { QrCardRow } from '../components/QrCardRow';
import { Reports } from '../components/Reports';
import { RequestsLink } from '../components/RequestsLink';
import { ShowcaseCard } from '../components/ShowcaseCard';

function openEditor() {
  openWebPage('/showcase/edit');
}

function refreshScreen() {
  return queryClient.invalidateQueries({ queryKey: queryKeys.showcase.all });
}

export function NetworkScreen() {
  const { t } = useTranslation('network');
  const { sharing } = useAdapters();
  const query = useShowcase();
  const url = query.data?.url;
  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="h-40" />
      <SkeletonBlock className="h-16" />
      <SkeletonBlock className="mt-8 h-11" />
      <SkeletonBlock className="h-48" />
    </Skeleton>
  );

  return (
    <Screen>
      <ScreenHeader hasBack overline={t('overline')} title={t('modules.network')}>
        <IconButton icon={Pencil} label={t('edit')} isWrite onPress={openEditor} />
        {url ? (
          <IconButton
            icon={Share}
            label={t('share')}
            onPress={() => sharing.shareText(url).catch(showErrorToast)}
          />
        ) : null}
      </ScreenHeader>
      <QueryView query={query} skeleton={skeleton}>
        {(showcase) => (
          <ScreenScroll onRefresh={refreshScreen}>
            <ShowcaseCard showcase={showcase} />
            {showcase.isPublished ? null : (
              <PublishPrompt isBlocked={showcase.isBlocked} onEdit={openEditor} />
            )}
            <RowGroup>
              <RequestsLink newCount={showcase.newRequestCount} />
              {showcase.isPublished ? <QrCardRow /> : null}
            </RowGroup>
            <Reports />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
