import { screen, waitFor } from '@testing-library/react-native';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { createAccount, findFreeSlot } from '../support/serverData';

const date = Platform.select({ ios: '2027-03-12', android: '2027-03-13' });

let account;
let booking;

beforeAll(async () => {
  account = await createAccount();
  booking = await account.bookCourt(await findFreeSlot(account, date));
});
beforeEach(() => jest.clearAllMocks());

async function pressAddToCalendar(systemVersion) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(systemVersion);
  await renderApp(`/bookings/${booking.id}`, account.session);
  await pressControl('button', 'Add to calendar');
}

test("opens a booking in the system's calendar dialog without a permission", async () => {
  await pressAddToCalendar(Platform.select({ ios: '17.0', android: 35 }));

  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalled());
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Padel: Blue Ridge Padel, Court 1',
    location: `Blue Ridge Padel, ${booking.club.address}`,
    startDate: new Date(booking.startsAt),
    endDate: new Date(booking.endsAt),
    notes: `${process.env.EXPO_PUBLIC_SERVER_URL}/bookings/${booking.id}`,
  });
  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('requests the permission before iOS 17, and explains a refusal', async () => {
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
    await pressAddToCalendar('16.7');

    expect(await screen.findByText(/^Allow access to the calendar/)).toBeOnTheScreen();
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
  });
}
