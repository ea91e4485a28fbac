import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api } from '../../api/client';
import { invalidateAfter, waitForRefetch } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { usePagedQuery } from '../../api/usePagedQuery';
import { useMember } from '../../session/store';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export function useIsModerator() {
  return useMember().role !== 'member';
}

/** @returns {import('@tanstack/react-query').UseQueryResult<{items: Schemas['DirectoryMember'][]}>} */
export function useBlockedMembers() {
  return useQuery({ queryKey: queryKeys.blocks, queryFn: () => api.get('/blocks') });
}

/** @returns {Set<string>} */
export function useBlockedIds() {
  const { data } = useBlockedMembers();
  return useMemo(() => new Set(data?.items.map(({ id }) => id)), [data]);
}

export async function setMemberBlocked(memberId, isBlocked) {
  await api.request({ method: isBlocked ? 'put' : 'delete', url: `/blocks/${memberId}` });
  invalidateAfter('block');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['MemberCard']>} */
export function useMemberCard(memberId) {
  return useQuery({
    // Another moderator may have changed the mute.
    staleTime: 0,
    queryKey: queryKeys.members.card(memberId),
    queryFn: () => api.get(`/members/${memberId}`),
  });
}

/** @param {Schemas['ReportCreate']} body */
export async function createReport(body) {
  await api.post('/reports', body);
  invalidateAfter('report');
}

/** The open reports, oldest first. */
export function useReports() {
  return usePagedQuery({
    queryKey: queryKeys.reports.open,
    path: '/reports',
    enabled: useIsModerator(),
  });
}

export function useModerationLog() {
  return usePagedQuery({
    queryKey: queryKeys.reports.log,
    path: '/moderation-actions',
    enabled: useIsModerator(),
  });
}

/** Another moderator may have acted first, so the queue is reloaded after a refusal too. */
async function sendModerationRequest(request) {
  try {
    return await api.request(request);
  } finally {
    invalidateAfter('moderation');
    await waitForRefetch(queryKeys.reports.open);
  }
}

/**
 * A report of a message stays open until it is dismissed, or both other actions are done.
 * @param {Schemas['ReportResolution']} resolution
 */
export function resolveReport(reportId, resolution) {
  const data = { ...resolution, keepOpen: true };
  return sendModerationRequest({ method: 'post', url: `/reports/${reportId}/resolve`, data });
}

/** @param {Schemas['MuteDuration']} duration */
export function muteMember(memberId, duration) {
  return sendModerationRequest({ method: 'put', url: `/mutes/${memberId}`, data: { duration } });
}

export function unmuteMember(memberId) {
  return sendModerationRequest({ method: 'delete', url: `/mutes/${memberId}` });
}
