import { useEffect } from 'react';

import { useMember } from '../../../session/store';
import { subscribeToChat } from '../sync/connection';

/** Keeps chat data current while a member with Community is signed in. */
export function ChatConnection() {
  const memberId = useMember().id;
  useEffect(() => subscribeToChat(memberId), [memberId]);
  return null;
}
