import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceServices } from '@/device/device-services';
import { systemClock } from '@/services/clock';

import { contentsOf, Paths, resetDisk } from './fake-file-system';

const mockId = '3b241101-e2bb-4255-8caf-4136c566a962';

jest.mock('expo-crypto', () => ({ randomUUID: () => mockId }));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual('./fake-file-system'));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {})
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {})
}));
jest.mock('expo-location', () => ({ Accuracy: {}, ActivityType: {} }));
jest.mock('expo-sharing', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('react-native', () => ({ AppState: { addEventListener() {} } }));
jest.mock('react-native-mmkv', () => ({}));

const { haptics, keepAwake, newId, clock } = createDeviceServices();
const settled = () => new Promise(setImmediate);

beforeEach(() => jest.clearAllMocks());

it("uses the system's ids and clock", () => {
  expect(newId()).toBe(mockId);
  expect(clock).toBe(systemClock);
});

it('clears leftover picked copies at launch', () => {
  resetDisk(Paths.cache, { 'DocumentPicker/1.json': '{}' });
  createDeviceServices();
  expect(contentsOf(Paths.cache)).toEqual({});
});

it('gives a light tap and a success haptic', () => {
  haptics.light();
  haptics.success();
  expect(impactAsync.mock.calls).toEqual([['light']]);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

it('releases one hold on the screen without ending another', async () => {
  const release = keepAwake();
  keepAwake();
  release();
  await settled();
  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});

it.each([
  ['a light haptic', impactAsync, haptics.light],
  ['a success haptic', notificationAsync, haptics.success],
  ['keeping awake', activateKeepAwakeAsync, keepAwake],
  ['releasing the screen', deactivateKeepAwake, () => keepAwake()()]
])('handles the rejection of %s', async (_, nativeCall, act) => {
  // Jest hides the process's unhandled rejections, so follow the chain instead.
  let end;
  class Followed extends Promise {
    then(...handlers) {
      return (end = super.then(...handlers));
    }
  }
  nativeCall.mockImplementationOnce(
    () => (end = Followed.reject(new Error('No activity')))
  );
  act();
  await settled();
  await expect(end).resolves.toBeUndefined();
});
