import { expect, test } from './support/fixtures';

async function startRecording(phone, query) {
  await phone.open(query);
  await phone.tap('Record run');
  await expect(phone.text('GPS good')).toBeVisible();
  await phone.tap('Start');
}

test('a run is recorded through a pause and a relaunch, and found again', async ({
  phone,
  page
}) => {
  await startRecording(phone);
  await phone.moveClock(6);
  await expect(phone.group(/^Distance \(km\): 1\./)).toBeVisible();
  await expect(phone.group(/^Current pace: [45]:\d\d\/km/)).toBeVisible();
  await expect(phone.group(/^Average pace: [45]:\d\d\/km/)).toBeVisible();
  await phone.tap('Pause');
  await phone.moveClock(3);

  await page.reload();
  await expect(phone.group(/^Time: 6:/)).toBeVisible();
  await phone.tap('Resume');
  await expect(phone.text('GPS good')).toBeVisible();
  await phone.moveClock(6);
  await expect(phone.group(/^Distance \(km\): 2\./)).toBeVisible();
  await phone.tap('Finish');
  await expect(phone.role('radio', 'Easy')).toBeChecked();
  await phone.choose('Intervals');
  await phone.field('Notes').fill('Windy');
  await phone.doubleTap('Save');
  await expect(phone.button(/^1 km, GPS stretch.*First result/)).toBeVisible();

  await page.reload();
  await expect(phone.button(/^Intervals/)).toHaveCount(1);
  await phone.tap(/^Intervals/);
  await expect(phone.role('img', 'Route in 2 parts')).toBeVisible();
  await expect(phone.group('Splits')).toContainText(/km 1.*km 2.*0\.\d\d km/);
  await expect(phone.group('Notes')).toContainText('Windy');
});

test('with foreground permission only, it warns and keeps the screen awake', async ({
  phone,
  page
}) => {
  const awake = () => page.evaluate(() => window.chalkmile.awake);
  await startRecording(phone, 'permission=foreground');
  await phone.tap('Allow all the time');
  await expect(phone.button('Open Settings')).toBeVisible();
  await expect(
    phone.text('Tracking stops when the screen is locked')
  ).toBeVisible();
  expect(await awake()).toBe(true);
  await phone.menu('Run options', 'Discard run');
  await phone.answer('Discard');
  await expect(phone.text('No training logged yet')).toBeVisible();
  expect(await awake()).toBe(false);
});

for (const [permission, title] of [
  ['approximate', 'Precise location is off'],
  ['off', 'Location is turned off']
]) {
  test(`location that is ${permission} is explained`, async ({ phone }) => {
    await phone.open(`permission=${permission}`);
    await phone.tap('Record run');
    await expect(phone.text(title)).toBeVisible();
    await expect(phone.button('Open Settings')).toBeVisible();
    await expect(phone.button('Manual run')).toBeVisible();
  });
}

test('a recording found long silent can be finished at its last fix', async ({
  phone,
  page
}) => {
  await startRecording(phone);
  await phone.moveClock(6);
  await expect(phone.group(/^Distance \(km\): 1\./)).toBeVisible();
  await page.goto('/?clock=2');
  await phone.answer('Finish at the last fix');
  await expect(phone.group(/^Duration: [56]:\d\d$/)).toBeVisible();
});

test('a manual run refuses bad figures, has exact distances, and offers a near miss', async ({
  phone,
  page
}) => {
  await phone.open();
  await phone.more('Settings');
  await phone.choose('mi');
  await phone.tab('Today');
  await phone.logRun('0', '2575');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter 0.01–621.37 mi',
    'The last two digits are seconds, up to 59'
  ]);
  await phone.field('Distance (mi)').fill('13.1');
  await phone.field('Duration').fill('1:45');
  await expect(page.getByRole('alert')).toContainText(
    'Nobody runs that in 1:45'
  );
  await phone.field('Duration').fill('5000');
  await expect(phone.text('15 m short of a half marathon')).toBeVisible();
  await phone.choose('10 km');
  await expect(phone.field('Distance (mi)')).toHaveValue('6.21');
  await expect(phone.group('Pace: 8:03/mi')).toBeVisible();
  await phone.role('switch', 'Treadmill').check();
  await phone.doubleTap('Save');
  await phone.tap('Done');

  await expect(phone.button(/^Easy run/)).toHaveCount(1);
  await phone.tap(/^Easy run/);
  await phone.tap('Edit');
  await phone.choose('Race');
  await phone.tap('Save');
  await expect(
    phone.button(
      '10 km, 8:03/mi · from average pace · treadmill, 50:00, All-time best'
    )
  ).toBeVisible();
});

test('a GPS run shows its stretches, can be corrected and back, and left out of bests', async ({
  phone
}) => {
  await phone.open('sample');
  await phone.tab('History');
  await phone.tap(/^Race/);
  await phone.tap(/^5 km, .*GPS stretch/);
  await expect(
    phone.role('img', 'Route with the fastest 5 km highlighted')
  ).toBeVisible();
  const half = phone.button(/^Half marathon/);
  await expect(half).toContainText('All-time best');

  await phone.tap('Edit');
  await phone.field('Distance (km)').fill('21');
  await phone.tap('Save');
  await expect(phone.text('Corrected')).toBeVisible();
  await expect(half).toHaveCount(0);
  await phone.tap('Use the official distance');
  await expect(phone.group('Distance: 21.10 km')).toBeVisible();
  await phone.tap('Undo correction');
  await expect(phone.group('Distance: 21.20 km')).toBeVisible();

  await phone.role('switch', 'Leave out of bests').check();
  await expect(half).toContainText('Left out');
  await phone.tab('Progress');
  await expect(phone.group('Run bests')).toContainText('Half marathon—');
});
