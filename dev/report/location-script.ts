import { z } from 'zod';
import { parseJson } from '@/lib/json';
import { Refusal } from '@/lib/refusal';
import {
  pauseRun,
  resumeRun,
  saveRecordedRun,
  startRun
} from '@/state/recorder.actions';
import type { HeadlessApp } from './headless-app';

const t = z.union([
  z.number(),
  z.iso.datetime({ offset: true }).transform(Date.parse)
]);

const scriptSchema = z
  .array(
    z.union([
      z.object({
        t,
        action: z.enum(['start', 'pause', 'resume', 'finish', 'relaunch'])
      }),
      z.object({
        t,
        lat: z.number(),
        lon: z.number(),
        accuracyM: z.number().nullable().default(null)
      })
    ])
  )
  .min(1);

const TAPS = {
  start: startRun,
  pause: pauseRun,
  resume: resumeRun,
  finish: pauseRun
};

/**
 * Records and saves one run. As on screen, Finish stops the clock, and fixes
 * that arrive late still count until the run is saved.
 */
export function playLocationScript(phone: HeadlessApp, json: string): void {
  const { data: script, error } = scriptSchema.safeParse(parseJson(json));
  if (!script) {
    const [entry] = error.issues[0].path;
    throw new Refusal(
      typeof entry === 'number'
        ? `Entry ${entry + 1} of the location script is neither a fix nor an action.`
        : 'A location script is a JSON array with at least one entry.'
    );
  }
  let now = Math.round(script[0].t);
  phone.time = now;
  if (!script.some(entry => 'action' in entry && entry.action === 'start'))
    startRun(phone.app);
  for (const entry of script) {
    phone.time = now = Math.max(now, Math.round(entry.t));
    if (!('action' in entry)) phone.services.location.deliver([entry]);
    else if (entry.action === 'relaunch') phone.relaunch();
    else TAPS[entry.action](phone.app);
  }
  if (!saveRecordedRun(phone.app))
    throw new Refusal('The run could not be saved.');
}
