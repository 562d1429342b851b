// The rules again, set by set and sharing no code with the app.

const inOrder = records =>
  [...records].sort(
    (a, b) => a.startedAt - b.startedAt || (a.id < b.id ? -1 : 1)
  );

const SCORES = {
  e1rm: ({ kg, reps }) =>
    reps < 1 || reps > 12 ? 0 : reps === 1 ? kg : kg * (1 + reps / 30),
  maxWeight: ({ kg, reps }) => (reps >= 1 ? kg : 0),
  mostReps: ({ reps }) => reps,
  longestHold: ({ seconds }) => seconds
};

const hundredths = value => Math.round(value * 100);

/** The first item with the highest score, if that is above zero. */
const highest = (items, score) =>
  items.reduce(
    (best, item) => (score(item) > (best ? score(best) : 0) ? item : best),
    null
  );

export function naiveLift(workouts, exerciseId, metric) {
  const sets = inOrder(workouts).flatMap(
    ({ id, startedAt, utcOffsetMin, exercises }) =>
      exercises
        .flatMap(entry => (entry.exerciseId === exerciseId ? entry.sets : []))
        .filter(({ done }) => done)
        .map(set => ({
          id,
          day: Math.floor((startedAt + utcOffsetMin * 60_000) / 86_400_000),
          kg: set.weightKg ?? 0,
          reps: set.reps ?? 0,
          seconds: set.durationSec ?? 0
        }))
  );
  const score = set => hundredths(SCORES[metric](set));
  const best = highest(sets, score);
  const records = sets.filter(
    (set, i) => highest(sets.slice(0, i + 1), score) === set
  );
  const days = [...new Set(sets.filter(score).map(({ day }) => day))].sort(
    (a, b) => a - b
  );
  const bestSet = highest(sets, ({ kg, reps }) =>
    reps >= 1 ? hundredths(kg) * 1000 + reps : 0
  );
  return {
    best: best && [best.id, score(best)],
    records: [...new Set(records.map(({ id }) => id))],
    series: days.map(day => [
      day,
      highest(
        sets.filter(set => set.day === day),
        score
      ).id
    ]),
    bestSet: bestSet && [bestSet.id, bestSet.kg, bestSet.reps],
    repMaxes: Array.from({ length: 12 }, (_, i) => {
      const max = highest(
        sets.filter(({ reps }) => reps > i),
        ({ kg }) => hundredths(kg)
      );
      return max && [max.id, hundredths(max.kg)];
    })
  };
}

export function naiveRuns(runs) {
  return [1000, 5000, 10000].flatMap(distanceM => {
    const counted = inOrder(runs).filter(
      run => !run.leftOutOfBests && run.distanceM >= distanceM
    );
    const best = highest(
      counted,
      run => 1e6 - Math.round((run.durationSec * distanceM) / run.distanceM)
    );
    return best
      ? { distanceM, best: best.id, series: counted.map(({ id }) => id) }
      : [];
  });
}
