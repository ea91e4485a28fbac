import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../../ui/controls/Button';
import { PostRow } from '../../news/components/PostRow';
import { HomeSection } from './HomeSection';

/** Leaves out the events, which Up next shows. */
export function UnreadNews({ news: { unread, events } }) {
  const { t } = useTranslation('news');
  const posts = unread.filter((post) => !events.some(({ id }) => id === post.id));
  if (posts.length === 0) return null;
  return (
    <HomeSection
      title={t('news')}
      action={<LinkButton title={t('all')} onPress={() => router.push('/news')} />}
    >
      {posts.map((post) => (
        <PostRow key={post.id} post={post} />
      ))}
    </HomeSection>
  );
}
