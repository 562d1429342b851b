import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { LocationAccess } from '@/services/location-source';

const ANDROID_LOCATION_SWITCH = 'android.settings.LOCATION_SOURCE_SETTINGS';

function accessOf({
  granted,
  android,
  ios
}: Location.LocationPermissionResponse): LocationAccess {
  if (!granted) return 'denied';
  const rough = android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  return rough ? 'approximate' : 'granted';
}

export async function requestAccess(): Promise<LocationAccess> {
  // With location off, Android starts without an error and without fixes.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const current = accessOf(await Location.getForegroundPermissionsAsync());
  if (current === 'granted') return current;
  // Asking again is also how Android offers to go from approximate to precise.
  return accessOf(await Location.requestForegroundPermissionsAsync());
}

export async function hasBackgroundAccess(): Promise<boolean> {
  return (await Location.getBackgroundPermissionsAsync()).granted;
}

export async function requestBackgroundAccess(): Promise<boolean> {
  return (await Location.requestBackgroundPermissionsAsync()).granted;
}

/** Android's page for an app has no way to the phone's location switch. */
export async function openSettings(): Promise<void> {
  if (Platform.OS !== 'android' || (await Location.hasServicesEnabledAsync())) {
    return Linking.openSettings();
  }
  return Linking.sendIntent(ANDROID_LOCATION_SWITCH).catch(() =>
    Linking.openSettings()
  );
}
