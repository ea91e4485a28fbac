import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../ui/content/EmptyState';
import { PagedList } from '../../../ui/layout/PagedList';
import { Screen } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { usePosts } from '../api';
import { PostRow } from '../components/PostRow';

export function NewsScreen() {
  const { t } = useTranslation('news');
  return (
    <Screen>
      <ScreenHeader hasBack overline={t('newsAndEvents')} title={t('title')} />
      <PagedList
        query={usePosts()}
        renderItem={(post) => <PostRow post={post} />}
        empty={<EmptyState icon={Megaphone} title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
