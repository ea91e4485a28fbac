import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { sharing } from './sharing';

// From this version on, the event form needs no permission.
const PERMISSIONLESS_IOS_VERSION = 17;

async function canOpenEventForm() {
  if (Platform.OS !== 'ios') return false;
  if (parseInt(Platform.Version, 10) >= PERMISSIONLESS_IOS_VERSION) return true;
  return (await requestCalendarPermissionsAsync()).granted;
}

export const calendar = {
  /** The iOS share sheet does not offer Calendar for an `.ics` file, so iOS opens its event form. */
  async addEvent({ file, ...event }) {
    await ((await canOpenEventForm())
      ? createEventInCalendarAsync(event)
      : sharing.openRemoteFile(file));
  },
};
