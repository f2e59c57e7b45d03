import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { links } from './links';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

beforeEach(() => jest.resetAllMocks());

test('opens a booking link in the in-app browser', async () => {
  await links.openInBrowser('https://golf-sur.example/book');

  expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith('https://golf-sur.example/book');
});

test('passes a phone number to the dialer', async () => {
  await links.openInSystemApp('tel:+34900000000');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34900000000');
});

test('rejects when no app handles the link', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL.'));

  await expect(links.openInSystemApp('mailto:a@golf-sur.example')).rejects.toThrow();
});

test("opens directions in the platform's maps app", async () => {
  await links.openDirections({ lat: 36.5, lng: -4.9, name: 'Río & Mar (Norte)' });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=36.5,-4.9',
      android: 'geo:36.5,-4.9?q=36.5,-4.9(R%C3%ADo%20%26%20Mar%20Norte)',
    }),
  );
});

test('opens the system settings', async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
