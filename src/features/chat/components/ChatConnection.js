import { useEffect } from 'react';

import { useAdapters } from '../../../adapters/context';
import { useMember } from '../../../session/store';
import { subscribeToChat } from '../sync/connection';
import { subscribeToRemovals } from '../sync/shownNotifications';

/** Keeps chat data current while a member with Community is signed in. */
export function ChatConnection() {
  const { push } = useAdapters();
  const memberId = useMember().id;
  useEffect(() => subscribeToChat(memberId), [memberId]);
  useEffect(() => subscribeToRemovals(push), [push]);
  return null;
}
