import type {
  LocationAccess,
  LocationSource,
  RawFix,
  TrackingMode
} from '@/services/location-source';

export const PERMISSIONS = [
  'granted',
  'foreground',
  'denied',
  'approximate',
  'off'
] as const;
type Permission = LocationAccess | 'foreground';

export interface ScriptedLocation extends LocationSource {
  mode: TrackingMode | null;
  deliver(fixes: RawFix[]): void;
}

/** A location source that gives a set answer, and the fixes it is handed. */
export function createScriptedLocation(
  permission: Permission = 'granted'
): ScriptedLocation {
  const listeners = new Set<(fixes: RawFix[]) => void>();
  const source: ScriptedLocation = {
    mode: null,
    deliver: fixes => listeners.forEach(listener => listener(fixes)),
    requestAccess: async () =>
      permission === 'foreground' ? 'granted' : permission,
    hasBackgroundAccess: async () => permission === 'granted',
    requestBackgroundAccess: async () => permission === 'granted',
    start: async mode => void (source.mode = mode),
    stop: async () => void (source.mode = null),
    onFixes(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openSettings: async () => {}
  };
  return source;
}
