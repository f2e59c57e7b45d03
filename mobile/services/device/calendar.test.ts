import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addCalendarEvent } from './calendar';

jest.mock('expo-calendar/legacy');

const details = { title: 'Golf', timeZone: 'Europe/Madrid', location: 'Marbella', notes: '' };
const startsAt = new Date('2027-01-16T08:10:00+01:00');
const endsAt = new Date('2027-01-16T12:25:00+01:00');
const event = { ...details, startsAt, endsAt };

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('opens the event dialog at the right instants, without a permission prompt', async () => {
  setSystemVersion(Platform.select({ ios: '17.0', android: 26 }));

  await addCalendarEvent(event);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    startDate: startsAt,
    endDate: endsAt,
  });
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

describe('on iOS 16', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setSystemVersion('16.7');
  });

  test('opens the dialog once the permission is granted', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

    await addCalendarEvent(event);

    expect(Calendar.createEventInCalendarAsync).toHaveBeenCalled();
  });

  test('rejects when the permission is denied', async () => {
    Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(addCalendarEvent(event)).rejects.toThrow('denied');
  });
});
