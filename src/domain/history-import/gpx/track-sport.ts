import type { Track } from './parse-tracks';

/** Strava's older exports number their sports. */
const STRAVA_SPORTS = new Map([
  ['1', 'cycling'],
  ['4', 'hiking'],
  ['9', 'running'],
  ['10', 'walking']
]);
const NO_SPORT = /^(|unknown|undefined|generic|uncategorized)$/i;

/**
 * The names that Runkeeper and Strava give a track. One that a person chose,
 * like "Bike path loop", says nothing about the sport.
 */
const AUTOMATIC_NAMES = [
  /^((?:[a-z-]+ )?(?:cycling|biking|walking|hiking|skiing|snowboarding|skating|swimming|rowing)) \d+\/\d+\/\d+ \d+:\d\d/i,
  /^(?:Morning|Lunch|Afternoon|Evening|Night) (Ride|Walk|Hike|Swim)$/
];

/** The sport that a track is marked as, by its type or else by its name. */
export function sportOf({ sport, name }: Track): string | undefined {
  return NO_SPORT.test(sport)
    ? AUTOMATIC_NAMES.map(pattern => pattern.exec(name)?.[1]).find(Boolean)
    : (STRAVA_SPORTS.get(sport) ?? sport);
}
