import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { DeviceCalendar } from '../ports/calendar';

const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

export const calendar: DeviceCalendar = {
  async propose({ title, startsAt, endsAt, timezone, location, notes }) {
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

    const event = { title, startDate: startsAt, endDate: endsAt, timeZone: timezone, location, notes };
    const { action } = await createEventInCalendarAsync(event);
    return action === 'saved' ? 'saved' : 'closed';
  },
};
