import { expect, test } from './support/fixtures';

async function afterBench(phone) {
  await phone.open();
  await phone.logWorkout({
    'Bench Press': [
      [100, 5],
      [100, 5]
    ]
  });
  await phone.tap('Done');
}

test('from launch to the first logged set is three taps, and the draft reopens', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  await phone.tap('Start from template');
  await phone.closeSheetWith(/^Upper A/);
  const card = phone.group('Bench Press');
  const lastTime = await phone
    .field('Set 1 weight', card)
    .getAttribute('placeholder');
  await phone.tick(card, 1).click();
  await phone.field('Set 2 reps', card).fill('3');

  await page.reload();
  await expect(phone.tick(card, 1)).toBeChecked();
  await expect(phone.field('Set 1 weight', card)).toHaveValue(lastTime);
  await expect(phone.field('Set 2 reps', card)).toHaveValue('3');
  await phone.moveClock(10);
  await expect(phone.group(/^Time: 10:/)).toBeVisible();
  await expect(phone.group(/^Rest: 10:/)).toBeVisible();

  await phone.back();
  await phone.tap('Start empty workout');
  await phone.answer('Resume workout');
  await phone.menu('Workout options', 'Discard workout');
  await phone.answer('Discard');
  await expect(phone.role('heading', 'Today')).toBeVisible();
  await expect(phone.button(/in progress/)).toHaveCount(0);
});

test('a best is hinted at, marked without moving a row, and summed up with its margin', async ({
  phone,
  page
}) => {
  await afterBench(phone);
  await phone.tap('Start empty workout');
  const card = await phone.addExercise('Bench Press');
  await phone.enterSet(card, 1, 105, 4);
  await expect(card).toContainText('4 reps beats your best (119.0 kg)');

  const places = () =>
    Promise.all(
      [phone.field('Set 1 weight'), phone.tick(card, 2), card].map(each =>
        each.boundingBox()
      )
    );
  const before = await places();
  await phone.tick(card, 1).click();
  await expect(phone.text('Best')).toBeVisible();
  expect(await places()).toEqual(before);
  expect(await page.evaluate(() => window.chalkmile.haptics)).toEqual([
    'light',
    'light',
    'success'
  ]);
  await phone.tick(card, 1).click();
  await expect(phone.text('Best')).toHaveCount(0);

  await phone.tick(card, 1).click();
  await phone.tap('Finish');
  await expect(
    phone.button('Bench Press, Estimated 1RM · was 116.7 kg, 119.0 kg, +2.3 kg')
  ).toBeVisible();
  await expect(
    phone.button('Bench Press, Heaviest weight · was 100 kg, 105 kg, +5 kg')
  ).toBeVisible();
});

test('bodyweight and timed sets are logged, and bad or missing values are refused', async ({
  phone
}) => {
  await phone.open();
  await phone.tap('Start workout');
  const pullUp = await phone.addExercise('Pull-Up');
  await phone.tick(pullUp, 1).click();
  await expect(phone.field('Set 1 reps')).toBeFocused();
  await phone.enterSet(pullUp, 1, '1001', 8);
  await expect(pullUp.getByRole('alert')).toHaveText('Enter 0–1000 kg');
  await phone.tap('Finish');
  await expect(phone.text('Correct set 1 of Pull-Up first')).toBeVisible();
  await phone.enterSet(pullUp, 1, '', 8);
  await phone.tick(pullUp, 1).click();

  const plank = await phone.addExercise('Plank');
  await phone.field('Set 1 time').fill('130');
  await phone.tick(plank, 1).click();
  await expect(phone.field('Set 1 time')).toHaveValue('1:30');
  await phone.tap('Finish');
  await expect(
    phone.button('Pull-Up, Most reps, 8 reps, First result')
  ).toBeVisible();
  await expect(
    phone.button('Plank, Longest hold, 1:30, First result')
  ).toBeVisible();
});

test('exercises are reordered by drag or by menu, and a set is deleted by swipe', async ({
  phone,
  page
}) => {
  await phone.open();
  await phone.tap('Start workout');
  const squat = await phone.addExercise('Squat');
  await phone.addExercise('Deadlift');
  await phone.enterSet(squat, 1, 100, 5);
  await phone.drag(page.getByTestId('Drag Squat'), 0, 200);
  await expect(page.getByRole('heading')).toHaveText([
    'Active workout',
    'Deadlift',
    'Squat'
  ]);
  await phone.menu('Squat options', 'Move up');
  await expect(page.getByRole('heading')).toHaveText([
    'Active workout',
    'Squat',
    'Deadlift'
  ]);

  await phone.swipeLeft(phone.tick(squat, 1));
  await expect(phone.tick(squat, 1)).toHaveCount(0);
  await phone.tap('Undo');
  await expect(phone.field('Set 1 weight', squat)).toHaveValue('100');
  await expect(phone.tick(squat, 1)).not.toBeChecked();
});

