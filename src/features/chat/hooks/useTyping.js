import { useEffect, useRef, useState } from 'react';

import { socket } from '../../../api/socket';

const REPORT_INTERVAL_MS = 3000;
const DISPLAY_DURATION_MS = 5000;

/** @returns {(text: string) => void} Call it with each new text of the composer. */
export function useTypingReporter(channelId) {
  const reportedAtRef = useRef(0);
  return function reportTyping(text) {
    if (!text.trim() || Date.now() - reportedAtRef.current < REPORT_INTERVAL_MS) return;
    reportedAtRef.current = Date.now();
    socket.send({ type: 'typing.send', channelId });
  };
}

/** @returns {string[]} The names of those typing. Each lasts until her message or a timeout. */
export function useTypingNames(channelId) {
  const [names, setNames] = useState([]);
  useEffect(() => {
    const typists = new Map();
    const publishNames = () => setNames([...typists.values()].map(({ name }) => name));

    function removeTypist(memberId) {
      clearTimeout(typists.get(memberId)?.timer);
      if (typists.delete(memberId)) publishNames();
    }

    function addTypist({ memberId, displayName }) {
      clearTimeout(typists.get(memberId)?.timer);
      const timer = setTimeout(() => removeTypist(memberId), DISPLAY_DURATION_MS);
      typists.set(memberId, { name: displayName, timer });
      publishNames();
    }

    const unsubscribers = [
      socket.subscribe(
        'typing.update',
        (frame) => frame.channelId === channelId && addTypist(frame),
      ),
      socket.subscribe(
        'message.new',
        ({ message }) => message.channelId === channelId && removeTypist(message.senderId),
      ),
    ];
    return () => {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      typists.forEach(({ timer }) => clearTimeout(timer));
    };
  }, [channelId]);
  return names;
}
