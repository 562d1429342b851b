import { pauseRun, resumeRun, startRun } from '@/state/recorder.actions';
import { updateSettings } from '@/state/settings.actions';
import { addToWorkout } from './lifting';
import { NOW, openPhone } from './phone';
import {
  customExercise,
  gpsRun,
  hold,
  idOf,
  manualRun,
  saveGpsRun,
  set,
  steadyFixes,
  workout
} from './records';

/** A small log with something under every kind of key, and both kinds in progress. */
export function fullPhone() {
  const phone = openPhone();
  const { app } = phone;
  const sled = customExercise('Sled March');
  const dated = { createdAt: NOW - 9000, updatedAt: NOW - 1000 };
  const item = {
    id: 'item',
    exerciseId: sled.id,
    targetSets: 3,
    targetReps: 5,
    targetWeightKg: 13.75
  };
  updateSettings(app, { heightCm: 180, recoveryHours: 48, welcomed: true });
  app.log.change({
    save: {
      exercises: [
        sled,
        customExercise('Never used'),
        { ...app.log.exercises.get(idOf('Dip')), hidden: true }
      ],
      templates: [{ id: 'template', name: 'Legs', items: [item], ...dated }],
      notes: [
        { id: 'note', title: 'Cues', body: 'Brace.\n"Knees out."', ...dated }
      ],
      measurements: [
        {
          id: 'weigh-in',
          date: '2026-06-12',
          weightKg: 81,
          bodyFatPct: null,
          waistCm: 84,
          chestCm: null,
          armCm: null,
          thighCm: null,
          createdAt: NOW - 9000
        }
      ],
      workouts: [
        workout('2025-12-30', {
          'Bench Press': [set(90, 5)],
          Plank: [hold(60)]
        }),
        workout('2026-05-04', {
          'Bench Press': [set(100, 5), set(200, 3, false)]
        }),
        workout(
          '2026-05-11',
          { 'Bench Press': [set(95, 5)], [sled.id]: [set(80, 10)] },
          { templateId: 'template', templateName: 'Legs' }
        )
      ],
      runs: [manualRun('2026-05-05', 5000, 1600)]
    }
  });
  saveGpsRun(app, gpsRun('2026-05-10', 1200));

  const card = addToWorkout(app, 'Bench Press');
  card.type(1, { weightKg: '105' });
  card.tick(1);
  card.addSet();
  startRun(app);
  phone.services.location.deliver(steadyFixes(NOW, 1200));
  phone.time += 360_000;
  pauseRun(app);
  phone.time += 60_000;
  resumeRun(app);
  return phone;
}
