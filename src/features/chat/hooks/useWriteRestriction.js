import { useIsFuture } from './useIsFuture';

/** @returns {'muted' | 'blocked' | 'unavailable' | null} Why the member cannot send or edit. */
export function useWriteRestriction({ mutedUntil, peerId, memberCount }, blockedIds) {
  if (useIsFuture(mutedUntil)) return 'muted';
  if (blockedIds.has(peerId)) return 'blocked';
  return peerId && memberCount === 1 ? 'unavailable' : null;
}
