import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { settle } from './settle';

let holds = 0;

/** Both calls reject on Android while the app has no activity. */
export function keepAwake(): () => void {
  // A tag for each hold, so that releasing one does not end another.
  const tag = `chalkmile-${++holds}`;
  void settle(activateKeepAwakeAsync(tag));
  return () => void settle(deactivateKeepAwake(tag));
}
