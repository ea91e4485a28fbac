import { useQuery } from '@tanstack/react-query';

import { api } from '../../api/client';
import { saveOptimistically } from '../../api/optimistic';
import { invalidateAfter, invalidateQueries, updateCachedRecord } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { recordQueries } from '../../api/recordQueries';
import { usePagedQuery } from '../../api/usePagedQuery';

export function usePosts() {
  return usePagedQuery({ queryKey: queryKeys.news.list, path: '/announcements' });
}

export function usePost(postId) {
  return useQuery(recordQueries.post(postId));
}

export function markPostRead(postId) {
  return saveOptimistically({ kind: 'postRead', id: postId, value: true }, async () => {
    await api.put(`/announcements/${postId}/receipt`, {});
    // The response may be older than that of a later tap on Going.
    updateCachedRecord(queryKeys.news.all, postId, { isRead: true });
    invalidateAfter('postReceipt');
  });
}

export function updateAttendance(postId, isGoing) {
  return saveOptimistically({ kind: 'attendance', id: postId, value: isGoing }, async () => {
    try {
      const post = await api.put(`/announcements/${postId}/receipt`, { isGoing });
      updateCachedRecord(queryKeys.news.all, postId, post);
    } finally {
      // The change is stored if only the response was lost.
      invalidateQueries(queryKeys.news.detail(postId));
      invalidateAfter('postReceipt');
    }
  });
}
