import { NO_CHOICES, withChoice } from '@/domain/history-import/plan/questions';
import type { DistanceUnit, WeightUnit } from '@/domain/units/units';
import type { PickedFile } from '@/services/files';
import type { App } from '@/state/app.types';
import { addHistory, previewHistory } from '@/state/history-import.actions';

/**
 * Adds another app's file, taking weight on a bodyweight exercise as load.
 * What the preview would list as left out goes to standard error.
 */
export async function feedHistory(
  app: App,
  file: PickedFile,
  units: { 'weight-unit'?: WeightUnit; 'distance-unit'?: DistanceUnit }
): Promise<void> {
  const preview = await previewHistory(app, [file]);
  const answers = {
    weightUnits: units['weight-unit'],
    distanceUnits: units['distance-unit'],
    weightMeanings: 'load'
  } as const;
  const choices = preview.plan.questions.reduce(
    (chosen, { topic, key }) => withChoice(chosen, topic, key, answers[topic]),
    NO_CHOICES
  );
  const plan = await addHistory(app, preview, choices);
  if (!plan) throw new Error(`${file.name} could not be saved.`);
  for (const { what, why } of preview.refusals) {
    console.error(`${what}: ${why}`);
  }
  for (const { what, why } of plan.omissions) {
    console.error(`${file.name}: ${what} left out. ${why}`);
  }
}
