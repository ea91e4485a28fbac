import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../adapters/context';
import { socket } from '../api/socket';
import { useIsOnline } from '../api/useIsOnline';
import { clearSession, refreshMember } from './lifecycle';
import { revokeQueuedTokens } from './revocation';
import { useSessionStore } from './store';

/** Counts the returns from the background, where the system may have dropped the socket. */
function useResumeCount() {
  const [resumeCount, setResumeCount] = useState(0);
  useEffect(() => {
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' && wasInBackground) setResumeCount((count) => count + 1);
      if (state !== 'inactive') wasInBackground = state === 'background';
    });
    return () => subscription.remove();
  }, []);
  return resumeCount;
}

/** The one owner of the socket's lifecycle. It also keeps the member's plan current. */
export function useSessionConnection() {
  const adapters = useAdapters();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();
  const resumeCount = useResumeCount();

  useEffect(() => {
    // Secure storage can be unreadable while the phone is locked; the next resume tries again.
    if (isOnline) revokeQueuedTokens(adapters).catch(() => null);
  }, [adapters, isOnline, resumeCount]);

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    const unsubscribers = [
      socket.subscribe('member.updated', refreshMember),
      // A plan change during a disconnection sends no event.
      socket.subscribe('disconnected', () => {
        const unsubscribe = socket.subscribe('ready', () => {
          unsubscribe();
          refreshMember();
        });
        unsubscribers.push(unsubscribe);
      }),
      socket.subscribe('session.ended', ({ reason }) => clearSession(adapters, reason)),
    ];
    socket.connect(token);
    refreshMember();
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      socket.disconnect();
    };
  }, [adapters, token, isOnline, resumeCount]);
}
