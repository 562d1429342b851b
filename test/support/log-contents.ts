import { STANDARD_DISTANCES } from '@/domain/running/run.types';

/** Everything that a user has stored, as the running app sees it. */
export function contentsOf({ log, draftStore, recorderStore }) {
  const { run } = recorderStore.getState();
  return {
    settings: log.settings(),
    exercises: log.exercises
      .all()
      .filter(({ builtIn, hidden }) => !builtIn || hidden),
    templates: log.templates(),
    measurements: log.measurements(),
    notes: log.notes(),
    workouts: log.workouts.all(),
    runs: log.runs.all(),
    routes: log.runs.all().map(each => log.route(each)),
    draft: draftStore.getState().draft,
    recording: run && { ...run.recording, fixes: [...run.fixes] },
    setAside: log.setAside()
  };
}

export function derivedOf({ log }) {
  return {
    lifts: log.liftStandings(),
    sessions: log
      .liftStandings()
      .map(({ exerciseId }) => log.sessions(exerciseId)),
    runs: log.runBests(),
    efforts: STANDARD_DISTANCES.map(distanceM => log.efforts(distanceM))
  };
}
