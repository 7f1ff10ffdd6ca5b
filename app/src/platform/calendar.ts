import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import ICAL from 'ical.js';
import { Platform } from 'react-native';

/** From this version on, as on Android, the system's event dialog needs no permission. */
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

async function requestDialogPermission(): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  if (Number.parseInt(Platform.Version, 10) >= FIRST_IOS_VERSION_WITHOUT_PERMISSION) return true;
  return (await requestCalendarPermissionsAsync()).granted;
}

type CalendarDialogOpener = (iCalendarText: string) => Promise<'shown' | 'denied'>;

/** Shows the system's dialog for the first event of `iCalendarText`. A browser has no such dialog. */
export const openCalendarDialog: CalendarDialogOpener | undefined = async (iCalendarText) => {
  const component = ICAL.Component.fromString(iCalendarText).getFirstSubcomponent('vevent');
  if (!component) throw new Error('iCalendarText must contain a VEVENT');
  if (!(await requestDialogPermission())) return 'denied';
  const calendarItem = new ICAL.Event(component);
  await createEventInCalendarAsync({
    title: calendarItem.summary,
    location: calendarItem.location,
    startDate: calendarItem.startDate.toJSDate(),
    endDate: calendarItem.endDate.toJSDate(),
    // An event's `url` exists only on iOS.
    notes: component.getFirstPropertyValue('url')?.toString(),
  });
  return 'shown';
};
