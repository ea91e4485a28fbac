import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '../../../lib/dates';
import { RowGroup } from '../../../ui/content/Card';
import { Notice } from '../../../ui/content/Notice';
import { Picture } from '../../../ui/content/Picture';
import { Section } from '../../../ui/content/Section';
import { Text } from '../../../ui/content/Text';
import { LinkButton } from '../../../ui/controls/Button';
import { QueryView } from '../../../ui/layout/QueryView';
import { Screen, ScreenScroll } from '../../../ui/layout/Screen';
import { ScreenHeader } from '../../../ui/layout/ScreenHeader';
import { markPostRead, usePost, usePosts } from '../api';
import { EventDetails } from '../components/EventDetails';
import { PostFooter } from '../components/PostFooter';
import { PostRow } from '../components/PostRow';

const OTHER_POST_COUNT = 3;

function PostCard({ post }) {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {post.imageUrl ? (
        <Picture url={post.imageUrl} isFullSize className="aspect-[2/1] rounded-none" />
      ) : null}
      <View className="gap-1.5 p-4">
        <Text variant="heading" role="heading">
          {post.title}
        </Text>
        <Text selectable className="text-secondary">
          {post.text}
        </Text>
        {post.startsAt ? null : <Text variant="caption">{formatDate(post.publishesAt)}</Text>}
      </View>
    </View>
  );
}

function OtherPosts({ postId }) {
  const { t } = useTranslation('news');
  const posts = (usePosts().data?.items ?? []).filter(({ id }) => id !== postId);
  if (posts.length === 0) return null;
  return (
    <Section
      title={t('more')}
      action={<LinkButton title={t('all')} onPress={() => router.navigate('/news')} />}
    >
      <RowGroup>
        {posts.slice(0, OTHER_POST_COUNT).map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function PostScreen() {
  const { t } = useTranslation('news');
  const { id } = useLocalSearchParams();
  const query = usePost(id);
  const isUnread = query.data?.isRead === false;
  useEffect(() => {
    // After a failure the post stays unread, and the next visit marks it.
    if (isUnread) markPostRead(id).catch(() => null);
  }, [id, isUnread]);

  return (
    <Screen>
      <ScreenHeader
        hasBack
        overline={t(query.data?.startsAt ? 'event' : 'news')}
        title={t('title')}
      />
      <QueryView query={query}>
        {(post) => (
          <>
            <ScreenScroll onRefresh={query.refetch}>
              {post.isCancelled ? <Notice tone="warning" message={t('cancelledNotice')} /> : null}
              <PostCard post={post} />
              {post.startsAt ? <EventDetails post={post} /> : null}
              <OtherPosts postId={id} />
            </ScreenScroll>
            <PostFooter post={post} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
