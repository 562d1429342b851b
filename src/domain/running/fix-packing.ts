import { parseJson } from '@/lib/json';
import type { Fix } from './run.types';

const PER_DEGREE = 1e7;
const PER_METRE = 10;
const FIELDS = 4;

/** Rounds a fix to what packing keeps: 1 ms, 1e-7° and 0.1 m. */
export function roundFix(fix: Fix): Fix {
  // Adding zero turns -0 into the 0 that unpacking gives.
  return {
    t: Math.round(fix.t),
    lat: Math.round(fix.lat * PER_DEGREE) / PER_DEGREE + 0,
    lon: Math.round(fix.lon * PER_DEGREE) / PER_DEGREE + 0,
    accuracyM: Math.round(fix.accuracyM * PER_METRE) / PER_METRE + 0
  };
}

/** Four integers a fix, each the difference from the fix before. */
export function packFixes(fixes: readonly Fix[]): string {
  const deltas: number[] = [];
  let lastT = 0;
  let lastLat = 0;
  let lastLon = 0;
  let lastAccuracy = 0;
  for (const fix of fixes) {
    const t = Math.round(fix.t);
    const lat = Math.round(fix.lat * PER_DEGREE);
    const lon = Math.round(fix.lon * PER_DEGREE);
    const accuracy = Math.round(fix.accuracyM * PER_METRE);
    deltas.push(
      t - lastT,
      lat - lastLat,
      lon - lastLon,
      accuracy - lastAccuracy
    );
    lastT = t;
    lastLat = lat;
    lastLon = lon;
    lastAccuracy = accuracy;
  }
  return JSON.stringify(deltas).slice(1, -1);
}

/** Takes text that `isPackedFixes` accepts. */
export function unpackFixes(packed: string): Fix[] {
  const deltas: number[] = JSON.parse(`[${packed}]`);
  const fixes: Fix[] = [];
  let t = 0;
  let lat = 0;
  let lon = 0;
  let accuracy = 0;
  for (let i = 0; i < deltas.length; i += FIELDS) {
    fixes.push({
      t: (t += deltas[i]),
      lat: (lat += deltas[i + 1]) / PER_DEGREE,
      lon: (lon += deltas[i + 2]) / PER_DEGREE,
      accuracyM: (accuracy += deltas[i + 3]) / PER_METRE
    });
  }
  return fixes;
}

/** Whether the text is whole fixes that all lie on the globe. */
export function isPackedFixes(packed: string): boolean {
  if (/[^-\d,]/.test(packed)) return false;
  const deltas = parseJson(`[${packed}]`);
  if (!Array.isArray(deltas)) return false;
  let lat = 0;
  let lon = 0;
  for (let i = 0; i < deltas.length; i += FIELDS) {
    lat += deltas[i + 1];
    lon += deltas[i + 2];
    if (Math.abs(lat) > 90 * PER_DEGREE) return false;
    if (Math.abs(lon) > 180 * PER_DEGREE) return false;
  }
  return deltas.length % FIELDS === 0;
}
