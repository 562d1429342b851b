import { HOUR_MS } from '@/domain/time/day';
import { systemClock, type Clock } from '@/services/clock';
import type { Options } from './options';

const GAINED_KEY = 'chalkmile-clock';

/** Time gained by speed or `move` lasts as long as the tab, so it never runs back. */
export function createBrowserClock({
  clock,
  speed
}: Options): Clock & { move: (ms: number) => void } {
  const openedAt = Date.now();
  let moved = Number(sessionStorage.getItem(GAINED_KEY));
  const gained = (): number => moved + (Date.now() - openedAt) * (speed - 1);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(GAINED_KEY, String(gained()))
  );
  return {
    now: () => Math.round(Date.now() + clock * HOUR_MS + gained()),
    offsetAt: systemClock.offsetAt,
    move(ms) {
      moved += ms;
      // To the app, it has just come back to the front.
      document.dispatchEvent(new Event('visibilitychange'));
    }
  };
}
