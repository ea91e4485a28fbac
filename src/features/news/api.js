import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { invalidateAfter, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';

export function usePosts() {
  return usePagedQuery({ queryKey: queryKeys.news.list, path: '/announcements' });
}

export function usePost(postId) {
  return useQuery({
    queryKey: queryKeys.news.detail(postId),
    queryFn: () => api.get(`/announcements/${postId}`),
  });
}

export async function markPostRead(postId) {
  await api.put(`/announcements/${postId}/receipt`, {});
  // The response may be older than that of a later tap on Going.
  queryClient.setQueryData(
    queryKeys.news.detail(postId),
    (post) => post && { ...post, isRead: true },
  );
  invalidateAfter('postReceipt');
}

export async function updateAttendance(postId, isGoing) {
  const post = await api.put(`/announcements/${postId}/receipt`, { isGoing });
  queryClient.setQueryData(queryKeys.news.detail(postId), post);
  invalidateAfter('postReceipt');
}
