import { systemClock } from '@/services/clock';
import type { Services } from '@/services/services';
import { createMemoryFiles, type MemoryFiles } from './memory-files';
import { createMemoryStores } from './memory-stores';
import {
  createScriptedLocation,
  type ScriptedLocation
} from './scripted-location';

export interface HeadlessServices extends Services {
  location: ScriptedLocation;
  files: MemoryFiles;
}

/** Services that need no phone and no browser. */
export function createHeadlessServices(
  overrides: Partial<HeadlessServices> = {}
): HeadlessServices {
  return {
    stores: createMemoryStores(),
    clock: systemClock,
    newId: () => crypto.randomUUID(),
    location: createScriptedLocation(),
    files: createMemoryFiles(),
    haptics: { light: () => {}, success: () => {} },
    keepAwake: () => () => {},
    ...overrides
  };
}
