import type { Measurement } from '@/domain/body/measurement.types';
import type { LiftStanding } from '@/domain/lifting/lift-bests';
import type { Session } from '@/domain/lifting/session';
import type { Note } from '@/domain/notes/note.types';
import type { Notice } from '@/domain/notices';
import { fastestEffort, type Effort } from '@/domain/running/efforts';
import type { PackedRoute, StandardDistance } from '@/domain/running/run.types';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { Template } from '@/domain/templates/template.types';
import type { RecordRef } from '@/domain/time/stamp';
import { planChange, routePart, type Change } from './change';
import { readAll, readPart, type RecordOf } from './collections';
import { DerivedRepository } from './derived.repository';
import { ExerciseRepository } from './exercise.repository';
import type { Generation } from './generation';
import { HistoryRepository } from './history.repository';
import { put } from './keys';
import { LiveRepository } from './live.repository';
import { Vault, type VaultOptions } from './vault';

/** Everything stored. Reads are synchronous, and cached after the first. */
export interface Log {
  exercises: ExerciseRepository;
  workouts: HistoryRepository<'workouts'>;
  runs: HistoryRepository<'runs'>;
  live: LiveRepository;
  settings(): Settings;
  templates(): readonly Template[];
  /** Oldest first. */
  measurements(): Measurement[];
  notes(): Note[];
  route(run: RecordRef): PackedRoute | undefined;
  /** The bests of every exercise that has a done set. */
  liftStandings(): readonly LiftStanding[];
  /** One entry for each workout with the exercise, oldest first. */
  sessions(exerciseId: string): readonly Session[];
  /** The few sessions that give the bests before a saved workout, or without it. */
  rivalsOf(exerciseId: string, workout: RecordRef): Session[];
  /** The fastest effort at each distance that has one, shortest first. */
  runBests(): Effort[];
  /** One effort for each run that counts for bests, oldest first. */
  efforts(distanceM: StandardDistance): readonly Effort[];
  /** The fastest of the other efforts at the same distance. */
  runBestWithout(effort: Effort): Effort | null;
  notices(): readonly Notice[];
  /** Works even when nothing can be written, so that a notice never blocks the app. */
  dismissNotices(): void;
  setAside(): RecordOf<'setAside'>[];
  /** Either makes the whole change, or throws and changes nothing. */
  change(change: Change): void;
}

export interface LogOptions extends VaultOptions {
  onChange: () => void;
}

export function openLog(generation: Generation, options: LogOptions): Log {
  const vault = new Vault(generation, options);
  const derived = new DerivedRepository(vault);
  const live = new LiveRepository(vault);
  const workouts = new HistoryRepository(vault, 'workouts');
  const runs = new HistoryRepository(vault, 'runs');
  derived.rebuildIfStale();
  live.dropSaved({ draft: workouts, recording: runs });
  return {
    exercises: new ExerciseRepository(vault),
    workouts,
    runs,
    live,
    settings: () => vault.read('settings') ?? DEFAULT_SETTINGS,
    templates: () => readPart(vault, 'templates', ''),
    measurements: () => readAll(vault, 'measurements'),
    notes: () => readAll(vault, 'notes'),
    route: run => vault.read('route', routePart(run)),
    liftStandings: () => derived.read(({ bests }) => bests.lifts),
    sessions: exerciseId =>
      derived.read(({ sessions }) => sessions.entries(exerciseId)),
    rivalsOf: (exerciseId, workout) =>
      derived.read(({ sessions }) =>
        sessions.leadersWithout(exerciseId, workout)
      ),
    runBests: () =>
      derived.read(({ bests }) => bests.runs.map(({ fastest }) => fastest)),
    efforts: distanceM =>
      derived.read(({ efforts }) => efforts.entries(String(distanceM))),
    runBestWithout: effort =>
      fastestEffort(
        derived.read(({ efforts }) =>
          efforts.leadersWithout(String(effort.distanceM), effort)
        )
      ),
    notices: () => vault.read('notices') ?? [],
    dismissNotices() {
      vault.commitEventually([put('notices', '', undefined)]);
      options.onChange();
    },
    setAside: () => readAll(vault, 'setAside'),
    change(change) {
      vault.commit(planChange({ vault, derived, live }, change));
      options.onChange();
    }
  };
}
