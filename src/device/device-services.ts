import { randomUUID } from 'expo-crypto';

import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';

import { deviceHaptics } from './device-haptics';
import { createExport, removeExports, shareExport } from './export-files';
import { onFixes } from './fix-feed';
import { keepAwake } from './keep-awake';
import {
  hasBackgroundAccess,
  openSettings,
  requestAccess,
  requestBackgroundAccess
} from './location-access';
import { createLocationUpdates } from './location-updates';
import { createMmkvStores } from './mmkv-stores';
import { dropPickedCopies, pick } from './picked-files';

/** The phone's side of every service. Call it once, at launch. */
export function createDeviceServices(): Services {
  dropPickedCopies();
  return {
    stores: createMmkvStores(),
    clock: systemClock,
    newId: randomUUID,
    location: {
      requestAccess,
      hasBackgroundAccess,
      requestBackgroundAccess,
      openSettings,
      onFixes,
      ...createLocationUpdates()
    },
    files: { pick, createExport, shareExport, removeExports },
    haptics: deviceHaptics,
    keepAwake
  };
}
