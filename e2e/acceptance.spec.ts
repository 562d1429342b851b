import { deleteAll, exportAll, importBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

test('acceptance 1: a fresh install shows empty states and no account prompt', async ({
  phone,
  page
}) => {
  await phone.open();
  await expect(phone.text('No training logged yet')).toBeVisible();
  await expect(phone.button('Start workout')).toBeInViewport();
  await expect(phone.button('Log run')).toBeInViewport();
  await phone.tab('History');
  await expect(phone.text('No history yet')).toBeVisible();
  await phone.more('Notebook');
  await expect(phone.text('No notes yet')).toBeVisible();
  await expect(page.getByText(/account|sign.?in|log.?in|e-?mail/i)).toHaveCount(
    0
  );
});

test('acceptance 2: 100 kg × 5 is an estimate of 116.7 kg, and a best', async ({
  phone,
  page
}) => {
  await phone.open();
  await phone.logWorkout({ 'Bench Press': [[100, 5]] });
  await expect(
    phone.button('Bench Press, Estimated 1RM, 116.7 kg, First result')
  ).toBeVisible();
  await page.reload();
  await phone.tab('Progress');
  await phone.tap('Bench Press, Heaviest 100 kg, 116.7 kg, est. 1RM');
  await expect(
    phone.button(/^Best estimated 1RM, 116.7 kg, 100 kg × 5/)
  ).toBeVisible();
});

test('acceptance 3: a set that is not ticked sets no best', async ({
  phone
}) => {
  await phone.open();
  await phone.tap('Start workout');
  await phone.enterSet(await phone.addExercise('Bench Press'), 1, 200, 3);
  await phone.tap('Finish');
  await phone.answer('Keep in history');
  await expect(
    phone.text('1 set not done: kept, but not counted.')
  ).toBeVisible();
  await expect(phone.group('New bests')).toHaveCount(0);
  await phone.tap('Done');
  await phone.tab('Progress');
  await expect(phone.group('Lift bests')).toContainText('Tick a set as done');
  await expect(phone.button(/Bench Press/)).toHaveCount(0);
});

test('acceptance 4: a template starts with its exercises and target rows', async ({
  phone,
  page
}) => {
  const targets = { Squat: 4, 'Bench Press': 2, Plank: 1 };
  await phone.open();
  await phone.more('Templates');
  await phone.tap('New template');
  await phone.field('Name').fill('Full body');
  for (const [name, sets] of Object.entries(targets)) {
    await phone.field('Sets', await phone.addExercise(name)).fill(String(sets));
  }
  await phone.field('Reps', phone.group('Squat')).fill('5');
  await phone.field('Weight (kg)', phone.group('Squat')).fill('13,75');
  await phone.tap('Save');
  await phone.tap('Start Full body');
  await expect(page.getByRole('heading')).toHaveText([
    'Active workout',
    ...Object.keys(targets)
  ]);
  for (const [name, sets] of Object.entries(targets)) {
    await expect(
      phone.group(name).getByRole('checkbox', { checked: false })
    ).toHaveCount(sets);
  }
  await expect(phone.field('Set 4 weight')).toHaveValue('13.75');
  await expect(phone.field('Set 4 reps')).toHaveValue('5');
});

test('acceptance 5: a manual 5 km in 25:00 is 5:00/km, Tempo, and the best', async ({
  phone,
  page
}) => {
  await phone.open();
  await phone.logRun('5', '25:00', 'Tempo');
  await expect(phone.role('heading', 'Run saved')).toBeVisible();
  await expect(phone.group('Pace: 5:00/km')).toBeVisible();
  await expect(phone.text('Tempo')).toBeVisible();
  await page.reload();
  await phone.tab('Progress');
  await expect(
    phone.button(/^5 km, .* from average pace, 25:00, 5:00\/km$/)
  ).toBeVisible();
});

test('acceptance 6: denied permission is explained, with Manual Run on offer', async ({
  phone
}) => {
  await phone.open('permission=denied');
  await phone.tap('Record run');
  await expect(phone.text('Location permission is denied')).toBeVisible();
  await phone.tap('Manual run');
  await expect(phone.field('Distance (km)')).toBeVisible();
});

/** The colour drawn on the front of a thigh, read from a screenshot. */
async function quadColour(phone) {
  const { x, y, width, height } = await phone
    .role('img', /^Body map/)
    .boundingBox();
  const clip = {
    x: x + width * 0.185,
    y: y + height * 0.58,
    width: 1,
    height: 1
  };
  const png = [...(await phone.page.screenshot({ clip }))];
  const [red, green] = await phone.page.evaluate(async bytes => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d');
    canvas.drawImage(
      await createImageBitmap(new Blob([new Uint8Array(bytes)])),
      0,
      0
    );
    return [...canvas.getImageData(0, 0, 1, 1).data];
  }, png);
  return red > green * 2 ? 'red' : green > red * 1.5 ? 'green' : 'neither';
}

