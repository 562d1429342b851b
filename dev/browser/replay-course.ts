import type { Clock } from '@/services/clock';
import { courseFixes } from '../sample/course';
import { createRandom } from '../sample/random';
import type { ScriptedLocation } from '../stand-ins/scripted-location';

const LAP = { startedAt: 0, distanceM: 5000, durationSec: 1500, everySec: 1 };

/**
 * Replays laps of a generated script while the source is started. The clock
 * says where on the lap the runner is, so a reload does not move them.
 */
export function replayCourse(location: ScriptedLocation, clock: Clock): void {
  const script = courseFixes(LAP, createRandom(7)).slice(0, -1);
  let second = Math.floor(clock.now() / 1000);
  setInterval(() => {
    const due = Math.floor(clock.now() / 1000) - second;
    if (location.mode && due > 0) {
      const seconds = Array.from({ length: due }, (_, i) => second + i + 1);
      location.deliver(
        seconds.map(at => ({ ...script[at % script.length], t: at * 1000 }))
      );
    }
    second += due;
  }, 200);
}
