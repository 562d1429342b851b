import { expect } from '@playwright/test';

const LONG_NAME =
  'Single-Arm Half-Kneeling Landmine Press With Pause And Bands';

/**
 * On sample data, uses every screen, sheet and kind of dialog, with names of
 * the greatest length. `visit` is awaited on each, with its name.
 */
export async function tour(phone, visit) {
  const { page } = phone;
  const at = async (name, marker) => {
    await expect(marker.first()).toBeVisible();
    // Waits for a sheet to stop moving.
    if (await page.getByRole('dialog').count())
      await phone.button('Close').click({ trial: true });
    await visit(name);
  };

  await at('Today', page.getByRole('img', { name: /^Body map/ }));
  await phone.tap('Recovery by muscle');
  await at('Recovery list', phone.button(/^Quads/));
  await phone.tap(/^Quads/);
  await at('Muscle', phone.group('Loaded by'));
  await phone.closeSheetWith('Close');

  await phone.tab('More');
  await at('More', phone.button(/^Library/));
  await phone.tap(/^Library/);
  await at('Library', phone.field('Search exercises'));
  await phone.tap('Add custom exercise');
  await phone.field('Name').fill(LONG_NAME);
  await at('Exercise editor', phone.field('Name'));
  await phone.tap('Save');
  await phone.field('Search exercises').fill('half-kneeling bands');
  await at('Library search', phone.button(`${LONG_NAME} options`));

  await phone.more('Templates');
  await phone.tap('New template');
  await phone.field('Name').fill('W'.repeat(60));
  await phone.addExercise(LONG_NAME);
  await phone.addExercise('Bench Press');
  await at('Template editor', phone.field('Sets'));
  await phone.tap('Save');
  await at('Templates', phone.button(/^Start WWW/));

  await phone.tab('Today');
  await phone.tap('Start from template');
  await at('Template picker', phone.button(/^WWW/));
  await phone.closeSheetWith(/^WWW/);
  await phone.tap('Add exercise');
  await at('Exercise picker', phone.role('heading', 'Recent'));
  await phone.closeSheetWith(/^Plank/);
  for (const name of ['Bench Press', LONG_NAME]) {
    await phone.enterSet(phone.group(name), 1, 142.75, 10);
    await phone.tick(phone.group(name), 1).click();
  }
  await at('Active workout', phone.text('Best'));
  await phone.tap(`${LONG_NAME} options`);
  await at('Menu', phone.role('menuitem', 'Move down'));
  await phone.role('menuitem', 'Move down').click();
  await phone.menu('Workout options', 'Discard workout');
  await at('Dialog', page.getByRole('alertdialog'));
  await phone.answer('Back to workout');
  await phone.back();
  await at('Today in a workout', phone.button(/^Workout in progress/));
  await phone.tap(/^Workout in progress/);
  await phone.tap('Finish');
  await at('Workout summary', phone.group('New bests'));
  await phone.tap('Done');

  await phone.tap('Record run');
  await phone.tap('Start');
  await phone.moveClock(12);
  await at('Recorder', phone.group(/^Distance \(km\): 2\./));
  await phone.tap('Finish');
  await at('Finish run', phone.role('radio', 'Tempo'));
  await phone.tap('Save');
  await at('Run summary', phone.group('Splits'));
  await phone.tap('Done');

  await phone.tap('Log run manually');
  await phone.field(/^Distance/).fill('42');
  await phone.field('Duration').fill('33000');
  await at('Manual run', phone.button('Use the official distance'));
  await phone.tap(/^Date/);
  await at('Calendar', phone.button('Previous month'));
  await phone.closeSheetWith('Close');
  await phone.tap('Save');
  await phone.tap('Done');

  await phone.tab('History');
  await at('History', phone.button(/^WWW/));
  await phone.tap(/^WWW/);
  await at('Workout', phone.button('Repeat'));
  await phone.tap('Edit');
  await at('Edit workout', phone.field('Start time'));
  await phone.back();

  await phone.tab('Progress');
  await at('Progress', phone.group('Lift bests'));
  await phone.choose('Last 90 days');
  await at('Progress in a period', phone.text('All-time best'));
  await phone.tap(new RegExp(`^${LONG_NAME}`));
  await at('Exercise with one point', phone.group('Rep table'));
  await phone.back();
  await phone.tap(/^Bench Press/);
  await at('Exercise', phone.group('Rep table'));
  await phone.back();
  await phone.tap(/^10 km/);
  await at('Run distance', phone.group('Fastest efforts'));
  await phone.tap(/^Fastest time/);
  await at('Run', phone.group('Efforts'));

  await phone.tab('Body');
  await at('Body', phone.group(/^BMI/));
  await phone.tap('Add measurement');
  await phone.field('Weight (kg)').fill('80');
  await at('Measurement', phone.field('Weight (kg)'));
  await phone.tap('Save');

  await phone.more('Notebook');
  await phone.tap('New note');
  await phone.field('Title').fill(LONG_NAME.repeat(2));
  await at('Note', phone.field('Text'));
  await phone.tap('Done');
  await at('Notebook', phone.field('Search notes'));

  await phone.more('Settings');
  await at('Settings', phone.button(/^Export all data/));
  await phone.tap(/^Height/);
  await at('Height', phone.field('Height (cm)'));
  await phone.closeSheetWith('Save');
  await phone.tap('Delete all data');
  await at('Delete all data', phone.button('Delete everything'));
  await phone.closeSheetWith('Close');
  await phone.tap(/^Add history from another app/);
  await at('Add history', phone.button(/^Choose files/));
  await phone.back();
}
