// One Timeline for each opened channel. Its snapshot is in the query cache, which stores it on the
// device; removing that query removes the Timeline too.
import { matchQuery, onlineManager } from '@tanstack/react-query';

import { api } from '../../../api/client';
import { queryClient } from '../../../api/queryClient';
import { queryKeys } from '../../../api/queryKeys';
import { Timeline } from './Timeline';

// A closed room that has missed more revisions is discarded instead of caught up.
const MAX_BACKGROUND_REVISIONS = 200;

const timelines = new Map();
// A channel is listed once for each mounted room that shows it.
const mountedChannelIds = [];

// Garbage collection would remove the snapshot of a mounted room, since it has no observer.
queryClient.setQueryDefaults(queryKeys.timelines.all, {
  gcTime: Infinity,
  structuralSharing: false,
});

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && matchQuery({ queryKey: queryKeys.timelines.all }, query)) {
    timelines.delete(getChannelId(query));
  }
});

function getChannelId({ queryKey }) {
  return queryKey.at(-1);
}

function getSnapshot(channelId) {
  return queryClient.getQueryData(queryKeys.timelines.detail(channelId));
}

function listClosedChannelIds() {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.timelines.all })
    .map(getChannelId)
    .filter((channelId) => !mountedChannelIds.includes(channelId));
}

function discardTimeline(channelId) {
  timelines.delete(channelId);
  queryClient.removeQueries({ queryKey: queryKeys.timelines.detail(channelId) });
}

function createTimeline(channelId) {
  const fetchPage = (params) => api.get(`/channels/${channelId}/messages`, { params });
  const timeline = new Timeline(fetchPage, getSnapshot(channelId));
  timeline.store.subscribe(({ messages, error }, previous) => {
    // A late response must not restore a discarded history.
    if (timelines.get(channelId) !== timeline) return;
    if (error?.code === 'not_found') {
      discardTimeline(channelId);
    } else if (messages !== previous.messages) {
      queryClient.setQueryData(queryKeys.timelines.detail(channelId), timeline.createSnapshot());
    }
  });
  return timeline;
}

export function getTimeline(channelId) {
  if (!timelines.has(channelId)) timelines.set(channelId, createTimeline(channelId));
  return timelines.get(channelId);
}

/** @returns {Timeline | undefined} Undefined for a channel whose history is not on the device. */
export function findTimeline(channelId) {
  return getSnapshot(channelId) ? getTimeline(channelId) : timelines.get(channelId);
}

/** Move a closed room to the message that it opens on, so that its first render has the rows. */
export function prefetchTimeline({ id, firstUnreadSequence }) {
  if (!onlineManager.isOnline() || mountedChannelIds.includes(id)) return;
  getTimeline(id).open(firstUnreadSequence);
}

/** @returns {() => void} The function to call when the room unmounts. */
export function registerRoom(channelId) {
  mountedChannelIds.push(channelId);
  return () => mountedChannelIds.splice(mountedChannelIds.indexOf(channelId), 1);
}

/** Catch up in the mounted rooms now. The others follow in `syncClosedTimelines`. */
export function syncTimelines() {
  for (const [channelId, timeline] of timelines) {
    timeline.markStale();
    if (mountedChannelIds.includes(channelId)) timeline.syncMissedMessages();
  }
}

/** Bring each closed room up to its revision in `channels`, and discard those that are not listed. */
export function syncClosedTimelines(channels) {
  for (const channelId of listClosedChannelIds()) {
    const channel = channels.find(({ id }) => id === channelId);
    const missedCount = channel ? channel.revision - getSnapshot(channelId)?.revision : Infinity;
    if (missedCount > MAX_BACKGROUND_REVISIONS) {
      discardTimeline(channelId);
    } else if (missedCount > 0) {
      const timeline = getTimeline(channelId);
      timeline.markStale();
      timeline.syncMissedMessages();
    }
  }
}

/** Reload the mounted rooms, and discard the history of the others. */
export function reloadTimelines() {
  listClosedChannelIds().forEach(discardTimeline);
  for (const [channelId, timeline] of timelines) {
    if (mountedChannelIds.includes(channelId)) timeline.reload();
    else discardTimeline(channelId);
  }
}

export function clearTimelines() {
  timelines.clear();
}
