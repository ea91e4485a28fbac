import { api } from '../../../api/client';
import { Timeline } from './Timeline';

const timelines = new Map();
// A channel is listed once for each mounted room that shows it.
const mountedChannelIds = [];

export function getTimeline(channelId) {
  if (!timelines.has(channelId)) {
    const fetchPage = (params) => api.get(`/channels/${channelId}/messages`, { params });
    timelines.set(channelId, new Timeline(fetchPage));
  }
  return timelines.get(channelId);
}

export function findTimeline(channelId) {
  return timelines.get(channelId);
}

/** @returns {() => void} The function to call when the room unmounts. */
export function registerRoom(channelId) {
  mountedChannelIds.push(channelId);
  return () => mountedChannelIds.splice(mountedChannelIds.indexOf(channelId), 1);
}

/** Catch up in the mounted rooms now, and in the others when they open. */
export function syncTimelines() {
  for (const [channelId, timeline] of timelines) {
    timeline.markStale();
    if (mountedChannelIds.includes(channelId)) timeline.syncMissedMessages();
  }
}

/** Reload the mounted rooms, and drop the history of the others. */
export function reloadTimelines() {
  for (const [channelId, timeline] of timelines) {
    if (mountedChannelIds.includes(channelId)) timeline.reload();
    else timelines.delete(channelId);
  }
}

export function clearTimelines() {
  timelines.clear();
}
