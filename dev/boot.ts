import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createRoot } from '@/app/create-root';
import { launch } from '@/state/app';
import { createBrowserClock } from './browser/browser-clock';
import { createBrowserFiles } from './browser/browser-files';
import { readOptions } from './browser/options';
import { replayCourse } from './browser/replay-course';
import { openBrowserStores } from './browser/sample-stores';
import { createScriptedLocation } from './stand-ins/scripted-location';
import { watchStores } from './stand-ins/watched-stores';

/** What the console and the browser tests can see and steer. */
interface Controls {
  failWrites: boolean;
  moveClock: (ms: number) => void;
  haptics: string[];
  awake: boolean;
}

declare global {
  interface Window {
    chalkmile: Controls;
    /** Awaited once the data is ready, so that a benchmark can time the launch alone. */
    beforeLaunch?: () => Promise<void>;
  }
}

export async function boot(): Promise<void> {
  const options = readOptions(window.location.search);
  const clock = createBrowserClock(options);
  const stores = await openBrowserStores(options, clock);

  const location = createScriptedLocation(options.permission);
  replayCourse(location, clock);
  const controls: Controls = {
    failWrites: options.writes === 'fail',
    moveClock: clock.move,
    haptics: [],
    awake: false
  };
  window.chalkmile = controls;

  await window.beforeLaunch?.();
  performance.mark('launch');
  const launched = launch({
    stores: watchStores(stores, {
      beforeWrite() {
        if (controls.failWrites) throw new Error('Writes are set to fail.');
      }
    }),
    clock,
    newId: () => crypto.randomUUID(),
    location,
    files: createBrowserFiles(),
    haptics: {
      light: () => controls.haptics.push('light'),
      success: () => controls.haptics.push('success')
    },
    keepAwake() {
      controls.awake = true;
      return () => (controls.awake = false);
    }
  });
  // As on a phone, a tab that is out of view is taken off the screen.
  enableScreens();
  registerRootComponent(createRoot(launched));
}
