import { join } from 'node:path';
import { expect, test } from './support/fixtures';

const fixture = name => join(__dirname, '../test/fixtures/history', name);

async function pickHistory(phone, files) {
  await phone.more('Settings');
  await phone.tap(/^Add history from another app/);
  await phone.pickFiles('Choose files', files);
}

test.beforeEach(({ phone }) => phone.open());

test('several files are previewed, added, and not added twice', async ({
  phone,
  page
}) => {
  const files = ['hevy.csv', 'run.gpx'].map(fixture);
  await pickHistory(phone, files);
  await expect(phone.role('heading', 'From Hevy and GPX')).toBeVisible();
  await expect(phone.text(/^2 May 2024 – 23 Jul 2024/)).toBeVisible();
  await expect(phone.group('New sets: 4')).toBeVisible();
  await expect(phone.group('Left out')).toContainText('The RPE on 1 set');
  await phone.tap('Add 2 workouts and 2 runs');
  await expect(phone.role('heading', 'History')).toBeVisible();
  await expect(phone.button(/Bench Press/)).toBeVisible();

  await page.reload();
  await pickHistory(phone, files);
  await expect(
    phone.text(/^Already in your log.*2 workouts and 2 runs/)
  ).toBeVisible();
  await expect(phone.button(/^Add \d/)).toHaveCount(0);
});

test('a file with no units waits for them, and a failed save can be tried again', async ({
  phone
}) => {
  await pickHistory(phone, fixture('strong-no-units.csv'));
  await expect(phone.text('2 questions to answer')).toBeVisible();
  await expect(phone.button('Add')).toBeDisabled();
  await phone.choose('Pounds');
  await phone.choose('Miles');

  await phone.failWrites(true);
  await phone.tap('Add 2 workouts and 1 run');
  await expect(phone.text("Couldn't save — try again")).toBeVisible();
  await phone.failWrites(false);
  await phone.tap('Add 2 workouts and 1 run');

  await expect(phone.button(/4\.02 km/)).toBeVisible();
  await phone.tab('Progress');
  // 110 lb for 3 reps.
  await expect(phone.button(/^Squat.*54\.9 kg/)).toBeVisible();
});

test('an unknown exercise can be pointed at one that holds its sets', async ({
  phone
}) => {
  async function pointAt(name) {
    await phone.tap(/^Shrug \(Cable\)/);
    await expect(phone.field('Search exercises')).toBeInViewport();
    await phone.field('Search exercises').fill(name);
    await expect(phone.role('heading', 'Matches')).toBeVisible();
    await phone.closeSheetWith(new RegExp(`^${name},`));
  }
  await pickHistory(phone, fixture('hevy.csv'));
  const list = phone.group('New exercises');

  await pointAt('Plank');
  await expect(phone.text(/^Plank cannot hold the reps/)).toBeVisible();
  await phone.answer('OK');
  await pointAt('Barbell Shrug');
  await phone.tap('Undo the choice for Shrug (Cable)');
  await expect(list).toContainText('2 sets · Back · Weight and reps');
  await pointAt('Dumbbell Shrug');
  await expect(list).toContainText('2 sets · Goes to Dumbbell Shrug');

  await phone.tap('Add 2 workouts and 1 run');
  await phone.tab('Progress');
  await expect(phone.button(/^Dumbbell Shrug.*59\.5 kg/)).toBeVisible();
});

test('weight on a bodyweight exercise can be left off', async ({ phone }) => {
  await pickHistory(phone, fixture('strong-row-units.csv'));
  await phone.choose(
    'My body weight',
    phone.role('radiogroup', 'Weight on Chin Up')
  );
  await expect(phone.group('Left out')).toContainText(
    'Your body weight on 1 set'
  );
  await expect(phone.button('Add 2 workouts and 1 run')).toBeEnabled();
});

test('a file that is no training log is refused by name', async ({ phone }) => {
  await pickHistory(phone, {
    name: 'bank.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Date,Payee,Amount\n2025-01-02,Grocer,12.50')
  });
  await expect(phone.group('Cannot be added')).toContainText(
    /bank\.csv.*lacks the column names/
  );
  await phone.pickFiles('Choose other files', fixture('run.gpx'));
  await expect(phone.button('Add 1 run')).toBeEnabled();
  await expect(phone.group('Cannot be added')).toHaveCount(0);
});
