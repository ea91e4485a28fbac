import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { testOnAndroid, testOnIos } from '../../testing/platforms';
import { calendar } from './calendar';
import { sharing } from './sharing';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('./sharing', () => ({ sharing: { openRemoteFile: jest.fn() } }));

const file = { url: 'https://api.test/calendar', name: 'Fitting.ics' };
const event = { title: 'Fitting', startDate: new Date(0), endDate: new Date(0), allDay: true };

function addEventOnVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return calendar.addEvent({ file, ...event });
}

beforeEach(() => jest.clearAllMocks());

testOnAndroid('Android opens the calendar file', async () => {
  await calendar.addEvent({ file, ...event });

  expect(sharing.openRemoteFile).toHaveBeenCalledWith(file);
});

testOnIos('iOS 17 opens the event form', async () => {
  await addEventOnVersion('17.4');

  expect(createEventInCalendarAsync).toHaveBeenCalledWith(event);
});

testOnIos('iOS 16 shares the file when calendar access is denied', async () => {
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  await addEventOnVersion('16.7');

  expect(sharing.openRemoteFile).toHaveBeenCalledWith(file);
});