test('acceptance 7: ten squat sets turn the quads red, and the window turns them green', async ({
  phone
}) => {
  await phone.open();
  await phone.logWorkout({ Squat: Array(10).fill([100, 5]) });
  await phone.tap('Done');
  const map = phone.role('img', /^Body map/);
  await expect(map).toHaveAccessibleName(/Quads 0%, red/);
  await expect.poll(() => quadColour(phone)).toBe('red');

  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width * 0.185, y: height * 0.58 } });
  await expect(phone.role('dialog', 'Quads')).toContainText(
    /0%.*Squat.*10 sets/
  );
  await phone.closeSheetWith('Close');

  await phone.moveClock(72 * 60);
  await expect(map).toHaveAccessibleName(/All muscles are green/);
  await expect.poll(() => quadColour(phone)).toBe('green');
});

test('acceptance 8: 81 kg at 180 cm is BMI 25.0 (over), with a range of 59.9–80.7 kg', async ({
  phone
}) => {
  await phone.open();
  await phone.tab('Body');
  await phone.tap('Set height in Settings');
  await phone.tap(/^Height/);
  await phone.field('Height (cm)').fill('180');
  await phone.closeSheetWith('Save');
  await phone.back();
  await phone.tap('Add measurement');
  await phone.field('Weight (kg)').fill('81');
  await phone.tap('Save');
  await expect(phone.group('BMI: 25.0 (over)')).toBeVisible();
  await expect(phone.group('Ideal range: 59.9–80.7 kg')).toBeVisible();
});

test('acceptance 9: a swiped run comes back with Undo, and without it loses its bests', async ({
  phone
}) => {
  await phone.open();
  for (const run of [
    ['5', '2800', 'Easy'],
    ['5', '2500', 'Race']
  ]) {
    await phone.logRun(...run);
    await phone.tap('Done');
  }
  const race = phone.button(/^Race/);
  await phone.tab('History');
  await phone.swipeLeft(race);
  await expect(race).toHaveCount(0);
  await phone.tap('Undo');
  await expect(race).toBeVisible();
  await phone.tab('Progress');
  await expect(phone.button(/^5 km/)).toContainText('25:00');

  await phone.tab('History');
  await phone.swipeLeft(race);
  await expect(phone.button('Undo')).toBeVisible();
  await expect(phone.button('Undo')).toHaveCount(0);
  await phone.tab('Progress');
  await expect(phone.button(/^5 km/)).toContainText('28:00');
});

test('acceptance 10: every screen works offline, with no request', async ({
  phone,
  page,
  context
}) => {
  // The charts' font is the last thing that the app loads.
  const loaded = page.waitForEvent(
    'requestfinished',
    request =>
      request.resourceType() === 'fetch' && request.url().includes('.ttf')
  );
  await phone.open('sample');
  await loaded;
  await context.setOffline(true);
  // Offline, whatever tries the network fails.
  const attempts = [];
  context.on('requestfailed', request => attempts.push(request.url()));

  await tour(phone, async () => {
    for (const chart of await phone.role('img', /\d+ days?:|^Weekly/).all()) {
      await expect(chart.locator('canvas')).toBeAttached();
    }
  });
  const backup = await exportAll(phone);
  await deleteAll(phone);
  await importBackup(phone, backup);
  expect(attempts).toEqual([]);
});

test('acceptance 11: export, delete all and import brings every record back identical', async ({
  phone,
  page
}) => {
  await phone.open('sample');
  await phone.tap('Start empty workout');
  await phone.tick(await phone.addExercise('Squat'), 1).click();
  await phone.back();
  const stored = () =>
    page.evaluate(() =>
      Object.fromEntries(
        Object.entries(localStorage)
          .filter(
            ([key]) => /\/g\d+-/.test(key) && !/revision|key-count/.test(key)
          )
          .map(([key, text]) => [key.replace(/g\d+-/, ''), JSON.parse(text)])
      )
    );
  const recordsOf = text => ({ ...JSON.parse(text), exportedAt: null });
  const before = await stored();
  const backup = await exportAll(phone);
  expect(recordsOf(backup).runPoints.length).toBeGreaterThan(40);

  await deleteAll(phone);
  expect(recordsOf(await exportAll(phone))).toMatchObject({
    workouts: [],
    sets: [],
    runs: [],
    runPoints: [],
    notes: []
  });
  await importBackup(phone, backup);
  expect(recordsOf(await exportAll(phone))).toEqual(recordsOf(backup));

  await page.reload();
  await expect(phone.tick(phone.group('Squat'), 1)).toBeChecked();
  await phone.back();
  expect(recordsOf(await exportAll(phone))).toEqual(recordsOf(backup));
  expect(await stored()).toEqual(before);
});
