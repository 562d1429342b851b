import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import {
  hasBackgroundAccess,
  openSettings,
  requestAccess,
  requestBackgroundAccess
} from '@/device/location-access';

jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn()
}));
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Linking: { openSettings: jest.fn(), sendIntent: jest.fn() }
}));

const answer = (status, details = {}) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
  ...details
});
const ios = (status, scope, accuracy) =>
  answer(status, { ios: { scope, accuracy } });
const android = (status, accuracy) => answer(status, { android: { accuracy } });

beforeEach(() => {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(
    answer('undetermined')
  );
  Linking.sendIntent.mockResolvedValue();
});

describe('foreground access', () => {
  it.each([
    ['iOS, while using', ios('granted', 'whenInUse', 'full'), 'granted'],
    ['iOS, always', ios('granted', 'always', 'full'), 'granted'],
    ['iOS, Precise off', ios('granted', 'always', 'reduced'), 'approximate'],
    ['iOS, refused', ios('denied', 'none', 'full'), 'denied'],
    [
      'iOS, refused with Precise off',
      ios('denied', 'none', 'reduced'),
      'denied'
    ],
    ['Android, precise', android('granted', 'fine'), 'granted'],
    ['Android, approximate', android('granted', 'coarse'), 'approximate'],
    ['Android, refused', android('denied', 'none'), 'denied']
  ])('reads %s', async (_, response, access) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue(response);
    expect(await requestAccess()).toBe(access);
  });

  it('reports that location is off before asking for anything', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await requestAccess()).toBe('off');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('asks again only once precise access has been taken away', async () => {
    Location.getForegroundPermissionsAsync
      .mockResolvedValueOnce(android('granted', 'fine'))
      .mockResolvedValueOnce(android('granted', 'coarse'));
    Location.requestForegroundPermissionsAsync.mockResolvedValue(
      android('granted', 'coarse')
    );
    expect(await requestAccess()).toBe('granted');
    expect(await requestAccess()).toBe('approximate');
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['granted', true],
  ['denied', false],
  ['undetermined', false]
])('background access that is %s', (status, allowed) => {
  it('is read without a prompt', async () => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue(answer(status));
    expect(await hasBackgroundAccess()).toBe(allowed);
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('is the answer to a request', async () => {
    Location.requestBackgroundPermissionsAsync.mockResolvedValue(
      answer(status)
    );
    expect(await requestBackgroundAccess()).toBe(allowed);
  });
});

describe('settings', () => {
  it.each([
    ['ios', true],
    ['ios', false],
    ['android', true]
  ])("opens the app's page on %s with location on: %s", async (os, on) => {
    Platform.OS = os;
    Location.hasServicesEnabledAsync.mockResolvedValue(on);
    await openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(Linking.sendIntent).not.toHaveBeenCalled();
  });

  it("opens Android's location switch, or failing that the app's page", async () => {
    Platform.OS = 'android';
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    await openSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS'
    );
    expect(Linking.openSettings).not.toHaveBeenCalled();

    Linking.sendIntent.mockRejectedValue(new Error('Could not launch Intent'));
    await openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
