import { exportAll, jsonFile } from './support/backup';
import { expect, test } from './support/fixtures';

test('the first-launch sheet sets units and height, and shows once', async ({
  phone,
  page
}) => {
  await page.goto('/');
  await phone.field('Height (cm)').fill('180');
  await phone.choose('lb');
  await expect(phone.field('Height (in)')).toHaveValue('10.9');
  await phone.field('Height (in)').fill('11');
  await phone.closeSheetWith('Save');
  await page.reload();
  await phone.more('Settings');
  await expect(phone.button(/^Height.*5 ft 11 in$/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('units change every screen at once, and the recovery window the map', async ({
  phone
}) => {
  await phone.open('sample');
  for (const tab of ['History', 'Progress', 'Body']) await phone.tab(tab);
  await phone.more('Settings');
  await phone.choose('lb');
  await phone.choose('mi');
  await phone.tap(/^Recovery window/);
  await phone.field('Hours').fill('3');
  await phone.tap('Save');
  await expect(phone.text('Enter 12–336')).toBeVisible();
  await phone.field('Hours').fill('336');
  await phone.closeSheetWith('Save');

  await phone.tab('Body');
  await expect(phone.group('Ideal range: 132.1–177.9 lb')).toBeVisible();
  await expect(phone.button(/Waist.32\.\d+.in/).first()).toBeVisible();
  await phone.tab('Progress');
  await expect(phone.button(/^Squat, Heaviest [\d.]+ lb/)).toBeVisible();
  await phone.tab('History');
  await expect(phone.button(/^Race, .*13.17 mi/)).toBeVisible();
  await phone.tab('Today');
  await expect(phone.role('img', /Quads 0%, red/)).toBeVisible();
});

test('the library filters, hides built-ins, and edits and deletes custom exercises', async ({
  phone
}) => {
  await phone.open();
  await phone.more('Library');
  await phone.choose('Kettlebell');
  await phone.field('Search exercises').fill('swing');
  await phone.menu('Kettlebell Swing options', 'Hide');
  await expect(phone.role('heading', 'Hidden')).toBeVisible();
  await phone.menu('Kettlebell Swing options', 'Unhide');
  await expect(phone.role('heading', 'Hidden')).toHaveCount(0);

  await phone.tap('Add custom exercise');
  await phone.field('Name').fill('squat');
  await phone.tap('Save');
  await expect(phone.text('The library already has Squat')).toBeVisible();
  await phone.field('Name').fill('Swing <b>léger</b>');
  await phone.choose('Kettlebell');
  await phone
    .role('checkbox', 'Glutes', phone.group('Primary muscles'))
    .click();
  await phone.tap('Save');
  await phone.menu('Swing <b>léger</b> options', 'Edit');
  await phone.field('Name').fill('Light Swing');
  await phone.tap('Save');
  await expect(phone.button('Light Swing, Custom · Glutes')).toBeVisible();
  await phone.menu('Light Swing options', 'Delete');
  await phone.answer('Delete');
  await expect(phone.button('Kettlebell Swing options')).toBeVisible();
  await expect(phone.button(/^Light Swing/)).toHaveCount(0);
});

test('a template is duplicated, reordered and deleted', async ({ phone }) => {
  await phone.open('sample');
  await phone.more('Templates');
  await phone.menu('Upper A options', 'Duplicate');
  await phone.tap(/^Upper A copy,/);
  await phone.field('Sets', phone.group('Bench Press')).fill('21');
  await phone.menu('Bench Press options', 'Move down');
  await phone.tap('Save');
  await expect(phone.text('Enter 1–20')).toBeVisible();
  await phone.field('Sets', phone.group('Bench Press')).fill('20');
  await phone.tap('Save');
  await expect(
    phone.button(/^Upper A copy, Barbell Row, Bench Press/)
  ).toBeVisible();
  await phone.menu('Upper A options', 'Delete');
  await expect(phone.button(/^Start Upper A/)).toHaveAccessibleName(
    'Start Upper A copy'
  );
  await phone.tab('History');
  await expect(phone.button(/^Upper A,/).first()).toBeVisible();
});

test('a measurement is edited and deleted', async ({ phone }) => {
  await phone.open('sample');
  await phone.tab('Body');
  await phone.readout().click();
  await phone.field('Weight (kg)').fill('99,8');
  await phone.tap('Save');
  await expect(phone.group('BMI: 30.8 (obese)')).toBeVisible();
  await phone.readout().click();
  await phone.tap('Delete');
  await expect(phone.group(/^BMI: 24/)).toBeVisible();
});

test('a note survives the app closing mid-sentence, and is found and deleted', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  await phone.more('Notebook');
  await phone.tap('New note');
  await phone.field('Text').fill('Échauffement:\n  band pull-aparts');
  await page.reload();
  await phone.more('Notebook');
  await phone.field('Search notes').fill('band echauff');
  await expect(phone.button(/^Squat cues/)).toHaveCount(0);
  await phone.tap(/^Untitled/);
  await expect(phone.field('Text')).toHaveValue(
    'Échauffement:\n  band pull-aparts'
  );
  await phone.menu('Note options', 'Delete');
  await expect(phone.text('No note found')).toBeVisible();
});

test('an import is previewed first, and a bad or cancelled one changes nothing', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  const backup = await exportAll(phone);
  const stored = () => page.evaluate(() => ({ ...localStorage }));
  const before = await stored();
  await phone.pickFiles(/^Import a backup/, jsonFile(backup.slice(0, 100_000)));
  await expect(page.getByRole('alertdialog')).toContainText('cut short');
  await phone.answer('OK');
  await phone.pickFiles(/^Import a backup/, jsonFile(backup));
  await expect(page.getByRole('alertdialog')).toContainText(
    /is from .*82 workouts, 70 runs, 5 templates/
  );
  await phone.answer('Cancel');
  expect(await stored()).toEqual(before);
});

test('damage is told once, and the rest of the log opens', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  await page.evaluate(() =>
    localStorage.setItem('hybrid/g2-records/templates', '[{"cut')
  );
  await page.reload();
  await expect(page.getByRole('alertdialog')).toContainText('set aside');
  await phone.answer('OK');
  await page.reload();
  expect(JSON.parse(await exportAll(phone))).toMatchObject({
    templates: [],
    setAside: [{ text: '[{"cut' }]
  });
  await expect(phone.text(/^1 damaged record/)).toBeVisible();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a menu opens, and its item works', async ({ phone }) => {
    await phone.open();
    await phone.tab('History');
    await phone.button('Add to history').tap();
    await phone.role('menuitem', 'Log run manually').tap();
    await expect(phone.field('Duration')).toBeVisible();
  });
});