test('a failed write is shown and loses nothing, and a double tap on Finish saves once', async ({
  phone,
  page
}) => {
  await phone.open();
  await phone.tap('Start workout');
  const card = await phone.addExercise('Squat');
  await phone.failWrites(true);
  await phone.enterSet(card, 1, 100, 5);
  await phone.tick(card, 1).click();
  await phone.tap('Finish');
  await expect(phone.text("Couldn't save — try again")).toBeVisible();
  await expect(phone.tick(card, 1)).toBeChecked();

  await phone.failWrites(false);
  await phone.doubleTap('Finish');
  await expect(phone.role('heading', 'Workout saved')).toBeVisible();
  expect(await page.getByRole('status').count()).toBe(0);
  await page.reload();
  await phone.tab('History');
  await expect(phone.button(/^Squat, .* 1 set, 500 kg$/)).toHaveCount(1);
});

test('a past workout is edited, repeated, made a template and deleted', async ({
  phone
}) => {
  await afterBench(phone);
  await phone.tap(/^Bench Press/);
  await phone.tap('Edit');
  await phone.field('Set 2 reps').fill('8');
  await phone.back();
  await phone.answer('Keep editing');
  await phone.tap(/^Date/);
  await phone.tap('Previous year');
  await phone.choose(/ 15 /);
  await phone.field('Start time').fill('730');
  await phone.field('Duration (min)').fill('65');
  await phone.tap('Save');
  await expect(phone.role('heading', / 15 /)).toBeVisible();
  await expect(phone.text('Started at 07:30')).toBeVisible();
  await expect(phone.group('Duration: 1 h 5 min')).toBeVisible();
  await expect(phone.group('Bench Press')).toContainText(
    '100 kg × 8Est. 126.7 kg'
  );

  await phone.menu('Workout options', 'Save as template');
  await expect(phone.field('Sets')).toHaveValue('2');
  await phone.field('Name').fill('Push');
  await phone.tap('Save');
  await phone.tap('Repeat');
  await expect(phone.field('Set 2 reps')).toHaveValue('8');
  await phone.back();
  await phone.menu('Workout options', 'Delete');
  await expect(phone.text('No training logged yet')).toBeVisible();
  await phone.more('Templates');
  await expect(phone.button('Push, Bench Press')).toBeVisible();
});

test('a workout that was not logged at the time is added from History, with a new exercise', async ({
  phone
}) => {
  await phone.open();
  await phone.tab('History');
  await phone.menu('Add to history', 'Add past workout');
  await phone.tap('Add exercise');
  await phone.field('Search exercises').fill('Zercher Carry');
  await phone.tap('Add it as a custom exercise');
  await phone.closeSheetWith('Save');
  const card = phone.group('Zercher Carry');
  await phone.enterSet(card, 1, 60, 10);
  await phone.tick(card, 1).click();
  await phone.doubleTap('Save');
  await expect(phone.button(/^Zercher Carry, .* 600 kg$/)).toHaveCount(1);
  await phone.choose('Runs');
  await expect(phone.text('No runs yet')).toBeVisible();
});

test('a keystroke or a tick draws only its own exercise again', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  await phone.tap('Start from template');
  await phone.closeSheetWith(/^Upper A/);
  const card = phone.group('Bench Press');
  // React gives an element a new props object whenever its component renders.
  const redrawn = () =>
    page.evaluate(() => {
      const names = new Set();
      for (const element of document.querySelectorAll(
        '[role=group]:has(input), [role=group]:has(input) *'
      )) {
        const props =
          element[
            Object.keys(element).find(key => key.startsWith('__reactProps'))
          ];
        if (element.seenProps !== props)
          names.add(element.closest('[role=group]').ariaLabel);
        element.seenProps = props;
      }
      return [...names];
    });
  expect(await redrawn()).toHaveLength(5);
  await phone.field('Set 1 reps', card).fill('7');
  expect(await redrawn()).toEqual(['Bench Press']);
  await phone.tick(card, 1).click();
  expect(await redrawn()).toEqual(['Bench Press']);
});

test('nothing can be dated in the future', async ({ phone, page }) => {
  await page.clock.setSystemTime('2026-06-15T10:00:00+02:00');
  await phone.open();
  await phone.tab('History');
  await phone.menu('Add to history', 'Add past workout');
  await phone.tap(/^Date/);
  await expect(phone.role('radio', 'Tue 16 Jun 2026')).toBeDisabled();
  await expect(phone.button('Next month')).toBeDisabled();
  await phone.choose('Mon 15 Jun 2026');
  await expect(phone.text('That is in the future')).toBeVisible();
  await phone.field('Start time').click();
  await phone.field('Start time').fill('930');
  await phone.tap('Save');
  await expect(
    phone.text('With that duration it would end in the future')
  ).toBeVisible();
});
