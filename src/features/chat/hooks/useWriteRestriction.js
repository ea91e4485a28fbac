import { useIsModerator } from '../../moderation/api';
import { useIsFuture } from './useIsFuture';

/** @returns {'readOnly' | 'muted' | 'blocked' | 'unavailable' | null} Why she cannot send or edit. */
export function useWriteRestriction({ isReadOnly, mutedUntil, peerId, memberCount }, blockedIds) {
  const isModerator = useIsModerator();
  const isMuted = useIsFuture(mutedUntil);
  if (isReadOnly && !isModerator) return 'readOnly';
  if (isMuted) return 'muted';
  if (blockedIds.has(peerId)) return 'blocked';
  return peerId && memberCount === 1 ? 'unavailable' : null;
}
